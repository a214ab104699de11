-- name: ListUserIDsWithMockedCheckIns :many
SELECT DISTINCT user_id FROM check_ins WHERE user_id = ANY(@user_ids::uuid[]) AND is_location_mocked;

-- name: ListUserIDsWithDeletedReferrals :many
SELECT points_ledger.user_id
FROM points_ledger JOIN users AS invited ON invited.id = points_ledger.ref_id
WHERE points_ledger.user_id = ANY(@user_ids::uuid[]) AND points_ledger.reason = 'referral' AND invited.deleted_at IS NOT NULL
GROUP BY points_ledger.user_id
HAVING count(*) >= @min_referral_count::int;

-- name: ListTravelSegments :many
-- Pairs of consecutive positions of one user that are less than a day apart. Deleted check-ins count.
SELECT user_id, lat::float8 AS lat, lng::float8 AS lng,
       previous_lat::float8 AS previous_lat, previous_lng::float8 AS previous_lng,
       combined_accuracy_m::float8 AS combined_accuracy_m, extract(epoch FROM elapsed)::float8 AS elapsed_seconds
FROM (
    SELECT user_id, lat, lng,
           lag(lat) OVER history AS previous_lat,
           lag(lng) OVER history AS previous_lng,
           coalesce(accuracy_m + lag(accuracy_m) OVER history, 0) AS combined_accuracy_m,
           captured_at - lag(captured_at) OVER history AS elapsed
    FROM check_ins
    WHERE user_id = ANY(@user_ids::uuid[]) AND lat IS NOT NULL
    WINDOW history AS (PARTITION BY user_id ORDER BY captured_at, id)
) AS segments
WHERE elapsed < interval '1 day';
