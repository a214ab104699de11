package event

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/optional"
)

var fieldErrorsByConstraint = map[string]error{
	"events_title_check":     apperror.NewFieldError("title", apperror.RequiredFieldMessage),
	"events_venue_check":     apperror.NewFieldError("venue", apperror.RequiredFieldMessage),
	"events_period_check":    apperror.NewFieldError("endsAt", "The end must be after the start"),
	"events_brewery_id_fkey": apperror.NewFieldError("breweryId", "Choose a brewery from the list"),
}

// SaveRequest is an event as an admin entered it.
type SaveRequest struct {
	// Fields may leave Region and TimeZone empty for their defaults. Its PhotoMediaID is ignored.
	Fields  sqlcgen.UpsertEventParams
	AdminID uuid.UUID
	// PhotoURL is nil to keep the photo and empty to remove it.
	PhotoURL *string
}

// SaveEvent creates the event with request.Fields.ID, or replaces its fields.
func (s *Service) SaveEvent(ctx context.Context, request SaveRequest) (sqlcgen.Event, error) {
	fields := normalizeFields(request.Fields)
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Event, error) {
		currentPhotoID, err := tx.GetEventPhotoForUpdate(ctx, fields.ID)
		if err != nil && !database.IsNoRows(err) {
			return sqlcgen.Event{}, fmt.Errorf("lock event_id=%s: %w", fields.ID, err)
		}
		fields.PhotoMediaID, err = s.Media.ResolveChange(ctx, tx, media.Change{
			Field: "photoUrl", CallerID: request.AdminID, CurrentID: currentPhotoID, URL: request.PhotoURL,
		})
		if err != nil {
			return sqlcgen.Event{}, err
		}
		saved, err := tx.UpsertEvent(ctx, fields)
		if err != nil {
			return saved, fmt.Errorf("save event_id=%s: %w", fields.ID, database.TranslateViolation(err, fieldErrorsByConstraint))
		}
		if err := s.Media.DeleteUnreferenced(ctx, tx, currentPhotoID); err != nil {
			return saved, err
		}
		return saved, s.publishChange(ctx, tx, saved)
	})
}

// SetArchived archives or restores the event.
func (s *Service) SetArchived(ctx context.Context, eventID uuid.UUID, isArchived bool) (sqlcgen.Event, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.Event, error) {
		updated, err := tx.SetEventArchived(ctx, sqlcgen.SetEventArchivedParams{ID: eventID, Archived: isArchived})
		if err != nil {
			return updated, fmt.Errorf("set archived=%t on event_id=%s: %w", isArchived, eventID, err)
		}
		return updated, s.publishChange(ctx, tx, updated)
	})
}

// publishChange refreshes the open apps and, the first time that the event is listed with a host,
// notifies the users who saved that brewery.
func (s *Service) publishChange(ctx context.Context, tx *database.Tx, changed sqlcgen.Event) error {
	tx.AfterCommit(func() { s.Realtime.InvalidateForAll("events") })
	host, err := tx.MarkEventAnnounced(ctx, sqlcgen.MarkEventAnnouncedParams{ID: changed.ID, Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("mark event_id=%s announced: %w", changed.ID, err)
	}
	content := notification.Content{
		Kind: sqlcgen.NotificationKindEvent, Title: "New event at " + host.BreweryName, Body: changed.Title, SubjectID: &changed.ID,
	}
	return s.Notifications.NotifyBreweryFollowers(ctx, tx, content, host.BreweryID)
}

func normalizeFields(fields sqlcgen.UpsertEventParams) sqlcgen.UpsertEventParams {
	position := geo.Point{Lat: fields.Lat, Lng: fields.Lng}
	fields.Title = strings.TrimSpace(fields.Title)
	fields.Description = strings.TrimSpace(fields.Description)
	fields.Venue = strings.TrimSpace(fields.Venue)
	fields.TicketURL = optional.TrimText(fields.TicketURL)
	fields.Region = cmp.Or(fields.Region, sqlcgen.Region(geo.GetDefaultRegion(position)))
	fields.TimeZone = cmp.Or(fields.TimeZone, geo.GetDefaultTimeZone(position))
	return fields
}
