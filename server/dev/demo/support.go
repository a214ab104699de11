package demo

import "context"

func (s *seeder) seedSupportRequests(_ context.Context) error {
	return nil
}
