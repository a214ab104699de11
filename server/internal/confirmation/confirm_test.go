package confirmation_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestLookUpCode_DoesNotConsumeCode(t *testing.T) {
	f := startFixture(t)

	details := apptest.Decode[api.CodeDetails](f.staff.LookUpCode(f.dealUse.Code))

	assert.Equal(t, "20% off merch", details.Title)
	assert.Equal(t, api.DealUseStatusIssued, f.visitor.GetDealUseStatus(f.dealUse))
}

func TestLookUpCode_IdentifiesVisitorByDisplayNameOnly(t *testing.T) {
	f := startFixture(t)

	body := apptest.Decode[map[string]json.RawMessage](f.staff.LookUpCode(f.dealUse.Code))

	assert.Equal(t, []string{"code", "expiresAt", "kind", "serverTime", "terms", "title", "visitorName"}, slices.Sorted(maps.Keys(body)))
	assert.JSONEq(t, `"Rosa"`, string(body["visitorName"]))
}

func TestLookUpCode_LimitsUnknownCodes(t *testing.T) {
	f := startFixture(t)
	for range 10 {
		require.Equal(t, "code_unknown", f.staff.LookUpCode("000000").GetOutcome())
		require.Equal(t, "code_unknown", f.staff.ConfirmCode("000000").GetOutcome())
	}

	response := f.staff.LookUpCode(f.dealUse.Code)

	assert.Equal(t, "rate_limited", response.GetOutcome())
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestLookUpCode_DoesNotLimitValidCodes(t *testing.T) {
	f := startFixture(t)

	for range 25 {
		require.Equal(t, "ok", f.staff.LookUpCode(f.dealUse.Code).GetOutcome())
	}
}

func TestConfirmCode_AcceptsLowerCaseSpacesAndHyphens(t *testing.T) {
	f := startFixture(t)
	code := strings.ToLower(f.dealUse.Code)

	f.staff.Post("/confirm", api.CodeConfirmation{Code: " " + code[:3] + " - " + code[3:]}).RequireSuccess()

	assert.Equal(t, api.DealUseStatusConfirmed, f.visitor.GetDealUseStatus(f.dealUse))
}

func TestConfirmCode_InvalidatesVisitorCache(t *testing.T) {
	f := startFixture(t)
	socket := f.visitor.OpenSocket()
	message, err := socket.ReadMessage()
	require.NoError(t, err)

	f.staff.ConfirmCode(f.dealUse.Code).RequireSuccess()

	// The broadcast of the deal's creation can still precede it.
	for message.Tags == nil || slices.Contains(*message.Tags, "deals") {
		message, err = socket.ReadMessage()
		require.NoError(t, err)
	}
	assert.Equal(t, []string{"dealUses"}, *message.Tags)
}

func TestConfirmCode_RejectsCodeAfterTenMinutes(t *testing.T) {
	f := startFixture(t)
	f.AdvanceClock(10 * time.Minute)

	assert.Equal(t, api.ErrorBody{Code: "code_expired", Message: "Code expired"}, f.staff.ConfirmCode(f.dealUse.Code).DecodeError())
}

func TestConfirmCode_AcceptsLiveCodeOfArchivedDeal(t *testing.T) {
	f := startFixture(t)
	f.ExecuteSQL("UPDATE deals SET archived = true")

	assert.Equal(t, "ok", f.staff.ConfirmCode(f.dealUse.Code).GetOutcome())
}

func TestConfirmCode_ReportsWhenCodeWasUsed(t *testing.T) {
	f := startFixture(t)
	f.staff.ConfirmCode(f.dealUse.Code).RequireSuccess()
	f.AdvanceClock(11 * time.Minute)

	refusal := f.staff.ConfirmCode(f.dealUse.Code).DecodeError()

	assert.Equal(t, api.ErrorCodeCodeAlreadyUsed, refusal.Code)
	assert.Equal(t, apptest.StartTime, refusal.UsedAt.UTC())
}

func TestConfirmCode_RejectsAnotherBrewerysCode(t *testing.T) {
	f := startFixture(t)
	otherStaff := f.createOtherBreweryStaff()

	for _, code := range []string{f.dealUse.Code, *f.placePickupOrder().Code} {
		assert.Equal(t, "code_wrong_brewery", otherStaff.LookUpCode(code).GetOutcome())
		assert.Equal(t, "code_wrong_brewery", otherStaff.ConfirmCode(code).GetOutcome())
	}
}

func TestConfirmCode_RejectsCodeOfDeletedUser(t *testing.T) {
	f := startFixture(t)
	f.ExecuteSQL("UPDATE users SET deleted_at = $2 WHERE id = $1", f.visitor.User.ID, f.Clock.Now())

	assert.Equal(t, "code_unknown", f.staff.LookUpCode(f.dealUse.Code).GetOutcome())
	assert.Equal(t, "code_unknown", f.staff.ConfirmCode(f.dealUse.Code).GetOutcome())
}

func TestConfirmCode_RequiresStaffRole(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, "forbidden", f.visitor.ConfirmCode(f.dealUse.Code).GetOutcome())
	assert.Equal(t, "forbidden", f.CreateAdmin().ConfirmCode(f.dealUse.Code).GetOutcome())
}

func TestConfirmCode_ReplaysFirstOutcomeAfterExpiry(t *testing.T) {
	f := startFixture(t)
	request := api.CodeConfirmation{Code: f.dealUse.Code, ID: new(uuid.New())}
	f.staff.Post("/confirm", request).RequireSuccess()
	f.AdvanceClock(11 * time.Minute)

	replay := apptest.Decode[api.CodeDetails](f.staff.Post("/confirm", request))

	assert.Equal(t, apptest.StartTime, replay.ConfirmedAt.UTC())
}

func TestConfirmCode_ReplaysWhileRateLimited(t *testing.T) {
	f := startFixture(t)
	request := api.CodeConfirmation{Code: f.dealUse.Code, ID: new(uuid.New())}
	f.staff.Post("/confirm", request).RequireSuccess()
	for range 20 {
		f.staff.LookUpCode("000000")
	}

	assert.Equal(t, "ok", f.staff.Post("/confirm", request).GetOutcome())
}

func TestConfirmCode_DoesNotReplayAnotherCallersID(t *testing.T) {
	f := startFixture(t)
	request := api.CodeConfirmation{Code: f.dealUse.Code, ID: new(uuid.New())}
	f.staff.Post("/confirm", request).RequireSuccess()

	assert.Equal(t, "code_already_used", f.CreateStaff(f.deal.BreweryID).Post("/confirm", request).GetOutcome())
}

func TestConfirmCode_AcceptsParallelRetries(t *testing.T) {
	f := startFixture(t)
	request := api.CodeConfirmation{Code: f.dealUse.Code, ID: new(uuid.New())}

	responses := apptest.RunConcurrently(8, func(int) *apptest.Response { return f.staff.Post("/confirm", request) })

	assert.Equal(t, map[string]int{"ok": 8}, apptest.CountOutcomes(responses))
}

func TestConfirmCode_LetsOneOfTwoStaffConfirm(t *testing.T) {
	f := startFixture(t)
	staff := []*apptest.Client{f.staff, f.CreateStaff(f.deal.BreweryID)}

	for _, code := range []string{f.dealUse.Code, *f.placePickupOrder().Code} {
		responses := apptest.RunConcurrently(10, func(index int) *apptest.Response { return staff[index%2].ConfirmCode(code) })

		assert.Equal(t, map[string]int{"ok": 1, "code_already_used": 9}, apptest.CountOutcomes(responses))
	}
}
