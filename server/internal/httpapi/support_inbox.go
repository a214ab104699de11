package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/support"
)

func (s *server) ListSupportInbox(ctx context.Context, request api.ListSupportInboxRequestObject) (api.ListSupportInboxResponseObject, error) {
	listRows := s.listOpenSupportRows
	if optional.GetOr(request.Params.Status, api.SupportStatusOpen) == api.SupportStatusClosed {
		listRows = s.listClosedSupportRows
	}
	rows, err := listRows(ctx, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := s.loadSupportPage(ctx, rows)
	return api.ListSupportInbox200JSONResponse{SupportRequestPageJSONResponse: page}, err
}

func (s *server) SetSupportStatus(ctx context.Context, request api.SetSupportStatusRequestObject) (api.SetSupportStatusResponseObject, error) {
	row, err := s.Support.SetStatus(ctx, request.ID, sqlcgen.SupportStatus(request.Body.Status))
	if err != nil {
		return nil, err
	}
	response, err := s.loadSupportResponse(ctx, row)
	return api.SetSupportStatus200JSONResponse{SingleSupportRequestJSONResponse: response}, err
}

func (s *server) CreateSupportReply(ctx context.Context, request api.CreateSupportReplyRequestObject) (api.CreateSupportReplyResponseObject, error) {
	row, err := s.Support.CreateReply(ctx, support.NewReply{
		ID:            optional.GetOr(request.Body.ID, uuid.New()),
		RequestID:     request.ID,
		Message:       request.Body.Message,
		ClosesRequest: optional.GetOr(request.Body.ClosesRequest, false),
	})
	if err != nil {
		return nil, err
	}
	response, err := s.loadSupportResponse(ctx, row)
	return api.CreateSupportReply201JSONResponse{SingleSupportRequestJSONResponse: response}, err
}

func (s *server) listOpenSupportRows(ctx context.Context, encodedCursor *string) ([]sqlcgen.SupportRequest, error) {
	start, err := parseCursor(encodedCursor, oldestFirstStart)
	if err != nil {
		return nil, err
	}
	return s.DB.ListOpenSupportRequests(ctx, sqlcgen.ListOpenSupportRequestsParams{CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit})
}

func (s *server) listClosedSupportRows(ctx context.Context, encodedCursor *string) ([]sqlcgen.SupportRequest, error) {
	start, err := parseCursor(encodedCursor, newestFirstStart)
	if err != nil {
		return nil, err
	}
	return s.DB.ListClosedSupportRequests(ctx, sqlcgen.ListClosedSupportRequestsParams{CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit})
}
