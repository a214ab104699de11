package httpapi

import (
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/apperror"
)

// minCompressedBytes skips the responses that fit in a few packets anyway.
const minCompressedBytes = 4096

// NewHandler returns the handler of the API, the websocket and the web pages.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	s := &server{Dependencies: dependencies, failureLimiter: newFailureLimiter()}
	guard, err := newOperationGuard(s)
	if err != nil {
		return nil, err
	}
	compressResponse, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure gzip: %w", err)
	}

	router := chi.NewRouter()
	router.Use(s.logRequest, s.recoverPanic, resolveClientIP(s.TrustedProxies), setDefaultHeaders)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, apperror.ErrNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, apperror.ErrMethodNotAllowed) })
	router.Get("/live", s.serveSocket)
	s.registerPages(router)

	writeDecodingError := func(w http.ResponseWriter, r *http.Request, err error) { s.writeError(w, r, toValidationError(err)) }
	strictHandler := api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		// Inline middleware runs after routing, when the route pattern identifies the operation.
		BaseRouter:       router.With(func(next http.Handler) http.Handler { return compressResponse(next) }, guard.guardRequest),
		ErrorHandlerFunc: writeDecodingError,
	})
	return router, nil
}
