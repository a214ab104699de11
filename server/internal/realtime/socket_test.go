package realtime_test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/app"
)

func TestSocket_ClosesWith4401WithoutAValidToken(t *testing.T) {
	env := apptest.Start(t)

	_, err := env.NewSignedOutClient().OpenSocket().ReadMessage()

	assert.True(t, websocket.IsCloseError(err, 4401), err)
}

func TestSocket_ClosesAtTheNextPingAfterSignOut(t *testing.T) {
	env := apptest.Start(t, func(options *app.Options) { options.SocketPingInterval = 10 * time.Millisecond })
	visitor := env.CreateVisitor()
	socket := visitor.OpenReadySocket()

	visitor.Post("/auth/logout", api.SessionReference{RefreshToken: visitor.RefreshToken}).RequireSuccess()

	_, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, 4401), err)
}

func TestSocket_ReceivesANotificationRaisedOnAnotherInstance(t *testing.T) {
	env := apptest.Start(t)
	referrer := env.CreateVisitor()
	socket := referrer.OpenReadySocket()

	env.StartInstance().CreateInvitedVisitor(referrer).EarnStamps(1)

	assert.Contains(t, socket.ReadInvalidatedTags(), "referrals")
	assert.Contains(t, socket.ReadInvalidatedTags(), "passport")
	message, err := socket.ReadMessage()
	require.NoError(t, err)
	assert.Equal(t, "You earned 20 points", message.Notification.Title)
}

func TestSocket_ReceivesOnlyItsOwnUsersMessages(t *testing.T) {
	env := apptest.Start(t)
	socket := env.CreateVisitor().OpenReadySocket()

	env.App.Realtime.InvalidateForUser(env.CreateVisitor().User.ID, "orders")
	env.App.Realtime.InvalidateForAll("events")

	assert.Equal(t, []string{"events"}, socket.ReadInvalidatedTags())
}

func TestSocket_ClosesTheOldestWhenAUserOpensASixth(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	oldestSocket := visitor.OpenReadySocket()

	for range 5 {
		visitor.OpenReadySocket()
	}

	_, err := oldestSocket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), err)
}
