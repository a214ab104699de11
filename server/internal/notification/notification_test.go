package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/notification"
)

func setReferralPush(visitor *apptest.Client, isEnabled bool) {
	visitor.Patch("/me/push-settings", apptest.JSON{"kind": "referral", "isEnabled": isEnabled}).RequireSuccess()
}

func TestNotifyUsers_ListsAMutedKindWithoutPushingIt(t *testing.T) {
	env := apptest.Start(t)
	referrer := env.CreateVisitor()
	setReferralPush(referrer, false)

	env.CreateInvitedVisitor(referrer).EarnStamps(1)

	assert.Empty(t, env.Push.ListMessages(referrer.User.ID))
	assert.Len(t, apptest.DecodeItems[api.Notification](referrer.Get("/notifications")), 1)
}

func TestNotifyUsers_InvalidatesTheListForAMutedKind(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	setReferralPush(visitor, false)
	socket := visitor.OpenReadySocket()

	require.NoError(t, env.App.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		content := notification.Content{Kind: sqlcgen.NotificationKindReferral}
		return env.App.CheckIns.Notifications.NotifyUsers(t.Context(), tx, content, visitor.User.ID)
	}))

	assert.Equal(t, []string{"notifications"}, socket.ReadInvalidatedTags())
}

func TestUpdatePushSetting_ChangesOnlyItsKind(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.Patch("/me/push-settings", apptest.JSON{"kind": "deal", "isEnabled": false}).RequireSuccess()
	setReferralPush(visitor, false)

	setReferralPush(visitor, true)

	assert.JSONEq(t, `{"mutedKinds": ["deal"]}`, string(visitor.Get("/me/push-settings").Body))
}

func TestListNotifications_OmitsAnotherUsersNotifications(t *testing.T) {
	env := apptest.Start(t)
	invitedVisitor := env.CreateInvitedVisitor(env.CreateVisitor())

	invitedVisitor.EarnStamps(1)

	assert.Empty(t, apptest.DecodeItems[api.Notification](invitedVisitor.Get("/notifications")))
}

func TestMarkNotificationsRead_LeavesANewerOneUnread(t *testing.T) {
	env := apptest.Start(t)
	referrer := env.CreateVisitor()
	env.CreateInvitedVisitor(referrer).EarnStamps(1)
	env.Clock.Advance(time.Minute)
	env.CreateInvitedVisitor(referrer).EarnStamps(1)

	referrer.Post("/notifications/read", apptest.JSON{"createdUntil": apptest.StartTime}).RequireSuccess()

	notifications := apptest.DecodeItems[api.Notification](referrer.Get("/notifications"))
	require.Len(t, notifications, 2)
	assert.Nil(t, notifications[0].ReadAt)
	assert.NotNil(t, notifications[1].ReadAt)
}

func TestRegisterPushToken_StoresItWithTheSession(t *testing.T) {
	env := apptest.Start(t)

	env.CreateVisitor().Put("/me/push-token", apptest.JSON{"token": "installation-1"}).RequireSuccess()

	assert.Equal(t, "installation-1", apptest.QueryValue[string](env, "SELECT push_token FROM sessions"))
}
