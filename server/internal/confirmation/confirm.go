package confirmation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/shortcode"
)

// Request is a staff member's confirmation of a code.
type Request struct {
	// ID is chosen by the client, which makes a retry idempotent.
	ID        uuid.UUID
	StaffID   uuid.UUID
	BreweryID uuid.UUID
	TypedCode string
}

// LookUpCode returns what ConfirmCode would confirm, or its refusal. It changes nothing.
func (s *Service) LookUpCode(ctx context.Context, breweryID uuid.UUID, typedCode string) (CodeDetails, error) {
	details, err := loadCodeDetails(ctx, s.DB.Queries, shortcode.Normalize(typedCode))
	if err != nil {
		return details, err
	}
	return details, details.findRefusal(breweryID, s.Clock.Now())
}

// ConfirmCode consumes the code. A replay returns what the first request confirmed.
func (s *Service) ConfirmCode(ctx context.Context, request Request) (CodeDetails, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (CodeDetails, error) {
		// A retry that overlaps its first attempt waits here and is then a replay.
		if err := tx.LockConfirmationID(ctx, request.ID); err != nil {
			return CodeDetails{}, fmt.Errorf("lock confirmation_id=%s: %w", request.ID, err)
		}
		if replay, isReplay, err := findReplay(ctx, tx.Queries, request); isReplay || err != nil {
			return replay, err
		}
		return s.consumeCode(ctx, tx, request)
	})
}

// FindReplay returns what the staff member has already confirmed under request.ID, if anything.
func (s *Service) FindReplay(ctx context.Context, request Request) (details CodeDetails, isReplay bool, err error) {
	return findReplay(ctx, s.DB.Queries, request)
}

func findReplay(ctx context.Context, queries *sqlcgen.Queries, request Request) (CodeDetails, bool, error) {
	code, err := queries.GetCodeByConfirmationID(ctx, sqlcgen.GetCodeByConfirmationIDParams{StaffID: request.StaffID, ConfirmationID: request.ID})
	if database.IsNoRows(err) {
		return CodeDetails{}, false, nil
	}
	if err != nil {
		return CodeDetails{}, false, fmt.Errorf("get confirmation_id=%s: %w", request.ID, err)
	}
	details, err := loadCodeDetails(ctx, queries, code)
	return details, true, err
}

func (s *Service) consumeCode(ctx context.Context, tx *database.Tx, request Request) (CodeDetails, error) {
	details, err := lockCodeDetails(ctx, tx, shortcode.Normalize(request.TypedCode))
	if err != nil {
		return details, err
	}
	now := s.Clock.Now()
	if err := details.findRefusal(request.BreweryID, now); err != nil {
		return details, err
	}

	params := sqlcgen.MarkDealCodeConfirmedParams{Code: details.Code, Now: now, StaffID: request.StaffID, ConfirmationID: request.ID}
	if details.Kind == kindDeal {
		err = tx.MarkDealCodeConfirmed(ctx, params)
		tx.AfterCommit(func() { s.Realtime.InvalidateForUser(details.visitorID, "dealUses") })
	} else {
		err = tx.MarkPickupCodeCollected(ctx, sqlcgen.MarkPickupCodeCollectedParams(params))
		tx.AfterCommit(func() {
			s.Realtime.InvalidateForUser(details.visitorID, "orders")
			s.Realtime.InvalidateForAll("adminOrders")
		})
	}
	if err != nil {
		return details, fmt.Errorf("record confirmation_id=%s: %w", request.ID, err)
	}
	details.ConfirmedAt = &now
	return details, nil
}

// lockCodeDetails reads the code under its visitor's lock, which every change to a code or an order
// takes first.
func lockCodeDetails(ctx context.Context, tx *database.Tx, code string) (CodeDetails, error) {
	details, err := loadCodeDetails(ctx, tx.Queries, code)
	if err != nil {
		return details, err
	}
	_, err = tx.LockUser(ctx, details.visitorID)
	if errors.Is(err, apperror.ErrNotFound) {
		return details, ErrUnknownCode
	}
	if err != nil {
		return details, err
	}
	return loadCodeDetails(ctx, tx.Queries, code)
}
