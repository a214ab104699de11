package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/dev/apptest"
)

func TestUUIDScan_ReadsNullAsANilPointer(t *testing.T) {
	env := apptest.Start(t)

	assert.Nil(t, apptest.QueryValue[*uuid.UUID](env, "SELECT NULL::uuid"))
}

func TestUUIDScan_RefusesNullForANonPointer(t *testing.T) {
	env := apptest.Start(t)
	var id uuid.UUID

	err := env.App.DB.Pool.QueryRow(t.Context(), "SELECT NULL::uuid").Scan(&id)

	assert.ErrorContains(t, err, "invalid UUID")
}
