package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/event"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) ListEvents(ctx context.Context, _ api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	events, err := s.DB.ListUpcomingEvents(ctx, s.Clock.Now())
	return api.ListEvents200JSONResponse{Items: mapItems(events, s.toEvent)}, err
}

func (s *server) ListAdminEvents(ctx context.Context, _ api.ListAdminEventsRequestObject) (api.ListAdminEventsResponseObject, error) {
	events, err := s.DB.ListAllEvents(ctx, s.Clock.Now())
	return api.ListAdminEvents200JSONResponse{Items: mapItems(events, s.toEvent)}, err
}

func (s *server) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	created, err := s.saveEvent(ctx, optional.GetOr(request.Body.ID, uuid.New()), request.Body)
	return api.CreateEvent201JSONResponse(s.toEvent(created)), err
}

func (s *server) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	if _, err := s.DB.GetEvent(ctx, request.ID); err != nil {
		return nil, err
	}
	updated, err := s.saveEvent(ctx, request.ID, request.Body)
	return api.UpdateEvent200JSONResponse(s.toEvent(updated)), err
}

func (s *server) SetEventArchived(ctx context.Context, request api.SetEventArchivedRequestObject) (api.SetEventArchivedResponseObject, error) {
	updated, err := s.Events.SetArchived(ctx, request.ID, request.Body.Archived)
	return api.SetEventArchived200JSONResponse(s.toEvent(updated)), err
}

func (s *server) saveEvent(ctx context.Context, eventID uuid.UUID, input *api.EventInput) (sqlcgen.Event, error) {
	return s.Events.SaveEvent(ctx, event.SaveRequest{
		AdminID:  getCaller(ctx).UserID,
		PhotoURL: input.PhotoURL,
		Fields: sqlcgen.UpsertEventParams{
			ID:          eventID,
			Title:       input.Title,
			Description: optional.GetOr(input.Description, ""),
			Kind:        sqlcgen.EventKind(input.Kind),
			BreweryID:   input.BreweryID,
			Venue:       input.Venue,
			Lat:         input.Lat,
			Lng:         input.Lng,
			Region:      sqlcgen.Region(optional.GetOr(input.Region, "")),
			TimeZone:    string(optional.GetOr(input.TimeZone, "")),
			StartsAt:    input.StartsAt,
			EndsAt:      input.EndsAt,
			TicketURL:   input.TicketURL,
		},
	})
}

func (s *server) toEvent(row sqlcgen.Event) api.Event {
	return api.Event{
		ID:          row.ID,
		Title:       row.Title,
		Description: row.Description,
		Kind:        api.EventKind(row.Kind),
		BreweryID:   row.BreweryID,
		Venue:       row.Venue,
		Lat:         row.Lat,
		Lng:         row.Lng,
		Region:      api.Region(row.Region),
		TimeZone:    api.TimeZone(row.TimeZone),
		StartsAt:    row.StartsAt,
		EndsAt:      row.EndsAt,
		TicketURL:   row.TicketURL,
		PhotoURL:    s.Media.BuildURL(row.PhotoMediaID),
		Archived:    row.Archived,
	}
}
