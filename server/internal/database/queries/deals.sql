-- name: ListActiveDeals :many
SELECT sqlc.embed(deals), GREATEST(deals.per_user_limit - COALESCE(confirmed.use_count, 0), 0)::integer AS uses_left
FROM deals
JOIN breweries ON breweries.id = deals.brewery_id
LEFT JOIN (
    SELECT deal_id, count(*) AS use_count FROM deal_uses
    WHERE user_id = @user_id AND confirmed_at IS NOT NULL GROUP BY deal_id
) AS confirmed ON confirmed.deal_id = deals.id
WHERE breweries.is_active AND NOT deals.archived AND deals.starts_at <= @now AND deals.ends_at > @now
ORDER BY deals.ends_at, deals.id;

-- name: GetActiveDeal :one
SELECT deals.* FROM deals JOIN breweries ON breweries.id = deals.brewery_id
WHERE deals.id = @id AND breweries.is_active AND NOT deals.archived AND deals.starts_at <= @now AND deals.ends_at > @now;

-- name: ListLiveDealUses :many
SELECT * FROM deal_uses WHERE user_id = @user_id AND confirmed_at IS NULL AND expires_at > @now;

-- name: GetLiveDealUse :one
SELECT * FROM deal_uses WHERE user_id = @user_id AND deal_id = @deal_id AND confirmed_at IS NULL AND expires_at > @now;

-- name: GetDealUse :one
SELECT * FROM deal_uses WHERE id = @id AND user_id = @user_id;

-- name: CountConfirmedDealUses :one
SELECT count(*)::integer FROM deal_uses WHERE user_id = @user_id AND deal_id = @deal_id AND confirmed_at IS NOT NULL;

-- name: CreateDealUse :one
INSERT INTO deal_uses (deal_id, user_id, code, issued_at, expires_at)
VALUES (@deal_id, @user_id, @code, @issued_at, @expires_at)
RETURNING *;

-- name: ListDealSummaries :many
SELECT * FROM deal_summaries ORDER BY ends_at DESC, id;

-- name: GetDealSummary :one
SELECT * FROM deal_summaries WHERE id = @id;

-- name: UpsertDeal :exec
INSERT INTO deals (id, brewery_id, title, terms, starts_at, ends_at, per_user_limit)
VALUES (@id, @brewery_id, @title, @terms, @starts_at, @ends_at, @per_user_limit)
ON CONFLICT (id) DO UPDATE SET
    brewery_id = excluded.brewery_id, title = excluded.title, terms = excluded.terms,
    starts_at = excluded.starts_at, ends_at = excluded.ends_at, per_user_limit = excluded.per_user_limit;

-- name: SetDealArchived :exec
UPDATE deals SET archived = @archived WHERE id = @id;

-- name: MarkStartedDealsAnnounced :many
-- A locked deal is skipped: the transaction that holds it ends with this same query.
WITH started AS (
    SELECT deals.id, breweries.name AS brewery_name
    FROM deals JOIN breweries ON breweries.id = deals.brewery_id
    WHERE deals.announced_at IS NULL AND breweries.is_active AND NOT deals.archived
        AND deals.starts_at <= @now::timestamptz AND deals.ends_at > @now::timestamptz
    FOR NO KEY UPDATE OF deals SKIP LOCKED
)
UPDATE deals SET announced_at = @now::timestamptz FROM started WHERE deals.id = started.id
RETURNING deals.title, deals.brewery_id, started.brewery_name;
