package demo

import "context"

func (s *seeder) seedTrails(_ context.Context) error {
	return nil
}
