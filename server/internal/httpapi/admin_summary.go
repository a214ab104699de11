package httpapi

import (
	"context"
	"slices"
	"time"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const (
	chartWeekCount     = 12
	rankingDayCount    = 30
	rankedBreweryCount = 5
)

func (s *server) GetAdminSummary(ctx context.Context, _ api.GetAdminSummaryRequestObject) (api.GetAdminSummaryResponseObject, error) {
	summary, err := s.DB.GetAdminSummary(ctx, s.Clock.Now())
	return api.GetAdminSummary200JSONResponse(summary), err
}

func (s *server) GetVisitStatistics(ctx context.Context, _ api.GetVisitStatisticsRequestObject) (api.GetVisitStatisticsResponseObject, error) {
	now := s.Clock.Now()
	weeks, err := s.DB.CountCheckInsByPeriod(ctx, listWeekBoundaries(now))
	if err != nil {
		return nil, err
	}
	ranking, err := s.DB.RankBreweriesByCheckIns(ctx, now.AddDate(0, 0, -rankingDayCount))
	if err != nil {
		return nil, err
	}

	rowCount := min(rankedBreweryCount, len(ranking))
	mostVisited := mapItems(ranking[:rowCount], toBreweryCheckInCount)
	leastVisited := mapItems(ranking[len(ranking)-rowCount:], toBreweryCheckInCount)
	slices.Reverse(leastVisited)
	return api.GetVisitStatistics200JSONResponse{
		Weeks:           mapItems(weeks, func(row sqlcgen.CountCheckInsByPeriodRow) api.WeeklyCheckInCount { return api.WeeklyCheckInCount(row) }),
		RankingDayCount: rankingDayCount,
		MostVisited:     slices.DeleteFunc(mostVisited, func(row api.BreweryCheckInCount) bool { return row.CheckInCount == 0 }),
		LeastVisited:    leastVisited,
	}, nil
}

// listWeekBoundaries returns the start of each charted week, followed by the end of the current one.
func listWeekBoundaries(now time.Time) []time.Time {
	localTime := now.In(clock.CentralTime)
	daysSinceMonday := (int(localTime.Weekday()) + 6) % 7
	nextMonday := time.Date(localTime.Year(), localTime.Month(), localTime.Day()-daysSinceMonday+7, 0, 0, 0, 0, clock.CentralTime)

	boundaries := make([]time.Time, chartWeekCount+1)
	for index := range boundaries {
		boundaries[index] = nextMonday.AddDate(0, 0, 7*(index-chartWeekCount))
	}
	return boundaries
}

func toBreweryCheckInCount(row sqlcgen.RankBreweriesByCheckInsRow) api.BreweryCheckInCount {
	return api.BreweryCheckInCount(row)
}
