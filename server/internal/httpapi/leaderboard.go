package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/points"
)

func (s *server) GetLeaderboard(ctx context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	userID := getCaller(ctx).UserID
	period := points.AllTimePeriod
	if optional.GetOr(request.Params.Period, api.LeaderboardPeriodMonth) == api.LeaderboardPeriodMonth {
		period = points.GetMonthPeriod(s.Clock.Now())
	}
	rows, err := s.DB.ListTopScores(ctx, period)
	if err != nil {
		return nil, err
	}

	leaderboard := api.GetLeaderboard200JSONResponse{Items: make([]api.LeaderboardEntry, len(rows))}
	for index, row := range rows {
		entry := api.LeaderboardEntry{
			Rank:          index + 1,
			DisplayName:   row.DisplayName,
			AvatarURL:     s.Media.BuildURL(row.AvatarMediaID),
			Points:        row.Points,
			IsCurrentUser: row.UserID == userID,
		}
		leaderboard.Items[index] = entry
		if entry.IsCurrentUser {
			leaderboard.CurrentUser = api.OwnRank{Rank: &entry.Rank, Points: entry.Points}
		}
	}
	if leaderboard.CurrentUser.Rank == nil {
		leaderboard.CurrentUser, err = s.loadOwnRank(ctx, userID, period)
	}
	return leaderboard, err
}

func (s *server) loadOwnRank(ctx context.Context, userID uuid.UUID, period int) (api.OwnRank, error) {
	score, err := s.DB.GetOwnScore(ctx, sqlcgen.GetOwnScoreParams{UserID: userID, Period: period})
	if err != nil {
		return api.OwnRank{}, err
	}
	if score.IsHidden || score.Points == nil {
		return api.OwnRank{Points: optional.GetOr(score.Points, 0), IsHidden: score.IsHidden}, nil
	}
	aheadCount, err := s.DB.CountScoresAhead(ctx, sqlcgen.CountScoresAheadParams{
		Period: period, Points: *score.Points, BucketStart: *score.BucketStart, ReachedAt: *score.ReachedAt, UserID: userID,
	})
	return api.OwnRank{Rank: new(aheadCount + 1), Points: *score.Points}, err
}
