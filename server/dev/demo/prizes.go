package demo

import "context"

func (s *seeder) seedPrizes(_ context.Context) error {
	return nil
}
