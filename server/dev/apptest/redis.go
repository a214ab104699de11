package apptest

import (
	"testing"

	"github.com/alicebob/miniredis/v2"

	"brewerycheck.org/server/internal/app"
)

// StartDuringRedisOutage starts a server whose Redis refuses every command until restoreRedis is called.
func StartDuringRedisOutage(t *testing.T) (env *Environment, restoreRedis func()) {
	t.Helper()
	redis := miniredis.RunT(t)
	env = Start(t, func(options *app.Options) { options.Settings.RedisURL = "redis://" + redis.Addr() })
	redis.SetError("ERR simulated outage")
	return env, func() { redis.SetError("") }
}
