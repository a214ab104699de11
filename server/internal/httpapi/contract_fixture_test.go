package httpapi_test

import (
	"net/netip"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"brewerycheck.org/server/dev/apptest"
	"brewerycheck.org/server/dev/dataset"
	"brewerycheck.org/server/internal/app"
)

// contractFixture can make a valid call of every operation in the OpenAPI document.
type contractFixture struct {
	*apptest.Environment
	data       *dataset.Dataset
	operations []dataset.Operation
}

func startContractFixture(t *testing.T, overrides ...func(*app.Options)) contractFixture {
	env := apptest.Start(t, append(overrides, func(options *app.Options) {
		options.Settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	})...)
	env.Clock.Set(time.Now())
	size := dataset.Size{BreweryCount: 100, UserCount: 210, CollectorCount: 10}
	data, err := dataset.Seed(t.Context(), env.App.DB.Pool, size, env.Options.Settings.JWTSecret, bcrypt.MinCost)
	require.NoError(t, err)
	operations, err := dataset.ListOperations()
	require.NoError(t, err)
	for index, operation := range operations {
		if operation.OperationID == "getMedia" {
			operations[index].PathValue = path.Base(env.CreateVisitor().UploadPhoto())
		}
	}
	return contractFixture{Environment: env, data: data, operations: operations}
}

func (f contractFixture) buildRequest(operation dataset.Operation) dataset.Request {
	requests, err := f.data.BuildRequests(f.T.Context(), operation, 1)
	require.NoError(f.T, err)
	return requests[0]
}

func (f contractFixture) sendRequest(request dataset.Request) *apptest.Response {
	return f.NewSignedOutClient().SendRequest(request.Method, request.Path, request.Headers, request.Body)
}
