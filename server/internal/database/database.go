// Package database owns the PostgreSQL pool, transactions and migrations.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"brewerycheck.org/server/internal/database/sqlcgen"
)

const (
	defaultMaxConnections = 20
	connectTimeout        = 5 * time.Second
)

// DB runs the generated queries outside a transaction.
type DB struct {
	*sqlcgen.Queries
	Pool *pgxpool.Pool
}

// Open connects to a migrated database. The URL's pool_max_conns parameter overrides the pool size.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConnections
	}
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	poolConfig.AfterConnect = registerTypes

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := checkSchemaVersion(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return &DB{Queries: sqlcgen.New(pool), Pool: pool}, nil
}

// Close waits for the acquired connections and closes the pool.
func (db *DB) Close() {
	db.Pool.Close()
}
