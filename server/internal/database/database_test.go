package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
)

func TestIsTransient_CoversAConnectionLostInsideATransaction(t *testing.T) {
	env := apptest.Start(t)

	err := env.App.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		env.ExecuteSQL(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
			WHERE datname = current_database() AND state = 'idle in transaction'`)
		_, err := tx.GetDirectoryVersion(t.Context())
		return err
	})

	assert.True(t, database.IsTransient(err), err)
}

func TestOpen_RefusesAnOutdatedSchema(t *testing.T) {
	env := apptest.Start(t)
	env.ExecuteSQL("UPDATE schema_migrations SET version = version - 1")

	_, err := database.Open(t.Context(), env.Options.Settings.DatabaseURL)

	assert.ErrorContains(t, err, "run `brewerycheck migrate`")
}
