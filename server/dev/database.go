package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"brewerycheck.org/server/internal/database"
)

type devDatabase struct {
	url    string
	name   string
	config *pgx.ConnConfig
}

func parseDevDatabase(databaseURL string) (devDatabase, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return devDatabase{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.ConnectTimeout = 5 * time.Second
	return devDatabase{url: databaseURL, name: poolConfig.ConnConfig.Database, config: poolConfig.ConnConfig}, nil
}

// prepareSchema creates the database if it is missing and migrates it.
func (d devDatabase) prepareSchema(ctx context.Context, shouldDrop bool) error {
	maintenanceConfig := d.config.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return d.describeConnectError(err)
	}
	defer connection.Close(ctx)

	quotedName := pgx.Identifier{d.name}.Sanitize()
	if shouldDrop {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", d.name, err)
		}
	}
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM pg_database WHERE datname = $1)", d.name).Scan(&exists); err != nil {
		return fmt.Errorf("find database %s: %w", d.name, err)
	}
	if !exists {
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+quotedName); err != nil {
			return fmt.Errorf("create database %s: %w", d.name, err)
		}
	}
	return database.Migrate(d.url)
}

// describeConnectError returns one line that names the cause and the remedy.
func (d devDatabase) describeConnectError(err error) error {
	address := fmt.Sprintf("%s:%d", d.config.Host, d.config.Port)
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError && pgerrcode.IsInvalidAuthorizationSpecification(postgresError.Code) {
		return fmt.Errorf("PostgreSQL at %s refused the login (%s): set DATABASE_URL=postgres://USER:PASSWORD@%s/%s", address, postgresError.Message, address, d.name)
	}
	return fmt.Errorf("PostgreSQL is not reachable at %s: start it, or set DATABASE_URL to its address", address)
}
