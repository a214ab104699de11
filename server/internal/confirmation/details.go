package confirmation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

// The values of the CodeKind schema.
const (
	kindDeal  = "deal"
	kindPrize = "prize"
)

var (
	// ErrUnknownCode is the refusal of a guess.
	ErrUnknownCode  = apperror.New(apperror.KindNotFound, "code_unknown", "Code not found")
	errExpired      = apperror.New(apperror.KindRefused, "code_expired", "Code expired")
	errAlreadyUsed  = apperror.New(apperror.KindConflict, "code_already_used", "Code already used")
	errCancelled    = apperror.New(apperror.KindConflict, "code_cancelled", "Order canceled")
	errWrongBrewery = apperror.New(apperror.KindRefused, "code_wrong_brewery", "Another brewery’s code")
)

// CodeDetails is the deal use or pickup order that has a code.
type CodeDetails struct {
	Kind         string
	Code         string
	Title        string
	VisitorName  string
	Terms        *string
	PrizeVariant *string
	ExpiresAt    *time.Time
	ConfirmedAt  *time.Time

	breweryID        uuid.UUID
	visitorID        uuid.UUID
	isVisitorDeleted bool
	isCancelled      bool
}

// findRefusal returns nil when staff of breweryID can confirm the code at now. Staff of another
// brewery do not learn its status.
func (d CodeDetails) findRefusal(breweryID uuid.UUID, now time.Time) error {
	switch {
	case d.isVisitorDeleted:
		return ErrUnknownCode
	case d.breweryID != breweryID:
		return errWrongBrewery.WithDetail("codeBreweryId", d.breweryID)
	case d.ConfirmedAt != nil:
		return errAlreadyUsed.WithDetail("usedAt", d.ConfirmedAt)
	case d.isCancelled:
		return errCancelled
	case d.ExpiresAt != nil && !now.Before(*d.ExpiresAt):
		return errExpired
	}
	return nil
}

func loadCodeDetails(ctx context.Context, queries *sqlcgen.Queries, code string) (CodeDetails, error) {
	row, err := queries.GetDealCodeDetails(ctx, code)
	if database.IsNoRows(err) {
		return loadPickupDetails(ctx, queries, code)
	}
	if err != nil {
		return CodeDetails{}, fmt.Errorf("get deal use by code: %w", err)
	}
	return CodeDetails{
		Kind: kindDeal, Code: code, Title: row.Title, VisitorName: row.DisplayName, Terms: optional.TrimText(&row.Terms),
		ExpiresAt: &row.DealUse.ExpiresAt, ConfirmedAt: row.DealUse.ConfirmedAt,
		breweryID: row.BreweryID, visitorID: row.DealUse.UserID, isVisitorDeleted: row.DeletedAt != nil,
	}, nil
}

func loadPickupDetails(ctx context.Context, queries *sqlcgen.Queries, code string) (CodeDetails, error) {
	row, err := queries.GetPickupCodeDetails(ctx, code)
	if database.IsNoRows(err) {
		return CodeDetails{}, ErrUnknownCode
	}
	if err != nil {
		return CodeDetails{}, fmt.Errorf("get prize order by code: %w", err)
	}
	order := row.PrizeOrder
	details := CodeDetails{
		Kind: kindPrize, Code: code, Title: order.PrizeTitle, VisitorName: row.DisplayName, PrizeVariant: order.PrizeVariant,
		breweryID: *order.PickupBreweryID, visitorID: order.UserID, isVisitorDeleted: row.DeletedAt != nil,
		isCancelled: order.Status == sqlcgen.OrderStatusCancelled,
	}
	if order.Status == sqlcgen.OrderStatusCollected {
		details.ConfirmedAt = order.ClosedAt
	}
	return details, nil
}
