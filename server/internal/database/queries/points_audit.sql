-- name: ListPointsMismatches :many
-- One statement reads one snapshot, so the audit is exact while the server runs.
WITH earned AS (
    SELECT * FROM points_ledger WHERE reason IN ('stamp', 'badge', 'referral')
), expected_balances AS (
    SELECT user_id, sum(delta) AS points FROM points_ledger GROUP BY user_id
), expected_scores AS (
    SELECT user_id, 'all' AS period, sum(delta) AS points, max(created_at) AS reached_at
    FROM earned GROUP BY user_id
    UNION ALL
    SELECT user_id, to_char(created_at AT TIME ZONE 'America/Chicago', 'YYYY-MM'), sum(delta), max(created_at)
    FROM earned GROUP BY 1, 2
), stored_scores AS (
    SELECT user_id, CASE period WHEN 0 THEN 'all' ELSE to_char(period, 'FM0000"-"00') END AS period,
           points, reached_at, is_visible
    FROM leaderboard_scores
), scores AS (
    SELECT coalesce(stored.user_id, expected.user_id) AS user_id, coalesce(stored.period, expected.period) AS period,
           coalesce(stored.points, 0) AS stored_points, coalesce(expected.points, 0) AS expected_points,
           stored.reached_at AS stored_reached_at, expected.reached_at AS expected_reached_at
    FROM stored_scores AS stored
    FULL JOIN expected_scores AS expected ON expected.user_id = stored.user_id AND expected.period = stored.period
), comparisons AS (
    SELECT users.id AS user_id, 'points_balance' AS field,
           users.points_balance::text AS stored_value, coalesce(expected_balances.points, 0)::text AS expected_value
    FROM users LEFT JOIN expected_balances ON expected_balances.user_id = users.id
    UNION ALL
    SELECT users.id, 'points_lifetime', users.points_lifetime::text, coalesce(expected_scores.points, 0)::text
    FROM users LEFT JOIN expected_scores ON expected_scores.user_id = users.id AND expected_scores.period = 'all'
    UNION ALL
    SELECT user_id, 'score[' || period || '].points', stored_points::text, expected_points::text FROM scores
    UNION ALL
    SELECT user_id, 'score[' || period || '].reached_at', stored_reached_at::text, expected_reached_at::text FROM scores
    UNION ALL
    SELECT users.id, 'score[' || period || '].is_visible', is_visible::text,
           (users.show_on_leaderboard AND NOT users.is_excluded_from_leaderboard AND users.deleted_at IS NULL)::text
    FROM stored_scores JOIN users ON users.id = stored_scores.user_id
)
SELECT user_id::uuid AS user_id, field::text AS field, stored_value::text AS stored_value, expected_value::text AS expected_value
FROM comparisons
WHERE stored_value <> expected_value
ORDER BY 1, 2;
