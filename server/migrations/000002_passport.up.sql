CREATE TYPE ledger_reason AS ENUM ('stamp', 'badge', 'referral', 'redeem', 'refund', 'adjust');

CREATE TABLE check_ins (
    -- Chosen by the client, which makes a retry idempotent.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    brewery_id uuid NOT NULL REFERENCES breweries,
    -- NULL after account deletion, and for an approved review that had no GPS fix.
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    is_location_mocked boolean NOT NULL DEFAULT false,
    photo_media_id uuid REFERENCES media,
    note text CHECK (char_length(note) <= 280),
    is_new_stamp boolean NOT NULL,
    -- The stamp's points. Badge points are recorded against the badge.
    points_awarded integer NOT NULL CHECK (points_awarded >= 0),
    captured_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX check_ins_user_index ON check_ins (user_id, captured_at DESC, id DESC);
CREATE INDEX check_ins_captured_at_index ON check_ins (captured_at) INCLUDE (brewery_id);
CREATE INDEX check_ins_photo_index ON check_ins (photo_media_id) WHERE photo_media_id IS NOT NULL;

CREATE TABLE stamps (
    user_id uuid NOT NULL REFERENCES users,
    brewery_id uuid NOT NULL REFERENCES breweries,
    first_check_in_id uuid NOT NULL REFERENCES check_ins,
    stamped_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, brewery_id)
);

CREATE TABLE badges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 280),
    threshold integer NOT NULL CHECK (threshold > 0),
    icon_media_id uuid REFERENCES media,
    archived boolean NOT NULL DEFAULT false
);
INSERT INTO badges (threshold, name, description) VALUES
    (5, 'Day Tripper', 'Five taprooms in, and the passport is starting to look lived in.'),
    (10, 'Backroader', 'Ten stamps. You know the best ones are a few turns off the highway.'),
    (25, 'Trailblazer', 'Twenty-five breweries visited. Friends now ask you where to go.'),
    (50, 'Ranger', 'Fifty stamps takes real miles. You have seen a lot of Texas.'),
    (100, 'Trail Boss', 'One hundred breweries, and a story from every one.'),
    (200, 'Lone Star Legend', 'From the Panhandle to the Gulf, two hundred doors have opened for you.');

CREATE TABLE user_badges (
    user_id uuid NOT NULL REFERENCES users,
    badge_id uuid NOT NULL REFERENCES badges,
    -- Lets a replayed check-in report the badges that it unlocked.
    check_in_id uuid NOT NULL REFERENCES check_ins,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, badge_id)
);

CREATE TABLE points_ledger (
    -- UUIDv7, so that entries with one created_at keep their order.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    delta integer NOT NULL CHECK (delta <> 0),
    reason ledger_reason NOT NULL,
    -- stamp: brewery; badge: badge; referral: invited user; redeem, refund: order; adjust: request ID.
    ref_id uuid,
    note text CHECK (char_length(note) <= 200),
    adjusted_by uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    CONSTRAINT points_ledger_cause_key UNIQUE (user_id, reason, ref_id),
    CHECK (reason = 'adjust' OR (ref_id IS NOT NULL AND (delta < 0) = (reason = 'redeem')))
);

-- A rank is an index-only count, which depends on a current visibility map.
CREATE TABLE leaderboard_scores (
    user_id uuid NOT NULL REFERENCES users,
    -- 'all', or a calendar month in Central time as YYYY-MM.
    period text COLLATE "C" NOT NULL,
    points integer NOT NULL CHECK (points > 0),
    reached_at timestamptz NOT NULL,
    is_visible boolean NOT NULL,
    PRIMARY KEY (user_id, period)
) WITH (
    autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 200,
    autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 200
);
CREATE INDEX leaderboard_scores_rank_index
    ON leaderboard_scores (period, points DESC, reached_at, user_id) WHERE is_visible;
