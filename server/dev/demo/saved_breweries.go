package demo

import "context"

func (s *seeder) seedSavedBreweries(_ context.Context) error {
	return nil
}
