package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"brewerycheck.org/server/internal/database/sqlcgen"
)

func TestCreateAdmin_ReadsThePasswordWithoutItsLineEnding(t *testing.T) {
	for name, lineEnding := range map[string]string{"none": "", "LF": "\n", "CRLF": "\r\n"} {
		t.Run(name, func(t *testing.T) {
			db := configureDatabase(t)
			password := " " + uuid.NewString() + " "

			result := runCommand(t, password+lineEnding, "create-admin", "--email", "Ana@Example.com")

			require.Equal(t, commandResult{standardOutput: "ana@example.com is an admin.\n"}, result)
			admin, err := db.GetUserByEmail(t.Context(), "ana@example.com")
			require.NoError(t, err)
			assert.Equal(t, sqlcgen.UserRoleAdmin, admin.Role)
			assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(admin.PasswordHash), []byte(password)))
		})
	}
}

func TestCreateAdmin_NamesTheCauseOfARefusal(t *testing.T) {
	configureDatabase(t)
	testCases := map[string]struct{ standardInput, email, expectedError string }{
		"empty input":                 {"", "ana@example.com", "standard input holds no password"},
		"short password":              {"1234567\n", "ana@example.com", "at least 8 characters"},
		"email that could not log in": {uuid.NewString(), "ana@localhost", "Enter an email address"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			result := runCommand(t, testCase.standardInput, "create-admin", "--email", testCase.email)

			assert.Equal(t, 1, result.exitStatus)
			assert.Contains(t, result.standardError, testCase.expectedError)
		})
	}
}
