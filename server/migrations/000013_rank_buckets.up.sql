-- A rank counts the tied scores that were reached earlier. Those of one time bucket share a B-tree
-- entry, so they are counted faster by bucket than by exact time. All time (period 0) has longer buckets.
ALTER TABLE leaderboard_scores ADD COLUMN bucket_start timestamptz NOT NULL GENERATED ALWAYS AS (
    date_bin(CASE period WHEN 0 THEN interval '30 days' ELSE interval '1 hour' END, reached_at, 'epoch')
) STORED;

DROP INDEX leaderboard_scores_points_index;
CREATE INDEX leaderboard_scores_points_index ON leaderboard_scores (period, points, bucket_start) WHERE is_visible;

ANALYZE leaderboard_scores;
