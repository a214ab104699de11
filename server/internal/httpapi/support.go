package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/support"
)

func (s *server) CreateSupportRequest(ctx context.Context, request api.CreateSupportRequestRequestObject) (api.CreateSupportRequestResponseObject, error) {
	form := support.NewRequest{
		ID:         optional.GetOr(request.Body.ID, uuid.New()),
		Email:      account.NormalizeEmail(optional.GetOr(request.Body.Email, "")),
		Topic:      sqlcgen.SupportTopic(request.Body.Topic),
		Message:    request.Body.Message,
		AppVersion: request.Body.AppVersion,
	}
	if caller := getOptionalCaller(ctx); caller != nil {
		form.UserID = &caller.UserID
	}
	row, err := s.Support.CreateRequest(ctx, form)
	if err != nil {
		return nil, err
	}
	response, err := s.loadSupportResponse(ctx, row)
	return api.CreateSupportRequest201JSONResponse{SingleSupportRequestJSONResponse: response}, err
}

func (s *server) GetSupportRequest(ctx context.Context, request api.GetSupportRequestRequestObject) (api.GetSupportRequestResponseObject, error) {
	row, err := s.DB.GetSupportRequest(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	caller := getCaller(ctx)
	isSender := row.UserID != nil && *row.UserID == caller.UserID
	if !isSender && caller.Role != sqlcgen.UserRoleAdmin {
		return nil, apperror.ErrNotFound
	}
	response, err := s.loadSupportResponse(ctx, row)
	return api.GetSupportRequest200JSONResponse{SingleSupportRequestJSONResponse: response}, err
}

func (s *server) ListSupportRequests(ctx context.Context, request api.ListSupportRequestsRequestObject) (api.ListSupportRequestsResponseObject, error) {
	start, err := parseCursor(request.Params.Cursor, newestFirstStart)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.ListUserSupportRequests(ctx, sqlcgen.ListUserSupportRequestsParams{
		UserID: getCaller(ctx).UserID, CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit,
	})
	if err != nil {
		return nil, err
	}
	page, err := s.loadSupportPage(ctx, rows)
	return api.ListSupportRequests200JSONResponse{SupportRequestPageJSONResponse: page}, err
}

func (s *server) loadSupportResponse(ctx context.Context, row sqlcgen.SupportRequest) (api.SingleSupportRequestJSONResponse, error) {
	requests, err := s.loadSupportDetails(ctx, []sqlcgen.SupportRequest{row})
	if err != nil {
		return api.SingleSupportRequestJSONResponse{}, err
	}
	return api.SingleSupportRequestJSONResponse(requests[0]), nil
}

func (s *server) loadSupportPage(ctx context.Context, rows []sqlcgen.SupportRequest) (api.SupportRequestPageJSONResponse, error) {
	rows, nextCursor := splitPage(rows, func(row sqlcgen.SupportRequest) cursor { return cursor{Time: row.CreatedAt, ID: row.ID} })
	requests, err := s.loadSupportDetails(ctx, rows)
	return api.SupportRequestPageJSONResponse{Items: requests, NextCursor: nextCursor}, err
}

// loadSupportDetails adds the replies and the senders' names to rows, with one query for each.
func (s *server) loadSupportDetails(ctx context.Context, rows []sqlcgen.SupportRequest) ([]api.SupportRequest, error) {
	requestIDs := mapItems(rows, func(row sqlcgen.SupportRequest) uuid.UUID { return row.ID })
	replies, err := s.DB.ListSupportReplies(ctx, requestIDs)
	if err != nil {
		return nil, err
	}
	senders, err := s.DB.ListSupportSenderNames(ctx, requestIDs)
	if err != nil {
		return nil, err
	}

	requests := mapItems(rows, toSupportRequest)
	requestsByID := make(map[uuid.UUID]*api.SupportRequest, len(requests))
	for index := range requests {
		requestsByID[requests[index].ID] = &requests[index]
	}
	for _, reply := range replies {
		request := requestsByID[reply.RequestID]
		request.Replies = append(request.Replies, api.SupportReply{ID: reply.ID, Message: reply.Message, CreatedAt: reply.CreatedAt})
	}
	for _, sender := range senders {
		requestsByID[sender.RequestID].DisplayName = &sender.DisplayName
	}
	return requests, nil
}

func toSupportRequest(row sqlcgen.SupportRequest) api.SupportRequest {
	return api.SupportRequest{
		ID:         row.ID,
		UserID:     row.UserID,
		Email:      row.Email,
		Topic:      api.SupportTopic(row.Topic),
		Message:    row.Message,
		AppVersion: row.AppVersion,
		Status:     api.SupportStatus(row.Status),
		CreatedAt:  row.CreatedAt,
		Replies:    []api.SupportReply{},
	}
}
