package prize

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/countercode"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/points"
	"brewerycheck.org/server/internal/whitespace"
)

var (
	errPrizeUnavailable   = apperror.New(apperror.KindRefused, "prize_unavailable", "This prize is no longer available")
	errOutOfStock         = apperror.New(apperror.KindConflict, "out_of_stock", "This prize is out of stock")
	errCostChanged        = apperror.New(apperror.KindConflict, "cost_changed", "The cost of this prize just changed. Check it and try again")
	errInsufficientPoints = apperror.New(apperror.KindRefused, "insufficient_points", "You don’t have enough points for this prize yet")
)

// Redemption is a request to exchange points for one prize.
type Redemption struct {
	OrderID uuid.UUID
	UserID  uuid.UUID
	PrizeID uuid.UUID
	Variant string
	// ExpectedCostPoints is the cost that the user confirmed. Nil accepts the current cost.
	ExpectedCostPoints *int
	// ShippingName and ShippingAddress are ignored for a pickup prize.
	ShippingName    string
	ShippingAddress *Address
}

// RedeemPrize creates the order, debits its cost and decrements the stock in one transaction. A
// replay returns the existing order before any other rule applies.
func (s *Service) RedeemPrize(ctx context.Context, redemption Redemption) (sqlcgen.PrizeOrder, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.PrizeOrder, error) {
		user, err := tx.LockUser(ctx, redemption.UserID)
		if err != nil {
			return sqlcgen.PrizeOrder{}, err
		}
		order, err := tx.GetOwnOrder(ctx, sqlcgen.GetOwnOrderParams{ID: redemption.OrderID, UserID: user.ID})
		if err == nil {
			return order, nil
		}
		if !database.IsNoRows(err) {
			return order, fmt.Errorf("get order_id=%s: %w", redemption.OrderID, err)
		}

		prize, err := lockRedeemablePrize(ctx, tx, redemption.PrizeID)
		if err != nil {
			return order, err
		}
		if optional.GetOr(redemption.ExpectedCostPoints, prize.CostPoints) != prize.CostPoints {
			return order, errCostChanged
		}
		if user.PointsBalance < prize.CostPoints {
			return order, errInsufficientPoints
		}

		if order, err = s.insertOrder(ctx, tx, prize, redemption); err != nil {
			return order, err
		}
		if err := tx.AddPrizeStock(ctx, sqlcgen.AddPrizeStockParams{ID: prize.ID, Delta: -1}); err != nil {
			return order, fmt.Errorf("decrement stock of prize_id=%s: %w", prize.ID, err)
		}
		s.publishOrderChange(tx, user.ID)
		_, err = points.RecordEntry(ctx, tx, points.Entry{
			UserID: user.ID, Delta: -order.CostPoints, Reason: sqlcgen.LedgerReasonRedeem, RefID: order.ID, CreatedAt: order.CreatedAt,
		})
		return order, err
	})
}

func lockRedeemablePrize(ctx context.Context, tx *database.Tx, prizeID uuid.UUID) (sqlcgen.Prize, error) {
	prize, err := tx.GetPrizeForUpdate(ctx, prizeID)
	if err != nil {
		return prize, fmt.Errorf("lock prize_id=%s: %w", prizeID, err)
	}
	if !prize.Active {
		return prize, errPrizeUnavailable
	}
	if prize.PickupBreweryID != nil {
		_, err := tx.GetActiveBreweryPosition(ctx, *prize.PickupBreweryID)
		if database.IsNoRows(err) {
			return prize, errPrizeUnavailable
		}
		if err != nil {
			return prize, fmt.Errorf("get pickup brewery of prize_id=%s: %w", prizeID, err)
		}
	}
	if prize.Stock == 0 {
		return prize, errOutOfStock
	}
	return prize, nil
}

func (s *Service) insertOrder(ctx context.Context, tx *database.Tx, prize sqlcgen.Prize, redemption Redemption) (sqlcgen.PrizeOrder, error) {
	variant, err := resolveVariant(prize, redemption.Variant)
	if err != nil {
		return sqlcgen.PrizeOrder{}, err
	}
	params := sqlcgen.CreateOrderParams{
		ID:              redemption.OrderID,
		UserID:          redemption.UserID,
		PrizeID:         prize.ID,
		PrizeTitle:      prize.Title,
		CostPoints:      prize.CostPoints,
		PickupBreweryID: prize.PickupBreweryID,
		PrizeVariant:    variant,
		CreatedAt:       s.Clock.Now(),
	}
	if prize.Fulfilment == sqlcgen.FulfilmentPickup {
		err = addPickupCode(ctx, tx, &params)
	} else {
		err = addRecipient(redemption, &params)
	}
	if err != nil {
		return sqlcgen.PrizeOrder{}, err
	}

	order, err := tx.CreateOrder(ctx, params)
	if database.IsConstraintViolation(err, "prize_orders_pkey") {
		return order, apperror.ErrIDTaken
	}
	if err != nil {
		return order, fmt.Errorf("insert order for prize_id=%s: %w", prize.ID, err)
	}
	return order, nil
}

// resolveVariant returns nil for a prize without variants.
func resolveVariant(prize sqlcgen.Prize, requestedVariant string) (*string, error) {
	if len(prize.Variants) == 0 {
		return nil, nil
	}
	index := findVariantIndex(prize.Variants, whitespace.Collapse(requestedVariant))
	if index < 0 {
		return nil, apperror.NewFieldError("prizeVariant", "Choose one of the options")
	}
	return &prize.Variants[index], nil
}

func addPickupCode(ctx context.Context, tx *database.Tx, params *sqlcgen.CreateOrderParams) error {
	code, err := countercode.IssueCode(ctx, tx)
	params.Status = sqlcgen.OrderStatusPickupReady
	params.Code = &code
	return err
}

func addRecipient(redemption Redemption, params *sqlcgen.CreateOrderParams) error {
	name := whitespace.Collapse(redemption.ShippingName)
	if name == "" {
		return apperror.NewFieldError("shippingName", "Enter the name to ship to")
	}
	if redemption.ShippingAddress == nil {
		return apperror.NewFieldError("shippingAddress", "Enter the address to ship to")
	}
	address, err := normalizeAddress(*redemption.ShippingAddress)
	if err != nil {
		return err
	}
	params.Status = sqlcgen.OrderStatusPending
	params.ShippingName = &name
	params.ShippingAddress, err = json.Marshal(address)
	return err
}
