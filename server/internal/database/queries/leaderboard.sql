-- name: ListTopScores :many
SELECT scores.user_id, scores.points, users.display_name, users.avatar_media_id
FROM leaderboard_scores AS scores JOIN users ON users.id = scores.user_id
WHERE scores.period = @period AND scores.is_visible
ORDER BY scores.points DESC, scores.reached_at, scores.user_id
LIMIT 100;

-- name: GetOwnScore :one
SELECT scores.points, scores.reached_at,
       (users.is_excluded_from_leaderboard OR NOT users.show_on_leaderboard)::boolean AS is_hidden
FROM users LEFT JOIN leaderboard_scores AS scores ON scores.user_id = users.id AND scores.period = @period
WHERE users.id = @user_id;

-- name: CountScoresAhead :one
-- Two counts, because each is one index range and their OR is not.
SELECT ((
    SELECT count(*) FROM leaderboard_scores AS higher
    WHERE higher.period = @period AND higher.is_visible AND higher.points > @points
) + (
    SELECT count(*) FROM leaderboard_scores AS tied
    WHERE tied.period = @period AND tied.is_visible AND tied.points = @points
      AND (tied.reached_at, tied.user_id) < (@reached_at::timestamptz, @user_id::uuid)
))::int;
