// Package dataset builds synthetic data of any size, and a valid request for every operation on it.
// The contract tests, the benchmark and the fault drill share it.
package dataset

import (
	"context"
	"crypto/md5"
	_ "embed"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"
)

//go:embed seed.sql
var seedSQL string

// Size describes a dataset. A visitor has 15 check-ins on average.
type Size struct {
	BreweryCount int
	UserCount    int
	// CollectorCount is the number of users, from index 0, who have up to 200 stamps.
	CollectorCount int
}

// Dataset is a seeded database.
type Dataset struct {
	Size
	Pool *pgxpool.Pool
	// Password is every user's.
	Password     string
	passwordHash string
	jwtSecret    []byte
	nextIndex    int
}

// Seed fills an empty, migrated database.
func Seed(ctx context.Context, pool *pgxpool.Pool, size Size, jwtSecret string, bcryptCost int) (*Dataset, error) {
	password := uuid.NewString()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcryptCost)
	if err != nil {
		return nil, err
	}
	d := &Dataset{Size: size, Pool: pool, Password: password, passwordHash: string(passwordHash), jwtSecret: []byte(jwtSecret)}
	if _, err := pool.Exec(ctx, d.ExpandSQL(seedSQL)); err != nil {
		return nil, fmt.Errorf("run seed.sql: %w", err)
	}
	return d, nil
}

// ExpandSQL replaces the dataset's placeholders, such as {userCount}.
func (d *Dataset) ExpandSQL(template string) string {
	return strings.NewReplacer(
		"{breweryCount}", strconv.Itoa(d.BreweryCount),
		"{userCount}", strconv.Itoa(d.UserCount),
		"{collectorCount}", strconv.Itoa(d.CollectorCount),
		"{visitorCount}", strconv.Itoa(d.UserCount-d.CollectorCount),
		"{passwordHash}", d.passwordHash,
	).Replace(template)
}

// ReserveIndexes returns the first of callCount unused call indexes. A call's index selects its
// visitor, a brewery that they have not stamped, and its new IDs.
func (d *Dataset) ReserveIndexes(callCount int) int {
	d.nextIndex += callCount
	return d.nextIndex - callCount
}

// BuildID mirrors the SQL function dataset_id.
func BuildID(kind string, index int) uuid.UUID {
	return md5.Sum([]byte(kind + strconv.Itoa(index)))
}
