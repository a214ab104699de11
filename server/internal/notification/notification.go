// Package notification stores notifications and pushes the ones that the user has not muted.
package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/push"
	"brewerycheck.org/server/internal/realtime"
)

// Service creates notifications inside its callers' transactions.
type Service struct {
	Clock    clock.Clock
	Push     push.Service
	Realtime *realtime.Hub
}

// Content must not name another user, whose account deletion would not remove it.
type Content struct {
	Kind      sqlcgen.NotificationKind
	Title     string
	Body      string
	SubjectID *uuid.UUID
}

// NotifyUsers stores content for each user who is not deleted and pushes it after tx commits.
func (s *Service) NotifyUsers(ctx context.Context, tx *database.Tx, content Content, userIDs ...uuid.UUID) error {
	now := s.Clock.Now()
	rows, err := tx.CreateNotifications(ctx, sqlcgen.CreateNotificationsParams{
		UserIds: userIDs, Kind: content.Kind, Title: content.Title, Body: content.Body, SubjectID: content.SubjectID, CreatedAt: now,
	})
	if err != nil {
		return fmt.Errorf("insert %s notifications: %w", content.Kind, err)
	}
	tx.AfterCommit(func() {
		for _, row := range rows {
			if row.IsMuted {
				s.Realtime.InvalidateForUser(row.UserID, "notifications")
				continue
			}
			s.Push.SendMessage(row.UserID, push.Message{
				ID: row.ID, Kind: string(content.Kind), Title: content.Title, Body: content.Body, SubjectID: content.SubjectID, CreatedAt: now,
			})
		}
	})
	return nil
}

// NotifyBreweryFollowers notifies every user who saved the brewery.
func (s *Service) NotifyBreweryFollowers(ctx context.Context, tx *database.Tx, content Content, breweryID uuid.UUID) error {
	userIDs, err := tx.ListUserIDsWhoSavedBrewery(ctx, breweryID)
	if err != nil {
		return fmt.Errorf("list users who saved brewery_id=%s: %w", breweryID, err)
	}
	return s.NotifyUsers(ctx, tx, content, userIDs...)
}
