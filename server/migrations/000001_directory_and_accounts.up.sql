CREATE TYPE region AS ENUM (
    'North Texas', 'Central Texas', 'Hill Country', 'Gulf Coast',
    'East Texas', 'South Texas', 'West Texas', 'Panhandle'
);
CREATE TYPE user_role AS ENUM ('visitor', 'staff', 'admin');

CREATE TABLE media (
    id uuid PRIMARY KEY,
    -- NULL when the uploader's account was deleted and the programme still shows the image.
    owner_id uuid,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_owner_index ON media (owner_id);

CREATE TABLE breweries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
    address text NOT NULL CHECK (char_length(address) <= 200),
    city text NOT NULL CHECK (char_length(city) BETWEEN 1 AND 80),
    zip text NOT NULL CHECK (zip ~ '^([0-9]{5})?$'),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- An import keeps a pin that an admin has moved.
    is_pin_corrected boolean NOT NULL DEFAULT false,
    region region NOT NULL,
    time_zone text NOT NULL,
    -- NULL means that the hours are unknown, not that the brewery is closed.
    hours jsonb,
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 2000),
    phone text CHECK (char_length(phone) <= 40),
    website_url text CHECK (website_url ~* '^https?://' AND char_length(website_url) <= 500),
    photo_media_id uuid REFERENCES media,
    is_member boolean NOT NULL DEFAULT true,
    archived boolean NOT NULL DEFAULT false,
    is_active boolean NOT NULL GENERATED ALWAYS AS (is_member AND NOT archived) STORED
);

-- One row. Each server instance caches the encoded directory until the version changes.
CREATE TABLE directory_version (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO directory_version DEFAULT VALUES;

CREATE FUNCTION replace_directory_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE directory_version SET version = gen_random_uuid();
    RETURN NULL;
END $$;

-- BEFORE, so that every writer locks the version row ahead of any brewery row.
CREATE TRIGGER breweries_changed BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON breweries
    FOR EACH STATEMENT EXECUTE FUNCTION replace_directory_version();

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lower-cased. Deletion sets the email, password_hash and display_name to ''.
    email text NOT NULL,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    avatar_media_id uuid REFERENCES media,
    birth_year_confirmed boolean NOT NULL,
    show_on_leaderboard boolean NOT NULL DEFAULT true,
    is_excluded_from_leaderboard boolean NOT NULL DEFAULT false,
    muted_notification_kinds text[] NOT NULL DEFAULT '{}',
    role user_role NOT NULL DEFAULT 'visitor',
    staff_brewery_id uuid REFERENCES breweries,
    referral_code text NOT NULL UNIQUE CHECK (char_length(referral_code) = 8),
    referred_by uuid REFERENCES users,
    points_balance integer NOT NULL DEFAULT 0 CHECK (points_balance >= 0),
    points_lifetime integer NOT NULL DEFAULT 0 CHECK (points_lifetime >= 0),
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK (deleted_at IS NOT NULL OR char_length(display_name) BETWEEN 2 AND 30),
    CHECK (role <> 'staff' OR staff_brewery_id IS NOT NULL)
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;
CREATE INDEX users_referred_by_index ON users (referred_by) WHERE referred_by IS NOT NULL;
CREATE INDEX users_role_index ON users (role, created_at) WHERE role <> 'visitor';
CREATE INDEX users_avatar_index ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;

ALTER TABLE media ADD FOREIGN KEY (owner_id) REFERENCES users;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    issued_token_hash bytea NOT NULL UNIQUE,
    -- Stays valid until the issued token is presented, so a lost response ends no session.
    presented_token_hash bytea UNIQUE,
    push_token text,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE password_resets (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    requested_at timestamptz NOT NULL,
    -- The per-account request limit: request_count requests in the window that ends at window_ends_at.
    request_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL,
    -- The mail job sets code_hash, expires_at and sent_at.
    code_hash bytea,
    expires_at timestamptz,
    sent_at timestamptz,
    failed_attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE saved_breweries (
    user_id uuid NOT NULL REFERENCES users,
    brewery_id uuid NOT NULL REFERENCES breweries,
    PRIMARY KEY (user_id, brewery_id)
);
CREATE INDEX saved_breweries_brewery_index ON saved_breweries (brewery_id);

CREATE TABLE staff_codes (
    brewery_id uuid PRIMARY KEY REFERENCES breweries,
    code text NOT NULL UNIQUE
);
