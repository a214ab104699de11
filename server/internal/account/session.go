package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

// refreshTokenLifetime counts from the token's last use.
const refreshTokenLifetime = 90 * 24 * time.Hour

var (
	errUnknownEmail        = apperror.New(apperror.KindUnauthenticated, "unknown_email", "No account uses that email")
	errInvalidRefreshToken = apperror.New(apperror.KindUnauthenticated, "invalid_refresh_token", "Sign in again to continue")
)

// Tokens are one session's credentials.
type Tokens struct {
	AccessToken  string
	RefreshToken string
}

// Session is the result of registering or signing in.
type Session struct {
	Tokens
	User sqlcgen.User
}

// LogIn verifies the credentials and creates a session.
func (s *Service) LogIn(ctx context.Context, email, password string) (Session, error) {
	user, err := s.findUserByEmail(ctx, email)
	if err != nil {
		return Session{}, err
	}
	var session Session
	err = s.runWithPassword(ctx, user, password, func(tx *database.Tx) (err error) {
		session, err = s.createSession(ctx, tx, user)
		return err
	})
	return session, err
}

// RefreshSession rotates the refresh token. The presented token stays valid until its successor is
// presented, so a client that lost the response can ask again.
func (s *Service) RefreshSession(ctx context.Context, presentedToken string) (Tokens, error) {
	now := s.Clock.Now()
	refreshToken := rand.Text()
	session, err := s.DB.RotateSession(ctx, sqlcgen.RotateSessionParams{
		PresentedTokenHash: hashToken(presentedToken),
		IssuedTokenHash:    hashToken(refreshToken),
		ExpiresAt:          now.Add(refreshTokenLifetime),
		Now:                now,
	})
	if database.IsNoRows(err) {
		return Tokens{}, errInvalidRefreshToken
	}
	if err != nil {
		return Tokens{}, fmt.Errorf("%w: rotate session: %w", apperror.ErrUnavailable, err)
	}
	accessToken, err := s.signAccessToken(session.UserID, session.ID)
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

// RevokeSession deletes the refresh token's session. An unknown token is not an error.
func (s *Service) RevokeSession(ctx context.Context, refreshToken string) error {
	if err := s.DB.DeleteSessionByTokenHash(ctx, hashToken(refreshToken)); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// SweepExpiredSessions deletes the sessions whose refresh token has expired.
func (s *Service) SweepExpiredSessions(ctx context.Context) error {
	return s.DB.DeleteExpiredSessions(ctx, s.Clock.Now())
}

func (s *Service) findUserByEmail(ctx context.Context, email string) (sqlcgen.User, error) {
	user, err := s.DB.GetUserByEmail(ctx, NormalizeEmail(email))
	if database.IsNoRows(err) {
		return user, errUnknownEmail
	}
	if err != nil {
		return user, fmt.Errorf("get user by email: %w", err)
	}
	return user, nil
}

func (s *Service) createSession(ctx context.Context, tx *database.Tx, user sqlcgen.User) (Session, error) {
	refreshToken := rand.Text()
	sessionID, err := tx.CreateSession(ctx, sqlcgen.CreateSessionParams{
		UserID: user.ID, IssuedTokenHash: hashToken(refreshToken), ExpiresAt: s.Clock.Now().Add(refreshTokenLifetime),
	})
	if err != nil {
		return Session{}, fmt.Errorf("insert session for user_id=%s: %w", user.ID, err)
	}
	accessToken, err := s.signAccessToken(user.ID, sessionID)
	return Session{Tokens: Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, User: user}, err
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
