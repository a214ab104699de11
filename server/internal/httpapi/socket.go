package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/realtime"
)

const (
	socketAuthenticationTimeout = 10 * time.Second
	socketWriteTimeout          = 10 * time.Second
	socketPongTimeout           = 75 * time.Second
	maxSocketMessageBytes       = 2048
	// closeCodeUnauthenticated tells the app to refresh its access token before it reconnects.
	closeCodeUnauthenticated = 4401
)

var socketUpgrader = websocket.Upgrader{ReadBufferSize: 1024, WriteBufferSize: 1024}

// serveSocket expects {"accessToken": "…"} as the first message and answers {"type": "ready"}.
func (s *server) serveSocket(w http.ResponseWriter, r *http.Request) {
	connection, err := socketUpgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	defer connection.Close()
	connection.SetReadLimit(maxSocketMessageBytes)

	caller, err := s.authenticateSocket(r.Context(), connection)
	if err == nil {
		err = s.streamMessages(r.Context(), connection, caller)
	}
	closeCode := websocket.CloseTryAgainLater
	if errors.Is(err, apperror.ErrInvalidAccessToken) {
		closeCode = closeCodeUnauthenticated
	}
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
}

func (s *server) authenticateSocket(ctx context.Context, connection *websocket.Conn) (account.Caller, error) {
	var firstMessage struct {
		AccessToken string `json:"accessToken"`
	}
	if err := connection.SetReadDeadline(time.Now().Add(socketAuthenticationTimeout)); err != nil {
		return account.Caller{}, err
	}
	if err := connection.ReadJSON(&firstMessage); err != nil {
		return account.Caller{}, err
	}
	return s.Accounts.AuthenticateToken(ctx, firstMessage.AccessToken)
}

// streamMessages is the connection's only writer. It checks the session again before each ping.
func (s *server) streamMessages(ctx context.Context, connection *websocket.Conn, caller account.Caller) error {
	subscriber := s.Realtime.Subscribe(caller.UserID)
	defer s.Realtime.Unsubscribe(subscriber)
	readErrors := make(chan error, 1)
	go func() { readErrors <- readUntilClosed(connection) }()
	pingTicker := time.NewTicker(s.SocketPingInterval)
	defer pingTicker.Stop()

	err := writeSocketMessage(connection, realtime.Message{Type: "ready"})
	for err == nil {
		select {
		case err = <-readErrors:
		case message, isOpen := <-subscriber.Messages:
			if !isOpen {
				return nil
			}
			err = writeSocketMessage(connection, message)
		case <-pingTicker.C:
			if _, err = s.Accounts.GetSessionCaller(ctx, caller.SessionID); err == nil {
				err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
			}
		}
	}
	return err
}

func writeSocketMessage(connection *websocket.Conn, message realtime.Message) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(message)
}

// readUntilClosed discards the client's messages. Reading is what processes pongs.
func readUntilClosed(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}
