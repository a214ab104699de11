package media_test

import (
	"image"
	"net/http"
	"os"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/internal/media"
)

func TestUploadMedia_RotatesEveryOrientationUpright(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()
	sensorTransforms := map[byte]func(image.Image) *image.NRGBA{
		1: imaging.Clone, 2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
		5: imaging.Transpose, 6: imaging.Rotate90, 7: imaging.Transverse, 8: imaging.Rotate270,
	}

	for orientation, transform := range sensorTransforms {
		content := encodeJPEGWithExif(t, transform(createUprightImage()), orientation)
		stored := downloadImage(t, visitor, decodeURL(visitor.UploadFile("/media", "photo.jpg", content)))

		darkQuadrants := []bool{isDark(stored, 20, 10), isDark(stored, 60, 10), isDark(stored, 20, 30), isDark(stored, 60, 30)}
		assert.Equal(t, image.Pt(80, 40), stored.Bounds().Size(), "orientation=%d", orientation)
		assert.Equal(t, []bool{true, false, false, false}, darkQuadrants, "orientation=%d", orientation)
	}
}

func TestUploadMedia_StripsMetadata(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	stored := visitor.Get(decodeURL(visitor.UploadFile("/media", "photo.jpg", encodeJPEGWithExif(t, createUprightImage(), 1))))

	stored.RequireSuccess()
	assert.NotContains(t, string(stored.Body), "Exif")
	assert.NotContains(t, string(stored.Body), privateMetadata)
}

func TestUploadMedia_NeverEnlarges(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	imageURL := decodeURL(visitor.UploadImage(image.NewGray(image.Rect(0, 0, 300, 200))))

	assert.Equal(t, image.Pt(300, 200), downloadImage(t, visitor, imageURL).Bounds().Size())
	assert.Equal(t, image.Pt(300, 200), downloadImage(t, visitor, imageURL+"?size=small").Bounds().Size())
}

func TestUploadMedia_ReducesTheLongerSideTo2048Pixels(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	imageURL := decodeURL(visitor.UploadImage(image.NewGray(image.Rect(0, 0, 200, 4096))))

	assert.Equal(t, image.Pt(100, 2048), downloadImage(t, visitor, imageURL).Bounds().Size())
}

func TestGetMedia_ServesASmallRendition(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	imageURL := decodeURL(visitor.UploadImage(image.NewGray(image.Rect(0, 0, 960, 240))))

	assert.Equal(t, image.Pt(480, 120), downloadImage(t, visitor, imageURL+"?size=small").Bounds().Size())
}

func TestUploadMedia_FlattensTransparencyOntoWhite(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	imageURL := decodeURL(visitor.UploadImage(image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.False(t, isDark(downloadImage(t, visitor, imageURL), 4, 4))
}

func TestUploadMedia_LimitsTheFileTo10MiB(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	assert.Equal(t, "ok", visitor.UploadFile("/media", "photo.jpg", encodePaddedJPEG(t, 10_485_760)).GetOutcome())
	assert.Equal(t, "image_too_large", visitor.UploadFile("/media", "photo.jpg", encodePaddedJPEG(t, 10_485_761)).GetOutcome())
}

func TestUploadMedia_LimitsTheHeaderTo50Megapixels(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	atLimit := visitor.UploadFile("/media", "photo.png", encodePNGHeader(10_000, 5_000))
	aboveLimit := visitor.UploadFile("/media", "photo.png", encodePNGHeader(10_000, 5_001))

	// Only the first file reaches the decoder, which finds no pixels.
	assert.Equal(t, "That photo is damaged. Choose another one", atLimit.DecodeError().Message)
	assert.Equal(t, "Choose a photo of 50 megapixels or less", aboveLimit.DecodeError().Message)
}

func TestUploadMedia_RefusesOtherFormatsWhateverTheFileName(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	contentByFormat := map[string][]byte{
		"gif":   encodeImage(t, createUprightImage(), imaging.GIF),
		"bmp":   encodeImage(t, createUprightImage(), imaging.BMP),
		"tiff":  encodeImage(t, createUprightImage(), imaging.TIFF),
		"text":  []byte("not a photo"),
		"empty": {},
	}

	for format, content := range contentByFormat {
		assert.Equal(t, "unsupported_image", visitor.UploadFile("/media", "photo.jpg", content).GetOutcome(), "format=%s", format)
	}
	assert.Empty(t, env.ListMediaFiles())
}

func TestUploadMedia_AsksForARetryWhileDecodersAreBusy(t *testing.T) {
	env := apptest.Start(t)
	env.App.Media.ExhaustPixelBudget()

	response := env.CreateVisitor().UploadImage(createUprightImage())

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Equal(t, "10", response.Header.Get("Retry-After"))
}

// replaceMediaDirectoryWithFile denies access also to root, which permission bits do not.
func replaceMediaDirectoryWithFile(env *apptest.Environment) {
	mediaDirectory := env.Options.Settings.MediaDirectory
	require.NoError(env.T, os.RemoveAll(mediaDirectory))
	require.NoError(env.T, os.WriteFile(mediaDirectory, nil, 0o600))
}

func TestOpenFile_ReportsAFailureWithoutTheSecretID(t *testing.T) {
	env := apptest.Start(t)
	replaceMediaDirectoryWithFile(env)
	mediaID := uuid.New()

	_, err := env.App.Media.OpenFile(mediaID, media.RenditionFull)

	require.ErrorContains(t, err, "MEDIA_DIRECTORY")
	assert.NotContains(t, err.Error(), mediaID.String())
}

func TestUploadMedia_AsksForARetryWhenTheDirectoryIsUnwritable(t *testing.T) {
	env := apptest.Start(t)
	replaceMediaDirectoryWithFile(env)

	response := env.CreateVisitor().UploadImage(createUprightImage())

	assert.Equal(t, "media_unavailable", response.GetOutcome())
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestGetMedia_IsPrivatelyCached(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()

	assert.Equal(t, "private, max-age=31536000, immutable", visitor.Get(visitor.UploadPhoto()).Header.Get("Cache-Control"))
}

func TestGetMedia_RevealsNothingWithoutTheID(t *testing.T) {
	visitor := apptest.Start(t).CreateVisitor()
	visitor.UploadPhoto()

	assert.Equal(t, "not_found", visitor.Get("/media/").GetOutcome())
	assert.Equal(t, "not_found", visitor.Get("/media/"+uuid.NewString()).GetOutcome())
}
