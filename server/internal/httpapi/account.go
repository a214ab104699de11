package httpapi

import (
	"context"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/points"
	"brewerycheck.org/server/internal/webpage"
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

func (s *server) DeleteMe(ctx context.Context, request api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, s.limitPasswordGuesses(ctx, "", func() error {
		return s.Accounts.DeleteAccount(ctx, getCaller(ctx).UserID, request.Body.Password)
	})
}

func (s *server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.limitPasswordGuesses(ctx, "", func() error {
		return s.Accounts.ChangePassword(ctx, getCaller(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
	})
}

func (s *server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, s.Accounts.RequestPasswordReset(ctx, request.Body.Email)
}

func (s *server) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	session, err := s.Accounts.ConfirmPasswordReset(ctx, request.Body.Email, request.Body.Code, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.ConfirmPasswordReset200JSONResponse{NewSessionJSONResponse: s.toSessionResponse(session)}, nil
}

func (s *server) GetReferrals(ctx context.Context, _ api.GetReferralsRequestObject) (api.GetReferralsResponseObject, error) {
	summary, err := s.DB.GetReferralSummary(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetReferrals200JSONResponse{
		InviteURL:         s.PublicURL + "/invite/" + summary.ReferralCode,
		JoinedCount:       summary.JoinedCount,
		StampedCount:      summary.StampedCount,
		PointsEarned:      summary.PointsEarned,
		PointsPerReferral: points.ReferralPoints,
	}, nil
}

func (s *server) GetPrivacyNotice(context.Context, api.GetPrivacyNoticeRequestObject) (api.GetPrivacyNoticeResponseObject, error) {
	toSection := func(section webpage.Section) api.PrivacySection {
		return api.PrivacySection{Title: section.Title, Paragraphs: section.Paragraphs}
	}
	notice := webpage.PrivacyNotice
	return api.GetPrivacyNotice200JSONResponse{Summary: notice.Summary, Sections: mapItems(notice.Sections, toSection)}, nil
}
