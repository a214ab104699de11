package demo

import "context"

// visitorSavedBreweryIndexes are indexes into namedBreweries.
var visitorSavedBreweryIndexes = []int{1, 3, 4, 9}

func (s *seeder) seedSavedBreweries(ctx context.Context) error {
	for _, index := range visitorSavedBreweryIndexes {
		if err := s.app.Breweries.AddSavedBrewery(ctx, s.accounts["visitor"].ID, s.breweries[index].ID); err != nil {
			return err
		}
	}
	return nil
}
