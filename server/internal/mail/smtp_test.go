package mail_test

import (
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/internal/mail"
)

// rejectingSession is an smtp.Session that refuses every recipient and quotes the address.
type rejectingSession struct{ smtp.Session }

func (rejectingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (rejectingSession) Reset()                               {}
func (rejectingSession) Logout() error                        { return nil }

func (rejectingSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No mailbox " + address}
}

func TestSendMessage_ReportsARefusalWithoutTheRecipient(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return rejectingSession{}, nil }))
	go func() { _ = server.Serve(listener) }()
	defer server.Close()
	sender, err := mail.NewSMTPSender("smtp://"+listener.Addr().String(), "help@example.com")
	require.NoError(t, err)

	err = sender.SendMessage(t.Context(), mail.Message{To: "rosa@example.com"})

	require.ErrorContains(t, err, "reply_code=550")
	assert.NotContains(t, err.Error(), "rosa")
}
