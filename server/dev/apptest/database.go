package apptest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/migrations"
)

const (
	defaultTestDatabaseURL = "postgres://localhost:5432/postgres"
	lockWaitTimeout        = 30 * time.Second
	lockPollInterval       = 10 * time.Millisecond
)

// CreateDatabase clones a migrated template on the server at TEST_DATABASE_URL and returns the
// clone's URL. The clone is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverConfig, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultTestDatabaseURL))
	require.NoError(t, err)
	clone := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverConfig.Host,
		Port:                      strconv.Itoa(int(serverConfig.Port)),
		User:                      serverConfig.User,
		Password:                  serverConfig.Password,
		Database:                  serverConfig.Database,
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, templateMigrator{})
	return clone.URL() + "&pool_max_conns=8"
}

type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(template.URL())
}

// ExecuteSQL arranges state that the API cannot.
func (e *Environment) ExecuteSQL(statement string, arguments ...any) {
	e.T.Helper()
	_, err := e.App.DB.Pool.Exec(context.Background(), statement, arguments...)
	require.NoError(e.T, err)
}

// QueryValue returns the single value that query selects.
func QueryValue[Value any](e *Environment, query string, arguments ...any) Value {
	e.T.Helper()
	var value Value
	require.NoError(e.T, e.App.DB.Pool.QueryRow(context.Background(), query, arguments...).Scan(&value))
	return value
}

// WaitForBlockedQuery returns once a query on the test's database is waiting for a lock.
func (e *Environment) WaitForBlockedQuery() {
	e.T.Helper()
	isBlocked := func() bool {
		return QueryValue[bool](e, "SELECT EXISTS (SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')")
	}
	require.Eventually(e.T, isBlocked, lockWaitTimeout, lockPollInterval)
}
