-- name: CreateSupportRequest :one
-- A replay returns the stored row. Any other use of an existing id returns no row.
INSERT INTO support_requests (id, user_id, email, topic, message, app_version, created_at)
VALUES (@id, @user_id, @email, @topic, @message, @app_version, @created_at)
ON CONFLICT (id) DO UPDATE SET message = excluded.message
WHERE support_requests.user_id IS NOT DISTINCT FROM excluded.user_id
  AND support_requests.email = excluded.email AND support_requests.message = excluded.message
RETURNING *;

-- name: GetSupportRequest :one
SELECT * FROM support_requests WHERE id = @id;

-- name: GetSupportRequestForUpdate :one
SELECT * FROM support_requests WHERE id = @id FOR UPDATE;

-- name: SetSupportStatus :one
UPDATE support_requests SET status = @status WHERE id = @id RETURNING *;

-- name: ListUserSupportRequests :many
SELECT * FROM support_requests
WHERE user_id = @user_id::uuid AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListOpenSupportRequests :many
SELECT * FROM support_requests
WHERE status = 'open' AND (created_at, id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at, id
LIMIT @row_limit::int;

-- name: ListClosedSupportRequests :many
SELECT * FROM support_requests
WHERE status = 'closed' AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListSupportSenderNames :many
SELECT support_requests.id AS request_id, users.display_name
FROM support_requests JOIN users ON users.id = support_requests.user_id
WHERE support_requests.id = ANY (@request_ids::uuid[]);

-- name: CreateSupportReply :exec
INSERT INTO support_replies (id, request_id, message, created_at) VALUES (@id, @request_id, @message, @created_at);

-- name: HasSupportReply :one
SELECT EXISTS (SELECT 1 FROM support_replies WHERE id = @id AND request_id = @request_id AND message = @message);

-- name: ListSupportReplies :many
SELECT * FROM support_replies WHERE request_id = ANY (@request_ids::uuid[]) ORDER BY created_at, id;

-- name: GetUnmailedSupportReply :one
SELECT support_replies.message, support_requests.email, support_requests.message AS request_message
FROM support_replies JOIN support_requests ON support_requests.id = support_replies.request_id
WHERE support_replies.id = @id AND support_replies.mailed_at IS NULL;

-- name: MarkSupportReplyMailed :exec
UPDATE support_replies SET mailed_at = @mailed_at::timestamptz WHERE id = @id;

-- name: ListUnmailedSupportReplyIDs :many
SELECT id FROM support_replies WHERE mailed_at IS NULL AND created_at > @created_after;
