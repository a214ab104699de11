package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"brewerycheck.org/server/internal/apperror"
)

// openFilePart advances body to the part named "file".
func openFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.NewFieldError("file", "Choose a file")
		}
		if err != nil {
			return nil, fmt.Errorf("%w: %w", apperror.ErrBodyIncomplete, err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}
