package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/shortcode"
)

// staffCodeLength gives 79 bits of entropy.
const staffCodeLength = 16

var (
	ErrUnknownStaffCode = apperror.New(apperror.KindRefused, "unknown_staff_code", "That code doesn’t match a brewery. Check it with your manager")
	errAlreadyAdmin     = apperror.New(apperror.KindConflict, "already_admin", "You’re an admin, so you don’t need a staff code")
)

// ReplaceStaffCode issues a code for the brewery and invalidates its previous one.
func (s *Service) ReplaceStaffCode(ctx context.Context, breweryID uuid.UUID) error {
	err := s.DB.SaveStaffCode(ctx, sqlcgen.SaveStaffCodeParams{BreweryID: breweryID, Code: shortcode.Generate(staffCodeLength)})
	if database.IsConstraintViolation(err, "staff_codes_brewery_id_fkey") {
		return apperror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("save staff code of brewery_id=%s: %w", breweryID, err)
	}
	return nil
}

// JoinStaff makes the user staff of the active brewery that has typedCode. It never demotes an admin.
func (s *Service) JoinStaff(ctx context.Context, userID uuid.UUID, typedCode string) (sqlcgen.User, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.User, error) {
		user, err := tx.LockUser(ctx, userID)
		if err != nil {
			return user, err
		}
		if user.Role == sqlcgen.UserRoleAdmin {
			return user, errAlreadyAdmin
		}
		breweryID, err := tx.GetActiveBreweryIDByStaffCode(ctx, shortcode.Normalize(typedCode))
		if database.IsNoRows(err) {
			return user, ErrUnknownStaffCode
		}
		if err != nil {
			return user, fmt.Errorf("find brewery by staff code: %w", err)
		}
		user, err = tx.SetUserRole(ctx, sqlcgen.SetUserRoleParams{ID: userID, Role: sqlcgen.UserRoleStaff, StaffBreweryID: &breweryID})
		if err != nil {
			return user, fmt.Errorf("make user_id=%s staff: %w", userID, err)
		}
		return user, nil
	})
}
