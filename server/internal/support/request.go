package support

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/mail"
)

var errBlankMessage = apperror.NewFieldError("message", apperror.RequiredFieldMessage)

// NewRequest is the support form. UserID is nil when signed out, and only then is Email used.
type NewRequest struct {
	ID         uuid.UUID
	UserID     *uuid.UUID
	Email      string
	Topic      sqlcgen.SupportTopic
	Message    string
	AppVersion string
}

// CreateRequest stores an open request. A replay of its ID returns the stored one.
func (s *Service) CreateRequest(ctx context.Context, form NewRequest) (sqlcgen.SupportRequest, error) {
	message := strings.TrimSpace(form.Message)
	if message == "" {
		return sqlcgen.SupportRequest{}, errBlankMessage
	}
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.SupportRequest, error) {
		email, err := resolveReplyAddress(ctx, tx, form)
		if err != nil {
			return sqlcgen.SupportRequest{}, err
		}
		request, err := tx.CreateSupportRequest(ctx, sqlcgen.CreateSupportRequestParams{
			ID: form.ID, UserID: form.UserID, Email: email, Topic: form.Topic, Message: message, AppVersion: form.AppVersion, CreatedAt: s.Clock.Now(),
		})
		if database.IsNoRows(err) {
			return request, apperror.ErrIDTaken
		}
		if err != nil {
			return request, fmt.Errorf("insert support request_id=%s: %w", form.ID, err)
		}
		return request, s.publishChange(ctx, tx, request)
	})
}

// SetStatus closes or reopens a request.
func (s *Service) SetStatus(ctx context.Context, requestID uuid.UUID, status sqlcgen.SupportStatus) (sqlcgen.SupportRequest, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.SupportRequest, error) {
		return s.updateStatus(ctx, tx, requestID, status)
	})
}

func (s *Service) updateStatus(ctx context.Context, tx *database.Tx, requestID uuid.UUID, status sqlcgen.SupportStatus) (sqlcgen.SupportRequest, error) {
	request, err := tx.SetSupportStatus(ctx, sqlcgen.SetSupportStatusParams{ID: requestID, Status: status})
	if err != nil {
		return request, fmt.Errorf("set status=%s of support request_id=%s: %w", status, requestID, err)
	}
	return request, s.publishChange(ctx, tx, request)
}

// resolveReplyAddress locks a signed-in sender, so that a concurrent account deletion misses nothing.
func resolveReplyAddress(ctx context.Context, tx *database.Tx, form NewRequest) (string, error) {
	if form.UserID == nil {
		return form.Email, mail.ValidateAddress(form.Email)
	}
	user, err := tx.LockUser(ctx, *form.UserID)
	return user.Email, err
}

// publishChange refreshes the sender's and the admins' apps after tx commits.
func (s *Service) publishChange(ctx context.Context, tx *database.Tx, request sqlcgen.SupportRequest) error {
	viewerIDs, err := tx.ListAdminAndOwnerIDs(ctx, request.UserID)
	if err != nil {
		return fmt.Errorf("list viewers of support request_id=%s: %w", request.ID, err)
	}
	tx.AfterCommit(func() { s.Realtime.InvalidateForUsers(viewerIDs, "support", "adminSummary") })
	return nil
}
