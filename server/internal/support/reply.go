package support

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/notification"
)

// NewReply is an admin's answer to a request.
type NewReply struct {
	ID            uuid.UUID
	RequestID     uuid.UUID
	Message       string
	ClosesRequest bool
}

// CreateReply stores the reply, queues its mail and notifies a sender who was signed in. A replay of
// its ID does none of that again.
func (s *Service) CreateReply(ctx context.Context, reply NewReply) (sqlcgen.SupportRequest, error) {
	reply.Message = strings.TrimSpace(reply.Message)
	if reply.Message == "" {
		return sqlcgen.SupportRequest{}, errBlankMessage
	}
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.SupportRequest, error) {
		request, err := lockRequest(ctx, tx, reply.RequestID)
		if err != nil {
			return request, fmt.Errorf("lock support request_id=%s: %w", reply.RequestID, err)
		}
		isReplay, err := tx.HasSupportReply(ctx, sqlcgen.HasSupportReplyParams{ID: reply.ID, RequestID: request.ID, Message: reply.Message})
		if err != nil || isReplay {
			return request, err
		}
		if err := s.recordReply(ctx, tx, request, reply); err != nil {
			return request, err
		}
		if reply.ClosesRequest {
			return s.updateStatus(ctx, tx, request.ID, sqlcgen.SupportStatusClosed)
		}
		return request, s.publishChange(ctx, tx, request)
	})
}

// lockRequest locks the sender before the request, in the same order as account deletion.
func lockRequest(ctx context.Context, tx *database.Tx, requestID uuid.UUID) (sqlcgen.SupportRequest, error) {
	request, err := tx.GetSupportRequest(ctx, requestID)
	if err != nil {
		return request, err
	}
	if request.UserID != nil {
		if _, err := tx.LockUser(ctx, *request.UserID); err != nil {
			return request, err
		}
	}
	return tx.GetSupportRequestForUpdate(ctx, requestID)
}

func (s *Service) recordReply(ctx context.Context, tx *database.Tx, request sqlcgen.SupportRequest, reply NewReply) error {
	err := tx.CreateSupportReply(ctx, sqlcgen.CreateSupportReplyParams{
		ID: reply.ID, RequestID: request.ID, Message: reply.Message, CreatedAt: s.Clock.Now(),
	})
	if database.IsConstraintViolation(err, "support_replies_pkey") {
		return apperror.ErrIDTaken
	}
	if err != nil {
		return fmt.Errorf("insert reply to support request_id=%s: %w", request.ID, err)
	}
	tx.AfterCommit(func() { s.Jobs.EnqueueTask(ReplyMailTaskType, reply.ID) })
	if request.UserID == nil {
		return nil
	}
	// The reply's text is left out, because a notification shows on the lock screen.
	return s.Notifications.NotifyUsers(ctx, tx, notification.Content{
		Kind:      sqlcgen.NotificationKindSupport,
		Title:     "We replied to your request",
		Body:      "Tap to read the association’s answer.",
		SubjectID: &request.ID,
	}, *request.UserID)
}
