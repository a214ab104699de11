// Package demo fills a development database with invented data at real Texas locations.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/dev/fakes"
	"brewerycheck.org/server/internal/app"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

const day = 24 * time.Hour

// seeder holds what the earlier steps created. A step may move clock to create past activity.
type seeder struct {
	app          *app.App
	clock        *fakes.Clock
	random       *rand.Rand
	accountsPath string
	// now is the time of seeding, from which every date is derived.
	now time.Time

	// breweries starts with the entries of namedBreweries, in their order.
	breweries []sqlcgen.Brewery
	// accounts holds the test logins by their key in accounts.json.
	accounts      map[string]sqlcgen.User
	otherVisitors []sqlcgen.User
}

// SeedIfEmpty does nothing when the database has a user or a brewery.
func SeedIfEmpty(ctx context.Context, application *app.App, clock *fakes.Clock, accountsPath string) error {
	var hasData bool
	err := application.DB.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM users) OR EXISTS (SELECT 1 FROM breweries)").Scan(&hasData)
	if err != nil || hasData {
		return err
	}

	s := &seeder{app: application, clock: clock, random: rand.New(rand.NewPCG(1836, 1845)), accountsPath: accountsPath, now: clock.Now()}
	steps := []func(context.Context) error{
		s.seedBreweries,
		s.seedAccounts,
		s.seedCheckIns,
		s.seedSavedBreweries,
		s.seedTrails,
		s.seedEvents,
		s.seedDeals,
		s.seedPrizes,
		s.seedSupportRequests,
		s.seedStampReviews,
		s.markNotificationsRead,
	}
	for index, runStep := range steps {
		if err := runStep(ctx); err != nil {
			return fmt.Errorf("seed step index=%d: %w", index, err)
		}
		clock.Reset()
	}
	return nil
}

// markNotificationsRead keeps the seeded history from raising alerts at the first sign-in.
func (s *seeder) markNotificationsRead(ctx context.Context) error {
	_, err := s.app.DB.Pool.Exec(ctx, "UPDATE notifications SET read_at = created_at")
	return err
}

// deriveID returns the same ID for a name on every seeding, and so the same artwork.
func deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, []byte(name))
}

func pickRandom[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
