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

func runMigration(t *testing.T, env *apptest.Environment, fileName string) {
	t.Helper()
	statements, err := migrations.Files.ReadFile(fileName)
	require.NoError(t, err)
	env.ExecuteSQL(string(statements))
}

func listScores(env *apptest.Environment) []string {
	return apptest.QueryValue[[]string](env, "SELECT array_agg(period || ' ' || points ORDER BY period) FROM leaderboard_scores")
}

func TestDownMigrations_LeaveADatabaseThatMigratesAgain(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor().EarnStamps(5)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		runMigration(t, env, fileName)
	}
	env.ExecuteSQL("DROP TABLE schema_migrations")

	assert.Zero(t, apptest.QueryValue[int](env, "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'"))
	assert.NoError(t, database.Migrate(env.Options.Settings.DatabaseURL))
}

func TestRankMigrations_KeepEveryScore(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor()
	runMigration(t, env, "000013_rank_buckets.down.sql")
	runMigration(t, env, "000012_rank_count.down.sql")
	env.ExecuteSQL(`INSERT INTO leaderboard_scores (user_id, period, points, reached_at, is_visible)
		SELECT users.id, period, points, now(), true
		FROM users, (VALUES ('all', 30), ('2026-12', 20), ('2027-01', 10)) AS scores (period, points)`)

	runMigration(t, env, "000012_rank_count.up.sql")
	runMigration(t, env, "000013_rank_buckets.up.sql")

	assert.Equal(t, []string{"0 30", "202612 20", "202701 10"}, listScores(env))
}

func TestRankMigrations_RestoreTextPeriodsWhenReverted(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor().EarnStamps(1)

	runMigration(t, env, "000013_rank_buckets.down.sql")
	runMigration(t, env, "000012_rank_count.down.sql")

	assert.Equal(t, []string{"2027-01 10", "all 10"}, listScores(env))
}
