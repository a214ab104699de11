-- Synthetic data of a given size. Every ID is dataset_id(kind, index), which dataset.BuildID mirrors.
-- User 0 is the admin. The other collectors are staff of brewery 0 and have up to 200 stamps.
CREATE FUNCTION dataset_id(kind text, index bigint) RETURNS uuid
    LANGUAGE sql IMMUTABLE AS $$ SELECT md5(kind || index::text)::uuid $$;

INSERT INTO breweries (id, name, address, city, zip, lat, lng, region, time_zone, hours, description, phone, website_url)
SELECT dataset_id('brewery', index), initcap(left(md5(index::text), 12)) || ' Brewing Co.', index || ' Commerce St', 'Austin', '78701',
       29 + index % 60 * 0.05, -99 + index / 60 * 0.05, 'Central Texas', 'America/Chicago',
       (SELECT jsonb_object_agg(weekday, '[{"open": "12:00", "close": "22:00"}]'::jsonb)
        FROM unnest('{mon,tue,wed,thu,fri,sat,sun}'::text[]) AS weekday),
       'Lagers and ales in a restored warehouse, with food trucks on weekends. ' || md5('description' || index),
       '5125550100', 'https://taproom' || index || '.example.com'
FROM generate_series(0, {breweryCount} - 1) AS index;

CREATE TEMPORARY TABLE people AS
SELECT index, dataset_id('user', index) AS id,
       CASE WHEN index < {collectorCount} THEN least(200, {breweryCount}) ELSE 1 + index % 29 END AS stamp_count
FROM generate_series(0, {userCount} - 1) AS index;

-- The users' latest visits are spread over the current month, and the others over the year before.
CREATE TEMPORARY TABLE visits AS
SELECT people.id AS user_id, visit_index, (people.index + visit_index) % {breweryCount} AS brewery_index,
       dataset_id('checkIn', people.index * 1000 + visit_index) AS check_in_id,
       now() - people.index * (now() - date_trunc('month', now(), 'America/Chicago')) / {userCount}
             - (stamp_count - 1 - visit_index) * interval '360 days' / stamp_count AS visited_at
FROM people, generate_series(0, stamp_count - 1) AS visit_index
ORDER BY visited_at;

INSERT INTO users (id, email, password_hash, display_name, birth_year_confirmed, role, staff_brewery_id, referral_code, created_at)
SELECT id, id || '@example.com', '{passwordHash}', 'Visitor ' || index, true,
       (CASE WHEN index = 0 THEN 'admin' WHEN index < {collectorCount} THEN 'staff' ELSE 'visitor' END)::user_role,
       CASE WHEN index BETWEEN 1 AND {collectorCount} - 1 THEN dataset_id('brewery', 0) END,
       lpad(index::text, 8, 'R'), now() - interval '1 year'
FROM people;

INSERT INTO check_ins (id, user_id, brewery_id, lat, lng, accuracy_m, is_new_stamp, points_awarded, captured_at, created_at)
SELECT check_in_id, user_id, dataset_id('brewery', brewery_index), 29 + brewery_index % 60 * 0.05, -99 + brewery_index / 60 * 0.05,
       10, true, 10, visited_at, visited_at
FROM visits;

INSERT INTO stamps SELECT user_id, brewery_id, id, captured_at FROM check_ins;

INSERT INTO user_badges
SELECT user_id, badges.id, check_in_id, visited_at FROM visits JOIN badges ON threshold = visit_index + 1;

INSERT INTO points_ledger (id, user_id, delta, reason, ref_id, created_at)
SELECT lpad(to_hex(row_number() OVER ()), 32, '0')::uuid, awards.* FROM (
    SELECT user_id, 10, 'stamp'::ledger_reason, brewery_id, stamped_at FROM stamps
    UNION ALL SELECT user_id, 25, 'badge', badge_id, earned_at FROM user_badges
) AS awards;

