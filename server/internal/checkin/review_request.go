package checkin

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const (
	maxWaitingReviewCount = 10
	maxReviewedVisitAge   = 365 * 24 * time.Hour
)

var (
	errAlreadyStamped     = apperror.New(apperror.KindConflict, "already_stamped", "This stamp is already in your passport")
	errReviewLimitReached = apperror.New(apperror.KindRefused, "review_limit_reached",
		fmt.Sprintf("You have %d reviews waiting. Ask again once one is answered", maxWaitingReviewCount))
	errVisitTooOld = apperror.NewFieldError("capturedAt", "We can only review visits from the past year")
)

// ReviewRequest asks an admin for a missed stamp. CapturedAt and SentAt are on the phone's clock, and
// Fix is nil when GPS gave none.
type ReviewRequest struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	BreweryID  uuid.UUID
	Fix        *Fix
	Message    string
	CapturedAt time.Time
	SentAt     *time.Time
}

// RequestReview stores request. A replay returns the stored review, and so does a second request for
// a brewery whose review is pending.
func (s *Service) RequestReview(ctx context.Context, request ReviewRequest) (sqlcgen.StampReview, error) {
	params := buildReviewParams(request, s.Clock.Now())

	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.StampReview, error) {
		if _, err := tx.LockUser(ctx, request.UserID); err != nil {
			return sqlcgen.StampReview{}, err
		}
		review, err := tx.GetDuplicateStampReview(ctx, sqlcgen.GetDuplicateStampReviewParams{
			ID: request.ID, UserID: request.UserID, BreweryID: request.BreweryID,
		})
		if err == nil {
			return review, nil
		}
		if !database.IsNoRows(err) {
			return review, fmt.Errorf("find duplicate of review_id=%s: %w", request.ID, err)
		}
		if err := validateReview(ctx, tx, params); err != nil {
			return review, err
		}

		review, err = tx.CreateStampReview(ctx, params)
		if database.IsConstraintViolation(err, "stamp_reviews_pkey") {
			return review, apperror.ErrIDTaken
		}
		if err != nil {
			return review, fmt.Errorf("insert review for brewery_id=%s: %w", request.BreweryID, err)
		}
		return review, s.publishReviewChange(ctx, tx, review)
	})
}

// publishReviewChange refreshes the visitor's and the admins' apps after tx commits.
func (s *Service) publishReviewChange(ctx context.Context, tx *database.Tx, review sqlcgen.StampReview) error {
	viewerIDs, err := tx.ListAdminAndOwnerIDs(ctx, &review.UserID)
	if err != nil {
		return fmt.Errorf("list viewers of review_id=%s: %w", review.ID, err)
	}
	tx.AfterCommit(func() { s.Realtime.InvalidateForUsers(viewerIDs, "stampReviews", "adminSummary") })
	return nil
}

func buildReviewParams(request ReviewRequest, now time.Time) sqlcgen.CreateStampReviewParams {
	params := sqlcgen.CreateStampReviewParams{
		ID:         request.ID,
		UserID:     request.UserID,
		BreweryID:  request.BreweryID,
		Message:    strings.TrimSpace(request.Message),
		CapturedAt: resolveCaptureTime(request.CapturedAt, request.SentAt, now),
		CreatedAt:  now,
	}
	if fix := request.Fix; fix != nil {
		params.Lat = &fix.Position.Lat
		params.Lng = &fix.Position.Lng
		params.AccuracyM = &fix.AccuracyMeters
		params.IsLocationMocked = fix.IsMocked
	}
	return params
}

func validateReview(ctx context.Context, tx *database.Tx, review sqlcgen.CreateStampReviewParams) error {
	if review.CreatedAt.Sub(review.CapturedAt) > maxReviewedVisitAge {
		return errVisitTooOld
	}
	_, err := tx.GetActiveBreweryPosition(ctx, review.BreweryID)
	if database.IsNoRows(err) {
		return errBreweryUnavailable
	}
	if err != nil {
		return fmt.Errorf("get active brewery_id=%s: %w", review.BreweryID, err)
	}
	hasStamp, err := tx.HasUserStampedBrewery(ctx, sqlcgen.HasUserStampedBreweryParams{UserID: review.UserID, BreweryID: review.BreweryID})
	if err != nil {
		return fmt.Errorf("find stamp for brewery_id=%s: %w", review.BreweryID, err)
	}
	if hasStamp {
		return errAlreadyStamped
	}
	waitingReviews, err := tx.ListWaitingStampReviews(ctx, review.UserID)
	if err != nil {
		return fmt.Errorf("list waiting reviews of user_id=%s: %w", review.UserID, err)
	}
	if len(waitingReviews) >= maxWaitingReviewCount {
		return errReviewLimitReached
	}
	return nil
}
