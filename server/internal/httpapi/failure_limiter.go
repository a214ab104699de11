package httpapi

import (
	"errors"
	"math"
	"sync"
	"time"

	"github.com/go-chi/httprate"
)

// failureLimiter limits guessing. It counts only the attempts that fail.
type failureLimiter struct {
	mutex sync.Mutex
	// failures is in memory, so its methods return no error.
	failures           httprate.LimitCounter
	runningCountsByKey map[string]int
	attemptEnded       *sync.Cond
}

func newFailureLimiter() *failureLimiter {
	limiter := &failureLimiter{failures: httprate.NewLocalLimitCounter(rateLimitWindow), runningCountsByKey: map[string]int{}}
	limiter.attemptEnded = sync.NewCond(&limiter.mutex)
	return limiter
}

// runAttempt calls attempt unless key has reached maxFailureCount, and counts an error that matches
// failure.
func (l *failureLimiter) runAttempt(key string, maxFailureCount int, failure error, attempt func() error) (err error) {
	if !l.beginAttempt(key, maxFailureCount) {
		return errRateLimited
	}
	defer func() { l.endAttempt(key, errors.Is(err, failure)) }()
	return attempt()
}

// beginAttempt waits while the running attempts could reach the limit, so concurrent guesses cannot
// exceed it and concurrent valid attempts are not refused.
func (l *failureLimiter) beginAttempt(key string, maxFailureCount int) (isAllowed bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	for {
		remainingCount := maxFailureCount - l.countFailures(key)
		if remainingCount <= 0 {
			return false
		}
		if l.runningCountsByKey[key] < remainingCount {
			l.runningCountsByKey[key]++
			return true
		}
		l.attemptEnded.Wait()
	}
}

func (l *failureLimiter) endAttempt(key string, hasFailed bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if hasFailed {
		_ = l.failures.Increment(key, time.Now().Truncate(rateLimitWindow))
	}
	l.runningCountsByKey[key]--
	if l.runningCountsByKey[key] == 0 {
		delete(l.runningCountsByKey, key)
	}
	l.attemptEnded.Broadcast()
}

// countFailures uses a sliding window, as httprate.RateLimiter does.
func (l *failureLimiter) countFailures(key string) int {
	now := time.Now()
	window := now.Truncate(rateLimitWindow)
	currentCount, previousCount, _ := l.failures.Get(key, window, window.Add(-rateLimitWindow))
	previousWeight := 1 - float64(now.Sub(window))/float64(rateLimitWindow)
	return currentCount + int(math.Round(float64(previousCount)*previousWeight))
}
