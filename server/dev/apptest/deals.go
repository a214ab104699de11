package apptest

import (
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
)

// NewDealInput returns a single-use deal that starts now and runs for 30 days.
func (e *Environment) NewDealInput(breweryID uuid.UUID) api.DealInput {
	now := e.Clock.Now()
	return api.DealInput{
		BreweryID: breweryID, Title: "20% off merch", Terms: new("Taproom only"), StartsAt: now, EndsAt: now.Add(30 * 24 * time.Hour), PerUserLimit: 1,
	}
}

// CreateDeal has a new admin create the deal.
func (e *Environment) CreateDeal(input api.DealInput) api.Deal {
	e.T.Helper()
	return Decode[api.Deal](e.CreateAdmin().Post("/admin/deals", input))
}

// RequestDealCode sends POST /deals/{id}/use.
func (c *Client) RequestDealCode(deal api.Deal) *Response {
	return c.Post("/deals/"+deal.ID.String()+"/use", nil)
}

// IssueDealCode requires a code for the deal.
func (c *Client) IssueDealCode(deal api.Deal) api.DealUse {
	c.environment.T.Helper()
	return Decode[api.DealUse](c.RequestDealCode(deal))
}

// GetDealUseStatus returns the current status of the client's own code.
func (c *Client) GetDealUseStatus(dealUse api.DealUse) api.DealUseStatus {
	c.environment.T.Helper()
	return Decode[api.DealUse](c.Get("/deal-uses/" + dealUse.ID.String())).Status
}

// ListDeals returns the client's current GET /deals.
func (c *Client) ListDeals() []api.ActiveDeal {
	c.environment.T.Helper()
	return DecodeItems[api.ActiveDeal](c.Get("/deals"))
}

// LookUpCode sends POST /confirm/lookup.
func (c *Client) LookUpCode(code string) *Response {
	return c.Post("/confirm/lookup", api.CodeLookup{Code: code})
}

// ConfirmCode sends POST /confirm under a new ID.
func (c *Client) ConfirmCode(code string) *Response {
	return c.Post("/confirm", api.CodeConfirmation{Code: code, ID: new(uuid.New())})
}
