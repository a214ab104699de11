package account_test

import (
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

const (
	replacementPassword = "a replacement password"
	// wrongResetCode is outside the code alphabet.
	wrongResetCode = "000000"
)

var resetCodePattern = regexp.MustCompile(`Your code: (\w{6})`)

func parseResetCode(t testing.TB, textBody string) string {
	t.Helper()
	match := resetCodePattern.FindStringSubmatch(textBody)
	require.NotNil(t, match, "no code in: %s", textBody)
	return match[1]
}

func requestReset(env *apptest.Environment, email string) *apptest.Response {
	return env.NewSignedOutClient().Post("/auth/reset-request", api.PasswordResetRequest{Email: email})
}

func receiveResetCode(env *apptest.Environment, email string) string {
	mailIndex := len(env.Mail.ListMessages(email))
	requestReset(env, email).RequireSuccess()
	return parseResetCode(env.T, env.WaitForMail(email, mailIndex).TextBody)
}

func confirmReset(env *apptest.Environment, email, code string) *apptest.Response {
	return env.NewSignedOutClient().Post("/auth/reset-confirm", api.PasswordResetConfirmation{Email: email, Code: code, Password: replacementPassword})
}

func TestConfirmPasswordReset_ReplacesThePassword(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	email := visitor.User.Email

	confirmReset(env, email, receiveResetCode(env, email)).RequireSuccess()

	assert.Equal(t, "wrong_password", logIn(env, email, visitor.Password).GetOutcome())
	assert.Equal(t, "ok", logIn(env, email, replacementPassword).GetOutcome())
}

func TestConfirmPasswordReset_ReplacesEverySessionWithANewOne(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	session := apptest.Decode[api.Session](confirmReset(env, visitor.User.Email, receiveResetCode(env, visitor.User.Email)))

	assert.Equal(t, "invalid_access_token", visitor.Get("/me").GetOutcome())
	assert.Equal(t, "invalid_refresh_token", refreshSession(env, visitor.RefreshToken).GetOutcome())
	assert.Equal(t, visitor.User.ID, env.NewClient(session).GetUser().ID)
}

func TestPasswordReset_IgnoresTheCaseAndPaddingOfTheEmailAndTheCode(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	typedEmail := " " + strings.ToUpper(email) + " "
	requestReset(env, typedEmail).RequireSuccess()
	code := strings.ToLower(parseResetCode(t, env.WaitForMail(email, 0).TextBody))

	assert.Equal(t, "ok", confirmReset(env, typedEmail, code[:3]+" "+code[3:]).GetOutcome())
}

func TestConfirmPasswordReset_AcceptsACodeUntil30Minutes(t *testing.T) {
	expectedOutcomes := map[time.Duration]string{30*time.Minute - time.Second: "ok", 30 * time.Minute: "reset_code_expired"}
	for age, expectedOutcome := range expectedOutcomes {
		t.Run(age.String(), func(t *testing.T) {
			env := apptest.Start(t)
			email := env.CreateVisitor().User.Email
			code := receiveResetCode(env, email)

			env.Clock.Advance(age)

			assert.Equal(t, expectedOutcome, confirmReset(env, email, code).GetOutcome())
		})
	}
}

func TestConfirmPasswordReset_AcceptsACodeOnce(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	code := receiveResetCode(env, email)

	responses := apptest.RunConcurrently(4, func(int) *apptest.Response { return confirmReset(env, email, code) })

	assert.Equal(t, map[string]int{"ok": 1, "reset_code_expired": 3}, apptest.CountOutcomes(responses))
}

func TestConfirmPasswordReset_AcceptsTheCodeAfterFourWrongGuesses(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	code := receiveResetCode(env, email)
	for range 4 {
		confirmReset(env, email, wrongResetCode)
	}

	assert.Equal(t, "ok", confirmReset(env, email, code).GetOutcome())
}

func TestConfirmPasswordReset_RevokesTheCodeAfterFiveWrongGuesses(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	code := receiveResetCode(env, email)

	responses := apptest.RunConcurrently(8, func(int) *apptest.Response { return confirmReset(env, email, wrongResetCode) })

	assert.Equal(t, map[string]int{"wrong_reset_code": 5, "reset_code_expired": 3}, apptest.CountOutcomes(responses))
	assert.Equal(t, "reset_code_expired", confirmReset(env, email, code).GetOutcome())
}

func TestConfirmPasswordReset_RefusesAnotherAccountsCode(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	receiveResetCode(env, email)

	otherCode := receiveResetCode(env, env.CreateVisitor().User.Email)

	assert.Equal(t, "wrong_reset_code", confirmReset(env, email, otherCode).GetOutcome())
}

func TestConfirmPasswordReset_KeepsTheCodeAfterAnInvalidPassword(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	code := receiveResetCode(env, email)

	response := env.NewSignedOutClient().Post("/auth/reset-confirm", api.PasswordResetConfirmation{Email: email, Code: code, Password: strings.Repeat("é", 37)})

	assert.Equal(t, "Use a shorter password", response.DecodeError().Message)
	assert.Equal(t, "ok", confirmReset(env, email, code).GetOutcome())
}

func TestRequestPasswordReset_ReportsAnUnknownEmail(t *testing.T) {
	env := apptest.Start(t)

	assert.Equal(t, "unknown_email", requestReset(env, "nobody@example.com").GetOutcome())
}

func TestRequestPasswordReset_RevokesTheEarlierCode(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	earlierCode := receiveResetCode(env, email)

	laterCode := receiveResetCode(env, email)

	assert.Equal(t, "wrong_reset_code", confirmReset(env, email, earlierCode).GetOutcome())
	assert.Equal(t, "ok", confirmReset(env, email, laterCode).GetOutcome())
}

func TestRequestPasswordReset_AllowsFiveRequestsAnHourAcrossInstances(t *testing.T) {
	env := apptest.Start(t)
	email := env.CreateVisitor().User.Email
	for range 5 {
		requestReset(env, email).RequireSuccess()
	}

	env.Clock.Advance(40 * time.Minute)
	response := requestReset(env.StartInstance(), email)
	assert.Equal(t, "rate_limited", response.GetOutcome())
	assert.Equal(t, "1200", response.Header.Get("Retry-After"))

	env.Clock.Advance(20 * time.Minute)
	assert.Equal(t, "ok", requestReset(env, email).GetOutcome())
}
