package httpapi

import (
	"context"
	"fmt"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/apperror"
)

func (s *server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness204Response{}, nil
}

func (s *server) ProbeReachability(context.Context, api.ProbeReachabilityRequestObject) (api.ProbeReachabilityResponseObject, error) {
	return api.ProbeReachability204Response{}, nil
}

func (s *server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := s.DB.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: ping PostgreSQL: %w", apperror.ErrUnavailable, err)
	}
	return api.GetReadiness204Response{}, nil
}
