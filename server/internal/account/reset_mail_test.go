package account_test

import (
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/app"
	"brewerycheck.org/server/internal/mail"
)

// smtpInbox is an smtp.Session that forwards each message's source.
type smtpInbox chan string

func (smtpInbox) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpInbox) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (smtpInbox) Reset()                               {}
func (smtpInbox) Logout() error                        { return nil }

func (inbox smtpInbox) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	inbox <- string(source)
	return err
}

func startSMTPListener(t *testing.T) (smtpURL string, inbox smtpInbox) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox = make(smtpInbox, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return "smtp://" + listener.Addr().String(), inbox
}

// receiveMessage returns the header and the decoded bodies by media type.
func receiveMessage(t *testing.T, inbox smtpInbox) (netmail.Header, map[string]string) {
	var source string
	select {
	case source = <-inbox:
	case <-time.After(apptest.MailTimeout):
		t.Fatal("the SMTP listener received no message")
	}
	message, err := netmail.ReadMessage(strings.NewReader(source))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)

	bodies := map[string]string{}
	parts := multipart.NewReader(message.Body, parameters["boundary"])
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return message.Header, bodies
		}
		require.NoError(t, err)
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		bodies[mediaType] = string(body)
	}
}

func TestResetMail_DeliversAWorkingCodeOverSMTPAsTextAndHTML(t *testing.T) {
	smtpURL, inbox := startSMTPListener(t)
	sender, err := mail.NewSMTPSender(smtpURL, "Brewery Check <help@example.com>")
	require.NoError(t, err)
	env := apptest.Start(t, func(options *app.Options) { options.Mail = sender })
	email := env.CreateVisitor().User.Email

	requestReset(env, email).RequireSuccess()

	header, bodies := receiveMessage(t, inbox)
	code := parseResetCode(t, bodies["text/plain"])
	assert.Equal(t, "<"+email+">", header.Get("To"))
	assert.Equal(t, "Your Brewery Check reset code", header.Get("Subject"))
	assert.Contains(t, bodies["text/html"], ">"+code+"<")
	assert.Equal(t, "ok", confirmReset(env, email, code).GetOutcome())
}

func TestResetMail_StoresOnlyAHashOfTheCode(t *testing.T) {
	env := apptest.Start(t)

	code := receiveResetCode(env, env.CreateVisitor().User.Email)

	assert.Empty(t, findTablesContaining(env, code))
	assert.Len(t, apptest.QueryValue[[]byte](env, "SELECT code_hash FROM password_resets"), 32)
}

func TestSweepPasswordResets_SendsARequestMadeDuringARedisOutage(t *testing.T) {
	env, restoreRedis := apptest.StartDuringRedisOutage(t)
	email := env.CreateVisitor().User.Email
	requestReset(env, email).RequireSuccess()
	env.Clock.Advance(time.Hour)
	restoreRedis()

	require.NoError(t, env.App.Accounts.SweepPasswordResets(t.Context()))

	code := parseResetCode(t, env.WaitForMail(email, 0).TextBody)
	assert.Equal(t, "ok", confirmReset(env, email, code).GetOutcome())
}

func TestSendResetMail_RetriesAFailureAndSendsOnce(t *testing.T) {
	env, restoreRedis := apptest.StartDuringRedisOutage(t)
	email := env.CreateVisitor().User.Email
	requestReset(env, email).RequireSuccess()
	restoreRedis()
	resetID := apptest.QueryValue[uuid.UUID](env, "SELECT id FROM password_resets")
	env.Mail.SetFailure(errors.New("relay unavailable"))
	require.Error(t, env.App.Accounts.SendResetMail(t.Context(), resetID))
	env.Mail.SetFailure(nil)

	require.NoError(t, env.App.Accounts.SendResetMail(t.Context(), resetID))
	require.NoError(t, env.App.Accounts.SendResetMail(t.Context(), resetID))

	assert.Len(t, env.Mail.ListMessages(email), 1)
}
