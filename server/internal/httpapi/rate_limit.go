package httpapi

import (
	"context"
	"errors"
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

// failureLimiter limits guessing. It counts only the attempts that fail.
type failureLimiter struct {
	counter httprate.LimitCounter
}

func newFailureLimiter() *failureLimiter {
	return &failureLimiter{counter: httprate.NewLocalLimitCounter(rateLimitWindow)}
}

// runAttempt calls attempt unless key has reached maxFailureCount, and counts an error that matches
// failure.
func (l *failureLimiter) runAttempt(key string, maxFailureCount int, failure error, attempt func() error) error {
	now := time.Now()
	window := now.Truncate(rateLimitWindow)
	currentCount, previousCount, err := l.counter.Get(key, window, window.Add(-rateLimitWindow))
	if err != nil {
		return err
	}
	previousWeight := 1 - float64(now.Sub(window))/float64(rateLimitWindow)
	if currentCount+int(float64(previousCount)*previousWeight+0.5) >= maxFailureCount {
		return errRateLimited
	}

	err = attempt()
	if errors.Is(err, failure) {
		return errors.Join(err, l.counter.Increment(key, time.Now().Truncate(rateLimitWindow)))
	}
	return err
}
