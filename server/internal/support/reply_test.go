package support_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func sendReply(admin *apptest.Client, requestID uuid.UUID, reply api.NewSupportReply) *apptest.Response {
	return admin.Post("/admin/support/"+requestID.String()+"/replies", reply)
}

func TestCreateSupportReply_AppearsInTheSendersRequest(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	request := createRequest(visitor, "Hello")

	sendReply(env.CreateAdmin(), request.ID, api.NewSupportReply{Message: "Howdy"}).RequireSuccess()

	replies := apptest.Decode[api.SupportRequest](visitor.Get("/support/" + request.ID.String())).Replies
	require.Len(t, replies, 1)
	assert.Equal(t, "Howdy", replies[0].Message)
}

func TestCreateSupportReply_ClosesTheRequestOnlyWhenAsked(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	request := createRequest(env.CreateVisitor(), "Hello")

	afterFirstReply := apptest.Decode[api.SupportRequest](sendReply(admin, request.ID, api.NewSupportReply{Message: "Checking"}))
	afterLastReply := apptest.Decode[api.SupportRequest](sendReply(admin, request.ID, api.NewSupportReply{Message: "Fixed", ClosesRequest: new(true)}))

	assert.Equal(t, api.SupportStatusOpen, afterFirstReply.Status)
	assert.Equal(t, api.SupportStatusClosed, afterLastReply.Status)
}

func TestCreateSupportReply_NotifiesTheSenderOnceDespiteReplays(t *testing.T) {
	env := apptest.Start(t)
	visitor, admin := env.CreateVisitor(), env.CreateAdmin()
	request := createRequest(visitor, "Hello")
	reply := api.NewSupportReply{ID: new(uuid.New()), Message: "Howdy"}

	responses := apptest.RunConcurrently(3, func(int) *apptest.Response { return sendReply(admin, request.ID, reply) })

	assert.Equal(t, map[string]int{"ok": 3}, apptest.CountOutcomes(responses))
	messages := env.Push.ListMessages(visitor.User.ID)
	require.Len(t, messages, 1)
	assert.Equal(t, "support", messages[0].Kind)
	assert.Equal(t, &request.ID, messages[0].SubjectID)
}

func TestCreateSupportReply_MailsTheTextWithMarkupEscaped(t *testing.T) {
	env := apptest.Start(t)
	request := createRequest(env.NewSignedOutClient(), "<b>Hello</b>")

	sendReply(env.CreateAdmin(), request.ID, api.NewSupportReply{Message: "Grackle & Grain\nopens at 4"}).RequireSuccess()

	message := env.WaitForMail(signedOutEmail, 0)
	assert.Contains(t, message.TextBody, "Grackle & Grain\nopens at 4")
	assert.Contains(t, message.HTMLBody, "Grackle &amp; Grain<br>opens at 4")
	assert.Contains(t, message.HTMLBody, "&lt;b&gt;Hello&lt;/b&gt;")
}

func TestCreateSupportReply_RefusesABlankMessage(t *testing.T) {
	env := apptest.Start(t)
	request := createRequest(env.CreateVisitor(), "Hello")

	assert.Equal(t, "validation_failed", sendReply(env.CreateAdmin(), request.ID, api.NewSupportReply{Message: " "}).GetOutcome())
}

func TestCreateSupportReply_ReportsAnUnknownRequest(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	assert.Equal(t, "not_found", sendReply(admin, uuid.New(), api.NewSupportReply{Message: "Howdy"}).GetOutcome())
}

func TestSweepUnmailedReplies_SendsAReplyMadeDuringARedisOutage(t *testing.T) {
	env, restoreRedis := apptest.StartDuringRedisOutage(t)
	request := createRequest(env.NewSignedOutClient(), "Hello")
	sendReply(env.CreateAdmin(), request.ID, api.NewSupportReply{Message: "Howdy"}).RequireSuccess()
	restoreRedis()

	require.NoError(t, env.App.Support.SweepUnmailedReplies(t.Context()))

	assert.Contains(t, env.WaitForMail(signedOutEmail, 0).TextBody, "Howdy")
}
