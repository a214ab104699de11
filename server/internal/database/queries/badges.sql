-- name: ListAdminBadges :many
SELECT * FROM badges ORDER BY threshold, name;

-- name: GetBadgeForUpdate :one
SELECT * FROM badges WHERE id = @id FOR NO KEY UPDATE;

-- name: SaveBadge :one
INSERT INTO badges (id, name, description, threshold, icon_media_id, archived)
VALUES (@id, @name, @description, @threshold, @icon_media_id, @archived)
ON CONFLICT (id) DO UPDATE SET
    name = @name, description = @description, threshold = @threshold, icon_media_id = @icon_media_id, archived = @archived
RETURNING *;
