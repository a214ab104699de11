package httpapi

import (
	"context"
	"io"
	"net/http"
	"os"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	filePart, err := openFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	mediaID, err := s.Media.StoreUpload(ctx, getCaller(ctx).UserID, filePart)
	if err != nil {
		return nil, err
	}
	return api.UploadMedia201JSONResponse{URL: *s.Media.BuildURL(&mediaID)}, nil
}

func (s *server) GetMedia(_ context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	rendition := media.Rendition(optional.GetOr(request.Params.Size, api.GetMediaParamsSizeFull))
	file, err := s.Media.OpenFile(request.ID, rendition)
	if err != nil {
		return nil, err
	}
	return mediaFileResponse{file: file}, nil
}

type mediaFileResponse struct {
	file *os.File
}

func (response mediaFileResponse) VisitGetMediaResponse(w http.ResponseWriter) error {
	defer response.file.Close()
	w.Header().Set("Content-Type", "image/jpeg")
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	_, err := io.Copy(w, response.file)
	return err
}
