package dataset

import (
	"bytes"
	"image"
	"image/jpeg"
	"slices"
)

// rotationSegment is EXIF data with orientation 6, which a phone writes for an upright photo.
const rotationSegment = "\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

// EncodePhoto returns a textured JPEG that needs rotating, in a phone camera's color format.
func EncodePhoto(width, height int) []byte {
	photo := image.NewYCbCr(image.Rect(0, 0, width, height), image.YCbCrSubsampleRatio420)
	for index := range photo.Y {
		photo.Y[index] = uint8(index%width/7 + index/width/5)
	}
	var content bytes.Buffer
	// Writing to a bytes.Buffer cannot fail.
	_ = jpeg.Encode(&content, photo, nil)
	return slices.Insert(content.Bytes(), 2, []byte(rotationSegment)...)
}
