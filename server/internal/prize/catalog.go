package prize

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/whitespace"
)

var errStockChanged = apperror.New(apperror.KindConflict, "stock_changed", "The stock changed while you were editing")

// Changes holds the fields to set on a prize. A nil field keeps its value.
type Changes struct {
	Title       *string
	Description *string
	CostPoints  *int
	Stock       *int
	// ExpectedStock is the stock that the admin last read. UpdatePrize requires it with Stock.
	ExpectedStock   *int
	Fulfilment      *sqlcgen.Fulfilment
	PickupBreweryID *uuid.UUID
	Variants        *[]string
	PhotoURL        *string
	Active          *bool
}

// CreatePrize requires Title, CostPoints and Fulfilment. A repeated prizeID updates that prize.
func (s *Service) CreatePrize(ctx context.Context, adminID, prizeID uuid.UUID, changes Changes) (sqlcgen.Prize, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Prize, error) {
		initial := sqlcgen.Prize{ID: prizeID, Stock: optional.GetOr(changes.Stock, 0), Active: true}
		prize, err := s.applyChanges(ctx, tx, adminID, initial, changes)
		if err != nil {
			return prize, err
		}
		if prize, err = tx.CreatePrize(ctx, sqlcgen.CreatePrizeParams(prize)); err != nil {
			return prize, fmt.Errorf("insert prize_id=%s: %w", prizeID, err)
		}
		tx.AfterCommit(func() { s.Realtime.InvalidateForAll("prizes") })
		return prize, nil
	})
}

// UpdatePrize never overwrites a stock that differs from changes.ExpectedStock.
func (s *Service) UpdatePrize(ctx context.Context, adminID, prizeID uuid.UUID, changes Changes) (sqlcgen.Prize, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Prize, error) {
		current, err := tx.GetPrizeForUpdate(ctx, prizeID)
		if err != nil {
			return current, fmt.Errorf("lock prize_id=%s: %w", prizeID, err)
		}
		prize, err := s.applyChanges(ctx, tx, adminID, current, changes)
		if err != nil {
			return prize, err
		}
		if prize.Stock, err = resolveStock(current.Stock, changes); err != nil {
			return prize, err
		}
		if prize, err = tx.UpdatePrize(ctx, sqlcgen.UpdatePrizeParams(prize)); err != nil {
			return prize, fmt.Errorf("update prize_id=%s: %w", prizeID, err)
		}
		tx.AfterCommit(func() { s.Realtime.InvalidateForAll("prizes") })
		return prize, s.Media.DeleteUnreferenced(ctx, tx, current.PhotoMediaID)
	})
}

// applyChanges returns prize with every change but the stock, validated.
func (s *Service) applyChanges(ctx context.Context, tx *database.Tx, adminID uuid.UUID, prize sqlcgen.Prize, changes Changes) (sqlcgen.Prize, error) {
	prize.Title = whitespace.Collapse(optional.GetOr(changes.Title, prize.Title))
	if prize.Title == "" {
		return prize, apperror.NewFieldError("title", "Enter a title")
	}
	prize.Description = strings.TrimSpace(optional.GetOr(changes.Description, prize.Description))
	prize.CostPoints = optional.GetOr(changes.CostPoints, prize.CostPoints)
	prize.Fulfilment = optional.GetOr(changes.Fulfilment, prize.Fulfilment)
	prize.Variants = normalizeVariants(optional.GetOr(changes.Variants, prize.Variants))
	prize.Active = optional.GetOr(changes.Active, prize.Active)

	var err error
	if prize.PickupBreweryID, err = resolvePickupBrewery(ctx, tx, prize, changes.PickupBreweryID); err != nil {
		return prize, err
	}
	prize.PhotoMediaID, err = s.Media.ResolveChange(ctx, tx, media.Change{
		Field: "photoUrl", CallerID: adminID, CurrentID: prize.PhotoMediaID, URL: changes.PhotoURL,
	})
	return prize, err
}

func resolveStock(currentStock int, changes Changes) (int, error) {
	switch {
	case changes.Stock == nil:
		return currentStock, nil
	case changes.ExpectedStock == nil:
		return 0, apperror.NewFieldError("expectedStock", apperror.RequiredFieldMessage)
	case *changes.Stock == *changes.ExpectedStock, *changes.Stock == currentStock:
		return currentStock, nil
	case *changes.ExpectedStock != currentStock:
		message := fmt.Sprintf("The stock changed to %d while you were editing. Check the number and save again", currentStock)
		return 0, errStockChanged.WithMessage(message).WithDetail("currentStock", currentStock)
	default:
		return *changes.Stock, nil
	}
}

// resolvePickupBrewery lets a prize keep a brewery that has since left, but not move to one.
func resolvePickupBrewery(ctx context.Context, tx *database.Tx, prize sqlcgen.Prize, requestedID *uuid.UUID) (*uuid.UUID, error) {
	if prize.Fulfilment == sqlcgen.FulfilmentShip {
		return nil, nil
	}
	if currentID := prize.PickupBreweryID; currentID != nil && optional.GetOr(requestedID, *currentID) == *currentID {
		return currentID, nil
	}
	_, err := tx.GetActiveBreweryPosition(ctx, optional.GetOr(requestedID, uuid.Nil))
	if database.IsNoRows(err) {
		return nil, apperror.NewFieldError("pickupBreweryId", "Choose a member brewery for the pickup")
	}
	if err != nil {
		return nil, fmt.Errorf("get pickup brewery of prize_id=%s: %w", prize.ID, err)
	}
	return requestedID, nil
}

// normalizeVariants drops blank entries and case-insensitive duplicates. The result is never nil.
func normalizeVariants(typedVariants []string) []string {
	variants := []string{}
	for _, typedVariant := range typedVariants {
		if variant := whitespace.Collapse(typedVariant); variant != "" && findVariantIndex(variants, variant) < 0 {
			variants = append(variants, variant)
		}
	}
	return variants
}

func findVariantIndex(variants []string, name string) int {
	return slices.IndexFunc(variants, func(variant string) bool { return strings.EqualFold(variant, name) })
}
