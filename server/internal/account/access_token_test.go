package account_test

import (
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
)

func TestAccessToken_HasAuthSubAsItsSubject(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(visitor.AccessToken, &claims)

	require.NoError(t, err)
	assert.Equal(t, visitor.User.AuthSub, claims.Subject)
}

func TestAccessToken_LosesARevokedRoleAtTheNextRequest(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	admin.Get("/admin/support").RequireSuccess()

	env.ExecuteSQL("UPDATE users SET role = 'visitor'")

	assert.Equal(t, "forbidden", admin.Get("/admin/support").GetOutcome())
}
