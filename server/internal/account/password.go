package account

import (
	"context"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const (
	// ProductionBcryptCost is the work factor of the shipped server.
	ProductionBcryptCost = 11

	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
)

// ErrWrongPassword refuses a password that does not match the account's.
var ErrWrongPassword = apperror.New(apperror.KindUnauthenticated, "wrong_password", "Wrong password")

// ChangePassword keeps the caller's session and revokes their others.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, currentPassword, newPassword string) error {
	user, err := s.DB.GetUser(ctx, caller.UserID)
	if err != nil {
		return fmt.Errorf("get user_id=%s: %w", caller.UserID, err)
	}
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	return s.runWithPassword(ctx, user, currentPassword, func(tx *database.Tx) error {
		return tx.ReplacePassword(ctx, sqlcgen.ReplacePasswordParams{UserID: user.ID, PasswordHash: passwordHash, KeptSessionID: &caller.SessionID})
	})
}

// runWithPassword verifies password and runs operation in a transaction that holds the user's lock.
func (s *Service) runWithPassword(ctx context.Context, user sqlcgen.User, password string, operation func(tx *database.Tx) error) error {
	if err := verifyPassword(user.PasswordHash, password); err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		lockedUser, err := tx.LockUser(ctx, user.ID)
		if err != nil {
			return err
		}
		// The slow comparison ran without the lock, so a reset may have replaced the password since.
		if lockedUser.PasswordHash != user.PasswordHash {
			return ErrWrongPassword
		}
		return operation(tx)
	})
}

// hashPassword reports an invalid password as an error of the JSON field fieldName.
func (s *Service) hashPassword(fieldName, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.NewFieldError(fieldName, fmt.Sprintf("Use a password of at least %d characters", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewFieldError(fieldName, "Use a shorter password")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword checks the length itself, because bcrypt ignores the bytes past its limit.
func verifyPassword(passwordHash, password string) error {
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) != nil {
		return ErrWrongPassword
	}
	return nil
}
