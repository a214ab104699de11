package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	// unreferencedLifetime leaves a client time to attach its upload.
	unreferencedLifetime = 24 * time.Hour
	spoolFilePattern     = ".upload-*"
)

// SweepUnreferenced deletes the images that nothing refers to, and the files that a crash left
// without a row. Files that this package did not name are left alone.
func (s *Service) SweepUnreferenced(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-unreferencedLifetime)
	if err := s.db.DeleteUnreferencedMediaBefore(ctx, cutoff); err != nil {
		return fmt.Errorf("delete unreferenced media rows: %w", err)
	}
	pathsByID, err := s.listFilesBefore(cutoff)
	if err != nil {
		return fmt.Errorf("list MEDIA_DIRECTORY: %w", stripPath(err))
	}
	existingIDs, err := s.db.ListExistingMediaIDs(ctx, slices.Collect(maps.Keys(pathsByID)))
	if err != nil {
		return fmt.Errorf("list existing media rows: %w", err)
	}
	for _, mediaID := range existingIDs {
		delete(pathsByID, mediaID)
	}
	for _, filePaths := range pathsByID {
		for _, filePath := range filePaths {
			if err := os.Remove(filePath); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return fmt.Errorf("remove unreferenced media file: %w", stripPath(err))
			}
		}
	}
	return nil
}

// listFilesBefore groups the files modified before cutoff by media ID. Spool files have uuid.Nil.
func (s *Service) listFilesBefore(cutoff time.Time) (map[uuid.UUID][]string, error) {
	pathsByID := map[uuid.UUID][]string{}
	err := filepath.Walk(s.directory, func(filePath string, info fs.FileInfo, err error) error {
		if errors.Is(err, fs.ErrNotExist) {
			return nil
		}
		if err != nil || info.IsDir() || !info.ModTime().Before(cutoff) {
			return err
		}
		if mediaID, isMediaFile := parseFileName(info.Name()); isMediaFile {
			pathsByID[mediaID] = append(pathsByID[mediaID], filePath)
		}
		return nil
	})
	return pathsByID, err
}

func parseFileName(name string) (uuid.UUID, bool) {
	if isSpoolFile, _ := filepath.Match(spoolFilePattern, name); isSpoolFile {
		return uuid.Nil, true
	}
	// An unfinished rendition has a leading dot.
	idText, _, _ := strings.Cut(strings.TrimPrefix(name, "."), ".")
	mediaID, err := uuid.Parse(idText)
	return mediaID, err == nil
}
