package httpapi

import (
	"encoding/json"
	"errors"
	"maps"
	"math"
	"net/http"
	"strconv"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindInvalid:          http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindMethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindRefused:          http.StatusUnprocessableEntity,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeError responds with the ErrorBody schema. The text of an unexpected error is only logged.
func (s *server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError := s.reportError(w, r, err)
	body := map[string]any{"code": appError.Code, "message": appError.Message}
	maps.Copy(body, appError.Details)
	if len(appError.Fields) > 0 {
		body["fields"] = appError.Fields
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusByKind[appError.Kind])
	// A write fails only when the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}

// reportError classifies err, logs a server-side failure and sets Retry-After.
func (s *server) reportError(w http.ResponseWriter, r *http.Request, err error) *apperror.Error {
	appError := toAppError(err)
	if statusByKind[appError.Kind] >= http.StatusInternalServerError {
		s.Logger.ErrorContext(r.Context(), "request failed", "request_id", w.Header().Get(requestIDHeader), "error", err)
	}
	if appError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	return appError
}

func toAppError(err error) *apperror.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.ErrBodyTooLarge
	}
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return appError
	}
	if database.IsNoRows(err) {
		return apperror.ErrNotFound
	}
	if database.IsTransient(err) {
		return apperror.ErrUnavailable
	}
	return apperror.ErrInternal
}
