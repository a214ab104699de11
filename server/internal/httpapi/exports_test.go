package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestExportVisits_CountsCheckInsAndVisitors(t *testing.T) {
	env := apptest.Start(t)
	admin, brewery := env.CreateAdmin(), env.CreateBrewery("Pecan Hollow")
	admin.CheckInAt(brewery)
	env.AdvanceClock(31*24*time.Hour, admin)
	admin.CheckInAt(brewery)

	assert.Contains(t, string(admin.Get("/admin/exports/visits").Body), `"Pecan Hollow","Austin","Central Texas","Current","2","1","1"`)
}

func TestExportOrders_KeepsAVisitorsFormulaAsText(t *testing.T) {
	env := apptest.Start(t)
	admin, visitor := env.CreateAdmin(), env.CreateVisitor()
	prize := apptest.Decode[api.Prize](admin.Post("/admin/prizes", apptest.JSON{"title": "Stickers", "costPoints": 50, "stock": 1, "fulfilment": "ship"}))
	visitor.GrantPoints(50)
	visitor.Post("/prizes/"+prize.ID.String()+"/redeem", apptest.JSON{
		"id": uuid.New(), "shippingName": "=1+1", "shippingAddress": api.ShippingAddress{Line1: "1 Main St", City: "Waco", State: "TX", Zip: "76701"},
	}).RequireSuccess()

	assert.Contains(t, string(admin.Get("/admin/exports/orders").Body), `"2027-01-13","Stickers","","'=1+1","1 Main St","","Waco","TX","76701"`)
}
