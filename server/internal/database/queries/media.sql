-- name: CreateMedia :exec
INSERT INTO media (id, owner_id, created_at) VALUES (@id, @owner_id::uuid, @created_at);

-- name: LockOwnedMedia :one
-- The lock keeps the sweep from deleting the row before the caller refers to it.
SELECT id FROM media WHERE id = @id AND owner_id = @owner_id::uuid FOR KEY SHARE;

-- name: DeleteMediaIfUnreferenced :many
DELETE FROM media
WHERE media.id = ANY (@ids::uuid[]) AND NOT EXISTS (SELECT 1 FROM media_references WHERE media_id = media.id)
RETURNING media.id;

-- name: DeleteUnreferencedMediaBefore :exec
DELETE FROM media
WHERE created_at < @before AND NOT EXISTS (SELECT 1 FROM media_references WHERE media_id = media.id);

-- name: ListExistingMediaIDs :many
SELECT id FROM media WHERE id = ANY (@ids::uuid[]);
