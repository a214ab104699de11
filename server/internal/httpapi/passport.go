package httpapi

import (
	"context"
	"time"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

func (s *server) GetPassport(ctx context.Context, _ api.GetPassportRequestObject) (api.GetPassportResponseObject, error) {
	userID := getCaller(ctx).UserID
	stamps, err := s.DB.ListStamps(ctx, userID)
	if err != nil {
		return nil, err
	}
	badges, err := s.DB.ListPassportBadges(ctx, userID)
	if err != nil {
		return nil, err
	}
	totals, err := s.DB.GetPassportTotals(ctx, userID)
	if err != nil {
		return nil, err
	}

	breweryCount := totals.ActiveBreweryCount
	for _, stamp := range stamps {
		if !stamp.IsActive {
			breweryCount++
		}
	}
	return api.GetPassport200JSONResponse{
		StampCount:    len(stamps),
		BreweryCount:  breweryCount,
		PointsBalance: totals.PointsBalance,
		Stamps:        mapItems(stamps, toStamp),
		Badges:        mapItems(badges, func(row sqlcgen.ListPassportBadgesRow) api.Badge { return s.toBadge(row.Badge, row.EarnedAt) }),
	}, nil
}

func toStamp(row sqlcgen.ListStampsRow) api.Stamp {
	return api.Stamp{
		BreweryID:      row.BreweryID,
		FirstCheckInID: row.FirstCheckInID,
		StampedAt:      row.StampedAt,
		BreweryName:    row.Name,
		City:           row.City,
		Region:         api.Region(row.Region),
		TimeZone:       api.TimeZone(row.TimeZone),
		IsFormerMember: !row.IsActive,
	}
}

func (s *server) toBadge(badge sqlcgen.Badge, earnedAt *time.Time) api.Badge {
	return api.Badge{
		ID:          badge.ID,
		Name:        badge.Name,
		Description: badge.Description,
		Threshold:   badge.Threshold,
		IconURL:     s.Media.BuildURL(badge.IconMediaID),
		Archived:    badge.Archived,
		EarnedAt:    earnedAt,
	}
}
