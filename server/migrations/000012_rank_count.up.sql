-- A rank count compares the period of every index entry ahead, and integers compare faster than text.
-- The period is 0 for all time, or a calendar month in Central time as YYYYMM.
ALTER TABLE leaderboard_scores ALTER COLUMN period TYPE integer
    USING CASE period WHEN 'all' THEN 0 ELSE replace(period, '-', '')::integer END;

-- Equal keys share one B-tree entry, so higher scores are counted faster here than in the rank index.
CREATE INDEX leaderboard_scores_points_index ON leaderboard_scores (period, points) WHERE is_visible;

-- The type change drops the column's statistics.
ANALYZE leaderboard_scores;
