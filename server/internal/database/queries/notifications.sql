-- name: CreateNotifications :many
WITH created AS (
    INSERT INTO notifications (user_id, kind, title, body, subject_id, created_at)
    SELECT users.id, @kind, @title, @body, @subject_id, @created_at
    FROM users WHERE users.id = ANY (@user_ids::uuid[]) AND users.deleted_at IS NULL
    RETURNING id, user_id, kind
)
SELECT created.id, created.user_id, (created.kind::text = ANY (users.muted_notification_kinds))::boolean AS is_muted
FROM created JOIN users ON users.id = created.user_id;

-- name: ListUserIDsWhoSavedBrewery :many
SELECT user_id FROM saved_breweries WHERE brewery_id = @brewery_id;
