-- name: ListOrdersForExport :many
SELECT * FROM prize_orders WHERE status = 'pending' ORDER BY created_at, id;

-- name: ListVisitCountsForExport :many
SELECT breweries.name, breweries.city, breweries.region, breweries.is_active,
       coalesce(visits.check_in_count, 0)::int AS check_in_count,
       coalesce(visits.recent_check_in_count, 0)::int AS recent_check_in_count,
       coalesce(visits.stamp_count, 0)::int AS stamp_count
FROM breweries LEFT JOIN (
    SELECT brewery_id, count(*) AS check_in_count,
           count(*) FILTER (WHERE captured_at >= @recent_since::timestamptz) AS recent_check_in_count,
           count(*) FILTER (WHERE is_new_stamp) AS stamp_count
    FROM check_ins GROUP BY brewery_id
) AS visits ON visits.brewery_id = breweries.id
ORDER BY coalesce(visits.check_in_count, 0) DESC, breweries.name;
