-- name: UpdateOwnProfile :one
UPDATE users
SET display_name = @display_name, avatar_media_id = @avatar_media_id, show_on_leaderboard = @show_on_leaderboard
WHERE id = @id
RETURNING *;

-- name: LockAdminRemoval :exec
SELECT pg_advisory_xact_lock(hashtext('admin removal'));

-- name: IsOnlyAdmin :one
SELECT coalesce(bool_and(id = @user_id), false)::boolean FROM users WHERE role = 'admin' AND deleted_at IS NULL;
