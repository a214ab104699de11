-- name: ListPrizes :many
SELECT * FROM prizes ORDER BY cost_points, title, id;

-- name: ListRedeemablePrizes :many
SELECT prizes.* FROM prizes LEFT JOIN breweries ON breweries.id = prizes.pickup_brewery_id
WHERE prizes.active AND breweries.is_active IS NOT FALSE
ORDER BY prizes.cost_points, prizes.title, prizes.id;

-- name: ListPrizePhotos :many
SELECT id, photo_media_id FROM prizes WHERE id = ANY(@ids::uuid[]);

-- name: ListPickupBreweries :many
SELECT id, name, address, city, lat, lng, is_active FROM breweries WHERE id = ANY(@ids::uuid[]);

-- name: GetPrizeForUpdate :one
-- The advisory lock grants concurrent requests in FIFO order. Waiters on the row alone race again after each update.
SELECT prizes.* FROM prizes, (SELECT pg_advisory_xact_lock(uuid_hash_extended(@id::uuid, 0))) AS queue
WHERE prizes.id = @id::uuid FOR NO KEY UPDATE OF prizes;

-- name: CreatePrize :one
-- A retry may carry edits. It keeps the stock of a prize that has been ordered since.
INSERT INTO prizes (id, title, description, cost_points, stock, fulfilment, pickup_brewery_id, variants, photo_media_id, active)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (id) DO UPDATE
SET title = $2, description = $3, cost_points = $4, fulfilment = $6,
    pickup_brewery_id = $7, variants = $8, photo_media_id = $9, active = $10,
    stock = CASE WHEN EXISTS (SELECT 1 FROM prize_orders WHERE prize_id = prizes.id) THEN prizes.stock ELSE excluded.stock END
RETURNING *;

-- name: UpdatePrize :one
UPDATE prizes
SET title = $2, description = $3, cost_points = $4, stock = $5, fulfilment = $6,
    pickup_brewery_id = $7, variants = $8, photo_media_id = $9, active = $10
WHERE id = $1
RETURNING *;

-- name: AddPrizeStock :exec
-- Takes the same advisory lock as GetPrizeForUpdate.
UPDATE prizes SET stock = stock + @delta::int
FROM (SELECT pg_advisory_xact_lock(uuid_hash_extended(@id::uuid, 0))) AS queue
WHERE prizes.id = @id::uuid;
