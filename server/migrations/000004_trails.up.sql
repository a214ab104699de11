CREATE TABLE trails (
    id uuid PRIMARY KEY,
    -- NULL for a featured trail, which belongs to the association.
    user_id uuid REFERENCES users,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 280),
    is_published boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK (user_id IS NULL OR NOT is_published)
);
CREATE INDEX trails_user_index ON trails (user_id);

CREATE TABLE trail_stops (
    trail_id uuid NOT NULL REFERENCES trails ON DELETE CASCADE,
    brewery_id uuid NOT NULL REFERENCES breweries,
    position integer NOT NULL CHECK (position BETWEEN 0 AND 49),
    PRIMARY KEY (trail_id, brewery_id),
    UNIQUE (trail_id, position) DEFERRABLE
);
