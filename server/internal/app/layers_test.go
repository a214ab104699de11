package app_test

import (
	"go/build"
	"os"
	"path"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// packageLayers lists the shipped packages from the highest layer to the lowest.
var packageLayers = [][]string{
	{"app"},
	{"httpapi", "worker"},
	{"account"},
	{"badge", "brewery", "checkin", "confirmation", "deal", "event", "memberlist", "prize", "support", "trail"},
	{"countercode", "media", "notification", "points"},
	{"jobs", "mail", "push"},
	{"database", "realtime", "spreadsheet"},
	{"api", "apperror", "clock", "config", "geo", "migrations", "optional", "shortcode", "sqlcgen", "webpage", "whitespace"},
}

func findLayerIndex(packageName string) int {
	return slices.IndexFunc(packageLayers, func(layer []string) bool { return slices.Contains(layer, packageName) })
}

func TestInternalPackages_ImportOnlyFromLowerLayers(t *testing.T) {
	directories, err := os.ReadDir("..")
	require.NoError(t, err)

	for _, directory := range directories {
		importer, err := build.ImportDir(filepath.Join("..", directory.Name()), 0)
		require.NoError(t, err)
		require.NotEqual(t, -1, findLayerIndex(importer.Name), "package %s is not in packageLayers", importer.Name)
		for _, importPath := range importer.Imports {
			if strings.HasPrefix(importPath, "brewerycheck.org/") {
				assert.Greater(t, findLayerIndex(path.Base(importPath)), findLayerIndex(importer.Name), "%s imports %s", importer.Name, importPath)
			}
		}
	}
}
