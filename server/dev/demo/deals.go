package demo

import "context"

func (s *seeder) seedDeals(_ context.Context) error {
	return nil
}
