package support_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

const signedOutEmail = "walt@example.com"

func newForm(message string) api.NewSupportRequest {
	return api.NewSupportRequest{ID: new(uuid.New()), Email: new(signedOutEmail), Topic: api.SupportTopicPrize, Message: message, AppVersion: "1.0.0 (7)"}
}

func createRequest(client *apptest.Client, message string) api.SupportRequest {
	return apptest.Decode[api.SupportRequest](client.Post("/support", newForm(message)))
}

func listMessages(client *apptest.Client, path string) []string {
	var messages []string
	for _, request := range apptest.DecodeItems[api.SupportRequest](client.Get(path)) {
		messages = append(messages, request.Message)
	}
	return messages
}

func setStatus(admin *apptest.Client, requestID uuid.UUID, status api.SupportStatus) *apptest.Response {
	return admin.Patch("/admin/support/"+requestID.String(), api.SupportStatusChange{Status: status})
}

func TestCreateSupportRequest_ReachesTheInboxSignedOut(t *testing.T) {
	env := apptest.Start(t)
	form := newForm(" Locked out ")
	form.Email = new(" Walt@Example.com")

	env.NewSignedOutClient().Post("/support", form).RequireSuccess()

	requests := apptest.DecodeItems[api.SupportRequest](env.CreateAdmin().Get("/admin/support"))
	require.Len(t, requests, 1)
	assert.Equal(t, "walt@example.com", requests[0].Email)
	assert.Equal(t, api.SupportTopicPrize, requests[0].Topic)
	assert.Equal(t, "Locked out", requests[0].Message)
	assert.Equal(t, "1.0.0 (7)", requests[0].AppVersion)
	assert.Nil(t, requests[0].UserID)
}

func TestCreateSupportRequest_UsesTheAccountWhenSignedIn(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	request := createRequest(visitor, "Hello")

	assert.Equal(t, visitor.User.Email, request.Email)
	assert.Equal(t, new("Rosa"), request.DisplayName)
}

func TestCreateSupportRequest_RequiresAnEmailSignedOut(t *testing.T) {
	form := newForm("Hello")
	form.Email = nil

	response := apptest.Start(t).NewSignedOutClient().Post("/support", form)

	assert.Contains(t, *response.DecodeError().Fields, "email")
}

func TestCreateSupportRequest_Accepts1To4000CodePoints(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	assert.Equal(t, "validation_failed", visitor.Post("/support", newForm(" \n")).GetOutcome())
	assert.Equal(t, "ok", visitor.Post("/support", newForm(strings.Repeat("🌵", 4000))).GetOutcome())
	assert.Equal(t, "validation_failed", visitor.Post("/support", newForm(strings.Repeat("🌵", 4001))).GetOutcome())
}

func TestCreateSupportRequest_StoresAReplayOnce(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()
	form := newForm("Hello")
	visitor.Post("/support", form).RequireSuccess()

	visitor.Post("/support", form).RequireSuccess()

	assert.Equal(t, []string{"Hello"}, listMessages(visitor, "/support"))
}

func TestCreateSupportRequest_RefusesAnotherUsersID(t *testing.T) {
	env := apptest.Start(t)
	form := newForm("Hello")
	env.CreateVisitor().Post("/support", form).RequireSuccess()

	assert.Equal(t, "validation_failed", env.CreateVisitor().Post("/support", form).GetOutcome())
}

func TestCreateSupportRequest_IsRateLimited(t *testing.T) {
	client := apptest.Start(t).NewSignedOutClient()
	for range 21 {
		client.Post("/support", newForm("Hello"))
	}

	response := client.Post("/support", newForm("Hello"))

	assert.Equal(t, "rate_limited", response.GetOutcome())
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestListSupportRequests_ReturnsOnlyTheCallersNewestFirst(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	createRequest(visitor, "Older")
	env.Clock.Advance(time.Minute)
	createRequest(visitor, "Newer")
	createRequest(env.CreateVisitor(), "Another user's")

	assert.Equal(t, []string{"Newer", "Older"}, listMessages(visitor, "/support"))
}

func TestGetSupportRequest_HidesASignedOutRequestFromWhoeverRegistersItsEmail(t *testing.T) {
	env := apptest.Start(t)
	request := createRequest(env.NewSignedOutClient(), "Hello")
	registration := apptest.NewRegistration()
	registration.Email = signedOutEmail

	assert.Equal(t, "not_found", env.Register(registration).Get("/support/"+request.ID.String()).GetOutcome())
}

func TestGetSupportRequest_AnswersOnlyTheSenderAndAdmins(t *testing.T) {
	env := apptest.Start(t)
	sender := env.CreateVisitor()
	path := "/support/" + createRequest(sender, "Hello").ID.String()

	assert.Equal(t, "ok", sender.Get(path).GetOutcome())
	assert.Equal(t, "ok", env.CreateAdmin().Get(path).GetOutcome())
	assert.Equal(t, "not_found", env.CreateVisitor().Get(path).GetOutcome())
}

func TestListSupportInbox_PagesOpenRequestsOldestFirst(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	env.ExecuteSQL(`INSERT INTO support_requests (id, email, topic, message, app_version, created_at)
		SELECT gen_random_uuid(), 'walt@example.com', 'other', ordinal::text, '', $1::timestamptz + ordinal * interval '1 minute'
		FROM generate_series(1, 52) AS ordinal`, apptest.StartTime)

	firstPage := apptest.Decode[struct{ NextCursor string }](admin.Get("/admin/support"))

	assert.Equal(t, []string{"51", "52"}, listMessages(admin, "/admin/support?cursor="+firstPage.NextCursor))
}

func TestSetSupportStatus_MovesTheRequestBetweenTheLists(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	request := createRequest(env.CreateVisitor(), "Hello")

	setStatus(admin, request.ID, api.SupportStatusClosed).RequireSuccess()
	assert.Empty(t, listMessages(admin, "/admin/support?status=open"))
	assert.Equal(t, []string{"Hello"}, listMessages(admin, "/admin/support?status=closed"))

	setStatus(admin, request.ID, api.SupportStatusOpen).RequireSuccess()
	assert.Equal(t, []string{"Hello"}, listMessages(admin, "/admin/support?status=open"))
}

func TestSetSupportStatus_ReportsAnUnknownRequest(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	assert.Equal(t, "not_found", setStatus(admin, uuid.New(), api.SupportStatusClosed).GetOutcome())
}
