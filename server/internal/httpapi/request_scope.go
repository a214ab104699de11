package httpapi

import (
	"context"
	"net/http"

	"brewerycheck.org/server/internal/account"
)

type requestScopeKey struct{}

// requestScope carries what a strict handler cannot get from its generated request object.
type requestScope struct {
	request *http.Request
	caller  *account.Caller
}

// getCaller is for operations that require a token.
func getCaller(ctx context.Context) account.Caller {
	return *getOptionalCaller(ctx)
}

// getOptionalCaller returns nil when the request is signed out.
func getOptionalCaller(ctx context.Context) *account.Caller {
	if scope, hasScope := ctx.Value(requestScopeKey{}).(*requestScope); hasScope {
		return scope.caller
	}
	return nil
}

// getRequestHeader is for operations that negotiate their response.
func getRequestHeader(ctx context.Context, name string) string {
	return ctx.Value(requestScopeKey{}).(*requestScope).request.Header.Get(name)
}
