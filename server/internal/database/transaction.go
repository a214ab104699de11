package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

// Tx runs the generated queries inside a transaction.
type Tx struct {
	*sqlcgen.Queries
	commitCallbacks []func()
}

// RunInTransaction commits when operation returns nil and rolls back otherwise.
func (db *DB) RunInTransaction(ctx context.Context, operation func(tx *Tx) error) error {
	var tx Tx
	err := pgx.BeginFunc(ctx, db.Pool, func(pgxTx pgx.Tx) error {
		tx.Queries = db.WithTx(pgxTx)
		return operation(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// QueryInTransaction is RunInTransaction for an operation with a result.
func QueryInTransaction[Result any](ctx context.Context, db *DB, operation func(tx *Tx) (Result, error)) (Result, error) {
	var result Result
	err := db.RunInTransaction(ctx, func(tx *Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// AfterCommit defers an effect outside the database (publish, enqueue, file removal) until the
// transaction has committed. A rollback discards it.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// LockUser is the first step of a transaction that changes a user's data. It returns
// apperror.ErrNotFound for a deleted user. The lock order is user, referrer, order, prize.
func (tx *Tx) LockUser(ctx context.Context, userID uuid.UUID) (sqlcgen.User, error) {
	user, err := tx.GetUserForUpdate(ctx, userID)
	if IsNoRows(err) {
		return user, apperror.ErrNotFound.WithMessage("That account no longer exists")
	}
	if err != nil {
		return user, fmt.Errorf("lock user_id=%s: %w", userID, err)
	}
	return user, nil
}
