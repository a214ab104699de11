DROP INDEX leaderboard_scores_points_index;
ALTER TABLE leaderboard_scores DROP COLUMN bucket_start;
CREATE INDEX leaderboard_scores_points_index ON leaderboard_scores (period, points) WHERE is_visible;
