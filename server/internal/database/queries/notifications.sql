-- name: CreateNotifications :many
-- The lock waits for an account deletion in progress, and then sees its deleted_at.
WITH created AS (
    INSERT INTO notifications (user_id, kind, title, body, subject_id, created_at)
    SELECT users.id, @kind, @title, @body, @subject_id, @created_at
    FROM users WHERE users.id = ANY (@user_ids::uuid[]) AND users.deleted_at IS NULL
    FOR KEY SHARE
    RETURNING id, user_id, kind
)
SELECT created.id, created.user_id, (created.kind::text = ANY (users.muted_notification_kinds))::boolean AS is_muted
FROM created JOIN users ON users.id = created.user_id;

-- name: ListUserIDsWhoSavedBrewery :many
SELECT user_id FROM saved_breweries WHERE brewery_id = @brewery_id;

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE user_id = @user_id AND (created_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::int;

-- name: MarkNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz
WHERE user_id = @user_id AND read_at IS NULL AND created_at <= @created_until;

-- name: SetNotificationKindMuted :exec
UPDATE users
SET muted_notification_kinds = array_remove(muted_notification_kinds, @kind::text)
    || CASE WHEN @is_muted::boolean THEN ARRAY[@kind::text] ELSE '{}' END
WHERE id = @user_id;

-- name: SetSessionPushToken :exec
UPDATE sessions SET push_token = @push_token::text WHERE id = @id;
