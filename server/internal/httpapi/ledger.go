package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

func (s *server) ListLedgerEntries(ctx context.Context, request api.ListLedgerEntriesRequestObject) (api.ListLedgerEntriesResponseObject, error) {
	page, err := s.loadLedgerPage(ctx, getCaller(ctx).UserID, request.Params.Cursor)
	return api.ListLedgerEntries200JSONResponse(page), err
}

// loadLedgerPage reads any user's ledger. The caller has checked who may see it.
func (s *server) loadLedgerPage(ctx context.Context, userID uuid.UUID, encodedCursor *string) (api.LedgerPage, error) {
	start, err := parseCursor(encodedCursor, newestFirstStart)
	if err != nil {
		return api.LedgerPage{}, err
	}
	rows, err := s.DB.ListLedgerEntries(ctx, sqlcgen.ListLedgerEntriesParams{
		UserID: userID, CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit,
	})
	if err != nil {
		return api.LedgerPage{}, err
	}
	rows, nextCursor := splitPage(rows, func(row sqlcgen.ListLedgerEntriesRow) cursor { return cursor{Time: row.CreatedAt, ID: row.ID} })
	return api.LedgerPage{Items: mapItems(rows, toLedgerEntry), NextCursor: nextCursor}, nil
}

func toLedgerEntry(row sqlcgen.ListLedgerEntriesRow) api.LedgerEntry {
	return api.LedgerEntry{
		ID:          row.ID,
		Delta:       row.Delta,
		Reason:      api.LedgerReason(row.Reason),
		SubjectName: optional.TrimText(&row.SubjectName),
		Note:        row.Note,
		CreatedAt:   row.CreatedAt,
	}
}
