package httpapi

import (
	"context"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"brewerycheck.org/server/internal/apperror"
)

const (
	rateLimitWindow = 10 * time.Minute
	// maxWrongPasswordCount applies per account and client, in one rateLimitWindow.
	maxWrongPasswordCount = 10
)

var errRateLimited = apperror.ErrRateLimited.WithRetryAfter(rateLimitWindow)

// getRateLimitKey identifies the signed-in user, or else the client's IP address.
func getRateLimitKey(ctx context.Context) string {
	if caller := getOptionalCaller(ctx); caller != nil {
		return caller.UserID.String()
	}
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}
