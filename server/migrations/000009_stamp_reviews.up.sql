CREATE TYPE stamp_review_status AS ENUM ('pending', 'approved', 'declined');

CREATE TABLE stamp_reviews (
    -- Chosen by the client, which makes a retry idempotent.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    brewery_id uuid NOT NULL REFERENCES breweries,
    -- NULL when GPS gave no fix.
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    is_location_mocked boolean NOT NULL DEFAULT false,
    message text NOT NULL DEFAULT '' CHECK (char_length(message) <= 280),
    captured_at timestamptz NOT NULL,
    status stamp_review_status NOT NULL DEFAULT 'pending',
    decided_by uuid REFERENCES users,
    decided_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX stamp_reviews_pending_key ON stamp_reviews (user_id, brewery_id) WHERE status = 'pending';
CREATE INDEX stamp_reviews_user_index ON stamp_reviews (user_id, created_at DESC);
CREATE INDEX stamp_reviews_queue_index ON stamp_reviews (status, created_at, id);
