package account

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/points"
)

// neutralDisplayName replaces an offensive name until the user chooses another.
const neutralDisplayName = "Visitor"

var errStaffBreweryRequired = apperror.NewFieldError("staffBreweryId", "Choose the brewery where they work")

// AdminChanges is what an admin can change on any account. A nil field keeps its value.
type AdminChanges struct {
	Role *sqlcgen.UserRole
	// StaffBreweryID is ignored unless the resulting role is staff.
	StaffBreweryID            *uuid.UUID
	IsExcludedFromLeaderboard *bool
	ShouldResetDisplayName    bool
	ShouldResetAvatar         bool
}

// ApplyAdminChanges updates the user in one transaction.
func (s *Service) ApplyAdminChanges(ctx context.Context, userID uuid.UUID, changes AdminChanges) (sqlcgen.User, error) {
	return database.QueryInTransaction(ctx, s.DB, func(tx *database.Tx) (sqlcgen.User, error) {
		user, err := tx.LockUser(ctx, userID)
		if err != nil {
			return user, err
		}
		if err := changeRole(ctx, tx, user, changes); err != nil {
			return user, err
		}
		tx.AfterCommit(func() { s.Realtime.InvalidateForUser(userID, "me", "confirmations", "leaderboard") })
		return s.moderateUser(ctx, tx, user, changes)
	})
}

func changeRole(ctx context.Context, tx *database.Tx, user sqlcgen.User, changes AdminChanges) error {
	params := sqlcgen.SetUserRoleParams{ID: user.ID, Role: optional.GetOr(changes.Role, user.Role)}
	if params.Role == sqlcgen.UserRoleStaff {
		params.StaffBreweryID = cmp.Or(changes.StaffBreweryID, user.StaffBreweryID)
		if params.StaffBreweryID == nil {
			return errStaffBreweryRequired
		}
	}
	if user.Role == sqlcgen.UserRoleAdmin && params.Role != sqlcgen.UserRoleAdmin {
		if err := RequireAnotherAdmin(ctx, tx, user.ID); err != nil {
			return err
		}
	}
	_, err := tx.SetUserRole(ctx, params)
	if database.IsConstraintViolation(err, "users_staff_brewery_id_fkey") {
		return errStaffBreweryRequired
	}
	if err != nil {
		return fmt.Errorf("set role=%s on user_id=%s: %w", params.Role, user.ID, err)
	}
	return nil
}

func (s *Service) moderateUser(ctx context.Context, tx *database.Tx, user sqlcgen.User, changes AdminChanges) (sqlcgen.User, error) {
	params := sqlcgen.ModerateUserParams{
		ID:                        user.ID,
		DisplayName:               user.DisplayName,
		AvatarMediaID:             user.AvatarMediaID,
		IsExcludedFromLeaderboard: optional.GetOr(changes.IsExcludedFromLeaderboard, user.IsExcludedFromLeaderboard),
	}
	if changes.ShouldResetDisplayName {
		params.DisplayName = neutralDisplayName
	}
	if changes.ShouldResetAvatar {
		params.AvatarMediaID = nil
	}
	moderatedUser, err := tx.ModerateUser(ctx, params)
	if err != nil {
		return user, fmt.Errorf("moderate user_id=%s: %w", user.ID, err)
	}
	if err := points.SyncVisibility(ctx, tx, user.ID); err != nil {
		return user, err
	}
	return moderatedUser, s.Media.DeleteUnreferenced(ctx, tx, user.AvatarMediaID)
}
