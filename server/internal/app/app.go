// Package app wires the server for the production and the development entry points.
package app

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/hibiken/asynq"

	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/config"
	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/httpapi"
	"brewerycheck.org/server/internal/jobs"
	"brewerycheck.org/server/internal/mail"
	"brewerycheck.org/server/internal/push"
	"brewerycheck.org/server/internal/realtime"
	"brewerycheck.org/server/internal/worker"
)

const defaultSocketPingInterval = 30 * time.Second

// Options holds the dependencies that an entry point injects.
type Options struct {
	Settings config.Server
	Logger   *slog.Logger
	Clock    clock.Clock
	Mail     mail.Sender
	// WrapPush, if set, puts a push.Service in front of the real one.
	WrapPush func(next push.Service) push.Service
	// BcryptCost and SocketPingInterval have their production values when zero.
	BcryptCost         int
	SocketPingInterval time.Duration
}

// App is one running server instance.
type App struct {
	httpapi.Dependencies
	Handler http.Handler
	// closers run in reverse order.
	closers []func()
}

// Start connects to PostgreSQL and starts the background work. Redis may be down.
func Start(ctx context.Context, options Options) (*App, error) {
	application := &App{}
	if err := application.start(ctx, options); err != nil {
		application.Close()
		return nil, err
	}
	return application, nil
}

// Close stops the background work and closes the connections.
func (a *App) Close() {
	for index := len(a.closers) - 1; index >= 0; index-- {
		a.closers[index]()
	}
}

func (a *App) start(ctx context.Context, options Options) error {
	redisConnector, err := newRedisConnector(options.Settings.RedisURL)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, options.Settings.DatabaseURL)
	if err != nil {
		return err
	}
	redisClient := redisConnector.createClient()
	a.closers = append(a.closers, db.Close, func() { _ = redisClient.Close() })

	// Deployments with different databases can share one Redis.
	namespace := db.Pool.Config().ConnConfig.Database
	a.Dependencies = httpapi.Dependencies{
		DB:                 db,
		Clock:              options.Clock,
		Logger:             options.Logger,
		Realtime:           realtime.NewHub(redisClient, namespace, options.Logger),
		PublicURL:          strings.TrimRight(options.Settings.PublicURL, "/"),
		TrustedProxies:     options.Settings.TrustedProxies,
		SocketPingInterval: cmp.Or(options.SocketPingInterval, defaultSocketPingInterval),
	}
	a.createServices(options, &jobs.Queue{Client: asynq.NewClientFromRedisClient(redisClient), Name: namespace, Logger: options.Logger})
	if a.Handler, err = httpapi.NewHandler(a.Dependencies); err != nil {
		return err
	}
	a.startHub()
	return a.startWorker(redisConnector, namespace)
}

func (a *App) startHub() {
	hubContext, stopHub := context.WithCancel(context.Background())
	var hub sync.WaitGroup
	hub.Go(func() { a.Realtime.Run(hubContext) })
	a.closers = append(a.closers, hub.Wait, stopHub)
}

func (a *App) startWorker(connector redisConnector, queueName string) error {
	taskWorker := worker.Worker{
		Redis: connector, QueueName: queueName, Logger: a.Logger,
		Accounts: a.Accounts, Deals: a.Deals, Media: a.Media, Support: a.Support,
	}
	stopWorker, err := taskWorker.Start()
	if err != nil {
		return err
	}
	a.closers = append(a.closers, stopWorker)
	return nil
}
