package account_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestRegister_StartsWithAnEmptyPassport(t *testing.T) {
	env := apptest.Start(t)

	passport := env.CreateVisitor().GetPassport()

	assert.Equal(t, 0, passport.StampCount)
	assert.Equal(t, 0, passport.PointsBalance)
	assert.Len(t, passport.Badges, 6)
}

func TestRegister_RefusesARegisteredEmailInAnyCase(t *testing.T) {
	env := apptest.Start(t)
	registration := apptest.NewRegistration()
	registration.Email = " " + strings.ToUpper(env.CreateVisitor().User.Email) + " "

	refusal := env.NewSignedOutClient().Post("/auth/register", registration).DecodeError()

	assert.Equal(t, api.ErrorBody{Code: "email_taken", Message: "Email already registered"}, refusal)
}

func TestRegister_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	for field, invalidate := range map[string]func(*api.Registration){
		"email":              func(registration *api.Registration) { registration.Email = "rosa@example" },
		"password":           func(registration *api.Registration) { registration.Password = strings.Repeat("é", 37) },
		"displayName":        func(registration *api.Registration) { registration.DisplayName = "R\u00a0" },
		"birthYearConfirmed": func(registration *api.Registration) { registration.BirthYearConfirmed = false },
		"referralCode":       func(registration *api.Registration) { registration.ReferralCode = new("UNKNOWN1") },
	} {
		t.Run(field, func(t *testing.T) {
			env := apptest.Start(t)
			registration := apptest.NewRegistration()
			invalidate(&registration)

			refusal := env.NewSignedOutClient().Post("/auth/register", registration).DecodeError()

			assert.Contains(t, *refusal.Fields, field)
		})
	}
}

func TestRegister_IgnoresTheCaseOfAReferralCode(t *testing.T) {
	env := apptest.Start(t)
	referrer := env.CreateVisitor()
	registration := apptest.NewRegistration()
	registration.ReferralCode = new(strings.ToLower(referrer.User.ReferralCode))

	assert.Equal(t, referrer.User.ID, *env.Register(registration).User.ReferredBy)
}

func TestRegister_AcceptsAHundredUsersFromOneAddress(t *testing.T) {
	env := apptest.Start(t)

	responses := apptest.RunConcurrently(100, func(int) *apptest.Response {
		return env.NewSignedOutClient().Post("/auth/register", apptest.NewRegistration())
	})

	assert.Equal(t, map[string]int{"ok": 100}, apptest.CountOutcomes(responses))
}

func TestCreateAdmin_PromotesAnAccountAndEndsItsSessions(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	admin, err := env.App.Accounts.CreateAdmin(t.Context(), visitor.User.Email, uuid.NewString())

	require.NoError(t, err)
	assert.Equal(t, visitor.User.ID, admin.ID)
	assert.EqualValues(t, "admin", admin.Role)
	assert.Equal(t, "invalid_access_token", visitor.Get("/me").GetOutcome())
}
