-- name: RecordLedgerEntry :one
-- Called only by points.RecordEntry. One statement writes the ledger, the totals and both scores.
-- Period 0 is points.AllTimePeriod.
WITH entry AS (
    INSERT INTO points_ledger (id, user_id, delta, reason, ref_id, note, adjusted_by, created_at)
    VALUES (@entry_id, @user_id::uuid, @delta::int, @reason, @ref_id::uuid, @note, @adjusted_by, @created_at::timestamptz)
), scores AS (
    INSERT INTO leaderboard_scores (user_id, period, points, reached_at, is_visible)
    SELECT users.id, period, @earned_points::int, @created_at::timestamptz,
           users.show_on_leaderboard AND NOT users.is_excluded_from_leaderboard
    FROM users, unnest(ARRAY[0, @month_period::int]) AS period
    WHERE users.id = @user_id::uuid AND @earned_points::int > 0
    ON CONFLICT (user_id, period) DO UPDATE
    SET points = leaderboard_scores.points + excluded.points,
        reached_at = greatest(leaderboard_scores.reached_at, excluded.reached_at)
)
UPDATE users
SET points_balance = points_balance + @delta::int, points_lifetime = points_lifetime + @earned_points::int
WHERE users.id = @user_id::uuid
RETURNING points_balance;

-- name: SyncScoreVisibility :exec
UPDATE leaderboard_scores
SET is_visible = users.show_on_leaderboard AND NOT users.is_excluded_from_leaderboard AND users.deleted_at IS NULL
FROM users
WHERE users.id = leaderboard_scores.user_id AND users.id = @user_id;
