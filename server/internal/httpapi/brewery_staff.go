package httpapi

import (
	"context"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/brewery"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

// maxWrongStaffCodeCount applies per user, in one rateLimitWindow.
const maxWrongStaffCodeCount = 10

func (s *server) GetStaffCode(ctx context.Context, request api.GetStaffCodeRequestObject) (api.GetStaffCodeResponseObject, error) {
	staffCode, err := s.DB.GetStaffCode(ctx, request.ID)
	return api.GetStaffCode200JSONResponse(staffCode), err
}

func (s *server) ReplaceStaffCode(ctx context.Context, request api.ReplaceStaffCodeRequestObject) (api.ReplaceStaffCodeResponseObject, error) {
	if err := s.Accounts.ReplaceStaffCode(ctx, request.ID); err != nil {
		return nil, err
	}
	staffCode, err := s.DB.GetStaffCode(ctx, request.ID)
	return api.ReplaceStaffCode200JSONResponse(staffCode), err
}

func (s *server) JoinStaff(ctx context.Context, request api.JoinStaffRequestObject) (api.JoinStaffResponseObject, error) {
	var user sqlcgen.User
	err := s.failureLimiter.runAttempt("staff code "+getRateLimitKey(ctx), maxWrongStaffCodeCount, account.ErrUnknownStaffCode, func() (err error) {
		user, err = s.Accounts.JoinStaff(ctx, getCaller(ctx).UserID, request.Body.Code)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.JoinStaff200JSONResponse(s.toUser(user)), nil
}

func (s *server) UpdateStaffBrewery(ctx context.Context, request api.UpdateStaffBreweryRequestObject) (api.UpdateStaffBreweryResponseObject, error) {
	// x-roles admits only staff, and a CHECK constraint gives each of them a brewery.
	caller := getCaller(ctx)
	updated, err := s.Breweries.UpdateBrewery(ctx, caller.UserID, *caller.StaffBreweryID, brewery.Changes{
		Hours: toHoursChange(request.Body.Hours), Description: request.Body.Description, PhotoURL: request.Body.PhotoURL,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateStaffBrewery200JSONResponse(s.toBrewery(updated)), nil
}
