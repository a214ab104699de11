package demo

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/checkin"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
)

const (
	activityPeriod    = 90 * day
	visitorStampCount = 25
	// minTravelTime is a drive across the state, so no visitor's travel looks impossible.
	minTravelTime = 13 * time.Hour
	// flaggedVisitorIndex is the one of otherVisitors who has a check-in from a mocked position.
	flaggedVisitorIndex = 8
)

var visitorNotes = []string{
	"Smoked porter on the patio. Worth the walk.",
	"Caught the Saturday tour and met the head brewer.",
	"Great pretzels, and the dog got her own water bowl.",
	"Bluegrass trio playing out back.",
}

func (s *seeder) seedCheckIns(ctx context.Context) error {
	requests := s.planVisitorCheckIns()
	for index, visitor := range s.otherVisitors {
		visitorRequests := s.planRandomCheckIns(visitor, max(3, 44-2*index))
		visitorRequests[0].Fix.IsMocked = index == flaggedVisitorIndex
		requests = append(requests, visitorRequests...)
	}

	slices.SortFunc(requests, func(first, second checkin.Request) int { return first.CapturedAt.Compare(second.CapturedAt) })
	for _, request := range requests {
		s.clock.Set(request.CapturedAt)
		if _, err := s.app.CheckIns.CreateCheckIn(ctx, request); err != nil {
			return fmt.Errorf("check in at brewery_id=%s: %w", request.BreweryID, err)
		}
	}
	return nil
}

func (s *seeder) planRandomCheckIns(visitor sqlcgen.User, stampCount int) []checkin.Request {
	breweryIndexes := s.random.Perm(len(s.breweries))
	ages := make([]time.Duration, stampCount)
	for index := range ages {
		// The exponent makes recent weeks busier than early ones.
		ages[index] = time.Duration(math.Pow(s.random.Float64(), 1.3) * float64(activityPeriod))
	}
	slices.Sort(ages)

	requests := make([]checkin.Request, stampCount)
	for index := range requests {
		if index > 0 {
			ages[index] = max(ages[index], ages[index-1]+minTravelTime)
		}
		requests[index] = buildCheckInRequest(visitor, s.breweries[breweryIndexes[index]], s.now.Add(-ages[index]))
	}
	return requests
}

// planVisitorCheckIns leaves three of the named Austin breweries for the visitor login to stamp.
func (s *seeder) planVisitorCheckIns() []checkin.Request {
	breweryIndexes := []int{1, 5, 2, 6, 7, 8}
	for index := len(namedBreweries); len(breweryIndexes) < visitorStampCount; index += 9 {
		breweryIndexes = append(breweryIndexes, index)
	}
	var requests []checkin.Request
	for visitIndex, breweryIndex := range breweryIndexes {
		captureTime := s.now.Add(-time.Duration(2+3*visitIndex) * day)
		request := buildCheckInRequest(s.accounts["visitor"], s.breweries[breweryIndex], captureTime)
		if visitIndex < len(visitorNotes) {
			request.Note = &visitorNotes[visitIndex]
		}
		requests = append(requests, request)
	}
	return requests
}

func buildCheckInRequest(user sqlcgen.User, brewery sqlcgen.Brewery, captureTime time.Time) checkin.Request {
	return checkin.Request{
		ID:         uuid.New(),
		UserID:     user.ID,
		BreweryID:  brewery.ID,
		Fix:        checkin.Fix{Position: geo.Point{Lat: brewery.Lat, Lng: brewery.Lng}, AccuracyMeters: 12},
		CapturedAt: captureTime,
	}
}
