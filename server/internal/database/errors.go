package database

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNoRows reports whether a :one query found no row.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// IsConstraintViolation reports whether err is a violation of the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.ConstraintName == constraintName
}

// TranslateViolation returns the entry of errorsByConstraint that err violates, or else err.
func TranslateViolation(err error, errorsByConstraint map[string]error) error {
	for constraintName, translatedError := range errorsByConstraint {
		if IsConstraintViolation(err, constraintName) {
			return translatedError
		}
	}
	return err
}

// IsTransient reports whether the operation can succeed on a retry: the connection failed or timed
// out, PostgreSQL is restarting or overloaded, or it aborted the transaction.
func IsTransient(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		code := postgresError.Code
		return pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) ||
			pgerrcode.IsInsufficientResources(code) || pgerrcode.IsTransactionRollback(code)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled)
}
