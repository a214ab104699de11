package httpapi

import "github.com/go-chi/chi/v5"

// registerPages adds the HTML pages, which are outside the OpenAPI contract.
func (s *server) registerPages(_ chi.Router) {}
