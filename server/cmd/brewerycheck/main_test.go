package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
)

type commandResult struct {
	exitStatus     int
	standardOutput string
	standardError  string
}

func runCommand(t *testing.T, standardInput string, arguments ...string) commandResult {
	var standardOutput, standardError strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetIn(strings.NewReader(standardInput))
	command.SetOut(&standardOutput)
	command.SetErr(&standardError)
	exitStatus := executeCommand(t.Context(), command)
	return commandResult{exitStatus: exitStatus, standardOutput: standardOutput.String(), standardError: standardError.String()}
}

// configureDatabase sets DATABASE_URL to a new migrated database and opens it.
func configureDatabase(t *testing.T) *database.DB {
	t.Setenv("DATABASE_URL", apptest.CreateDatabase(t))
	db, err := openDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func TestEverySubcommand_NamesAMissingDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	for _, commandLine := range []string{"serve", "migrate", "audit-points", "create-admin --email ana@example.com", "import-breweries members.csv"} {
		result := runCommand(t, "", strings.Fields(commandLine)...)

		assert.Equal(t, 1, result.exitStatus, commandLine)
		assert.Contains(t, result.standardError, "DATABASE_URL", commandLine)
	}
}

func TestServe_NamesEveryMissingSetting(t *testing.T) {
	names := []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "PUBLIC_URL", "MEDIA_DIRECTORY", "SMTP_URL", "MAIL_FROM"}
	for _, name := range names {
		t.Setenv(name, "")
	}

	result := runCommand(t, "", "serve")

	for _, name := range names {
		assert.Contains(t, result.standardError, name)
	}
}

func TestMigrate_SucceedsOnACurrentSchema(t *testing.T) {
	configureDatabase(t)

	assert.Equal(t, commandResult{standardOutput: "The schema is current.\n"}, runCommand(t, "", "migrate"))
}
