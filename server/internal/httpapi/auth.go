package httpapi

import (
	"context"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	session, err := s.Accounts.RegisterUser(ctx, account.Registration{
		Email:              request.Body.Email,
		Password:           request.Body.Password,
		DisplayName:        request.Body.DisplayName,
		BirthYearConfirmed: request.Body.BirthYearConfirmed,
		ReferralCode:       optional.GetOr(request.Body.ReferralCode, ""),
	})
	if err != nil {
		return nil, err
	}
	return api.Register201JSONResponse{NewSessionJSONResponse: s.toSessionResponse(session)}, nil
}

func (s *server) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	var session account.Session
	err := s.limitPasswordGuesses(ctx, request.Body.Email, func() (err error) {
		session, err = s.Accounts.LogIn(ctx, request.Body.Email, request.Body.Password)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.LogIn200JSONResponse{NewSessionJSONResponse: s.toSessionResponse(session)}, nil
}

func (s *server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := s.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(tokens), nil
}

func (s *server) LogOut(ctx context.Context, request api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, s.Accounts.RevokeSession(ctx, request.Body.RefreshToken)
}

func (s *server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := s.DB.GetUser(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(s.toUser(user)), nil
}

// limitPasswordGuesses wraps every password check. email is empty for a signed-in caller.
func (s *server) limitPasswordGuesses(ctx context.Context, email string, attempt func() error) error {
	key := "password " + getRateLimitKey(ctx) + " " + account.NormalizeEmail(email)
	return s.failureLimiter.runAttempt(key, maxWrongPasswordCount, account.ErrWrongPassword, attempt)
}

func (s *server) toSessionResponse(session account.Session) api.NewSessionJSONResponse {
	return api.NewSessionJSONResponse{AccessToken: session.AccessToken, RefreshToken: session.RefreshToken, User: s.toUser(session.User)}
}

func (s *server) toUser(user sqlcgen.User) api.User {
	return api.User{
		ID:                 user.ID,
		AuthSub:            user.ID.String(),
		Email:              user.Email,
		DisplayName:        user.DisplayName,
		AvatarURL:          s.Media.BuildURL(user.AvatarMediaID),
		BirthYearConfirmed: user.BirthYearConfirmed,
		ShowOnLeaderboard:  user.ShowOnLeaderboard,
		Role:               api.Role(user.Role),
		StaffBreweryID:     user.StaffBreweryID,
		ReferralCode:       user.ReferralCode,
		ReferredBy:         user.ReferredBy,
		PointsBalance:      user.PointsBalance,
		PointsLifetime:     user.PointsLifetime,
		CreatedAt:          user.CreatedAt,
	}
}
