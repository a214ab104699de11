// Package countercode issues the codes that staff confirm at the counter.
package countercode

import (
	"context"
	"fmt"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/shortcode"
)

const codeLength = 6

// IssueCode reserves a random code that no deal use or prize order has had.
func IssueCode(ctx context.Context, tx *database.Tx) (string, error) {
	for {
		code := shortcode.Generate(codeLength)
		rowCount, err := tx.ReserveCounterCode(ctx, code)
		if err != nil {
			return "", fmt.Errorf("reserve counter code: %w", err)
		}
		if rowCount == 1 {
			return code, nil
		}
	}
}
