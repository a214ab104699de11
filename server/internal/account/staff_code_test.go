package account_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func issueStaffCode(env *apptest.Environment, breweryID uuid.UUID) string {
	return *apptest.Decode[api.StaffCode](env.CreateAdmin().Post("/admin/breweries/"+breweryID.String()+"/staff-code", nil)).Code
}

func joinStaff(client *apptest.Client, code string) *apptest.Response {
	return client.Post("/staff/join", api.StaffJoinRequest{Code: code})
}

func TestJoinStaff_AcceptsTheCodeInLowerCaseWithSeparators(t *testing.T) {
	env := apptest.Start(t)
	breweryID := env.CreateBrewery("Pecan Hollow").ID
	code := issueStaffCode(env, breweryID)

	user := apptest.Decode[api.User](joinStaff(env.CreateVisitor(), strings.ToLower(code[:4]+"-"+code[4:]+" ")))

	assert.Equal(t, api.RoleStaff, user.Role)
	assert.Equal(t, &breweryID, user.StaffBreweryID)
}

func TestJoinStaff_RejectsAReplacedCode(t *testing.T) {
	env := apptest.Start(t)
	breweryID := env.CreateBrewery("Pecan Hollow").ID
	replacedCode := issueStaffCode(env, breweryID)
	issueStaffCode(env, breweryID)

	assert.Equal(t, "unknown_staff_code", joinStaff(env.CreateVisitor(), replacedCode).GetOutcome())
}

func TestJoinStaff_RejectsTheCodeOfAFormerMember(t *testing.T) {
	env := apptest.Start(t)
	code := issueStaffCode(env, env.CreateBrewery("Pecan Hollow").ID)
	env.ExecuteSQL("UPDATE breweries SET is_member = false")

	assert.Equal(t, "unknown_staff_code", joinStaff(env.CreateVisitor(), code).GetOutcome())
}

func TestJoinStaff_NeverDemotesAnAdmin(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()

	response := joinStaff(admin, issueStaffCode(env, env.CreateBrewery("Pecan Hollow").ID))

	assert.Equal(t, "already_admin", response.GetOutcome())
	assert.Equal(t, api.RoleAdmin, admin.GetUser().Role)
}

func TestJoinStaff_RateLimitsAfterTenWrongCodes(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()
	for range 10 {
		require.Equal(t, "unknown_staff_code", joinStaff(visitor, "WRONG").GetOutcome())
	}

	response := joinStaff(visitor, "WRONG")

	assert.Equal(t, "rate_limited", response.GetOutcome())
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestReplaceStaffCode_KeepsTheCurrentStaff(t *testing.T) {
	env := apptest.Start(t)
	breweryID := env.CreateBrewery("Pecan Hollow").ID
	env.CreateStaff(breweryID)

	code := issueStaffCode(env, breweryID)

	staffCode := apptest.Decode[api.StaffCode](env.CreateAdmin().Get("/admin/breweries/" + breweryID.String() + "/staff-code"))
	assert.Equal(t, api.StaffCode{Code: &code, StaffCount: 1}, staffCode)
}

func TestReplaceStaffCode_ReportsAnUnknownBrewery(t *testing.T) {
	admin := apptest.Start(t).CreateAdmin()

	assert.Equal(t, "not_found", admin.Post("/admin/breweries/"+uuid.NewString()+"/staff-code", nil).GetOutcome())
}
