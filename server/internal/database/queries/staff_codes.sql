-- name: GetStaffCode :one
SELECT staff_codes.code,
       (SELECT count(*) FROM users WHERE role = 'staff' AND staff_brewery_id = breweries.id AND deleted_at IS NULL)::int AS staff_count
FROM breweries LEFT JOIN staff_codes ON staff_codes.brewery_id = breweries.id
WHERE breweries.id = @brewery_id;

-- name: SaveStaffCode :exec
INSERT INTO staff_codes (brewery_id, code) VALUES (@brewery_id, @code)
ON CONFLICT (brewery_id) DO UPDATE SET code = excluded.code;

-- name: GetActiveBreweryIDByStaffCode :one
SELECT breweries.id FROM staff_codes JOIN breweries ON breweries.id = staff_codes.brewery_id
WHERE staff_codes.code = @code AND breweries.is_active;
