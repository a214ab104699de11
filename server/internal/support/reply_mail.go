package support

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/mail"
)

const (
	// ReplyMailTaskType is the task that runs SendReplyMail.
	ReplyMailTaskType = "support:mail"

	// mailRetryPeriod ends the retries of a mail that cannot be delivered.
	mailRetryPeriod = 3 * 24 * time.Hour
)

// SendReplyMail does nothing for a reply that is already mailed or was deleted with its account.
func (s *Service) SendReplyMail(ctx context.Context, replyID uuid.UUID) error {
	reply, err := s.DB.GetUnmailedSupportReply(ctx, replyID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get support reply_id=%s: %w", replyID, err)
	}
	err = mail.SendContent(ctx, s.Mail, reply.Email, mail.Content{
		Subject: "A reply from Brewery Check support",
		Heading: "We replied to your request",
		Body:    reply.Message,
		Quote:   reply.RequestMessage,
		Footer:  "Need more help? Write to us from Support in the app, or from Get help on the sign-in screen.",
	})
	if err != nil {
		return fmt.Errorf("mail support reply_id=%s: %w", replyID, err)
	}
	return s.DB.MarkSupportReplyMailed(ctx, sqlcgen.MarkSupportReplyMailedParams{ID: replyID, MailedAt: s.Clock.Now()})
}

// SweepUnmailedReplies enqueues the replies whose mail is pending, so an outage only delays them.
func (s *Service) SweepUnmailedReplies(ctx context.Context) error {
	replyIDs, err := s.DB.ListUnmailedSupportReplyIDs(ctx, s.Clock.Now().Add(-mailRetryPeriod))
	if err != nil {
		return fmt.Errorf("list unmailed support replies: %w", err)
	}
	for _, replyID := range replyIDs {
		s.Jobs.EnqueueTask(ReplyMailTaskType, replyID)
	}
	return nil
}
