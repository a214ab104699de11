package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/checkin"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
)

var missedStamps = []struct {
	age     time.Duration
	message string
	// fixOffset is in degrees from the brewery's pin, or nil when GPS gave no fix.
	fixOffset *geo.Point
}{
	{2 * day, "We were out in the beer garden behind the brewhouse, and the app said to move closer.", &geo.Point{Lat: 0.0016, Lng: 0.0013}},
	{day, "No signal inside the barrel room. We took the afternoon tour.", nil},
}

func (s *seeder) seedStampReviews(ctx context.Context) error {
	for index, missedStamp := range missedStamps {
		visitor := s.otherVisitors[len(s.otherVisitors)-1-index]
		brewery, err := s.findUnstampedBrewery(ctx, visitor.ID, s.breweries[3*index:])
		if err != nil {
			return err
		}
		request := checkin.ReviewRequest{
			ID: uuid.New(), UserID: visitor.ID, BreweryID: brewery.ID, Message: missedStamp.message, CapturedAt: s.now.Add(-missedStamp.age),
		}
		if offset := missedStamp.fixOffset; offset != nil {
			request.Fix = &checkin.Fix{Position: geo.Point{Lat: brewery.Lat + offset.Lat, Lng: brewery.Lng + offset.Lng}, AccuracyMeters: 15}
		}
		s.clock.Set(request.CapturedAt)
		if _, err := s.app.CheckIns.RequestReview(ctx, request); err != nil {
			return fmt.Errorf("request review for brewery_id=%s: %w", brewery.ID, err)
		}
	}
	return nil
}

func (s *seeder) findUnstampedBrewery(ctx context.Context, userID uuid.UUID, candidates []sqlcgen.Brewery) (sqlcgen.Brewery, error) {
	for _, brewery := range candidates {
		hasStamp, err := s.app.DB.HasUserStampedBrewery(ctx, sqlcgen.HasUserStampedBreweryParams{UserID: userID, BreweryID: brewery.ID})
		if err != nil || !hasStamp {
			return brewery, err
		}
	}
	return sqlcgen.Brewery{}, fmt.Errorf("user_id=%s has a stamp from every candidate", userID)
}
