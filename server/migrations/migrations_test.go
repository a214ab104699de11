package migrations_test

import (
	"io/fs"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/migrations"
)

func TestDownMigrations_LeaveADatabaseThatMigratesAgain(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor().EarnStamps(5)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		statements, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		env.ExecuteSQL(string(statements))
	}
	env.ExecuteSQL("DROP TABLE schema_migrations")

	assert.Zero(t, apptest.QueryValue[int](env, "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'"))
	assert.NoError(t, database.Migrate(env.Options.Settings.DatabaseURL))
}
