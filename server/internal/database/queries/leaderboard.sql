-- name: ListTopScores :many
SELECT scores.user_id, scores.points, users.display_name, users.avatar_media_id
FROM leaderboard_scores AS scores JOIN users ON users.id = scores.user_id
WHERE scores.period = @period AND scores.is_visible
ORDER BY scores.points DESC, scores.reached_at, scores.user_id
LIMIT 100;

-- name: GetOwnScore :one
SELECT scores.points, scores.reached_at, scores.bucket_start,
       (users.is_excluded_from_leaderboard OR NOT users.show_on_leaderboard)::boolean AS is_hidden
FROM users LEFT JOIN leaderboard_scores AS scores ON scores.user_id = users.id AND scores.period = @period
WHERE users.id = @user_id;

-- name: CountScoresAhead :one
-- Three counts, because each is one index range and their OR is not.
SELECT ((
    SELECT count(*) FROM leaderboard_scores AS higher
    WHERE higher.period = @period AND higher.is_visible AND higher.points > @points
) + (
    SELECT count(*) FROM leaderboard_scores AS earlier_bucket
    WHERE earlier_bucket.period = @period AND earlier_bucket.is_visible AND earlier_bucket.points = @points
      AND earlier_bucket.bucket_start < @bucket_start
) + (
    SELECT count(*) FROM leaderboard_scores AS same_bucket
    WHERE same_bucket.period = @period AND same_bucket.is_visible AND same_bucket.points = @points
      AND same_bucket.reached_at >= @bucket_start
      AND (same_bucket.reached_at, same_bucket.user_id) < (@reached_at::timestamptz, @user_id::uuid)
))::int;
