package httpapi

import (
	"context"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/checkin"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) RequestStampReview(ctx context.Context, request api.RequestStampReviewRequestObject) (api.RequestStampReviewResponseObject, error) {
	body := request.Body
	reviewRequest := checkin.ReviewRequest{
		ID:         body.ID,
		UserID:     getCaller(ctx).UserID,
		BreweryID:  body.BreweryID,
		Message:    optional.GetOr(body.Message, ""),
		CapturedAt: body.CapturedAt,
		SentAt:     body.SentAt,
	}
	if fix := body.Fix; fix != nil {
		reviewRequest.Fix = &checkin.Fix{
			Position:       geo.Point{Lat: fix.Lat, Lng: fix.Lng},
			AccuracyMeters: fix.AccuracyM,
			IsMocked:       optional.GetOr(fix.IsLocationMocked, false),
		}
	}
	review, err := s.CheckIns.RequestReview(ctx, reviewRequest)
	if err != nil {
		return nil, err
	}
	return api.RequestStampReview201JSONResponse(toStampReview(review)), nil
}

func (s *server) ListStampReviews(ctx context.Context, _ api.ListStampReviewsRequestObject) (api.ListStampReviewsResponseObject, error) {
	reviews, err := s.DB.ListWaitingStampReviews(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.ListStampReviews200JSONResponse{Items: mapItems(reviews, toStampReview)}, nil
}

func (s *server) ListStampReviewQueue(ctx context.Context, request api.ListStampReviewQueueRequestObject) (api.ListStampReviewQueueResponseObject, error) {
	start, err := parseCursor(request.Params.Cursor, oldestFirstStart)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.ListStampReviewQueue(ctx, sqlcgen.ListStampReviewQueueParams{CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := splitPage(rows, func(row sqlcgen.ListStampReviewQueueRow) cursor {
		return cursor{Time: row.StampReview.CreatedAt, ID: row.StampReview.ID}
	})
	return api.ListStampReviewQueue200JSONResponse{Items: mapItems(rows, s.toQueuedStampReview), NextCursor: nextCursor}, nil
}

func (s *server) DecideStampReview(ctx context.Context, request api.DecideStampReviewRequestObject) (api.DecideStampReviewResponseObject, error) {
	review, err := s.CheckIns.DecideReview(ctx, checkin.ReviewDecision{
		ReviewID: request.ID, AdminID: getCaller(ctx).UserID, IsApproved: request.Body.IsApproved,
	})
	if err != nil {
		return nil, err
	}
	return api.DecideStampReview200JSONResponse(toStampReview(review)), nil
}

func toStampReview(review sqlcgen.StampReview) api.StampReview {
	result := api.StampReview{
		ID:         review.ID,
		BreweryID:  review.BreweryID,
		CapturedAt: review.CapturedAt,
		Message:    review.Message,
		Status:     api.StampReviewStatus(review.Status),
		CreatedAt:  review.CreatedAt,
	}
	if fix := checkin.GetReviewFix(review); fix != nil {
		result.Fix = &api.RecordedFix{Lat: fix.Position.Lat, Lng: fix.Position.Lng, AccuracyM: fix.AccuracyMeters, IsLocationMocked: &fix.IsMocked}
	}
	return result
}

func (s *server) toQueuedStampReview(row sqlcgen.ListStampReviewQueueRow) api.QueuedStampReview {
	return api.QueuedStampReview{
		ID:            row.StampReview.ID,
		Review:        toStampReview(row.StampReview),
		User:          s.toUser(row.User),
		Brewery:       s.toBrewery(row.Brewery),
		HasStamp:      row.HasStamp,
		ApprovedCount: row.ApprovedCount,
		DeclinedCount: row.DeclinedCount,
	}
}
