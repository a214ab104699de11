package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/httprate"

	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/apperror"
)

const (
	// RequestTimeout bounds a request from its first byte to its response.
	RequestTimeout = 15 * time.Second
	// uploadTimeout replaces RequestTimeout for an operation with a raised body limit.
	uploadTimeout = 2 * time.Minute
)

// operationGuard enforces each operation's security, extensions and schemas.
type operationGuard struct {
	server       *server
	operations   map[string]*operation
	rateLimiters map[*operation]*httprate.RateLimiter
}

func newOperationGuard(s *server) (*operationGuard, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	rateLimiters := map[*operation]*httprate.RateLimiter{}
	for _, operation := range operations {
		if operation.RateLimit > 0 {
			rateLimiters[operation] = httprate.NewRateLimiter(operation.RateLimit, rateLimitWindow)
		}
	}
	return &operationGuard{server: s, operations: operations, rateLimiters: rateLimiters}, nil
}

func (g *operationGuard) guardRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation := g.operations[r.Method+" "+chi.RouteContext(r.Context()).RoutePattern()]
		timeout := RequestTimeout
		if operation.MaxBodyBytes > defaultMaxBodyBytes {
			timeout = uploadTimeout
		}
		scope := &requestScope{request: r}
		ctx, cancel := context.WithTimeout(context.WithValue(r.Context(), requestScopeKey{}, scope), timeout)
		defer cancel()
		r = r.WithContext(ctx)

		if err := g.admitRequest(w, r, operation, scope); err != nil {
			g.server.writeError(w, r, err)
			return
		}
		if timeout != RequestTimeout {
			extendConnectionDeadlines(w, timeout)
		}
		next.ServeHTTP(w, r)
	})
}

func (g *operationGuard) admitRequest(w http.ResponseWriter, r *http.Request, operation *operation, scope *requestScope) (err error) {
	if scope.caller, err = g.authorizeCaller(r, operation); err != nil {
		return err
	}
	if limiter := g.rateLimiters[operation]; limiter != nil && limiter.OnLimit(w, r, getRateLimitKey(r.Context())) {
		return errRateLimited
	}
	if r.ContentLength > operation.MaxBodyBytes {
		return apperror.ErrBodyTooLarge
	}
	r.Body = http.MaxBytesReader(w, r.Body, operation.MaxBodyBytes)
	return validateRequest(r, operation)
}

// authorizeCaller returns nil for a signed-out request that the operation allows.
func (g *operationGuard) authorizeCaller(r *http.Request, operation *operation) (*account.Caller, error) {
	scheme, accessToken, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !operation.acceptsToken || !strings.EqualFold(scheme, "Bearer") {
		if operation.requiresToken {
			return nil, apperror.ErrInvalidAccessToken
		}
		return nil, nil
	}
	caller, err := g.server.Accounts.AuthenticateToken(r.Context(), accessToken)
	if err != nil {
		return nil, err
	}
	if len(operation.Roles) > 0 && !slices.Contains(operation.Roles, caller.Role) {
		return nil, apperror.ErrForbidden
	}
	return &caller, nil
}

// extendConnectionDeadlines overrides the http.Server timeouts. On failure those still apply.
func extendConnectionDeadlines(w http.ResponseWriter, timeout time.Duration) {
	controller := http.NewResponseController(w)
	_ = controller.SetReadDeadline(time.Now().Add(timeout))
	_ = controller.SetWriteDeadline(time.Now().Add(timeout + RequestTimeout))
}
