package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const maxUploadBytes = 10 << 20

var (
	errFileTooLarge       = apperror.New(apperror.KindTooLarge, "image_too_large", "Choose a photo of 10 MB or less")
	errStorageUnavailable = apperror.New(apperror.KindUnavailable, "media_unavailable", "Photos can’t be saved right now. Try again later").WithRetryAfter(time.Minute)
)

// StoreUpload validates and resizes the image, stores both renditions and returns the image's ID.
func (s *Service) StoreUpload(ctx context.Context, ownerID uuid.UUID, upload io.Reader) (uuid.UUID, error) {
	// A temporary file keeps the uploads that wait for a decoder out of memory.
	spoolFile, err := s.createSpoolFile()
	if err != nil {
		return uuid.Nil, newStorageError(err)
	}
	defer os.Remove(spoolFile.Name())
	defer spoolFile.Close()
	if err := copyUpload(spoolFile, upload); err != nil {
		return uuid.Nil, err
	}

	renditions, err := s.createRenditions(ctx, spoolFile)
	if err != nil {
		return uuid.Nil, err
	}
	mediaID := uuid.New()
	for rendition, bitmap := range renditions {
		if err := s.writeRendition(mediaID, rendition, bitmap); err != nil {
			s.removeFiles(mediaID)
			return uuid.Nil, newStorageError(err)
		}
	}
	if err := s.insertRow(ctx, mediaID, ownerID); err != nil {
		s.removeFiles(mediaID)
		return uuid.Nil, fmt.Errorf("insert media for owner_id=%s: %w", ownerID, err)
	}
	return mediaID, nil
}

func (s *Service) createSpoolFile() (*os.File, error) {
	if err := os.MkdirAll(s.directory, directoryMode); err != nil {
		return nil, err
	}
	return os.CreateTemp(s.directory, spoolFilePattern)
}

func copyUpload(spoolFile *os.File, upload io.Reader) error {
	byteCount, err := io.Copy(spoolFile, io.LimitReader(upload, maxUploadBytes+1))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return newStorageError(err)
	}
	if byteCount > maxUploadBytes {
		return errFileTooLarge
	}
	if err != nil {
		return fmt.Errorf("%w: %w", apperror.ErrBodyIncomplete, err)
	}
	return nil
}

func (s *Service) insertRow(ctx context.Context, mediaID, ownerID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockUser(ctx, ownerID); err != nil {
			return err
		}
		return tx.CreateMedia(ctx, sqlcgen.CreateMediaParams{ID: mediaID, OwnerID: ownerID, CreatedAt: s.clock.Now()})
	})
}
