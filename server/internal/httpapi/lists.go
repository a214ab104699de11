package httpapi

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
)

const (
	pageSize = 50
	// pageRowLimit is the LIMIT of a paged query. The extra row shows that another page exists.
	pageRowLimit = pageSize + 1
)

// cursor is the sort key of the last row of a page.
type cursor struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// The cursors that precede the first row in each sort order.
var (
	newestFirstStart = cursor{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
	oldestFirstStart = cursor{}
)

// parseCursor returns start when encodedCursor is nil or empty.
func parseCursor(encodedCursor *string, start cursor) (cursor, error) {
	if encodedCursor == nil || *encodedCursor == "" {
		return start, nil
	}
	var parsed cursor
	cursorJSON, err := base64.RawURLEncoding.DecodeString(*encodedCursor)
	if err != nil || json.Unmarshal(cursorJSON, &parsed) != nil {
		return start, apperror.NewFieldError("cursor", "Refresh the list and try again")
	}
	return parsed, nil
}

// splitPage returns one page of rows, which were read with pageRowLimit, and the nextCursor.
func splitPage[Row any](rows []Row, getCursor func(Row) cursor) ([]Row, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	// Marshal cannot fail: validateTimestamp bounds the year.
	cursorJSON, _ := json.Marshal(getCursor(rows[pageSize-1]))
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(cursorJSON))
}

// mapItems converts rows to API items. The result is never nil, so it encodes as an array.
func mapItems[Row, Item any](rows []Row, toItem func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = toItem(row)
	}
	return items
}
