package demo

import "context"

func (s *seeder) seedEvents(_ context.Context) error {
	return nil
}
