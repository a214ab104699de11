package checkin

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/notification"
)

var errReviewAlreadyDecided = apperror.New(apperror.KindConflict, "review_already_decided", "This request was already answered")

// ReviewDecision is an admin's answer to a ReviewRequest.
type ReviewDecision struct {
	ReviewID   uuid.UUID
	AdminID    uuid.UUID
	IsApproved bool
}

// DecideReview records decision and notifies the user. Repeating it changes nothing, and reversing it
// is refused.
func (s *Service) DecideReview(ctx context.Context, decision ReviewDecision) (sqlcgen.StampReview, error) {
	status := sqlcgen.StampReviewStatusDeclined
	if decision.IsApproved {
		status = sqlcgen.StampReviewStatusApproved
	}

	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.StampReview, error) {
		review, user, err := lockReview(ctx, tx, decision.ReviewID)
		if err != nil || review.Status == status {
			return review, err
		}
		if review.Status != sqlcgen.StampReviewStatusPending {
			return review, errReviewAlreadyDecided
		}
		review, err = tx.SetStampReviewDecision(ctx, sqlcgen.SetStampReviewDecisionParams{
			ID: review.ID, Status: status, DecidedBy: decision.AdminID, DecidedAt: s.Clock.Now(),
		})
		if err != nil {
			return review, fmt.Errorf("set status=%s on review_id=%s: %w", status, decision.ReviewID, err)
		}
		if err := s.publishReviewChange(ctx, tx, review); err != nil {
			return review, err
		}
		return review, s.applyDecision(ctx, tx, user, review)
	})
}

// GetReviewFix returns the position recorded with review, or nil when GPS gave none.
func GetReviewFix(review sqlcgen.StampReview) *Fix {
	if review.Lat == nil || review.Lng == nil || review.AccuracyM == nil {
		return nil
	}
	return &Fix{Position: geo.Point{Lat: *review.Lat, Lng: *review.Lng}, AccuracyMeters: *review.AccuracyM, IsMocked: review.IsLocationMocked}
}

// lockReview reads the review under its user's row lock, which every writer of a review or a stamp holds.
func lockReview(ctx context.Context, tx *database.Tx, reviewID uuid.UUID) (review sqlcgen.StampReview, user sqlcgen.User, err error) {
	if review, err = tx.GetStampReview(ctx, reviewID); err != nil {
		return review, user, fmt.Errorf("get user of review_id=%s: %w", reviewID, err)
	}
	if user, err = tx.LockUser(ctx, review.UserID); err != nil {
		return review, user, err
	}
	if review, err = tx.GetStampReview(ctx, reviewID); err != nil {
		return review, user, fmt.Errorf("get locked review_id=%s: %w", reviewID, err)
	}
	return review, user, nil
}

// applyDecision does nothing when the user has earned the stamp by a check-in since asking.
func (s *Service) applyDecision(ctx context.Context, tx *database.Tx, user sqlcgen.User, review sqlcgen.StampReview) error {
	hasStamp, err := tx.HasUserStampedBrewery(ctx, sqlcgen.HasUserStampedBreweryParams{UserID: user.ID, BreweryID: review.BreweryID})
	if err != nil {
		return fmt.Errorf("find stamp for review_id=%s: %w", review.ID, err)
	}
	if hasStamp {
		return nil
	}
	if review.Status == sqlcgen.StampReviewStatusApproved {
		approvedVisit := visit{checkInID: uuid.New(), breweryID: review.BreweryID, fix: GetReviewFix(review), captureTime: review.CapturedAt}
		if _, err := s.recordVisit(ctx, tx, user, approvedVisit); err != nil {
			return err
		}
	}
	tx.AfterCommit(func() {
		s.Realtime.InvalidateForUser(user.ID, "me", "passport", "checkIns", "ledger", "leaderboard")
	})
	return s.notifyDecision(ctx, tx, review)
}

func (s *Service) notifyDecision(ctx context.Context, tx *database.Tx, review sqlcgen.StampReview) error {
	brewery, err := tx.GetBrewery(ctx, review.BreweryID)
	if err != nil {
		return fmt.Errorf("get brewery_id=%s: %w", review.BreweryID, err)
	}
	content := notification.Content{Kind: sqlcgen.NotificationKindStampReview, SubjectID: &brewery.ID}
	if review.Status == sqlcgen.StampReviewStatusApproved {
		content.Title = "Your stamp was approved"
		content.Body = fmt.Sprintf("%s is now in your passport.", brewery.Name)
	} else {
		content.Title = "We couldn’t confirm your visit"
		content.Body = fmt.Sprintf("Check in next time you’re at %s to get its stamp.", brewery.Name)
	}
	return s.Notifications.NotifyUsers(ctx, tx, content, review.UserID)
}
