package prize

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
)

// Flag is a kind of suspicious activity. It informs the admin and refuses nothing.
type Flag string

const (
	flagMockedLocation   Flag = "mockedLocation"
	flagImpossibleTravel Flag = "impossibleTravel"
	flagDeletedReferrals Flag = "deletedReferrals"
)

const (
	// maxSpeedMetersPerSecond is 150 mph in a straight line, which no drive reaches.
	maxSpeedMetersPerSecond = 67
	// travelToleranceMeters is the check-in radius at both ends, so that neighboring breweries pass.
	travelToleranceMeters   = 300
	minDeletedReferralCount = 3
)

// FindFlags returns the flags of each open order by order ID. An order without flags has no entry.
func (s *Service) FindFlags(ctx context.Context, orders []sqlcgen.PrizeOrder) (map[uuid.UUID][]Flag, error) {
	var ownerIDs []uuid.UUID
	for _, order := range orders {
		if order.ClosedAt == nil {
			ownerIDs = append(ownerIDs, order.UserID)
		}
	}
	flagsByUserID, err := s.findUserFlags(ctx, ownerIDs)
	if err != nil {
		return nil, err
	}
	flagsByOrderID := map[uuid.UUID][]Flag{}
	for _, order := range orders {
		if flags := flagsByUserID[order.UserID]; len(flags) > 0 && order.ClosedAt == nil {
			flagsByOrderID[order.ID] = flags
		}
	}
	return flagsByOrderID, nil
}

func (s *Service) findUserFlags(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID][]Flag, error) {
	mockingUserIDs, err := s.DB.ListUserIDsWithMockedCheckIns(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list users with mocked check-ins: %w", err)
	}
	segments, err := s.DB.ListTravelSegments(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("list travel segments: %w", err)
	}
	referrerIDs, err := s.DB.ListUserIDsWithDeletedReferrals(ctx, sqlcgen.ListUserIDsWithDeletedReferralsParams{
		UserIds: userIDs, MinReferralCount: minDeletedReferralCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list users with deleted referrals: %w", err)
	}

	flags := map[uuid.UUID][]Flag{}
	for _, userID := range mockingUserIDs {
		flags[userID] = append(flags[userID], flagMockedLocation)
	}
	for _, segment := range segments {
		if isImpossibleTravel(segment) && !slices.Contains(flags[segment.UserID], flagImpossibleTravel) {
			flags[segment.UserID] = append(flags[segment.UserID], flagImpossibleTravel)
		}
	}
	for _, userID := range referrerIDs {
		flags[userID] = append(flags[userID], flagDeletedReferrals)
	}
	return flags, nil
}

func isImpossibleTravel(segment sqlcgen.ListTravelSegmentsRow) bool {
	start := geo.Point{Lat: segment.PreviousLat, Lng: segment.PreviousLng}
	end := geo.Point{Lat: segment.Lat, Lng: segment.Lng}
	reachableMeters := travelToleranceMeters + segment.CombinedAccuracyM + maxSpeedMetersPerSecond*segment.ElapsedSeconds
	return geo.ComputeDistanceMeters(start, end) > reachableMeters
}
