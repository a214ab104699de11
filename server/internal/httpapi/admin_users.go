package httpapi

import (
	"context"
	"strings"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

var likeWildcardEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

func (s *server) SearchUsers(ctx context.Context, request api.SearchUsersRequestObject) (api.SearchUsersResponseObject, error) {
	start, err := parseCursor(request.Params.Cursor, newestFirstStart)
	if err != nil {
		return nil, err
	}
	searchText := strings.TrimSpace(optional.GetOr(request.Params.Search, ""))
	rows, err := s.DB.SearchUsers(ctx, sqlcgen.SearchUsersParams{
		Pattern:    "%" + likeWildcardEscaper.Replace(searchText) + "%",
		Role:       (*sqlcgen.UserRole)(request.Params.Role),
		CursorTime: start.Time,
		CursorID:   start.ID,
		RowLimit:   pageRowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := splitPage(rows, func(row sqlcgen.User) cursor { return cursor{Time: row.CreatedAt, ID: row.ID} })
	return api.SearchUsers200JSONResponse{Items: mapItems(rows, s.toUser), NextCursor: nextCursor}, nil
}

func (s *server) GetUserRecord(ctx context.Context, request api.GetUserRecordRequestObject) (api.GetUserRecordResponseObject, error) {
	user, err := s.DB.GetUser(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	stamps, err := s.DB.ListStamps(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return api.GetUserRecord200JSONResponse{
		User: s.toUser(user), IsExcludedFromLeaderboard: user.IsExcludedFromLeaderboard, Stamps: mapItems(stamps, toStamp),
	}, nil
}

func (s *server) ListUserLedgerEntries(ctx context.Context, request api.ListUserLedgerEntriesRequestObject) (api.ListUserLedgerEntriesResponseObject, error) {
	// A deleted user's anonymized ledger is not shown.
	if _, err := s.DB.GetUser(ctx, request.ID); err != nil {
		return nil, err
	}
	page, err := s.loadLedgerPage(ctx, request.ID, request.Params.Cursor)
	return api.ListUserLedgerEntries200JSONResponse(page), err
}

func (s *server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	body := request.Body
	user, err := s.Accounts.ApplyAdminChanges(ctx, request.ID, account.AdminChanges{
		Role:                      (*sqlcgen.UserRole)(body.Role),
		StaffBreweryID:            body.StaffBreweryID,
		IsExcludedFromLeaderboard: body.IsExcludedFromLeaderboard,
		ShouldResetDisplayName:    optional.GetOr(body.ShouldResetDisplayName, false),
		ShouldResetAvatar:         optional.GetOr(body.ShouldResetAvatar, false),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateUser200JSONResponse(s.toUser(user)), nil
}

func (s *server) AdjustPoints(ctx context.Context, request api.AdjustPointsRequestObject) (api.AdjustPointsResponseObject, error) {
	user, err := s.Accounts.AdjustPoints(ctx, account.Adjustment{
		ID: request.Body.ID, UserID: request.ID, AdminID: getCaller(ctx).UserID, Delta: request.Body.Delta, Note: request.Body.Note,
	})
	if err != nil {
		return nil, err
	}
	return api.AdjustPoints200JSONResponse(s.toUser(user)), nil
}
