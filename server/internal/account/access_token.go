package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const accessTokenLifetime = 15 * time.Minute

// Caller is the authenticated user of one request.
type Caller struct {
	UserID         uuid.UUID
	SessionID      uuid.UUID
	Role           sqlcgen.UserRole
	StaffBreweryID *uuid.UUID
}

type accessTokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// AuthenticateToken verifies accessToken and reads its session, so that a revocation, a deletion or
// a role change applies to the next request.
func (s *Service) AuthenticateToken(ctx context.Context, accessToken string) (Caller, error) {
	var claims accessTokenClaims
	getSigningKey := func(*jwt.Token) (any, error) { return s.JWTSecret, nil }
	_, err := jwt.ParseWithClaims(accessToken, &claims, getSigningKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Caller{}, apperror.ErrInvalidAccessToken
	}
	return s.GetSessionCaller(ctx, claims.SessionID)
}

// GetSessionCaller returns apperror.ErrInvalidAccessToken only when the session has ended. A
// database error is apperror.ErrUnavailable, so that it signs nobody out.
func (s *Service) GetSessionCaller(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	row, err := s.DB.GetSessionCaller(ctx, sessionID)
	if database.IsNoRows(err) {
		return Caller{}, apperror.ErrInvalidAccessToken
	}
	if err != nil {
		return Caller{}, fmt.Errorf("%w: get session: %w", apperror.ErrUnavailable, err)
	}
	return Caller{UserID: row.ID, SessionID: sessionID, Role: row.Role, StaffBreweryID: row.StaffBreweryID}, nil
}

func (s *Service) signAccessToken(userID, sessionID uuid.UUID) (string, error) {
	now := s.Clock.Now()
	claims := accessTokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   userID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
		},
		SessionID: sessionID,
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	if err != nil {
		return "", fmt.Errorf("sign access token: %w", err)
	}
	return accessToken, nil
}
