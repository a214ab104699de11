DROP TABLE leaderboard_scores, points_ledger, user_badges, badges, stamps, check_ins;
DROP TYPE ledger_reason;
