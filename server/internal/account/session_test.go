package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func logIn(env *apptest.Environment, email, password string) *apptest.Response {
	return env.NewSignedOutClient().Post("/auth/login", api.Credentials{Email: email, Password: password})
}

func refreshSession(env *apptest.Environment, refreshToken string) *apptest.Response {
	return env.NewSignedOutClient().Post("/auth/refresh", api.SessionReference{RefreshToken: refreshToken})
}

func TestLogIn_IgnoresTheCaseAndPaddingOfTheEmail(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	session := apptest.Decode[api.Session](logIn(env, " "+strings.ToUpper(visitor.User.Email), visitor.Password))

	assert.Equal(t, visitor.User.ID, env.NewClient(session).GetUser().ID)
}

func TestLogIn_DistinguishesAWrongPasswordFromAnUnknownEmail(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	assert.Equal(t, "wrong_password", logIn(env, visitor.User.Email, "incorrect").GetOutcome())
	assert.Equal(t, "unknown_email", logIn(env, "nobody@example.com", visitor.Password).GetOutcome())
}

func TestLogIn_RefusesBytesPastA72BytePassword(t *testing.T) {
	env := apptest.Start(t)
	registration := apptest.NewRegistration()
	registration.Password = strings.Repeat("a", 72)
	env.Register(registration)

	assert.Equal(t, "wrong_password", logIn(env, registration.Email, registration.Password+"b").GetOutcome())
}

func TestLogIn_IsRateLimitedAfterTenWrongPasswords(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	for range 10 {
		logIn(env, visitor.User.Email, "incorrect")
	}

	response := logIn(env, visitor.User.Email, visitor.Password)

	assert.Equal(t, "rate_limited", response.GetOutcome())
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestAccessToken_ExpiresAfter15Minutes(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	env.Clock.Advance(15*time.Minute - time.Second)
	assert.Equal(t, "ok", visitor.Get("/me").GetOutcome())
	env.Clock.Advance(time.Second)
	assert.Equal(t, "invalid_access_token", visitor.Get("/me").GetOutcome())
}

func TestRefreshSession_AcceptsTheSameTokenAfterALostResponse(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	refreshSession(env, visitor.RefreshToken).RequireSuccess()

	assert.Equal(t, "ok", refreshSession(env, visitor.RefreshToken).GetOutcome())
}

func TestRefreshSession_RefusesATokenWhoseSuccessorWasPresented(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	successor := apptest.Decode[api.TokenPair](refreshSession(env, visitor.RefreshToken))
	refreshSession(env, successor.RefreshToken).RequireSuccess()

	assert.Equal(t, "invalid_refresh_token", refreshSession(env, visitor.RefreshToken).GetOutcome())
}

func TestRefreshSession_Expires90DaysAfterTheLastUse(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	env.AdvanceClock(89*24*time.Hour, visitor)
	env.AdvanceClock(89*24*time.Hour, visitor)

	env.Clock.Advance(90 * 24 * time.Hour)

	assert.Equal(t, "invalid_refresh_token", refreshSession(env, visitor.RefreshToken).GetOutcome())
}

func TestLogOut_RevokesBothTokens(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	visitor.Post("/auth/logout", api.SessionReference{RefreshToken: visitor.RefreshToken}).RequireSuccess()

	assert.Equal(t, "invalid_access_token", visitor.Get("/me").GetOutcome())
	assert.Equal(t, "invalid_refresh_token", refreshSession(env, visitor.RefreshToken).GetOutcome())
}

func TestAuthentication_Answers503WhenTheDatabaseFails(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	env.App.DB.Close()

	assert.Equal(t, http.StatusServiceUnavailable, visitor.Get("/me").Status)
	assert.Equal(t, http.StatusServiceUnavailable, refreshSession(env, visitor.RefreshToken).Status)
}

func TestRefreshToken_IsStoredOnlyAsAHash(t *testing.T) {
	env := apptest.Start(t)

	refreshToken := env.CreateVisitor().RefreshToken

	assert.Empty(t, findTablesContaining(env, refreshToken))
	assert.True(t, apptest.QueryValue[bool](env, "SELECT issued_token_hash = sha256($1) FROM sessions", []byte(refreshToken)))
}
