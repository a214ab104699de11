package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// SMTPSender sends each message over a connection of its own.
type SMTPSender struct {
	client      *gomail.Client
	fromAddress string
}

// NewSMTPSender accepts smtp://user:password@host:587 (STARTTLS) and smtps://user:password@host:465
// (implicit TLS). With smtp://, a relay on the loopback interface is used without TLS.
func NewSMTPSender(smtpURL, fromAddress string) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(fromAddress); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM=%q: %w", fromAddress, err)
	}
	// The parse error is dropped because it would print the password.
	parsedURL, err := url.Parse(smtpURL)
	if err != nil || parsedURL.Hostname() == "" || (parsedURL.Scheme != "smtp" && parsedURL.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL is not of the form smtp://user:password@host:port or smtps://user:password@host:port")
	}
	client, err := gomail.NewClient(parsedURL.Hostname(), buildClientOptions(parsedURL)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &SMTPSender{client: client, fromAddress: fromAddress}, nil
}

func buildClientOptions(smtpURL *url.URL) []gomail.Option {
	var options []gomail.Option
	switch host := smtpURL.Hostname(); {
	case smtpURL.Scheme == "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.WithPort(gomail.DefaultPortTLS))
	}
	if port, err := strconv.Atoi(smtpURL.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()),
			gomail.WithPassword(password),
		)
	}
	return options
}

// SendMessage implements Sender. Its errors omit message.To, because the log and Redis store them.
func (s *SMTPSender) SendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if email.From(s.fromAddress) != nil || email.To(message.To) != nil {
		return errors.New("set mail addresses: the sender or the recipient is not an RFC 5322 address")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.TextBody)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTMLBody)
	err := s.client.DialAndSendWithContext(ctx, email)
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("send mail over SMTP: %s: reply_code=%d enhanced_status=%s",
			sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	}
	if err != nil {
		return fmt.Errorf("send mail over SMTP: %w", err)
	}
	return nil
}
