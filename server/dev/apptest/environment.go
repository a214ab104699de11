// Package apptest runs the whole server for one test, on a database of its own.
package apptest

import (
	"context"
	"io"
	"log/slog"
	"net/http/httptest"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"brewerycheck.org/server/dev/fakes"
	"brewerycheck.org/server/internal/app"
	"brewerycheck.org/server/internal/config"
)

// StartTime is where every test's clock starts: Wednesday, noon in Central time.
var StartTime = time.Date(2027, time.January, 13, 18, 0, 0, 0, time.UTC)

// Environment is a running server with its fakes.
type Environment struct {
	T       testing.TB
	App     *app.App
	Options app.Options
	URL     string
	Clock   *fakes.Clock
	Mail    *fakes.Mail
	Push    *fakes.Push
}

// Start marks the test as parallel and starts a server that stops when the test ends. It uses the
// Redis at TEST_REDIS_URL, or else miniredis.
func Start(t *testing.T, overrides ...func(*app.Options)) *Environment {
	t.Helper()
	t.Parallel()
	redisURL := os.Getenv("TEST_REDIS_URL")
	if redisURL == "" {
		redisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	environment := Environment{T: t, Clock: fakes.NewFrozenClock(StartTime), Mail: &fakes.Mail{Output: io.Discard}, Push: &fakes.Push{}}
	environment.Options = app.Options{
		Settings: config.Server{
			Database:       config.Database{DatabaseURL: CreateDatabase(t)},
			RedisURL:       redisURL,
			JWTSecret:      "test-only-secret-0123456789abcdef",
			PublicURL:      "https://api.example.com",
			MediaDirectory: t.TempDir(),
		},
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError})).With("test", t.Name()),
		Clock:      environment.Clock,
		Mail:       environment.Mail,
		WrapPush:   environment.Push.Wrap,
		BcryptCost: bcrypt.MinCost,
	}
	for _, override := range overrides {
		override(&environment.Options)
	}
	return environment.StartInstance()
}

// StartInstance starts a server that shares e's database, Redis, media directory and fakes.
func (e *Environment) StartInstance() *Environment {
	e.T.Helper()
	application, err := app.Start(context.Background(), e.Options)
	require.NoError(e.T, err)
	e.T.Cleanup(application.Close)
	httpServer := httptest.NewServer(application.Handler)
	e.T.Cleanup(httpServer.Close)

	instance := *e
	instance.App = application
	instance.URL = httpServer.URL
	return &instance
}

// RunConcurrently releases callCount calls at the same moment and returns their responses.
func RunConcurrently(callCount int, sendRequest func(index int) *Response) []*Response {
	responses := make([]*Response, callCount)
	startSignal := make(chan struct{})
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() {
			<-startSignal
			responses[index] = sendRequest(index)
		})
	}
	close(startSignal)
	calls.Wait()
	return responses
}

// CountOutcomes counts responses by error code. A success counts as "ok".
func CountOutcomes(responses []*Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		counts[response.GetOutcome()]++
	}
	return counts
}
