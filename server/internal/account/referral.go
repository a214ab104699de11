package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/shortcode"
)

// HasReferralCode reports whether an account has the normalized referralCode, which may be any text.
func (s *Service) HasReferralCode(ctx context.Context, referralCode string) (bool, error) {
	isOutsideAlphabet := func(character rune) bool { return !strings.ContainsRune(shortcode.Alphabet, character) }
	if strings.ContainsFunc(referralCode, isOutsideAlphabet) {
		return false, nil
	}
	_, err := s.DB.GetUserIDByReferralCode(ctx, referralCode)
	if database.IsNoRows(err) {
		return false, nil
	}
	return err == nil, err
}

// findReferrer returns nil for a blank code.
func findReferrer(ctx context.Context, tx *database.Tx, typedCode string) (*uuid.UUID, error) {
	referralCode := shortcode.Normalize(typedCode)
	if referralCode == "" {
		return nil, nil
	}
	referrerID, err := tx.GetUserIDByReferralCode(ctx, referralCode)
	if database.IsNoRows(err) {
		return nil, apperror.NewFieldError("referralCode", "We don’t recognize that invite code")
	}
	if err != nil {
		return nil, fmt.Errorf("find user by referral code: %w", err)
	}
	return &referrerID, nil
}
