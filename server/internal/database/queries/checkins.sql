-- name: GetCheckIn :one
SELECT * FROM check_ins WHERE id = @id AND user_id = @user_id;

-- name: GetCheckInForUpdate :one
SELECT * FROM check_ins WHERE id = @id AND user_id = @user_id FOR NO KEY UPDATE;

-- name: GetLatestCaptureTimeBetween :one
-- Deleted check-ins count, and both bounds are exclusive.
SELECT captured_at FROM check_ins
WHERE user_id = @user_id AND brewery_id = @brewery_id AND captured_at > @after AND captured_at < @before
ORDER BY captured_at DESC
LIMIT 1;

-- name: CreateCheckIn :one
-- Inserts the stamp with the check-in when the user has none from this brewery.
WITH new_stamp AS (
    INSERT INTO stamps (user_id, brewery_id, first_check_in_id, stamped_at)
    VALUES (@user_id, @brewery_id, @id, @captured_at)
    ON CONFLICT DO NOTHING
    RETURNING brewery_id
)
INSERT INTO check_ins (
    id, user_id, brewery_id, lat, lng, accuracy_m, is_location_mocked, note,
    captured_at, created_at, is_new_stamp, points_awarded
) VALUES (
    @id, @user_id, @brewery_id, @lat, @lng, @accuracy_m, @is_location_mocked, @note,
    @captured_at, @created_at,
    EXISTS (SELECT 1 FROM new_stamp),
    (SELECT count(*) FROM new_stamp) * @stamp_points::int
)
RETURNING *;

-- name: ListCheckIns :many
SELECT * FROM check_ins
WHERE user_id = @user_id AND NOT deleted AND (captured_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY captured_at DESC, id DESC
LIMIT @row_limit::int;

-- name: SetCheckInPhoto :one
UPDATE check_ins SET photo_media_id = @photo_media_id WHERE id = @id RETURNING *;

-- name: HideCheckIn :exec
UPDATE check_ins SET deleted = true, note = NULL, photo_media_id = NULL WHERE id = @id;
