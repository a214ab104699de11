package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/trail"
)

func (s *server) ListTrails(ctx context.Context, _ api.ListTrailsRequestObject) (api.ListTrailsResponseObject, error) {
	trails, err := s.Trails.ListUserTrails(ctx, getCaller(ctx).UserID)
	return api.ListTrails200JSONResponse{Items: mapItems(trails, toTrail)}, err
}

func (s *server) CreateTrail(ctx context.Context, request api.CreateTrailRequestObject) (api.CreateTrailResponseObject, error) {
	created, err := s.createOwnedTrail(ctx, getTrailOwner(ctx), request.Body)
	return api.CreateTrail201JSONResponse(toTrail(created)), err
}

func (s *server) UpdateTrail(ctx context.Context, request api.UpdateTrailRequestObject) (api.UpdateTrailResponseObject, error) {
	updated, err := s.Trails.UpdateTrail(ctx, getTrailOwner(ctx), request.ID, toTrailChanges(request.Body))
	return api.UpdateTrail200JSONResponse(toTrail(updated)), err
}

func (s *server) DeleteTrail(ctx context.Context, request api.DeleteTrailRequestObject) (api.DeleteTrailResponseObject, error) {
	return api.DeleteTrail204Response{}, s.Trails.DeleteTrail(ctx, getTrailOwner(ctx), request.ID)
}

func (s *server) ListFeaturedTrails(ctx context.Context, _ api.ListFeaturedTrailsRequestObject) (api.ListFeaturedTrailsResponseObject, error) {
	trails, err := s.Trails.ListFeaturedTrails(ctx, false)
	return api.ListFeaturedTrails200JSONResponse{Items: mapItems(trails, toTrail)}, err
}

func (s *server) ListAdminFeaturedTrails(ctx context.Context, _ api.ListAdminFeaturedTrailsRequestObject) (api.ListAdminFeaturedTrailsResponseObject, error) {
	trails, err := s.Trails.ListFeaturedTrails(ctx, true)
	return api.ListAdminFeaturedTrails200JSONResponse{Items: mapItems(trails, toTrail)}, err
}

func (s *server) CreateFeaturedTrail(ctx context.Context, request api.CreateFeaturedTrailRequestObject) (api.CreateFeaturedTrailResponseObject, error) {
	created, err := s.createOwnedTrail(ctx, trail.Association, request.Body)
	return api.CreateFeaturedTrail201JSONResponse(toTrail(created)), err
}

func (s *server) UpdateFeaturedTrail(ctx context.Context, request api.UpdateFeaturedTrailRequestObject) (api.UpdateFeaturedTrailResponseObject, error) {
	updated, err := s.Trails.UpdateTrail(ctx, trail.Association, request.ID, toTrailChanges(request.Body))
	return api.UpdateFeaturedTrail200JSONResponse(toTrail(updated)), err
}

func (s *server) DeleteFeaturedTrail(ctx context.Context, request api.DeleteFeaturedTrailRequestObject) (api.DeleteFeaturedTrailResponseObject, error) {
	return api.DeleteFeaturedTrail204Response{}, s.Trails.DeleteTrail(ctx, trail.Association, request.ID)
}

func (s *server) createOwnedTrail(ctx context.Context, owner trail.Owner, body *api.NewTrail) (trail.Trail, error) {
	changes := trail.Changes{Name: &body.Name, Description: body.Description, BreweryIDs: body.BreweryIds}
	return s.Trails.CreateTrail(ctx, owner, optional.GetOr(body.ID, uuid.New()), changes)
}

func getTrailOwner(ctx context.Context) trail.Owner {
	return trail.NewUserOwner(getCaller(ctx).UserID)
}

func toTrailChanges(body *api.TrailChanges) trail.Changes {
	return trail.Changes{Name: body.Name, Description: body.Description, BreweryIDs: body.BreweryIds, IsPublished: body.IsPublished}
}

func toTrail(source trail.Trail) api.Trail {
	return api.Trail{
		ID:          source.ID,
		UserID:      source.UserID,
		Name:        source.Name,
		Description: source.Description,
		IsPublished: source.IsPublished,
		Stops:       mapItems(source.Stops, toTrailStop),
		CreatedAt:   source.CreatedAt,
		UpdatedAt:   source.UpdatedAt,
	}
}

func toTrailStop(stop sqlcgen.ListTrailStopsRow) api.TrailStop {
	return api.TrailStop{
		BreweryID: stop.BreweryID, Name: stop.Name, City: stop.City, Lat: stop.Lat, Lng: stop.Lng, IsFormerMember: !stop.IsActive,
	}
}
