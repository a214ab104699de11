package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
)

const privateMetadata = "GPS 30.2626N 97.7276W"

func encodeImage(t *testing.T, bitmap image.Image, format imaging.Format) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, bitmap, format))
	return content.Bytes()
}

// createUprightImage returns a white 80×40 image whose top left quadrant is black.
func createUprightImage() image.Image {
	return imaging.Paste(imaging.New(80, 40, color.White), imaging.New(40, 20, color.Black), image.Point{})
}

// encodeJPEGWithExif adds an APP1 segment that holds orientation and privateMetadata.
func encodeJPEGWithExif(t *testing.T, bitmap image.Image, orientation byte) []byte {
	t.Helper()
	tiffHeader := []byte{'M', 'M', 0, 42, 0, 0, 0, 8}
	orientationDirectory := []byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
	payload := slices.Concat([]byte("Exif\x00\x00"), tiffHeader, orientationDirectory, []byte(privateMetadata))
	segmentHeader := []byte{0xFF, 0xE1, 0, byte(len(payload) + 2)}
	content := encodeImage(t, bitmap, imaging.JPEG)
	return slices.Concat(content[:2], segmentHeader, payload, content[2:])
}

// encodePNGHeader returns a PNG that declares its dimensions and has no pixel data.
func encodePNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = binary.BigEndian.AppendUint32(chunk, height)
	chunk = append(chunk, 8, 0, 0, 0, 0)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...)
}

// encodePaddedJPEG returns a valid JPEG followed by zeros, byteCount long in all.
func encodePaddedJPEG(t *testing.T, byteCount int) []byte {
	t.Helper()
	content := make([]byte, byteCount)
	copy(content, encodeImage(t, createUprightImage(), imaging.JPEG))
	return content
}

func decodeURL(upload *apptest.Response) string {
	return apptest.Decode[struct{ URL string }](upload).URL
}

func downloadImage(t *testing.T, client *apptest.Client, imageURL string) image.Image {
	t.Helper()
	bitmap, err := jpeg.Decode(bytes.NewReader(client.Get(imageURL).Body))
	require.NoError(t, err)
	return bitmap
}

func isDark(bitmap image.Image, x, y int) bool {
	red, _, _, _ := bitmap.At(x, y).RGBA()
	return red < 0x8000
}
