package demo

import "context"

func (s *seeder) seedStampReviews(_ context.Context) error {
	return nil
}
