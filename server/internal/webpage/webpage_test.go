package webpage_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/app"
)

func buildDeletionForm(email, password string) url.Values {
	return url.Values{"email": {email}, "password": {password}, "isConfirmed": {"on"}}
}

func submitDeletionForm(env *apptest.Environment, form url.Values) *apptest.Response {
	headers := map[string]string{"Content-Type": "application/x-www-form-urlencoded"}
	return env.NewSignedOutClient().SendRequest(http.MethodPost, "/delete-account", headers, []byte(form.Encode()))
}

func TestDeletionPage_DeletesTheAccount(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	response := submitDeletionForm(env, buildDeletionForm(strings.ToUpper(visitor.User.Email), visitor.Password))

	assert.Contains(t, string(response.Body), "Your account is deleted")
	assert.Equal(t, "invalid_access_token", visitor.Get("/me").GetOutcome())
}

func TestDeletionPage_KeepsTheEmailAfterAWrongPassword(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	html := string(submitDeletionForm(env, buildDeletionForm(visitor.User.Email, "incorrect")).Body)

	assert.Contains(t, html, "Wrong password")
	assert.Contains(t, html, `value="`+visitor.User.Email+`"`)
}

func TestDeletionPage_RequiresTheConfirmation(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	form := buildDeletionForm(visitor.User.Email, visitor.Password)
	form.Del("isConfirmed")

	assert.Equal(t, http.StatusBadRequest, submitDeletionForm(env, form).Status)
	assert.Equal(t, "ok", visitor.Get("/me").GetOutcome())
}

func TestDeletionPage_SharesTheWrongPasswordLimitWithSignIn(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	for range 5 {
		submitDeletionForm(env, buildDeletionForm(visitor.User.Email, "incorrect"))
		env.NewSignedOutClient().Post("/auth/login", api.Credentials{Email: visitor.User.Email, Password: "incorrect"})
	}

	response := submitDeletionForm(env, buildDeletionForm(visitor.User.Email, visitor.Password))

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestDeletionPage_RefusesAMalformedEmail(t *testing.T) {
	env := apptest.Start(t)

	for _, email := range []string{"", "a\x00@example.com", "\xff@example.com", strings.Repeat("a", 70_000)} {
		assert.Equal(t, http.StatusBadRequest, submitDeletionForm(env, buildDeletionForm(email, "password")).Status)
	}
}

func TestDeletionPage_EscapesTheEmail(t *testing.T) {
	env := apptest.Start(t)

	response := submitDeletionForm(env, buildDeletionForm(`"><b>`, "password"))

	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestInvitePage_LinksToTheAppWithTheCode(t *testing.T) {
	env := apptest.Start(t)
	referralCode := env.CreateVisitor().User.ReferralCode

	response := env.NewSignedOutClient().Get("/invite/" + strings.ToLower(referralCode))

	assert.Contains(t, string(response.Body), `href="brewerycheck://invite/`+referralCode+`"`)
}

func TestInvitePage_Answers404ForAnUnknownCode(t *testing.T) {
	env := apptest.Start(t)

	for _, code := range []string{"HK7M4XPQ", "%00", "%ff"} {
		assert.Equal(t, http.StatusNotFound, env.NewSignedOutClient().Get("/invite/"+code).Status, code)
	}
}

func TestPrivacyPage_ShowsTheNoticeThatTheAppShows(t *testing.T) {
	client := apptest.Start(t).NewSignedOutClient()
	notice := apptest.Decode[api.PrivacyNotice](client.Get("/privacy-notice"))

	html := string(client.Get("/privacy").Body)

	assert.Contains(t, html, notice.Summary)
	assert.Contains(t, html, notice.Sections[0].Paragraphs[0])
}

func TestPages_ForbidScriptsAndFraming(t *testing.T) {
	client := apptest.Start(t).NewSignedOutClient()

	for _, pagePath := range []string{"/privacy", "/delete-account", "/invite/HK7M4XPQ"} {
		policy := client.Get(pagePath).Header.Get("Content-Security-Policy")
		assert.Contains(t, policy, "default-src 'none'", pagePath)
		assert.Contains(t, policy, "frame-ancestors 'none'", pagePath)
	}
}

func TestPages_LinkUnderThePathOfThePublicURL(t *testing.T) {
	env := apptest.Start(t, func(options *app.Options) { options.Settings.PublicURL = "https://example.com/passport/" })

	assert.Contains(t, string(env.NewSignedOutClient().Get("/privacy").Body), `href="/passport/assets/style.css"`)
}

func TestAssets_ServesTheStylesheet(t *testing.T) {
	response := apptest.Start(t).NewSignedOutClient().Get("/assets/style.css")

	assert.Equal(t, "text/css; charset=utf-8", response.Header.Get("Content-Type"))
}
