package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	pgxmigrate "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"brewerycheck.org/server/migrations"
)

// Migrate applies every pending migration to the database at databaseURL.
func Migrate(databaseURL string) error {
	// pgxpool removes the pool_* parameters, which PostgreSQL would reject.
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection := stdlib.OpenDB(*poolConfig.ConnConfig)
	defer connection.Close()

	driver, err := pgxmigrate.WithInstance(connection, &pgxmigrate.Config{})
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	defer migrator.Close()

	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// checkSchemaVersion fails when the database lacks a migration that this binary has.
func checkSchemaVersion(ctx context.Context, pool *pgxpool.Pool) error {
	// Migrations are numbered from 1 without gaps.
	upMigrations, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	var version int
	err = pool.QueryRow(ctx, "SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version)
	if IsTransient(err) {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	if version < len(upMigrations) {
		return fmt.Errorf("schema version is %d, expected %d: run `brewerycheck migrate`", version, len(upMigrations))
	}
	return nil
}
