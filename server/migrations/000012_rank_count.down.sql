DROP INDEX leaderboard_scores_points_index;
ALTER TABLE leaderboard_scores ALTER COLUMN period TYPE text COLLATE "C"
    USING CASE period WHEN 0 THEN 'all' ELSE to_char(period, 'FM0000"-"00') END;
