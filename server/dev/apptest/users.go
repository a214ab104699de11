package apptest

import (
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
)

// NewRegistration returns a valid registration with a random email and password.
func NewRegistration() api.Registration {
	return api.Registration{Email: uuid.NewString() + "@example.com", Password: uuid.NewString(), DisplayName: "Rosa", BirthYearConfirmed: true}
}

// Register signs up with registration.
func (e *Environment) Register(registration api.Registration) *Client {
	e.T.Helper()
	client := e.NewClient(Decode[api.Session](e.NewSignedOutClient().Post("/auth/register", registration)))
	client.Password = registration.Password
	return client
}

// CreateVisitor returns a new visitor named Rosa.
func (e *Environment) CreateVisitor() *Client {
	e.T.Helper()
	return e.Register(NewRegistration())
}

// CreateInvitedVisitor returns a new visitor who used referrer's code.
func (e *Environment) CreateInvitedVisitor(referrer *Client) *Client {
	e.T.Helper()
	registration := NewRegistration()
	registration.ReferralCode = &referrer.User.ReferralCode
	return e.Register(registration)
}

// CreateStaff returns a new staff member of the brewery.
func (e *Environment) CreateStaff(breweryID uuid.UUID) *Client {
	e.T.Helper()
	client := e.CreateVisitor()
	e.ExecuteSQL("UPDATE users SET role = 'staff', staff_brewery_id = $2 WHERE id = $1", client.User.ID, breweryID)
	return client
}

// CreateAdmin returns a new admin.
func (e *Environment) CreateAdmin() *Client {
	e.T.Helper()
	client := e.CreateVisitor()
	e.ExecuteSQL("UPDATE users SET role = 'admin' WHERE id = $1", client.User.ID)
	return client
}

// GetUser returns the client's current GET /me.
func (c *Client) GetUser() api.User {
	c.environment.T.Helper()
	return Decode[api.User](c.Get("/me"))
}

// AdvanceClock moves the clock and renews the access tokens of clients, which would have expired.
func (e *Environment) AdvanceClock(duration time.Duration, clients ...*Client) {
	e.T.Helper()
	e.Clock.Advance(duration)
	for _, client := range clients {
		tokens := Decode[api.TokenPair](client.Post("/auth/refresh", api.SessionReference{RefreshToken: client.RefreshToken}))
		client.AccessToken, client.RefreshToken = tokens.AccessToken, tokens.RefreshToken
	}
}
