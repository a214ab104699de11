package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/internal/app"
)

func TestServeHTTP_FinishesARequestInProgressOnShutdown(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		shutDown()
		assert.Eventually(t, func() bool { return isClosed(listener) }, 5*time.Second, time.Millisecond)
		w.WriteHeader(http.StatusNoContent)
	})
	serveErrors := make(chan error)
	go func() { serveErrors <- app.ServeHTTP(ctx, listener, handler, slog.Default()) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}

func isClosed(listener net.Listener) bool {
	connection, err := net.Dial("tcp", listener.Addr().String())
	if err == nil {
		connection.Close()
	}
	return err != nil
}
