package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/shortcode"
)

const (
	maxWrongResetCodeCount = 5
	// maxResetRequestCount bounds an account's mail, and so its guesses, in one resetRequestWindow.
	maxResetRequestCount = 5
	resetRequestWindow   = time.Hour
)

var (
	errWrongResetCode    = apperror.New(apperror.KindRefused, "wrong_reset_code", "That code doesn’t match. Use the one in our latest email")
	errResetCodeExpired  = apperror.New(apperror.KindRefused, "reset_code_expired", "That code no longer works. Ask for a new one")
	errResetRequestLimit = apperror.ErrRateLimited.WithMessage("We’ve sent several codes already. Use the latest one, or try again in an hour")
)

// RequestPasswordReset revokes any earlier code and commits a pending row for SendResetMail.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	user, err := s.findUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.LockUser(ctx, user.ID); err != nil {
			return err
		}
		previous, err := tx.GetPasswordReset(ctx, user.ID)
		if err != nil && !database.IsNoRows(err) {
			return fmt.Errorf("get password reset of user_id=%s: %w", user.ID, err)
		}

		now := s.Clock.Now()
		next := sqlcgen.ReplacePasswordResetParams{UserID: user.ID, RequestedAt: now, RequestCount: 1, WindowEndsAt: now.Add(resetRequestWindow)}
		if now.Before(previous.WindowEndsAt) {
			next.RequestCount, next.WindowEndsAt = previous.RequestCount+1, previous.WindowEndsAt
		}
		if next.RequestCount > maxResetRequestCount {
			return errResetRequestLimit.WithRetryAfter(next.WindowEndsAt.Sub(now))
		}
		resetID, err := tx.ReplacePasswordReset(ctx, next)
		if err != nil {
			return fmt.Errorf("replace password reset of user_id=%s: %w", user.ID, err)
		}
		tx.AfterCommit(func() { s.Jobs.EnqueueTask(ResetMailTaskType, resetID) })
		return nil
	})
}

// ConfirmPasswordReset consumes the code, sets the password and replaces all sessions with a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, email, typedCode, password string) (Session, error) {
	user, err := s.findUserByEmail(ctx, email)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := s.hashPassword("password", password)
	if err != nil {
		return Session{}, err
	}

	var isCodeWrong bool
	session, err := database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (Session, error) {
		err := s.verifyResetCode(ctx, tx, user.ID, typedCode)
		// Returning the refusal here would roll back the count of wrong codes.
		if isCodeWrong = errors.Is(err, errWrongResetCode); isCodeWrong {
			return Session{}, tx.IncrementPasswordResetFailures(ctx, user.ID)
		}
		if err != nil {
			return Session{}, err
		}
		if err := tx.ReplacePassword(ctx, sqlcgen.ReplacePasswordParams{UserID: user.ID, PasswordHash: passwordHash}); err != nil {
			return Session{}, fmt.Errorf("replace password of user_id=%s: %w", user.ID, err)
		}
		return s.createSession(ctx, tx, user)
	})
	if err == nil && isCodeWrong {
		return Session{}, errWrongResetCode
	}
	return session, err
}

// verifyResetCode locks the user, so that concurrent guesses are counted one at a time.
func (s *Service) verifyResetCode(ctx context.Context, tx *database.Tx, userID uuid.UUID, typedCode string) error {
	if _, err := tx.LockUser(ctx, userID); err != nil {
		return err
	}
	reset, err := tx.GetPasswordReset(ctx, userID)
	switch {
	case database.IsNoRows(err):
		return errResetCodeExpired
	case err != nil:
		return fmt.Errorf("get password reset of user_id=%s: %w", userID, err)
	case reset.FailedAttemptCount >= maxWrongResetCodeCount, reset.ExpiresAt != nil && !s.Clock.Now().Before(*reset.ExpiresAt):
		return errResetCodeExpired
	case !hmac.Equal(reset.CodeHash, s.hashResetCode(shortcode.Normalize(typedCode))):
		return errWrongResetCode
	}
	return nil
}

// hashResetCode is keyed, because a plain hash of a short code could be reversed from a database copy.
func (s *Service) hashResetCode(code string) []byte {
	hash := hmac.New(sha256.New, s.JWTSecret)
	hash.Write([]byte("password reset " + code))
	return hash.Sum(nil)
}
