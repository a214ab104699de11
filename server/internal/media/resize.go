package media

import (
	"context"
	"image"
	"image/color"
	"io"
	"runtime/debug"
	"time"

	"github.com/disintegration/imaging"

	"brewerycheck.org/server/internal/apperror"
)

const (
	maxPixelCount  = 50_000_000
	fullSidePixels = 2048
	// smallSidePixels fills a list thumbnail on a 3x screen.
	smallSidePixels = 480

	// maxConcurrentPixels bounds the memory of concurrent decodes: one image of the largest size,
	// or four from a 12-megapixel camera.
	maxConcurrentPixels = 64_000_000
	// minPixelCost limits the number of small decodes that compete with requests for the CPU.
	minPixelCost             = 16_000_000
	largePixelCount          = 24_000_000
	defaultDecodeWaitTimeout = 8 * time.Second
	decodeRetryDelay         = 10 * time.Second
)

var (
	errUnsupportedImage = apperror.New(apperror.KindRefused, "unsupported_image", "Choose a JPEG or PNG photo")
	errDamagedImage     = errUnsupportedImage.WithMessage("That photo is damaged. Choose another one")
	errTooManyPixels    = errFileTooLarge.WithMessage("Choose a photo of 50 megapixels or less")
	errDecodersBusy     = errStorageUnavailable.WithMessage("Lots of photos are arriving. Try again in a moment").WithRetryAfter(decodeRetryDelay)
)

// createRenditions returns upright, opaque bitmaps. Encoding them anew drops all metadata.
func (s *Service) createRenditions(ctx context.Context, file io.ReaderAt) (map[Rendition]image.Image, error) {
	pixelCount, err := readPixelCount(io.NewSectionReader(file, 0, maxUploadBytes))
	if err != nil {
		return nil, err
	}

	waitContext, cancel := context.WithTimeout(ctx, s.decodeWaitTimeout)
	defer cancel()
	pixelCost := max(pixelCount, minPixelCost)
	if s.pixelBudget.Acquire(waitContext, pixelCost) != nil {
		return nil, errDecodersBusy
	}
	defer s.pixelBudget.Release(pixelCost)
	if pixelCount > largePixelCount {
		// Frees this image's bitmaps before the next large decode allocates its own.
		defer debug.FreeOSMemory()
	}

	original, err := imaging.Decode(io.NewSectionReader(file, 0, maxUploadBytes), imaging.AutoOrientation(true))
	if err != nil {
		return nil, errDamagedImage
	}
	full := imaging.Fit(original, fullSidePixels, fullSidePixels, imaging.CatmullRom)
	if !full.Opaque() {
		background := imaging.New(full.Bounds().Dx(), full.Bounds().Dy(), color.White)
		full = imaging.Overlay(background, full, image.Point{}, 1)
	}
	small := imaging.Fit(full, smallSidePixels, smallSidePixels, imaging.CatmullRom)
	return map[Rendition]image.Image{RenditionFull: full, RenditionSmall: small}, nil
}

// readPixelCount checks the header, so that no other format and no oversized image is decoded.
func readPixelCount(file io.Reader) (int64, error) {
	header, format, err := image.DecodeConfig(file)
	if format != "jpeg" && format != "png" {
		return 0, errUnsupportedImage
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return 0, errDamagedImage
	}
	if pixelCount > maxPixelCount {
		return 0, errTooManyPixels
	}
	return pixelCount, nil
}
