package account

import (
	"context"
	"fmt"
	"unicode/utf8"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/mail"
	"brewerycheck.org/server/internal/shortcode"
	"brewerycheck.org/server/internal/whitespace"
)

const (
	referralCodeLength   = 8
	minDisplayNameLength = 2
	adminDisplayName     = "Association admin"
)

var errEmailTaken = apperror.New(apperror.KindConflict, "email_taken", "Email already registered")

// Registration is a new visitor's form. ReferralCode may be empty.
type Registration struct {
	Email              string
	Password           string
	DisplayName        string
	BirthYearConfirmed bool
	ReferralCode       string
}

// RegisterUser creates a visitor and their first session.
func (s *Service) RegisterUser(ctx context.Context, registration Registration) (Session, error) {
	if !registration.BirthYearConfirmed {
		return Session{}, apperror.NewFieldError("birthYearConfirmed", "You must be 21 or older to join")
	}
	passwordHash, err := s.hashPassword("password", registration.Password)
	if err != nil {
		return Session{}, err
	}
	displayName, err := normalizeDisplayName(registration.DisplayName)
	if err != nil {
		return Session{}, err
	}
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (Session, error) {
		referrerID, err := findReferrer(ctx, tx, registration.ReferralCode)
		if err != nil {
			return Session{}, err
		}
		user, err := s.insertUser(ctx, tx, sqlcgen.CreateUserParams{
			Email:        NormalizeEmail(registration.Email),
			PasswordHash: passwordHash,
			DisplayName:  displayName,
			Role:         sqlcgen.UserRoleVisitor,
			ReferredBy:   referrerID,
		})
		if err != nil {
			return Session{}, err
		}
		if referrerID != nil {
			tx.AfterCommit(func() { s.Realtime.InvalidateForUser(*referrerID, "referrals") })
		}
		return s.createSession(ctx, tx, user)
	})
}

// CreateAdmin creates an admin. An existing account with that email is promoted, gets the new
// password and loses its sessions, since anyone could have registered the address.
func (s *Service) CreateAdmin(ctx context.Context, email, password string) (sqlcgen.User, error) {
	passwordHash, err := s.hashPassword("password", password)
	if err != nil {
		return sqlcgen.User{}, err
	}
	email = NormalizeEmail(email)
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.User, error) {
		user, err := tx.PromoteUserToAdmin(ctx, sqlcgen.PromoteUserToAdminParams{Email: email, PasswordHash: passwordHash})
		if database.IsNoRows(err) {
			return s.insertUser(ctx, tx, sqlcgen.CreateUserParams{
				Email: email, PasswordHash: passwordHash, DisplayName: adminDisplayName, Role: sqlcgen.UserRoleAdmin,
			})
		}
		if err != nil {
			return user, fmt.Errorf("promote user to admin: %w", err)
		}
		return user, tx.DeleteUserSessions(ctx, user.ID)
	})
}

// insertUser fills in ReferralCode and CreatedAt, and draws another code after a collision.
func (s *Service) insertUser(ctx context.Context, tx *database.Tx, params sqlcgen.CreateUserParams) (sqlcgen.User, error) {
	if err := mail.ValidateAddress(params.Email); err != nil {
		return sqlcgen.User{}, err
	}
	params.CreatedAt = s.Clock.Now()
	for {
		params.ReferralCode = shortcode.Generate(referralCodeLength)
		user, err := tx.CreateUser(ctx, params)
		switch {
		case database.IsNoRows(err):
			continue
		case database.IsConstraintViolation(err, "users_email_key"):
			return user, errEmailTaken
		case err != nil:
			return user, fmt.Errorf("insert user: %w", err)
		}
		return user, nil
	}
}

func normalizeDisplayName(typedName string) (string, error) {
	displayName := whitespace.Collapse(typedName)
	if utf8.RuneCountInString(displayName) < minDisplayNameLength {
		return "", apperror.NewFieldError("displayName", fmt.Sprintf("Use at least %d characters", minDisplayNameLength))
	}
	return displayName, nil
}
