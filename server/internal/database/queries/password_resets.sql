-- name: GetPasswordReset :one
SELECT * FROM password_resets WHERE user_id = @user_id;

-- name: ReplacePasswordReset :one
-- The new id makes a job for the replaced request find no row.
INSERT INTO password_resets (user_id, requested_at, request_count, window_ends_at)
VALUES (@user_id, @requested_at, @request_count, @window_ends_at)
ON CONFLICT (user_id) DO UPDATE
SET id = excluded.id, requested_at = excluded.requested_at,
    request_count = excluded.request_count, window_ends_at = excluded.window_ends_at,
    code_hash = NULL, expires_at = NULL, sent_at = NULL, failed_attempt_count = 0
RETURNING id;

-- name: SetUnsentPasswordResetCode :one
UPDATE password_resets SET code_hash = @code_hash, expires_at = @expires_at::timestamptz
FROM users
WHERE password_resets.id = @id AND password_resets.sent_at IS NULL AND users.id = password_resets.user_id
RETURNING users.email;

-- name: MarkPasswordResetSent :exec
UPDATE password_resets SET sent_at = @sent_at::timestamptz WHERE id = @id;

-- name: IncrementPasswordResetFailures :exec
UPDATE password_resets SET failed_attempt_count = failed_attempt_count + 1 WHERE user_id = @user_id;

-- name: ListUnsentPasswordResetIDs :many
SELECT id FROM password_resets WHERE sent_at IS NULL;

-- name: DeletePasswordResetsBefore :exec
DELETE FROM password_resets WHERE coalesce(sent_at, requested_at) < @before::timestamptz;
