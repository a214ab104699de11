-- name: ListUserTrails :many
SELECT * FROM trails WHERE user_id = @user_id::uuid ORDER BY created_at DESC, id;

-- name: ListFeaturedTrails :many
SELECT * FROM trails
WHERE user_id IS NULL AND (is_published OR @include_drafts::boolean)
ORDER BY created_at DESC, id;

-- name: ListTrailStops :many
SELECT trail_stops.trail_id, trail_stops.brewery_id,
    breweries.name, breweries.city, breweries.lat, breweries.lng, breweries.is_active
FROM trail_stops
JOIN breweries ON breweries.id = trail_stops.brewery_id
WHERE trail_stops.trail_id = ANY(@trail_ids::uuid[])
ORDER BY trail_stops.position;

-- name: LockFeaturedTrails :exec
SELECT pg_advisory_xact_lock(hashtext('featured_trails'));

-- name: CountOwnedTrails :one
-- IS NOT DISTINCT FROM would not use the index.
SELECT count(*) FROM trails
WHERE user_id = sqlc.narg(user_id) OR (user_id IS NULL AND sqlc.narg(user_id)::uuid IS NULL);

-- name: InsertTrailIfAbsent :exec
INSERT INTO trails (id, user_id, name, created_at, updated_at)
VALUES (@id, @user_id, @name, @created_at, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: UpdateOwnedTrail :one
UPDATE trails SET
    name = coalesce(sqlc.narg(name), name),
    description = coalesce(sqlc.narg(description), description),
    is_published = coalesce(sqlc.narg(is_published), is_published),
    updated_at = @updated_at
WHERE id = @id AND user_id IS NOT DISTINCT FROM sqlc.narg(user_id)::uuid
RETURNING *;

-- name: DeleteOwnedTrail :execrows
DELETE FROM trails WHERE id = @id AND user_id IS NOT DISTINCT FROM sqlc.narg(user_id)::uuid;

-- name: DeleteTrailStops :exec
DELETE FROM trail_stops WHERE trail_id = @trail_id;

-- name: InsertTrailStops :execrows
-- Inserts no row for an unknown or repeated brewery.
INSERT INTO trail_stops (trail_id, brewery_id, position)
SELECT @trail_id, breweries.id, array_position(@brewery_ids::uuid[], breweries.id) - 1
FROM breweries
WHERE breweries.id = ANY(@brewery_ids::uuid[]);
