package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/internal/database"
)

const (
	headerRow             = "Name,City,Latitude,Longitude\n"
	validRow              = "Pecan Hollow,Austin,30.2626,-97.7276\n"
	rowWithoutCoordinates = "Sun Pass,El Paso,,\n"
)

func writeMemberList(t *testing.T, content string) (filePath string) {
	filePath = filepath.Join(t.TempDir(), "members.csv")
	require.NoError(t, os.WriteFile(filePath, []byte(content), 0o600))
	return filePath
}

func countBreweries(t *testing.T, db *database.DB) int {
	breweries, err := db.ListAllBreweries(t.Context())
	require.NoError(t, err)
	return len(breweries)
}

func TestImportBreweries_SavesTheValidRowsAndReportsEveryRow(t *testing.T) {
	db := configureDatabase(t)

	result := runCommand(t, "", "import-breweries", writeMemberList(t, headerRow+validRow+rowWithoutCoordinates))

	expectedOutput := "row 2 (Pecan Hollow): new\nrow 3 (Sun Pass): skipped: No coordinates\n1 new, 0 changed, 0 unchanged, 1 skipped\n"
	assert.Equal(t, commandResult{standardOutput: expectedOutput}, result)
	assert.Equal(t, 1, countBreweries(t, db))
}

func TestImportBreweries_SavesNothingOnADryRun(t *testing.T) {
	db := configureDatabase(t)

	result := runCommand(t, "", "import-breweries", "--dry-run", writeMemberList(t, headerRow+validRow))

	assert.Equal(t, 0, result.exitStatus)
	assert.Contains(t, result.standardOutput, "1 new, 0 changed, 0 unchanged, 0 skipped\nDry run: nothing was saved.")
	assert.Zero(t, countBreweries(t, db))
}

func TestImportBreweries_Exits0WhenItOnlySkippedRows(t *testing.T) {
	configureDatabase(t)

	result := runCommand(t, "", "import-breweries", writeMemberList(t, headerRow+rowWithoutCoordinates))

	assert.Equal(t, 0, result.exitStatus)
}

func TestImportBreweries_Exits1ForAFileWithoutAHeader(t *testing.T) {
	configureDatabase(t)

	result := runCommand(t, "", "import-breweries", writeMemberList(t, validRow))

	assert.Equal(t, 1, result.exitStatus)
	assert.Contains(t, result.standardError, "missing_header")
}

func TestImportBreweries_NamesAMissingFile(t *testing.T) {
	configureDatabase(t)

	result := runCommand(t, "", "import-breweries", filepath.Join(t.TempDir(), "absent.csv"))

	assert.Equal(t, 1, result.exitStatus)
	assert.Contains(t, result.standardError, "absent.csv")
}
