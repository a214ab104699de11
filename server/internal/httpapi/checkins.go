package httpapi

import (
	"context"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/checkin"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) CreateCheckIn(ctx context.Context, request api.CreateCheckInRequestObject) (api.CreateCheckInResponseObject, error) {
	body := request.Body
	outcome, err := s.CheckIns.CreateCheckIn(ctx, checkin.Request{
		ID:        body.ID,
		UserID:    getCaller(ctx).UserID,
		BreweryID: body.BreweryID,
		Fix: checkin.Fix{
			Position:       geo.Point{Lat: body.Lat, Lng: body.Lng},
			AccuracyMeters: body.AccuracyM,
			IsMocked:       optional.GetOr(body.IsLocationMocked, false),
		},
		Note:       body.Note,
		CapturedAt: body.CapturedAt,
		SentAt:     body.SentAt,
	})
	if err != nil {
		return nil, err
	}
	toUnlockedBadge := func(badge sqlcgen.Badge) api.Badge { return s.toBadge(badge, &outcome.CheckIn.CreatedAt) }
	return api.CreateCheckIn201JSONResponse{
		CheckIn:        s.toCheckIn(outcome.CheckIn),
		UnlockedBadges: mapItems(outcome.UnlockedBadges, toUnlockedBadge),
		PointsBalance:  outcome.PointsBalance,
		StampCount:     outcome.StampCount,
	}, nil
}

func (s *server) ListCheckIns(ctx context.Context, request api.ListCheckInsRequestObject) (api.ListCheckInsResponseObject, error) {
	start, err := parseCursor(request.Params.Cursor, newestFirstStart)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.ListCheckIns(ctx, sqlcgen.ListCheckInsParams{
		UserID: getCaller(ctx).UserID, CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := splitPage(rows, func(row sqlcgen.CheckIn) cursor { return cursor{Time: row.CapturedAt, ID: row.ID} })
	return api.ListCheckIns200JSONResponse{Items: mapItems(rows, s.toCheckIn), NextCursor: nextCursor}, nil
}

func (s *server) AttachCheckInPhoto(ctx context.Context, request api.AttachCheckInPhotoRequestObject) (api.AttachCheckInPhotoResponseObject, error) {
	checkIn, err := s.CheckIns.AttachPhoto(ctx, getCaller(ctx).UserID, request.ID, request.Body.PhotoURL)
	if err != nil {
		return nil, err
	}
	return api.AttachCheckInPhoto200JSONResponse(s.toCheckIn(checkIn)), nil
}

func (s *server) DeleteCheckIn(ctx context.Context, request api.DeleteCheckInRequestObject) (api.DeleteCheckInResponseObject, error) {
	return api.DeleteCheckIn204Response{}, s.CheckIns.DeleteCheckIn(ctx, getCaller(ctx).UserID, request.ID)
}

func (s *server) toCheckIn(checkIn sqlcgen.CheckIn) api.CheckIn {
	return api.CheckIn{
		ID:            checkIn.ID,
		UserID:        checkIn.UserID,
		BreweryID:     checkIn.BreweryID,
		Lat:           checkIn.Lat,
		Lng:           checkIn.Lng,
		AccuracyM:     checkIn.AccuracyM,
		PhotoURL:      s.Media.BuildURL(checkIn.PhotoMediaID),
		Note:          checkIn.Note,
		IsNewStamp:    checkIn.IsNewStamp,
		PointsAwarded: checkIn.PointsAwarded,
		CapturedAt:    checkIn.CapturedAt,
		CreatedAt:     checkIn.CreatedAt,
		Deleted:       checkIn.Deleted,
	}
}
