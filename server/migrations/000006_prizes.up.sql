CREATE TYPE fulfilment AS ENUM ('ship', 'pickup');
CREATE TYPE order_status AS ENUM ('pending', 'shipped', 'pickupReady', 'collected', 'cancelled');

-- Every deal and prize code ever issued. The primary key keeps them unique across both kinds.
CREATE TABLE counter_codes (
    code text PRIMARY KEY CHECK (char_length(code) = 6)
);

CREATE TABLE prizes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 500),
    cost_points integer NOT NULL CHECK (cost_points > 0),
    stock integer NOT NULL CHECK (stock >= 0),
    fulfilment fulfilment NOT NULL,
    pickup_brewery_id uuid REFERENCES breweries,
    variants text[] NOT NULL DEFAULT '{}',
    photo_media_id uuid REFERENCES media,
    active boolean NOT NULL DEFAULT true,
    CHECK ((fulfilment = 'pickup') = (pickup_brewery_id IS NOT NULL))
);

CREATE TABLE prize_orders (
    -- Chosen by the client, which makes a retry idempotent.
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    prize_id uuid NOT NULL REFERENCES prizes,
    -- Copied from the prize, so that editing the prize changes no order.
    prize_title text NOT NULL,
    cost_points integer NOT NULL CHECK (cost_points > 0),
    pickup_brewery_id uuid REFERENCES breweries,
    prize_variant text,
    status order_status NOT NULL,
    shipping_name text,
    shipping_address jsonb,
    tracking_number text,
    code text UNIQUE REFERENCES counter_codes,
    confirmed_by uuid REFERENCES users,
    -- The staff client's request ID.
    confirmation_id uuid,
    created_at timestamptz NOT NULL,
    -- When the order was shipped, collected or cancelled.
    closed_at timestamptz,
    UNIQUE (confirmed_by, confirmation_id),
    CHECK ((closed_at IS NULL) = (status IN ('pending', 'pickupReady')))
);
CREATE INDEX prize_orders_user_index ON prize_orders (user_id, created_at DESC);
CREATE INDEX prize_orders_queue_index ON prize_orders (status, created_at, id);
CREATE INDEX prize_orders_pickup_index ON prize_orders (pickup_brewery_id, status, closed_at)
    WHERE pickup_brewery_id IS NOT NULL;
