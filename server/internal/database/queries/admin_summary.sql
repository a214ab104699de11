-- name: GetAdminSummary :one
SELECT (SELECT count(*) FROM badges WHERE NOT badges.archived)::int AS badge_count,
       (SELECT count(*) FROM breweries WHERE is_active)::int AS brewery_count,
       (SELECT count(*) FROM deals WHERE NOT deals.archived AND deals.ends_at > @now)::int AS deal_count,
       (SELECT count(*) FROM events WHERE NOT events.archived AND events.ends_at > @now)::int AS event_count,
       (SELECT count(*) FROM trails WHERE trails.user_id IS NULL AND is_published)::int AS featured_trail_count,
       (SELECT count(*) FROM support_requests WHERE support_requests.status = 'open')::int AS open_request_count,
       (SELECT count(*) FROM prize_orders WHERE prize_orders.status = 'pending')::int AS pending_order_count,
       (SELECT count(*) FROM stamp_reviews WHERE stamp_reviews.status = 'pending')::int AS pending_review_count,
       (SELECT count(*) FROM prizes WHERE active)::int AS prize_count;

-- name: CountCheckInsByPeriod :many
-- Counts between each pair of consecutive boundaries, with one index-only scan a period.
WITH periods AS (
    SELECT boundary AS starts_at, lead(boundary) OVER (ORDER BY boundary) AS ends_at
    FROM unnest(@boundaries::timestamptz[]) AS boundary
)
SELECT (SELECT count(*) FROM check_ins WHERE captured_at >= periods.starts_at AND captured_at < periods.ends_at)::int AS check_in_count,
       periods.starts_at::timestamptz AS starts_at
FROM periods
WHERE periods.ends_at IS NOT NULL
ORDER BY periods.starts_at;

-- name: RankBreweriesByCheckIns :many
SELECT coalesce(visits.check_in_count, 0)::int AS check_in_count, breweries.city, breweries.id, breweries.name
FROM breweries
LEFT JOIN (
    SELECT brewery_id, count(*) AS check_in_count FROM check_ins WHERE captured_at >= @since GROUP BY brewery_id
) AS visits ON visits.brewery_id = breweries.id
WHERE breweries.is_active
ORDER BY visits.check_in_count DESC NULLS LAST, breweries.name, breweries.id;
