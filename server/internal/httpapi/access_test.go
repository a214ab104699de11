package httpapi_test

import (
	"bytes"
	"log/slog"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/dev/dataset"
	"brewerycheck.org/server/internal/app"
)

var publicOperationIDs = []string{
	"getLiveness", "probeReachability", "getReadiness", "register", "logIn", "refreshSession", "logOut",
	"requestPasswordReset", "confirmPasswordReset", "getPrivacyNotice", "getMedia", "createSupportRequest",
}

// getExpectedAccess states the policy by path, independently of the document's security and x-roles.
func getExpectedAccess(operation dataset.Operation, role string) string {
	isForStaff := strings.HasPrefix(operation.Path, "/confirm") || (strings.HasPrefix(operation.Path, "/staff/") && operation.Path != "/staff/join")
	switch {
	case slices.Contains(publicOperationIDs, operation.OperationID):
		return "admitted"
	case role == "signedOut":
		return "invalid_access_token"
	case strings.HasPrefix(operation.Path, "/admin/") && role != "admin", isForStaff && role != "staff":
		return "forbidden"
	default:
		return "admitted"
	}
}

func getAccess(response *apptest.Response) string {
	if outcome := response.GetOutcome(); outcome == "invalid_access_token" || outcome == "forbidden" || response.Status >= 500 {
		return outcome
	}
	return "admitted"
}

func TestEveryOperation_AdmitsExactlyItsRoles(t *testing.T) {
	fixture := startContractFixture(t)
	for _, operation := range fixture.operations {
		for role, client := range map[string]*apptest.Client{
			"signedOut": fixture.NewSignedOutClient(),
			"visitor":   fixture.CreateVisitor(),
			"staff":     fixture.CreateStaff(dataset.BuildID("brewery", 0)),
			"admin":     fixture.CreateAdmin(),
		} {
			request := fixture.buildRequest(operation)
			delete(request.Headers, "Authorization")

			response := client.SendRequest(request.Method, request.Path, request.Headers, request.Body)

			assert.Equal(t, getExpectedAccess(operation, role), getAccess(response), "%s as %s", operation.OperationID, role)
		}
	}
}

func TestEveryOperation_AcceptsItsSample(t *testing.T) {
	fixture := startContractFixture(t)
	for _, operation := range fixture.operations {
		response := fixture.sendRequest(fixture.buildRequest(operation))

		assert.Equal(t, "ok", response.GetOutcome(), "%s: %s", operation.OperationID, response.Body)
	}
}

func TestEveryOperation_LogsItsRequestIDAndLatencyButNoSecret(t *testing.T) {
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { logFile.Close() })
	fixture := startContractFixture(t, func(options *app.Options) { options.Logger = slog.New(slog.NewJSONHandler(logFile, nil)) })
	secretPattern := regexp.MustCompile(`(?i)"\w*(?:password|token|code|lat|lng|email)": "?([^",]{6,})`)
	var secrets []string
	for _, operation := range fixture.operations {
		request := fixture.buildRequest(operation)
		fixture.sendRequest(request)
		secrets = append(secrets, strings.TrimPrefix(request.Headers["Authorization"], "Bearer "))
		for _, match := range secretPattern.FindAllSubmatch(request.Body, -1) {
			secrets = append(secrets, string(match[1]))
		}
	}

	log, err := os.ReadFile(logFile.Name())

	require.NoError(t, err)
	assert.Regexp(t, `"request_id":"\w+","method":"POST","route":"/checkins","status":201,"latency_ms":\d`, string(log))
	for _, secret := range secrets {
		assert.False(t, bytes.Contains(log, []byte(secret)), "the log holds %s", secret)
	}
}
