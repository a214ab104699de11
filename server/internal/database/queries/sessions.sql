-- name: CreateSession :one
INSERT INTO sessions (user_id, issued_token_hash, expires_at)
VALUES (@user_id, @issued_token_hash, @expires_at)
RETURNING id;

-- name: RotateSession :one
UPDATE sessions
SET presented_token_hash = @presented_token_hash, issued_token_hash = @issued_token_hash, expires_at = @expires_at
WHERE (issued_token_hash = @presented_token_hash OR presented_token_hash = @presented_token_hash)
  AND expires_at > @now
RETURNING id, user_id;

-- name: GetSessionCaller :one
SELECT users.id, users.role, users.staff_brewery_id
FROM sessions JOIN users ON users.id = sessions.user_id
WHERE sessions.id = @id AND users.deleted_at IS NULL;

-- name: DeleteSessionByTokenHash :exec
DELETE FROM sessions WHERE issued_token_hash = @token_hash OR presented_token_hash = @token_hash;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;
