-- name: GetDealCodeDetails :one
SELECT sqlc.embed(deal_uses), deals.title, deals.terms, deals.brewery_id, users.display_name, users.deleted_at
FROM deal_uses
JOIN deals ON deals.id = deal_uses.deal_id
JOIN users ON users.id = deal_uses.user_id
WHERE deal_uses.code = @code;

-- name: GetPickupCodeDetails :one
SELECT sqlc.embed(prize_orders), users.display_name, users.deleted_at
FROM prize_orders JOIN users ON users.id = prize_orders.user_id
WHERE prize_orders.code = @code::text AND prize_orders.pickup_brewery_id IS NOT NULL;

-- name: LockConfirmationID :exec
SELECT pg_advisory_xact_lock(uuid_hash_extended(@confirmation_id::uuid, 0));

-- name: GetCodeByConfirmationID :one
SELECT deal_uses.code FROM deal_uses
WHERE deal_uses.confirmed_by = @staff_id::uuid AND deal_uses.confirmation_id = @confirmation_id::uuid
UNION ALL
SELECT prize_orders.code FROM prize_orders
WHERE prize_orders.confirmed_by = @staff_id::uuid AND prize_orders.confirmation_id = @confirmation_id::uuid
    AND prize_orders.code IS NOT NULL;

-- name: MarkDealCodeConfirmed :exec
UPDATE deal_uses SET confirmed_at = @now::timestamptz, confirmed_by = @staff_id::uuid, confirmation_id = @confirmation_id::uuid
WHERE code = @code::text;

-- name: MarkPickupCodeCollected :exec
UPDATE prize_orders
SET status = 'collected', closed_at = @now::timestamptz, confirmed_by = @staff_id::uuid, confirmation_id = @confirmation_id::uuid
WHERE code = @code::text;

-- name: ListBreweryConfirmations :many
SELECT entries.id, entries.kind, entries.title, entries.prize_variant, entries.occurred_at, users.display_name
FROM (
    SELECT prize_orders.id, 'prize'::text AS kind, prize_orders.prize_title AS title, prize_orders.prize_variant,
        prize_orders.closed_at::timestamptz AS occurred_at, prize_orders.user_id
    FROM prize_orders WHERE prize_orders.pickup_brewery_id = @brewery_id::uuid AND prize_orders.status = 'collected'
    UNION ALL
    SELECT deal_uses.id, 'deal', deals.title, NULL, deal_uses.confirmed_at, deal_uses.user_id
    FROM deal_uses JOIN deals ON deals.id = deal_uses.deal_id WHERE deals.brewery_id = @brewery_id::uuid
) AS entries
JOIN users ON users.id = entries.user_id
WHERE entries.occurred_at >= date_trunc('day', @now::timestamptz, @time_zone::text)
    AND (entries.occurred_at, entries.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY entries.occurred_at DESC, entries.id DESC
LIMIT @row_limit;

-- name: ListBreweryWaitingPickups :many
SELECT prize_orders.id, 'prize'::text AS kind, prize_orders.prize_title AS title, prize_orders.prize_variant,
    prize_orders.created_at AS occurred_at, users.display_name
FROM prize_orders JOIN users ON users.id = prize_orders.user_id
WHERE prize_orders.pickup_brewery_id = @brewery_id::uuid AND prize_orders.status = 'pickupReady'
    AND (prize_orders.created_at, prize_orders.id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY prize_orders.created_at, prize_orders.id
LIMIT @row_limit;
