package httpapi

import (
	"context"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/account"
)

func (s *server) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := s.Accounts.UpdateProfile(ctx, getCaller(ctx).UserID, account.ProfileChanges{
		DisplayName:       request.Body.DisplayName,
		AvatarURL:         request.Body.AvatarURL,
		ShowOnLeaderboard: request.Body.ShowOnLeaderboard,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(s.toUser(user)), nil
}
