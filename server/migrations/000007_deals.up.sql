CREATE TABLE deals (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    brewery_id uuid NOT NULL REFERENCES breweries,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    terms text NOT NULL CHECK (char_length(terms) <= 500),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    per_user_limit integer NOT NULL CHECK (per_user_limit > 0),
    archived boolean NOT NULL DEFAULT false,
    -- When the users who saved the brewery were notified; a scheduled deal waits for starts_at.
    announced_at timestamptz,
    CONSTRAINT deals_period_check CHECK (ends_at > starts_at)
);
CREATE INDEX deals_ends_at_index ON deals (ends_at) WHERE NOT archived;
CREATE INDEX deals_brewery_index ON deals (brewery_id);

-- The status is derived: confirmed with confirmed_at, otherwise issued until expires_at.
CREATE TABLE deal_uses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    deal_id uuid NOT NULL REFERENCES deals,
    user_id uuid NOT NULL REFERENCES users,
    code text NOT NULL UNIQUE REFERENCES counter_codes,
    issued_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    confirmed_by uuid REFERENCES users,
    -- The staff client's request ID.
    confirmation_id uuid,
    UNIQUE (confirmed_by, confirmation_id),
    CHECK ((confirmed_at IS NULL) = (confirmed_by IS NULL))
);
CREATE INDEX deal_uses_user_index ON deal_uses (user_id, deal_id);
CREATE INDEX deal_uses_confirmed_index ON deal_uses (deal_id, confirmed_at) WHERE confirmed_at IS NOT NULL;

-- A deal as an admin sees it.
CREATE VIEW deal_summaries AS
    SELECT deals.*, breweries.name AS brewery_name, breweries.time_zone,
        (SELECT count(*) FROM deal_uses WHERE deal_id = deals.id AND confirmed_at IS NOT NULL)::integer AS confirmed_use_count
    FROM deals JOIN breweries ON breweries.id = deals.brewery_id;
