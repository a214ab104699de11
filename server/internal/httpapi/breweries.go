package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

func (s *server) ListBreweries(ctx context.Context, _ api.ListBreweriesRequestObject) (api.ListBreweriesResponseObject, error) {
	directory, err := s.getEncodedDirectory(ctx)
	if err != nil {
		return nil, err
	}
	return directoryResponse{
		directory:    directory,
		isUnmodified: strings.Contains(getRequestHeader(ctx, "If-None-Match"), strings.TrimPrefix(directory.etag, "W/")),
		acceptsGzip:  strings.Contains(getRequestHeader(ctx, "Accept-Encoding"), "gzip"),
	}, nil
}

// directoryResponse writes the cached bytes instead of encoding the directory again.
type directoryResponse struct {
	directory    *encodedDirectory
	isUnmodified bool
	acceptsGzip  bool
}

func (response directoryResponse) VisitListBreweriesResponse(w http.ResponseWriter) error {
	w.Header().Set("ETag", response.directory.etag)
	w.Header().Set("Cache-Control", "private, no-cache")
	if response.isUnmodified {
		w.WriteHeader(http.StatusNotModified)
		return nil
	}
	body := response.directory.plainBody
	if response.acceptsGzip {
		body = response.directory.gzipBody
		w.Header().Set("Content-Encoding", "gzip")
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	_, err := w.Write(body)
	return err
}

func (s *server) toBrewery(brewery sqlcgen.Brewery) api.Brewery {
	return api.Brewery{
		ID:          brewery.ID,
		Name:        brewery.Name,
		Address:     brewery.Address,
		City:        brewery.City,
		Zip:         brewery.Zip,
		Lat:         brewery.Lat,
		Lng:         brewery.Lng,
		Region:      api.Region(brewery.Region),
		TimeZone:    api.TimeZone(brewery.TimeZone),
		Hours:       toWeeklyHours(brewery.Hours),
		Description: brewery.Description,
		Phone:       brewery.Phone,
		WebsiteURL:  brewery.WebsiteURL,
		PhotoURL:    s.Media.BuildURL(brewery.PhotoMediaID),
		IsMember:    brewery.IsMember,
		Archived:    brewery.Archived,
	}
}

// toWeeklyHours decodes the hours column, which holds the WeeklyHours schema. NULL gives nil.
func toWeeklyHours(column []byte) *api.WeeklyHours {
	var hours api.WeeklyHours
	if json.Unmarshal(column, &hours) != nil || hours == (api.WeeklyHours{}) {
		return nil
	}
	return &hours
}
