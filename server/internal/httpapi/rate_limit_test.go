package httpapi_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/app"
)

func TestRateLimit_RefusesTheRequestAfterTheLimit(t *testing.T) {
	limitsByPath := map[string]int{
		"/auth/register": 300, "/auth/login": 600, "/auth/reset-request": 100, "/auth/reset-confirm": 200, "/media": 60, "/stamp-reviews": 30,
	}
	for path, limit := range limitsByPath {
		t.Run(path, func(t *testing.T) {
			env := apptest.Start(t)
			// Limits are per instance, so this registration does not count.
			visitor := env.NewClient(env.StartInstance().CreateVisitor().Session)
			for range limit {
				require.Equal(t, http.StatusBadRequest, visitor.Post(path, apptest.JSON{}).Status)
			}

			response := visitor.Post(path, apptest.JSON{})

			assert.Equal(t, "rate_limited", response.GetOutcome())
			assert.Equal(t, "600", response.Header.Get("Retry-After"))
		})
	}
}

func logInConcurrently(env *apptest.Environment, requestCount int, credentials api.Credentials) map[string]int {
	return apptest.CountOutcomes(apptest.RunConcurrently(requestCount, func(int) *apptest.Response {
		return env.NewSignedOutClient().Post("/auth/login", credentials)
	}))
}

func TestLogIn_ChecksOnlyTenOfFortyConcurrentWrongPasswords(t *testing.T) {
	env := apptest.Start(t)

	outcomeCounts := logInConcurrently(env, 40, api.Credentials{Email: env.CreateVisitor().User.Email, Password: "incorrect"})

	assert.Equal(t, map[string]int{"wrong_password": 10, "rate_limited": 30}, outcomeCounts)
}

func TestLogIn_AcceptsFortyConcurrentCorrectPasswords(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	outcomeCounts := logInConcurrently(env, 40, api.Credentials{Email: visitor.User.Email, Password: visitor.Password})

	assert.Equal(t, map[string]int{"ok": 40}, outcomeCounts)
}

func TestRateLimit_UsesXForwardedForOnlyFromATrustedProxy(t *testing.T) {
	expectedStatusByProxy := map[string]int{"127.0.0.1/32": http.StatusBadRequest, "192.0.2.0/24": http.StatusTooManyRequests}
	for trustedProxy, expectedStatus := range expectedStatusByProxy {
		t.Run(trustedProxy, func(t *testing.T) {
			env := apptest.Start(t, func(options *app.Options) {
				options.Settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix(trustedProxy)}
			})
			postSupportForm := func(forwardedFor string) *apptest.Response {
				return env.NewSignedOutClient().SendRequest(http.MethodPost, "/support", map[string]string{"X-Forwarded-For": forwardedFor}, nil)
			}
			for range 20 {
				postSupportForm("203.0.113.1")
			}

			assert.Equal(t, expectedStatus, postSupportForm("203.0.113.2").Status)
		})
	}
}
