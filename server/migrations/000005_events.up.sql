CREATE TYPE event_kind AS ENUM ('festival', 'brewery');

CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 100),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 2000),
    kind event_kind NOT NULL,
    brewery_id uuid REFERENCES breweries,
    venue text NOT NULL CHECK (char_length(venue) BETWEEN 1 AND 200),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    region region NOT NULL,
    time_zone text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    ticket_url text CHECK (ticket_url ~* '^https?://' AND char_length(ticket_url) <= 500),
    photo_media_id uuid REFERENCES media,
    archived boolean NOT NULL DEFAULT false,
    -- When the users who saved the host brewery were notified.
    announced_at timestamptz,
    CONSTRAINT events_period_check CHECK (ends_at > starts_at)
);
CREATE INDEX events_ends_at_index ON events (ends_at) WHERE NOT archived;
