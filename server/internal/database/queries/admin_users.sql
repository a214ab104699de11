-- name: SearchUsers :many
SELECT * FROM users
WHERE deleted_at IS NULL
  AND (display_name || ' ' || email) ILIKE @pattern::text
  AND (sqlc.narg('role')::user_role IS NULL OR role = sqlc.narg('role'))
  AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: SetUserRole :one
UPDATE users SET role = @role, staff_brewery_id = @staff_brewery_id WHERE id = @id RETURNING *;

-- name: ModerateUser :one
UPDATE users
SET display_name = @display_name, avatar_media_id = @avatar_media_id, is_excluded_from_leaderboard = @is_excluded_from_leaderboard
WHERE id = @id
RETURNING *;

-- name: HasPointsAdjustment :one
SELECT EXISTS (SELECT 1 FROM points_ledger WHERE user_id = @user_id AND reason = 'adjust' AND ref_id = @adjustment_id::uuid);
