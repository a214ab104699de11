package media_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/media"
)

// sweepAfter dates the stored renditions on the test's clock, advances it by age and sweeps.
func sweepAfter(env *apptest.Environment, age time.Duration) {
	env.T.Helper()
	for _, filePath := range env.ListMediaFiles() {
		require.NoError(env.T, os.Chtimes(filePath, apptest.StartTime, apptest.StartTime))
	}
	env.AdvanceClock(age)
	require.NoError(env.T, env.App.Media.SweepUnreferenced(env.T.Context()))
}

func createFileWithoutRow(env *apptest.Environment, name string) string {
	env.T.Helper()
	filePath := filepath.Join(env.Options.Settings.MediaDirectory, name)
	require.NoError(env.T, os.WriteFile(filePath, nil, 0o600))
	require.NoError(env.T, os.Chtimes(filePath, apptest.StartTime, apptest.StartTime))
	return filePath
}

func TestSweep_DeletesAnUnreferencedUploadAfter24Hours(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor().UploadPhoto()

	sweepAfter(env, 24*time.Hour+time.Second)

	assert.Empty(t, env.ListMediaFiles())
	assert.Zero(t, apptest.QueryValue[int](env, "SELECT count(*) FROM media"))
}

func TestSweep_KeepsARecentUpload(t *testing.T) {
	env := apptest.Start(t)
	env.CreateVisitor().UploadPhoto()

	sweepAfter(env, 24*time.Hour)

	assert.Len(t, env.ListMediaFiles(), 2)
}

func TestSweep_KeepsAnAttachedPhoto(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	checkIn := visitor.CheckInAt(env.CreateBrewery("Pecan Hollow")).CheckIn
	visitor.Patch("/checkins/"+checkIn.ID.String(), api.CheckInPhoto{PhotoURL: visitor.UploadPhoto()}).RequireSuccess()

	sweepAfter(env, 48*time.Hour)

	assert.Len(t, env.ListMediaFiles(), 2)
}

func TestSweep_KeepsAnUploadThatIsBeingAttached(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	change := media.Change{CallerID: visitor.User.ID, URL: new(visitor.UploadPhoto())}

	require.NoError(t, env.App.DB.RunInTransaction(t.Context(), func(tx *database.Tx) error {
		_, err := env.App.Media.ResolveChange(t.Context(), tx, change)
		sweepAfter(env, 48*time.Hour)
		return err
	}))

	assert.Len(t, env.ListMediaFiles(), 2)
}

func TestSweep_DeletesFilesThatACrashLeft(t *testing.T) {
	env := apptest.Start(t)
	spoolPath := createFileWithoutRow(env, ".upload-123")
	renditionPath := createFileWithoutRow(env, uuid.NewString()+".full.jpg")

	sweepAfter(env, 48*time.Hour)

	assert.NoFileExists(t, spoolPath)
	assert.NoFileExists(t, renditionPath)
}

func TestSweep_KeepsFilesThatItDidNotName(t *testing.T) {
	env := apptest.Start(t)
	filePath := createFileWithoutRow(env, "backup.tar")

	sweepAfter(env, 48*time.Hour)

	assert.FileExists(t, filePath)
}
