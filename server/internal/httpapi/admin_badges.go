package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/badge"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) ListAdminBadges(ctx context.Context, _ api.ListAdminBadgesRequestObject) (api.ListAdminBadgesResponseObject, error) {
	rows, err := s.DB.ListAdminBadges(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListAdminBadges200JSONResponse{Items: mapItems(rows, func(row sqlcgen.Badge) api.Badge { return s.toBadge(row, nil) })}, nil
}

func (s *server) CreateBadge(ctx context.Context, request api.CreateBadgeRequestObject) (api.CreateBadgeResponseObject, error) {
	body := request.Body
	created, err := s.Badges.CreateBadge(ctx, getCaller(ctx).UserID, optional.GetOr(body.ID, uuid.New()), badge.Changes{
		Name: &body.Name, Description: body.Description, Threshold: &body.Threshold, IconURL: body.IconURL, Archived: body.Archived,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateBadge201JSONResponse(s.toBadge(created, nil)), nil
}

func (s *server) UpdateBadge(ctx context.Context, request api.UpdateBadgeRequestObject) (api.UpdateBadgeResponseObject, error) {
	body := request.Body
	updated, err := s.Badges.UpdateBadge(ctx, getCaller(ctx).UserID, request.ID, badge.Changes{
		Name: body.Name, Description: body.Description, Threshold: body.Threshold, IconURL: body.IconURL, Archived: body.Archived,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateBadge200JSONResponse(s.toBadge(updated, nil)), nil
}
