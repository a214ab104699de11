package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) ListDeals(ctx context.Context, _ api.ListDealsRequestObject) (api.ListDealsResponseObject, error) {
	userID, now := getCaller(ctx).UserID, s.Clock.Now()
	rows, err := s.DB.ListActiveDeals(ctx, sqlcgen.ListActiveDealsParams{UserID: userID, Now: now})
	if err != nil {
		return nil, err
	}
	liveUses, err := s.DB.ListLiveDealUses(ctx, sqlcgen.ListLiveDealUsesParams{UserID: userID, Now: now})
	if err != nil {
		return nil, err
	}
	liveUsesByDealID := map[uuid.UUID]*api.DealUse{}
	for _, liveUse := range liveUses {
		liveUsesByDealID[liveUse.DealID] = new(toDealUse(liveUse, now))
	}
	items := mapItems(rows, func(row sqlcgen.ListActiveDealsRow) api.ActiveDeal {
		return api.ActiveDeal{
			ID:           row.Deal.ID,
			BreweryID:    row.Deal.BreweryID,
			Title:        row.Deal.Title,
			Terms:        row.Deal.Terms,
			StartsAt:     row.Deal.StartsAt,
			EndsAt:       row.Deal.EndsAt,
			PerUserLimit: row.Deal.PerUserLimit,
			UsesLeft:     row.UsesLeft,
			LiveUse:      liveUsesByDealID[row.Deal.ID],
		}
	})
	return api.ListDeals200JSONResponse{Items: items}, nil
}

func (s *server) IssueDealCode(ctx context.Context, request api.IssueDealCodeRequestObject) (api.IssueDealCodeResponseObject, error) {
	dealUse, err := s.Deals.IssueCode(ctx, getCaller(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.IssueDealCode200JSONResponse(toDealUse(dealUse, s.Clock.Now())), nil
}

func (s *server) GetDealUse(ctx context.Context, request api.GetDealUseRequestObject) (api.GetDealUseResponseObject, error) {
	dealUse, err := s.DB.GetDealUse(ctx, sqlcgen.GetDealUseParams{ID: request.ID, UserID: getCaller(ctx).UserID})
	if err != nil {
		return nil, err
	}
	return api.GetDealUse200JSONResponse(toDealUse(dealUse, s.Clock.Now())), nil
}

func (s *server) ListAdminDeals(ctx context.Context, _ api.ListAdminDealsRequestObject) (api.ListAdminDealsResponseObject, error) {
	deals, err := s.DB.ListDealSummaries(ctx)
	return api.ListAdminDeals200JSONResponse{Items: mapItems(deals, toDeal)}, err
}

func (s *server) CreateDeal(ctx context.Context, request api.CreateDealRequestObject) (api.CreateDealResponseObject, error) {
	created, err := s.Deals.SaveDeal(ctx, toDealParams(optional.GetOr(request.Body.ID, uuid.New()), request.Body))
	return api.CreateDeal201JSONResponse(toDeal(created)), err
}

func (s *server) UpdateDeal(ctx context.Context, request api.UpdateDealRequestObject) (api.UpdateDealResponseObject, error) {
	if _, err := s.DB.GetDealSummary(ctx, request.ID); err != nil {
		return nil, err
	}
	updated, err := s.Deals.SaveDeal(ctx, toDealParams(request.ID, request.Body))
	return api.UpdateDeal200JSONResponse(toDeal(updated)), err
}

func (s *server) SetDealArchived(ctx context.Context, request api.SetDealArchivedRequestObject) (api.SetDealArchivedResponseObject, error) {
	updated, err := s.Deals.SetArchived(ctx, request.ID, request.Body.Archived)
	return api.SetDealArchived200JSONResponse(toDeal(updated)), err
}

func toDealParams(dealID uuid.UUID, input *api.DealInput) sqlcgen.UpsertDealParams {
	return sqlcgen.UpsertDealParams{
		ID:           dealID,
		BreweryID:    input.BreweryID,
		Title:        input.Title,
		Terms:        optional.GetOr(input.Terms, ""),
		StartsAt:     input.StartsAt,
		EndsAt:       input.EndsAt,
		PerUserLimit: input.PerUserLimit,
	}
}

func toDeal(summary sqlcgen.DealSummary) api.Deal {
	return api.Deal{
		ID:                summary.ID,
		BreweryID:         summary.BreweryID,
		BreweryName:       summary.BreweryName,
		Title:             summary.Title,
		Terms:             summary.Terms,
		StartsAt:          summary.StartsAt,
		EndsAt:            summary.EndsAt,
		TimeZone:          api.TimeZone(summary.TimeZone),
		PerUserLimit:      summary.PerUserLimit,
		Archived:          summary.Archived,
		ConfirmedUseCount: summary.ConfirmedUseCount,
	}
}

func toDealUse(dealUse sqlcgen.DealUse, now time.Time) api.DealUse {
	status := api.DealUseStatusExpired
	if dealUse.ConfirmedAt != nil {
		status = api.DealUseStatusConfirmed
	} else if now.Before(dealUse.ExpiresAt) {
		status = api.DealUseStatusIssued
	}
	return api.DealUse{
		ID:          dealUse.ID,
		DealID:      dealUse.DealID,
		UserID:      dealUse.UserID,
		Code:        dealUse.Code,
		IssuedAt:    dealUse.IssuedAt,
		ExpiresAt:   dealUse.ExpiresAt,
		Status:      status,
		ConfirmedAt: dealUse.ConfirmedAt,
		ConfirmedBy: dealUse.ConfirmedBy,
		ServerTime:  now,
	}
}
