package account_test

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

const (
	// personalMarker is in every text that fillAccount stores.
	personalMarker   = "Zephyrine"
	personalLatitude = 30.26271828
)

// findTablesContaining searches the text form of every row of every table.
func findTablesContaining(env *apptest.Environment, text string) []string {
	tableNames := apptest.QueryValue[[]string](env, "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'")
	var matchingNames []string
	for _, tableName := range tableNames {
		query := "SELECT EXISTS (SELECT 1 FROM " + pgx.Identifier{tableName}.Sanitize() + " AS record WHERE strpos(record::text, $1) > 0)"
		if apptest.QueryValue[bool](env, query, text) {
			matchingNames = append(matchingNames, tableName)
		}
	}
	return matchingNames
}

func listTablesReferringToUsers(env *apptest.Environment) []string {
	return apptest.QueryValue[[]string](env, "SELECT array_agg(DISTINCT conrelid::regclass::text) FROM pg_constraint WHERE confrelid = 'users'::regclass")
}

// orderPrize spends 10 points on a new shipped prize with a stock of 5.
func orderPrize(env *apptest.Environment, visitor *apptest.Client) (orderID uuid.UUID) {
	prizeID := apptest.QueryValue[string](env, "INSERT INTO prizes (title, cost_points, stock, fulfilment) VALUES ('Hat', 10, 5, 'ship') RETURNING id::text")
	orderID = uuid.New()
	visitor.Post("/prizes/"+prizeID+"/redeem", apptest.JSON{
		"id":              orderID,
		"shippingName":    personalMarker,
		"shippingAddress": apptest.JSON{"line1": personalMarker + " St", "city": "Austin", "state": "TX", "zip": "78702"},
	}).RequireSuccess()
	return orderID
}

// fillAccount gives visitor a row in every table that refers to users.
func fillAccount(env *apptest.Environment, visitor *apptest.Client) {
	brewery := env.CreateBrewery("Pecan Hollow")
	visitor.Patch("/me", api.ProfileChanges{DisplayName: new(personalMarker), AvatarURL: new(visitor.UploadPhoto())}).RequireSuccess()
	visitor.UploadPhoto()
	receiveResetCode(env, visitor.User.Email)

	checkIn := env.NewCheckIn(brewery, 0)
	checkIn.Lat, checkIn.Note = personalLatitude, new(personalMarker)
	visitor.Post("/checkins", checkIn).RequireSuccess()
	visitor.Patch("/checkins/"+checkIn.ID.String(), api.CheckInPhoto{PhotoURL: visitor.UploadPhoto()}).RequireSuccess()
	visitor.EarnStamps(4)

	supportForm := api.NewSupportRequest{Email: &visitor.User.Email, Topic: api.SupportTopicOther, Message: personalMarker}
	env.NewSignedOutClient().Post("/support", supportForm).RequireSuccess()
	request := apptest.Decode[api.SupportRequest](visitor.Post("/support", supportForm))
	env.CreateAdmin().Post("/admin/support/"+request.ID.String()+"/replies", api.NewSupportReply{Message: personalMarker}).RequireSuccess()

	orderPrize(env, visitor)
	env.ExecuteSQL("UPDATE prize_orders SET status = 'shipped', closed_at = created_at, tracking_number = $2 WHERE id = $1", orderPrize(env, visitor), personalMarker)

	userID, now := visitor.User.ID, env.Clock.Now()
	env.ExecuteSQL("UPDATE points_ledger SET note = $2 WHERE user_id = $1", userID, personalMarker)
	env.ExecuteSQL("INSERT INTO saved_breweries (user_id, brewery_id) VALUES ($1, $2)", userID, brewery.ID)
	env.ExecuteSQL("INSERT INTO trails (id, user_id, name, created_at, updated_at) VALUES (gen_random_uuid(), $1, $2, $3, $3)", userID, personalMarker, now)
	env.ExecuteSQL("INSERT INTO trail_stops (trail_id, brewery_id, position) SELECT id, $1, 0 FROM trails", brewery.ID)
	env.ExecuteSQL(`INSERT INTO stamp_reviews (id, user_id, brewery_id, lat, lng, accuracy_m, message, captured_at, created_at)
		VALUES (gen_random_uuid(), $1, $2, $3, -97.7, 10, $4, $5, $5)`, userID, brewery.ID, personalLatitude, personalMarker, now)
	env.ExecuteSQL(`INSERT INTO deals (brewery_id, title, terms, starts_at, ends_at, per_user_limit)
		VALUES ($1, 'Tour', '', $2, $3, 1)`, brewery.ID, now, now.AddDate(0, 0, 1))
	env.ExecuteSQL("INSERT INTO counter_codes (code) VALUES ('K7M4XP')")
	env.ExecuteSQL("INSERT INTO deal_uses (deal_id, user_id, code, issued_at, expires_at) SELECT id, $1, 'K7M4XP', starts_at, ends_at FROM deals", userID)
}
