CREATE TYPE support_topic AS ENUM ('login', 'points', 'prize', 'other');
CREATE TYPE support_status AS ENUM ('open', 'closed');

CREATE TABLE support_requests (
    -- Chosen by the client, which makes a retry idempotent.
    id uuid PRIMARY KEY,
    -- NULL when sent signed out.
    user_id uuid REFERENCES users,
    email text NOT NULL,
    topic support_topic NOT NULL,
    message text NOT NULL CHECK (char_length(message) BETWEEN 1 AND 4000),
    app_version text NOT NULL,
    status support_status NOT NULL DEFAULT 'open',
    created_at timestamptz NOT NULL
);
CREATE INDEX support_requests_user_index ON support_requests (user_id, created_at DESC);
CREATE INDEX support_requests_email_index ON support_requests (email);
CREATE INDEX support_requests_inbox_index ON support_requests (status, created_at, id);

CREATE TABLE support_replies (
    -- Chosen by the client, which makes a retry idempotent.
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES support_requests ON DELETE CASCADE,
    message text NOT NULL CHECK (char_length(message) BETWEEN 1 AND 4000),
    created_at timestamptz NOT NULL,
    mailed_at timestamptz
);
CREATE INDEX support_replies_request_index ON support_replies (request_id);
CREATE INDEX support_replies_unmailed_index ON support_replies (created_at) WHERE mailed_at IS NULL;
