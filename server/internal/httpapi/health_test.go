package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/dev/apptest"
)

func TestGetReadiness_FailsWithoutPostgreSQLWhileLivenessPasses(t *testing.T) {
	env := apptest.Start(t)

	env.App.DB.Close()

	assert.Equal(t, "service_unavailable", env.NewSignedOutClient().Get("/readyz").GetOutcome())
	assert.Equal(t, "ok", env.NewSignedOutClient().Get("/healthz").GetOutcome())
}

func TestProbeReachability_AnswersHeadWith204(t *testing.T) {
	env := apptest.Start(t)

	assert.Equal(t, http.StatusNoContent, env.NewSignedOutClient().SendJSON(http.MethodHead, "/healthz", nil).Status)
}
