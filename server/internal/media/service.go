// Package media stores uploaded photos as files and tracks who owns them.
package media

import (
	"context"
	"fmt"
	"log/slog"
	"path"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

// Service manages one media directory, which all server instances share.
type Service struct {
	db          *database.DB
	clock       clock.Clock
	logger      *slog.Logger
	directory   string
	urlPrefix   string
	pixelBudget *semaphore.Weighted
	// decodeWaitTimeout bounds the wait for pixelBudget.
	decodeWaitTimeout time.Duration
}

// NewService returns a Service that stores files in directory and builds URLs under publicURL.
func NewService(db *database.DB, clock clock.Clock, logger *slog.Logger, directory, publicURL string) *Service {
	return &Service{
		db:                db,
		clock:             clock,
		logger:            logger,
		directory:         directory,
		urlPrefix:         publicURL + "/media/",
		pixelBudget:       semaphore.NewWeighted(maxConcurrentPixels),
		decodeWaitTimeout: defaultDecodeWaitTimeout,
	}
}

// BuildURL returns the image's public URL, or nil for a nil mediaID.
func (s *Service) BuildURL(mediaID *uuid.UUID) *string {
	if mediaID == nil {
		return nil
	}
	return new(s.urlPrefix + mediaID.String())
}

// Change is a request to set the image of one column.
type Change struct {
	// Field is the JSON name that a validation error reports.
	Field    string
	CallerID uuid.UUID
	// CurrentID is the column's present value.
	CurrentID *uuid.UUID
	// URL is nil to keep the image and empty to remove it.
	URL *string
}

// ResolveChange returns the column's new value. A new image must be the caller's own upload.
// After updating the column, pass CurrentID to DeleteUnreferenced.
func (s *Service) ResolveChange(ctx context.Context, tx *database.Tx, change Change) (*uuid.UUID, error) {
	if change.URL == nil {
		return change.CurrentID, nil
	}
	if *change.URL == "" {
		return nil, nil
	}
	errUnknownUpload := apperror.NewFieldError(change.Field, "That photo is no longer available. Add it again")
	// Only the ID is compared, so a URL issued under an earlier PUBLIC_URL stays valid.
	mediaID, err := uuid.Parse(path.Base(*change.URL))
	if err != nil {
		return nil, errUnknownUpload
	}
	if change.CurrentID != nil && *change.CurrentID == mediaID {
		return change.CurrentID, nil
	}
	_, err = tx.LockOwnedMedia(ctx, sqlcgen.LockOwnedMediaParams{ID: mediaID, OwnerID: change.CallerID})
	if database.IsNoRows(err) {
		return nil, errUnknownUpload
	}
	if err != nil {
		return nil, fmt.Errorf("lock media for field=%s: %w", change.Field, err)
	}
	return &mediaID, nil
}

// DeleteUnreferenced deletes each image that no row refers to, and its files after tx commits.
// Nil IDs are ignored.
func (s *Service) DeleteUnreferenced(ctx context.Context, tx *database.Tx, mediaIDs ...*uuid.UUID) error {
	var candidateIDs []uuid.UUID
	for _, mediaID := range mediaIDs {
		if mediaID != nil {
			candidateIDs = append(candidateIDs, *mediaID)
		}
	}
	if len(candidateIDs) == 0 {
		return nil
	}
	deletedIDs, err := tx.DeleteMediaIfUnreferenced(ctx, candidateIDs)
	if err != nil {
		return fmt.Errorf("delete unreferenced media: %w", err)
	}
	tx.AfterCommit(func() {
		for _, mediaID := range deletedIDs {
			s.removeFiles(mediaID)
		}
	})
	return nil
}
