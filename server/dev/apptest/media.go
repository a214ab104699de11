package apptest

import (
	"bytes"
	"image"
	"image/png"
	"path/filepath"

	"github.com/stretchr/testify/require"
)

// UploadImage uploads bitmap as a PNG.
func (c *Client) UploadImage(bitmap image.Image) *Response {
	c.environment.T.Helper()
	var content bytes.Buffer
	require.NoError(c.environment.T, png.Encode(&content, bitmap))
	return c.UploadFile("/media", "photo.png", content.Bytes())
}

// UploadPhoto uploads a small image and returns its URL.
func (c *Client) UploadPhoto() string {
	c.environment.T.Helper()
	return Decode[struct{ URL string }](c.UploadImage(image.NewGray(image.Rect(0, 0, 8, 6)))).URL
}

// ListMediaFiles returns the paths of the stored renditions.
func (e *Environment) ListMediaFiles() []string {
	e.T.Helper()
	filePaths, err := filepath.Glob(filepath.Join(e.Options.Settings.MediaDirectory, "*", "*"))
	require.NoError(e.T, err)
	return filePaths
}
