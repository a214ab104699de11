package httpapi

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/brewery"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) ListAdminBreweries(ctx context.Context, _ api.ListAdminBreweriesRequestObject) (api.ListAdminBreweriesResponseObject, error) {
	rows, err := s.DB.ListAllBreweries(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListAdminBreweries200JSONResponse{Items: mapItems(rows, s.toBrewery)}, nil
}

func (s *server) CreateBrewery(ctx context.Context, request api.CreateBreweryRequestObject) (api.CreateBreweryResponseObject, error) {
	body := request.Body
	pin := geo.Point{Lat: body.Lat, Lng: body.Lng}
	created, err := s.Breweries.CreateBrewery(ctx, getCaller(ctx).UserID, optional.GetOr(body.ID, uuid.New()), pin, brewery.Changes{
		Name:        &body.Name,
		Address:     body.Address,
		City:        &body.City,
		Zip:         body.Zip,
		Region:      (*sqlcgen.Region)(body.Region),
		TimeZone:    (*string)(body.TimeZone),
		Hours:       toHoursChange(body.Hours),
		Description: body.Description,
		Phone:       body.Phone,
		WebsiteURL:  body.WebsiteURL,
		PhotoURL:    body.PhotoURL,
		IsMember:    body.IsMember,
		Archived:    body.Archived,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateBrewery201JSONResponse(s.toBrewery(created)), nil
}

func (s *server) UpdateBrewery(ctx context.Context, request api.UpdateBreweryRequestObject) (api.UpdateBreweryResponseObject, error) {
	body := request.Body
	updated, err := s.Breweries.UpdateBrewery(ctx, getCaller(ctx).UserID, request.ID, brewery.Changes{
		Name:        body.Name,
		Address:     body.Address,
		City:        body.City,
		Zip:         body.Zip,
		Lat:         body.Lat,
		Lng:         body.Lng,
		Region:      (*sqlcgen.Region)(body.Region),
		TimeZone:    (*string)(body.TimeZone),
		Hours:       toHoursChange(body.Hours),
		Description: body.Description,
		Phone:       body.Phone,
		WebsiteURL:  body.WebsiteURL,
		PhotoURL:    body.PhotoURL,
		IsMember:    body.IsMember,
		Archived:    body.Archived,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateBrewery200JSONResponse(s.toBrewery(updated)), nil
}

// toHoursChange encodes hours for brewery.Changes. An object without days becomes unknown hours.
func toHoursChange(hours *api.WeeklyHours) *[]byte {
	if hours == nil {
		return nil
	}
	var column []byte
	if *hours != (api.WeeklyHours{}) {
		// Marshal cannot fail: WeeklyHours holds only strings.
		column, _ = json.Marshal(hours)
	}
	return &column
}
