package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/confirmation"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const confirmedDealUseCount = 3

// dealOffers are for food, merchandise and tours, because Texas restricts coupons for alcohol.
var dealOffers = []sqlcgen.UpsertDealParams{
	{Title: "Free pretzel with any entrée", Terms: "Dine-in only, while the kitchen is open.", PerUserLimit: 2},
	{Title: "20% off taproom merch", Terms: "Taproom only", PerUserLimit: 1},
	{Title: "Two-for-one brewhouse tour", Terms: "Saturday tours. Closed-toe shoes required.", PerUserLimit: 1},
	{Title: "$3 off a wood-fired pizza", Terms: "Any 12-inch pizza. Not valid with other offers.", PerUserLimit: 3},
	{Title: "Free sticker and patch", Terms: "While supplies last.", PerUserLimit: 1},
	{Title: "Half-price queso and chips", Terms: "Sunday through Thursday.", PerUserLimit: 5},
	{Title: "$5 off a logo cap", Terms: "In-stock colors only.", PerUserLimit: 1},
}

var dealBreweryIndexes = []int{0, staffBreweryIndex, 3, 5, 6, 9, 14, 27, 41, 66, 80, 95, 104, 113, 121, 150}

func (s *seeder) seedDeals(ctx context.Context) error {
	for index, breweryIndex := range dealBreweryIndexes {
		brewery := s.breweries[breweryIndex]
		params := dealOffers[index%len(dealOffers)]
		params.ID = deriveID(brewery.Name + params.Title)
		params.BreweryID = brewery.ID
		params.StartsAt = s.getLocalTime(clock.CentralTime, -2-index, 11)
		params.EndsAt = s.getLocalTime(clock.CentralTime, 18+4*index, 22)
		s.clock.Set(params.StartsAt)
		if _, err := s.app.Deals.SaveDeal(ctx, params); err != nil {
			return fmt.Errorf("save deal title=%q: %w", params.Title, err)
		}
		if breweryIndex == staffBreweryIndex {
			if err := s.confirmDealUses(ctx, params); err != nil {
				return err
			}
		}
	}
	return nil
}

// confirmDealUses gives the staff login a few recent confirmations.
func (s *seeder) confirmDealUses(ctx context.Context, deal sqlcgen.UpsertDealParams) error {
	for index, visitor := range s.otherVisitors[:confirmedDealUseCount] {
		s.clock.Set(s.now.Add(-time.Duration(index+1) * 17 * time.Minute))
		dealUse, err := s.app.Deals.IssueCode(ctx, visitor.ID, deal.ID)
		if err != nil {
			return fmt.Errorf("issue code for deal_id=%s: %w", deal.ID, err)
		}
		_, err = s.app.Confirmations.ConfirmCode(ctx, confirmation.Request{
			ID: uuid.New(), StaffID: s.accounts["staff"].ID, BreweryID: deal.BreweryID, TypedCode: dealUse.Code,
		})
		if err != nil {
			return fmt.Errorf("confirm deal_use_id=%s: %w", dealUse.ID, err)
		}
	}
	return nil
}

// getLocalTime returns the hour in location, dayOffset days after the seeding day.
func (s *seeder) getLocalTime(location *time.Location, dayOffset, hour int) time.Time {
	year, month, dayOfMonth := s.now.In(location).Date()
	return time.Date(year, month, dayOfMonth+dayOffset, hour, 0, 0, 0, location)
}
