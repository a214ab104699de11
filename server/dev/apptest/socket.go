package apptest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
)

const socketReadTimeout = 20 * time.Second

// Socket is a client's websocket.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// OpenSocket connects and sends the client's access token. The first message is still to be read.
func (c *Client) OpenSocket() Socket {
	t := c.environment.T
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.environment.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.WriteJSON(JSON{"accessToken": c.AccessToken}))
	return Socket{t: t, connection: connection}
}

// OpenReadySocket connects and reads the ready message.
func (c *Client) OpenReadySocket() Socket {
	socket := c.OpenSocket()
	message, err := socket.ReadMessage()
	require.NoError(socket.t, err)
	require.Equal(socket.t, api.LiveMessageTypeReady, message.Type)
	return socket
}

// ReadInvalidatedTags requires that the next message is an invalidation.
func (s Socket) ReadInvalidatedTags() []string {
	s.t.Helper()
	message, err := s.ReadMessage()
	require.NoError(s.t, err)
	require.NotNil(s.t, message.Tags)
	return *message.Tags
}

// ReadMessage waits for the next message, or for the error that closes the socket.
func (s Socket) ReadMessage() (api.LiveMessage, error) {
	var message api.LiveMessage
	if err := s.connection.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return message, err
	}
	err := s.connection.ReadJSON(&message)
	return message, err
}
