package account

import (
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"brewerycheck.org/server/internal/apperror"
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
