package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
)

var errLastAdmin = apperror.New(apperror.KindConflict, "last_admin", "This is the only admin. Make someone else an admin first")

// RequireAnotherAdmin refuses when userID is the only admin. Call it after tx.LockUser and before a
// demotion or deletion. Its lock lasts until tx ends, so two admins cannot both leave at once.
func RequireAnotherAdmin(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := tx.LockAdminRemoval(ctx); err != nil {
		return fmt.Errorf("lock admin removal: %w", err)
	}
	isOnlyAdmin, err := tx.IsOnlyAdmin(ctx, userID)
	if err != nil {
		return fmt.Errorf("find an admin other than user_id=%s: %w", userID, err)
	}
	if isOnlyAdmin {
		return errLastAdmin
	}
	return nil
}
