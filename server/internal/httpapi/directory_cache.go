package httpapi

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/klauspost/compress/gzip"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/checkin"
	"brewerycheck.org/server/internal/points"
)

var checkInRules = api.CheckInRules{
	MaxDistanceM:   checkin.MaxDistanceMeters,
	MaxAccuracyM:   checkin.MaxAccuracyMeters,
	MaxQueueHours:  int(checkin.MaxQueueAge.Hours()),
	IntervalHours:  int(checkin.MinInterval.Hours()),
	StampPoints:    points.StampPoints,
	BadgePoints:    points.BadgePoints,
	ReferralPoints: points.ReferralPoints,
}

// encodedDirectory is the immutable response body of one directory version.
type encodedDirectory struct {
	version   uuid.UUID
	etag      string
	plainBody []byte
	gzipBody  []byte
}

type directoryCache struct {
	mutex  sync.Mutex
	latest *encodedDirectory
}

// getEncodedDirectory reads the version on every request, so a write through any instance or the
// CLI shows at once.
func (s *server) getEncodedDirectory(ctx context.Context) (*encodedDirectory, error) {
	version, err := s.DB.GetDirectoryVersion(ctx)
	if err != nil {
		return nil, fmt.Errorf("get directory version: %w", err)
	}
	cache := &s.directoryCache
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if cache.latest == nil || cache.latest.version != version {
		if cache.latest, err = s.encodeDirectory(ctx, version); err != nil {
			return nil, err
		}
	}
	return cache.latest, nil
}

func (s *server) encodeDirectory(ctx context.Context, version uuid.UUID) (*encodedDirectory, error) {
	rows, err := s.DB.ListActiveBreweries(ctx)
	if err != nil {
		return nil, fmt.Errorf("list active breweries: %w", err)
	}
	directory := api.BreweryDirectory{Items: mapItems(rows, s.toBrewery), CheckInRules: checkInRules}
	if directory.Etag, err = computeETag(directory); err != nil {
		return nil, fmt.Errorf("hash directory: %w", err)
	}
	plainBody, err := json.Marshal(directory)
	if err != nil {
		return nil, fmt.Errorf("encode directory: %w", err)
	}
	var gzipBody bytes.Buffer
	gzipWriter := gzip.NewWriter(&gzipBody)
	_, writeError := gzipWriter.Write(plainBody)
	if err := errors.Join(writeError, gzipWriter.Close()); err != nil {
		return nil, fmt.Errorf("compress directory: %w", err)
	}
	return &encodedDirectory{version: version, etag: directory.Etag, plainBody: plainBody, gzipBody: gzipBody.Bytes()}, nil
}

// computeETag hashes the content, which also depends on PUBLIC_URL and checkInRules. The ETag is weak,
// because the plain and the gzip body share it.
func computeETag(directory api.BreweryDirectory) (string, error) {
	content, err := json.Marshal(directory)
	return fmt.Sprintf(`W/"%x"`, sha256.Sum256(content)), err
}
