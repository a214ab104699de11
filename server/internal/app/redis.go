package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// redisConnector implements asynq.RedisConnOpt, so that every client has the same options.
type redisConnector struct {
	options redis.Options
}

func newRedisConnector(redisURL string) (redisConnector, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parse error is dropped because it would print the password.
		return redisConnector{}, errors.New("REDIS_URL is not of the form redis://user:password@host:port/database")
	}
	// A request must not wait long for a Redis that is down.
	options.DialerRetries = 1
	options.ContextTimeoutEnabled = true
	return redisConnector{options: *options}, nil
}

func (c redisConnector) createClient() *redis.Client {
	return redis.NewClient(&c.options)
}

func (c redisConnector) MakeRedisClient() any {
	return c.createClient()
}

// SetRedisLogger replaces go-redis's process-wide logger, which writes plain text. Call it before Start.
func SetRedisLogger(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger: logger})
}

type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}
