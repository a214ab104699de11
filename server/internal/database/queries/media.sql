-- name: CreateMedia :exec
INSERT INTO media (id, owner_id, created_at) VALUES (@id, @owner_id::uuid, @created_at);

-- name: LockOwnedMedia :one
-- The lock keeps the sweep from deleting the row before the caller refers to it.
SELECT id FROM media WHERE id = @id AND owner_id = @owner_id::uuid FOR KEY SHARE;

-- name: DeleteMediaIfUnreferenced :many
-- A locked row is skipped, because another transaction is about to refer to it.
DELETE FROM media WHERE media.id IN (
    SELECT candidate.id FROM media AS candidate
    WHERE candidate.id = ANY (@ids::uuid[]) AND NOT EXISTS (SELECT 1 FROM media_references WHERE media_id = candidate.id)
    FOR UPDATE SKIP LOCKED
)
RETURNING media.id;

-- name: DeleteUnreferencedMediaBefore :exec
DELETE FROM media WHERE media.id IN (
    SELECT candidate.id FROM media AS candidate
    WHERE candidate.created_at < @before AND NOT EXISTS (SELECT 1 FROM media_references WHERE media_id = candidate.id)
    FOR UPDATE SKIP LOCKED
);

-- name: ListExistingMediaIDs :many
SELECT id FROM media WHERE id = ANY (@ids::uuid[]);
