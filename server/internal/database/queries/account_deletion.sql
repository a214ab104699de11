-- name: EraseUserRecords :exec
-- A table that gains personal data needs a step here. Check-ins, stamps, orders, confirmed deal uses
-- and ledger amounts stay for the programme's totals.
WITH deleted_sessions AS (
    DELETE FROM sessions WHERE sessions.user_id = @user_id::uuid
), deleted_password_resets AS (
    DELETE FROM password_resets WHERE password_resets.user_id = @user_id::uuid
), deleted_saved_breweries AS (
    DELETE FROM saved_breweries WHERE saved_breweries.user_id = @user_id::uuid
), deleted_notifications AS (
    DELETE FROM notifications WHERE notifications.user_id = @user_id::uuid
), deleted_trails AS (
    DELETE FROM trails WHERE trails.user_id = @user_id::uuid
), deleted_stamp_reviews AS (
    DELETE FROM stamp_reviews WHERE stamp_reviews.user_id = @user_id::uuid
), deleted_support_requests AS (
    DELETE FROM support_requests WHERE support_requests.user_id = @user_id::uuid OR support_requests.email = @email::text
), deleted_deal_codes AS (
    DELETE FROM deal_uses WHERE deal_uses.user_id = @user_id::uuid AND deal_uses.confirmed_at IS NULL
), anonymized_check_ins AS (
    UPDATE check_ins
    SET lat = NULL, lng = NULL, accuracy_m = NULL, is_location_mocked = false, note = NULL, photo_media_id = NULL
    WHERE check_ins.user_id = @user_id::uuid
), anonymized_orders AS (
    UPDATE prize_orders SET shipping_name = NULL, shipping_address = NULL, tracking_number = NULL
    WHERE prize_orders.user_id = @user_id::uuid
)
UPDATE points_ledger SET note = NULL WHERE points_ledger.user_id = @user_id::uuid AND points_ledger.note IS NOT NULL;

-- name: AnonymizeUser :exec
-- The referral code is replaced because the user may have published it under their name.
UPDATE users
SET email = '', password_hash = '', display_name = '', avatar_media_id = NULL, muted_notification_kinds = '{}',
    role = 'visitor', staff_brewery_id = NULL, deleted_at = @deleted_at::timestamptz,
    referral_code = left(encode(uuid_send(gen_random_uuid()), 'base64'), 8)
WHERE id = @id;

-- name: ClearMediaOwner :many
UPDATE media SET owner_id = NULL WHERE owner_id = @owner_id::uuid RETURNING id;
