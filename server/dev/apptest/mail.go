package apptest

import (
	"time"

	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/internal/mail"
)

const (
	// MailTimeout bounds the wait for a mail job.
	MailTimeout      = 30 * time.Second
	mailPollInterval = 20 * time.Millisecond
)

// WaitForMail returns the message to address at index, counted from the oldest, once a job has sent it.
func (e *Environment) WaitForMail(address string, index int) mail.Message {
	e.T.Helper()
	isSent := func() bool { return len(e.Mail.ListMessages(address)) > index }
	require.Eventually(e.T, isSent, MailTimeout, mailPollInterval, "no mail at index=%d", index)
	return e.Mail.ListMessages(address)[index]
}
