package deal

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/notification"
)

var fieldErrorsByConstraint = map[string]error{
	"deals_title_check":     apperror.NewFieldError("title", apperror.RequiredFieldMessage),
	"deals_period_check":    apperror.NewFieldError("endsAt", "The end must be after the start"),
	"deals_brewery_id_fkey": apperror.NewFieldError("breweryId", "Choose a brewery from the list"),
}

// SaveDeal creates the deal with params.ID, or replaces its fields.
func (s *Service) SaveDeal(ctx context.Context, params sqlcgen.UpsertDealParams) (sqlcgen.DealSummary, error) {
	params.Title = strings.TrimSpace(params.Title)
	params.Terms = strings.TrimSpace(params.Terms)
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.DealSummary, error) {
		if err := tx.UpsertDeal(ctx, params); err != nil {
			return sqlcgen.DealSummary{}, fmt.Errorf("save deal_id=%s: %w", params.ID, database.TranslateViolation(err, fieldErrorsByConstraint))
		}
		return s.publishChange(ctx, tx, params.ID)
	})
}

// SetArchived archives or restores the deal.
func (s *Service) SetArchived(ctx context.Context, dealID uuid.UUID, isArchived bool) (sqlcgen.DealSummary, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.DealSummary, error) {
		if err := tx.SetDealArchived(ctx, sqlcgen.SetDealArchivedParams{ID: dealID, Archived: isArchived}); err != nil {
			return sqlcgen.DealSummary{}, fmt.Errorf("set archived=%t on deal_id=%s: %w", isArchived, dealID, err)
		}
		return s.publishChange(ctx, tx, dealID)
	})
}

// AnnounceStartedDeals announces the scheduled deals whose start has passed.
func (s *Service) AnnounceStartedDeals(ctx context.Context) error {
	announcedCount, err := database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (int, error) {
		return s.notifyFollowers(ctx, tx)
	})
	if err == nil && announcedCount > 0 {
		s.Realtime.InvalidateForAll("deals")
	}
	return err
}

// publishChange sends the updates that follow a change to the deal, and returns the deal.
func (s *Service) publishChange(ctx context.Context, tx *database.Tx, dealID uuid.UUID) (sqlcgen.DealSummary, error) {
	tx.AfterCommit(func() { s.Realtime.InvalidateForAll("deals") })
	if _, err := s.notifyFollowers(ctx, tx); err != nil {
		return sqlcgen.DealSummary{}, err
	}
	return tx.GetDealSummary(ctx, dealID)
}

// notifyFollowers announces each running deal once, and returns how many it announced.
func (s *Service) notifyFollowers(ctx context.Context, tx *database.Tx) (int, error) {
	startedDeals, err := tx.MarkStartedDealsAnnounced(ctx, s.Clock.Now())
	if err != nil {
		return 0, fmt.Errorf("mark started deals announced: %w", err)
	}
	for _, started := range startedDeals {
		content := notification.Content{
			Kind: sqlcgen.NotificationKindDeal, Title: "New deal at " + started.BreweryName, Body: started.Title, SubjectID: &started.BreweryID,
		}
		if err := s.Notifications.NotifyBreweryFollowers(ctx, tx, content, started.BreweryID); err != nil {
			return 0, err
		}
	}
	return len(startedDeals), nil
}