INSERT INTO leaderboard_scores
SELECT user_id, period, sum(delta), max(created_at), true
FROM points_ledger, unnest(ARRAY[0, to_char(created_at AT TIME ZONE 'America/Chicago', 'YYYYMM')::int]) AS period
GROUP BY user_id, period;

UPDATE users SET points_balance = points, points_lifetime = points
FROM leaderboard_scores WHERE user_id = users.id AND period = 0;

-- A user's session, upload and trail have the user's ID, and the refresh token is that ID's text.
INSERT INTO sessions (id, user_id, issued_token_hash, expires_at)
SELECT id, id, sha256(id::text::bytea), now() + interval '90 days' FROM people;
INSERT INTO media SELECT id, id, now() FROM people;
INSERT INTO trails (id, user_id, name, created_at, updated_at) SELECT id, id, 'Saturday', now(), now() FROM people;
INSERT INTO trails (id, name, is_published, created_at, updated_at)
SELECT dataset_id('featuredTrail', index), 'Featured ' || index, true, now(), now() FROM generate_series(0, 4) AS index;
INSERT INTO trail_stops SELECT id, dataset_id('brewery', index), index FROM trails, generate_series(0, 4) AS index;

INSERT INTO saved_breweries SELECT id, dataset_id('brewery', index % {breweryCount}) FROM people;
INSERT INTO notifications (user_id, kind, title, body, subject_id, created_at)
SELECT id, 'deal', 'New deal', 'A free pretzel with a tour', dataset_id('brewery', 0), now() FROM people;

INSERT INTO deals (id, brewery_id, title, terms, starts_at, ends_at, per_user_limit, announced_at)
SELECT dataset_id('deal', index), dataset_id('brewery', index), 'A free pretzel with a tour', 'Taproom only',
       now() - interval '1 day', now() + interval '30 days', 100, now()
FROM generate_series(0, 44) AS index;

INSERT INTO events (id, title, kind, brewery_id, venue, lat, lng, region, time_zone, starts_at, ends_at, announced_at)
SELECT dataset_id('event', index), 'Meet the brewer', 'brewery', dataset_id('brewery', index), 'The taproom', 30, -97,
       'Central Texas', 'America/Chicago', now() + interval '7 days', now() + interval '8 days', now()
FROM generate_series(0, 29) AS index;

-- Prize 1 is picked up at brewery 0, and the others are shipped.
INSERT INTO prizes (id, title, cost_points, stock, fulfilment, pickup_brewery_id)
SELECT dataset_id('prize', index), 'Prize ' || index, 1, 100000,
       (CASE WHEN index = 1 THEN 'pickup' ELSE 'ship' END)::fulfilment, CASE WHEN index = 1 THEN dataset_id('brewery', 0) END
FROM generate_series(0, 7) AS index;

-- One user in ten has an order and a support request, and one in twenty of those is open.
INSERT INTO prize_orders (id, user_id, prize_id, prize_title, cost_points, status, shipping_name, shipping_address, created_at, closed_at)
SELECT id, id, dataset_id('prize', 7), 'Prize 7', 1, (CASE WHEN index % 200 = 0 THEN 'pending' ELSE 'shipped' END)::order_status,
       'Rosa Vega', '{"line1": "1 Main St", "city": "Waco", "state": "TX", "zip": "76701"}', now(), CASE WHEN index % 200 <> 0 THEN now() END
FROM people WHERE index % 10 = 0;

INSERT INTO support_requests (id, user_id, email, topic, message, app_version, status, created_at)
SELECT id, id, id || '@example.com', 'other', 'How do I change my name?', '1.0.0',
       (CASE WHEN index % 200 = 0 THEN 'open' ELSE 'closed' END)::support_status, now()
FROM people WHERE index % 10 = 0;

INSERT INTO stamp_reviews (id, user_id, brewery_id, captured_at, created_at)
SELECT id, id, dataset_id('brewery', (index + 29) % {breweryCount}), now(), now() FROM people WHERE index % 200 = 199;

DROP TABLE people, visits;
