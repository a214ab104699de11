package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/mail"
	"brewerycheck.org/server/internal/shortcode"
)

const (
	// ResetMailTaskType is the task that runs SendResetMail.
	ResetMailTaskType = "reset:mail"

	resetCodeLength   = 6
	resetCodeLifetime = 30 * time.Minute
	// resetRetentionPeriod ends the retries of a mail that cannot be delivered.
	resetRetentionPeriod = 24 * time.Hour
)

// SendResetMail generates the code, so that it is never stored or queued in plain text. Each attempt
// replaces the code of the one before. It does nothing for a sent, used or replaced request.
func (s *Service) SendResetMail(ctx context.Context, resetID uuid.UUID) error {
	code := shortcode.Generate(resetCodeLength)
	email, err := s.DB.SetUnsentPasswordResetCode(ctx, sqlcgen.SetUnsentPasswordResetCodeParams{
		ID: resetID, CodeHash: s.hashResetCode(code), ExpiresAt: s.Clock.Now().Add(resetCodeLifetime),
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store code of reset_id=%s: %w", resetID, err)
	}
	err = mail.SendContent(ctx, s.Mail, email, mail.Content{
		Subject: "Your Brewery Check reset code",
		Heading: "Reset your password",
		Body:    fmt.Sprintf("Enter this code in the app to choose a new password. It works once and expires in %.0f minutes.", resetCodeLifetime.Minutes()),
		Code:    code,
		Footer:  "Didn’t ask for this? You can ignore this email, and your password stays the same.",
	})
	if err != nil {
		return fmt.Errorf("mail reset_id=%s: %w", resetID, err)
	}
	return s.DB.MarkPasswordResetSent(ctx, sqlcgen.MarkPasswordResetSentParams{ID: resetID, SentAt: s.Clock.Now()})
}

// SweepPasswordResets deletes old requests and enqueues the unsent ones, so an outage only delays them.
func (s *Service) SweepPasswordResets(ctx context.Context) error {
	if err := s.DB.DeletePasswordResetsBefore(ctx, s.Clock.Now().Add(-resetRetentionPeriod)); err != nil {
		return fmt.Errorf("delete old password resets: %w", err)
	}
	resetIDs, err := s.DB.ListUnsentPasswordResetIDs(ctx)
	if err != nil {
		return fmt.Errorf("list unsent password resets: %w", err)
	}
	for _, resetID := range resetIDs {
		s.Jobs.EnqueueTask(ResetMailTaskType, resetID)
	}
	return nil
}
