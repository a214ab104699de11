-- name: UpdateOwnProfile :one
UPDATE users
SET display_name = @display_name, avatar_media_id = @avatar_media_id, show_on_leaderboard = @show_on_leaderboard
WHERE id = @id
RETURNING *;

-- name: LockAdminRemoval :exec
SELECT pg_advisory_xact_lock(hashtext('admin removal'));

-- name: IsOnlyAdmin :one
SELECT coalesce(bool_and(id = @user_id), false)::boolean FROM users WHERE role = 'admin' AND deleted_at IS NULL;

-- name: ReplacePassword :exec
-- Also revokes what the old password gave access to: sessions other than kept_session_id, and a reset code.
WITH revoked_sessions AS (
    DELETE FROM sessions WHERE sessions.user_id = @user_id::uuid AND sessions.id IS DISTINCT FROM sqlc.narg(kept_session_id)::uuid
), revoked_resets AS (
    DELETE FROM password_resets WHERE password_resets.user_id = @user_id::uuid
)
UPDATE users SET password_hash = @password_hash WHERE users.id = @user_id::uuid;

-- name: GetReferralSummary :one
SELECT users.referral_code,
       (SELECT count(*) FROM users AS invited WHERE invited.referred_by = users.id)::int AS joined_count,
       count(points_ledger.id)::int AS stamped_count,
       coalesce(sum(points_ledger.delta), 0)::int AS points_earned
FROM users LEFT JOIN points_ledger ON points_ledger.user_id = users.id AND points_ledger.reason = 'referral'
WHERE users.id = @user_id
GROUP BY users.id;
