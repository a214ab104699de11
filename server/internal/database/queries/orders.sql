-- name: GetOwnOrder :one
SELECT * FROM prize_orders WHERE id = @id AND user_id = @user_id;

-- name: GetOrderOwnerID :one
SELECT user_id FROM prize_orders WHERE id = @id;

-- name: GetOrderForUpdate :one
SELECT * FROM prize_orders WHERE id = @id FOR NO KEY UPDATE;

-- name: ListOpenOrdersForUpdate :many
-- Sorted by prize, which is the order in which the caller locks the prizes.
SELECT * FROM prize_orders
WHERE closed_at IS NULL AND user_id = @user_id
ORDER BY prize_id, id
FOR NO KEY UPDATE;

-- name: CreateOrder :one
INSERT INTO prize_orders (
    id, user_id, prize_id, prize_title, cost_points, pickup_brewery_id, prize_variant,
    status, shipping_name, shipping_address, code, created_at
) VALUES (
    @id, @user_id, @prize_id, @prize_title, @cost_points, @pickup_brewery_id, @prize_variant,
    @status, @shipping_name, @shipping_address, @code, @created_at
)
RETURNING *;

-- name: CloseOrder :one
UPDATE prize_orders SET status = @status, closed_at = @closed_at::timestamptz WHERE id = @id RETURNING *;

-- name: SetOrderTrackingNumber :one
UPDATE prize_orders SET tracking_number = @tracking_number WHERE id = @id RETURNING *;

-- name: ListOwnOrders :many
SELECT * FROM prize_orders
WHERE prize_orders.user_id = @user_id
ORDER BY closed_at DESC NULLS FIRST, created_at DESC, id
LIMIT sqlc.arg(closed_row_limit)::int + (
    SELECT count(*) FROM prize_orders AS open_orders WHERE open_orders.user_id = @user_id AND open_orders.closed_at IS NULL
);

-- name: ListOrdersOldestFirst :many
SELECT * FROM prize_orders
WHERE status = @status AND (created_at, id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at, id
LIMIT @row_limit::int;

-- name: ListOrdersNewestFirst :many
SELECT * FROM prize_orders
WHERE status = @status AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListAllOpenOrders :many
SELECT * FROM prize_orders WHERE status IN ('pending', 'pickupReady') ORDER BY created_at, id;

-- name: ListOrderOwnerNames :many
SELECT id, display_name FROM users WHERE id = ANY(@ids::uuid[]) AND deleted_at IS NULL;
