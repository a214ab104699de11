package httpapi

import (
	"context"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

func (s *server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	start, err := parseCursor(request.Params.Cursor, newestFirstStart)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.ListNotifications(ctx, sqlcgen.ListNotificationsParams{
		UserID: getCaller(ctx).UserID, CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := splitPage(rows, func(row sqlcgen.Notification) cursor { return cursor{Time: row.CreatedAt, ID: row.ID} })
	return api.ListNotifications200JSONResponse{Items: mapItems(rows, toNotification), NextCursor: nextCursor}, nil
}

func (s *server) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, s.DB.MarkNotificationsRead(ctx, sqlcgen.MarkNotificationsReadParams{
		UserID: getCaller(ctx).UserID, CreatedUntil: request.Body.CreatedUntil, Now: s.Clock.Now(),
	})
}

func (s *server) GetPushSettings(ctx context.Context, _ api.GetPushSettingsRequestObject) (api.GetPushSettingsResponseObject, error) {
	user, err := s.DB.GetUser(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	toKind := func(name string) api.NotificationKind { return api.NotificationKind(name) }
	return api.GetPushSettings200JSONResponse{MutedKinds: mapItems(user.MutedNotificationKinds, toKind)}, nil
}

func (s *server) UpdatePushSetting(ctx context.Context, request api.UpdatePushSettingRequestObject) (api.UpdatePushSettingResponseObject, error) {
	return api.UpdatePushSetting204Response{}, s.DB.SetNotificationKindMuted(ctx, sqlcgen.SetNotificationKindMutedParams{
		UserID: getCaller(ctx).UserID, Kind: string(request.Body.Kind), IsMuted: !request.Body.IsEnabled,
	})
}

func (s *server) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, s.DB.SetSessionPushToken(ctx, sqlcgen.SetSessionPushTokenParams{
		ID: getCaller(ctx).SessionID, PushToken: request.Body.Token,
	})
}

func toNotification(row sqlcgen.Notification) api.Notification {
	return api.Notification{
		ID:        row.ID,
		Kind:      api.NotificationKind(row.Kind),
		Title:     row.Title,
		Body:      row.Body,
		SubjectID: row.SubjectID,
		CreatedAt: row.CreatedAt,
		ReadAt:    row.ReadAt,
	}
}
