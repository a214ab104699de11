package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/trail"
)

type demoTrail struct {
	name        string
	description string
	// stops holds brewery names, or city names, which select the first brewery there.
	stops       []string
	isPublished bool
}

var visitorTrails = []demoTrail{
	{name: "East Side Saturday", stops: []string{"Grackle & Grain", "Low Water Barrel House", "Moontower Aleworks", "Cedar Fever Beer Co."}},
	{name: "Marfa road trip", stops: []string{"Dripping Springs", "Fredericksburg", "San Angelo", "Midland", "Alpine", "Marfa"}},
}

var featuredTrails = []demoTrail{
	{
		name:        "Hill Country Loop",
		description: "Limestone towns, spring-fed rivers and shady beer gardens. Take a long weekend, and stay the night in Fredericksburg.",
		stops:       []string{"Low Water Barrel House", "Marble Falls", "Fredericksburg", "Kerrville", "Boerne", "New Braunfels", "Wimberley"},
		isPublished: true,
	},
	{
		name:        "Gulf Coast Run",
		description: "From the bayous of Houston to the bay at Corpus Christi, with oysters and sea air in between.",
		stops:       []string{"Houston", "Galveston", "Victoria", "Rockport", "Corpus Christi"},
		isPublished: true,
	},
	{
		name:        "North Texas Squares",
		description: "Courthouse squares and stockyards, each with a taproom a short walk away.",
		stops:       []string{"Granbury", "Fort Worth", "Grapevine", "Denton", "McKinney", "Sherman"},
		isPublished: true,
	},
	{
		name:        "Piney Woods Ramble",
		description: "Tall pines, red dirt and the oldest town in Texas.",
		stops:       []string{"Tyler", "Longview", "Nacogdoches", "Lufkin"},
	},
}

func (s *seeder) seedTrails(ctx context.Context) error {
	if err := s.createTrails(ctx, trail.NewUserOwner(s.accounts["visitor"].ID), visitorTrails); err != nil {
		return err
	}
	return s.createTrails(ctx, trail.Association, featuredTrails)
}

// createTrails dates the trails so that the app lists them in the order of definitions.
func (s *seeder) createTrails(ctx context.Context, owner trail.Owner, definitions []demoTrail) error {
	for index, definition := range definitions {
		breweryIDs, err := s.findStopBreweryIDs(definition.stops)
		if err != nil {
			return err
		}
		s.clock.Set(s.now.Add(-time.Duration(index+1) * day))
		_, err = s.app.Trails.CreateTrail(ctx, owner, deriveID(definition.name), trail.Changes{
			Name: &definition.name, Description: &definition.description, BreweryIDs: &breweryIDs, IsPublished: &definition.isPublished,
		})
		if err != nil {
			return fmt.Errorf("create trail name=%q: %w", definition.name, err)
		}
	}
	return nil
}

func (s *seeder) findStopBreweryIDs(stops []string) ([]uuid.UUID, error) {
	var breweryIDs []uuid.UUID
	for _, stop := range stops {
		index := slices.IndexFunc(s.breweries, func(brewery sqlcgen.Brewery) bool { return brewery.Name == stop || brewery.City == stop })
		if index < 0 {
			return nil, fmt.Errorf("no brewery has name or city=%q", stop)
		}
		breweryIDs = append(breweryIDs, s.breweries[index].ID)
	}
	return breweryIDs, nil
}
