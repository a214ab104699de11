package trail

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
)

// Owner is a user or the association. An operation finds only the trails of its Owner.
type Owner struct {
	userID *uuid.UUID
}

// Association owns the featured trails.
var Association = Owner{}

// NewUserOwner returns the Owner of a user's trails.
func NewUserOwner(userID uuid.UUID) Owner {
	return Owner{userID: &userID}
}

// beginChange serializes the changes to owner's trails, and has the apps that show them refetch
// after the commit.
func (s *Service) beginChange(ctx context.Context, tx *database.Tx, owner Owner) error {
	if owner == Association {
		tx.AfterCommit(func() { s.Realtime.InvalidateForAll("featuredTrails") })
		return tx.LockFeaturedTrails(ctx)
	}
	tx.AfterCommit(func() { s.Realtime.InvalidateForUser(*owner.userID, "trails") })
	_, err := tx.LockUser(ctx, *owner.userID)
	return err
}
