package media

import (
	"errors"
	"fmt"
	"image"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/disintegration/imaging"
	"github.com/google/renameio/v2"
	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
)

// Rendition names one stored size of an image.
type Rendition string

const (
	RenditionFull  Rendition = "full"
	RenditionSmall Rendition = "small"

	jpegQuality   = 85
	directoryMode = 0o750
	fileMode      = 0o640
)

// OpenFile opens one rendition of the image. The caller closes it.
func (s *Service) OpenFile(mediaID uuid.UUID, rendition Rendition) (*os.File, error) {
	file, err := os.Open(s.buildPath(mediaID, rendition))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, newStorageError(err)
	}
	return file, nil
}

// buildPath spreads the files over 256 subdirectories.
func (s *Service) buildPath(mediaID uuid.UUID, rendition Rendition) string {
	name := mediaID.String()
	return filepath.Join(s.directory, name[:2], name+"."+string(rendition)+".jpg")
}

// writeRendition replaces the file atomically, so a reader never sees part of an image.
func (s *Service) writeRendition(mediaID uuid.UUID, rendition Rendition, bitmap image.Image) error {
	filePath := s.buildPath(mediaID, rendition)
	directory := filepath.Dir(filePath)
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	file, err := renameio.NewPendingFile(filePath, renameio.WithTempDir(directory), renameio.WithPermissions(fileMode))
	if err != nil {
		return err
	}
	err = imaging.Encode(file, bitmap, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	if err == nil {
		err = file.CloseAtomicallyReplace()
	}
	return errors.Join(err, file.Cleanup())
}

// removeFiles only logs a failure, because the sweep removes files that have no row.
func (s *Service) removeFiles(mediaID uuid.UUID) {
	for _, rendition := range []Rendition{RenditionFull, RenditionSmall} {
		if err := os.Remove(s.buildPath(mediaID, rendition)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			s.logger.Warn("remove media file", "rendition", rendition, "error", stripPath(err))
		}
	}
}

func newStorageError(fileError error) error {
	return fmt.Errorf("%w: MEDIA_DIRECTORY: %w", errStorageUnavailable, stripPath(fileError))
}

// stripPath keeps a file's path, which holds the image's secret ID, out of the log.
func stripPath(err error) error {
	if pathError, isPathError := errors.AsType[*fs.PathError](err); isPathError {
		return fmt.Errorf("%s: %w", pathError.Op, pathError.Err)
	}
	return err
}
