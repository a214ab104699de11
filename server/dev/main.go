// Command dev runs the server with fakes, demo data and control routes.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"golang.org/x/crypto/bcrypt"

	"brewerycheck.org/server/dev/demo"
	"brewerycheck.org/server/dev/fakes"
	"brewerycheck.org/server/internal/app"
	"brewerycheck.org/server/internal/config"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/brewery_check_dev"
	jwtSecret          = "development-only-secret-0123456789"
)

var (
	accountsPath  = flag.String("accounts", "../dev/accounts.json", "path of the test logins")
	port          = flag.String("port", "8080", "loopback port, unless LISTEN_ADDRESS is set")
	shouldReset   = flag.Bool("reset", false, "drop the database first")
	isPrepareOnly = flag.Bool("prepare-only", false, "create and migrate the database, and exit")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("LISTEN_ADDRESS"), "127.0.0.1:"+*port))
	if err != nil {
		return err
	}
	defer listener.Close()

	devDatabase, err := parseDevDatabase(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return err
	}
	if err := devDatabase.prepareSchema(ctx, *shouldReset); err != nil || *isPrepareOnly {
		return err
	}
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		if redisURL, err = startInProcessRedis(); err != nil {
			return err
		}
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	devControls := controls{clock: fakes.NewRunningClock(), mail: &fakes.Mail{Output: os.Stdout}, push: &fakes.Push{}}
	application, err := app.Start(ctx, app.Options{
		Settings: config.Server{
			Database:       config.Database{DatabaseURL: devDatabase.url},
			RedisURL:       redisURL,
			JWTSecret:      jwtSecret,
			PublicURL:      cmp.Or(os.Getenv("PUBLIC_URL"), "http://localhost:"+*port),
			MediaDirectory: cmp.Or(os.Getenv("MEDIA_DIRECTORY"), filepath.Join(".data", devDatabase.name)),
		},
		Logger:     logger,
		Clock:      devControls.clock,
		Mail:       devControls.mail,
		WrapPush:   devControls.push.Wrap,
		BcryptCost: bcrypt.MinCost,
	})
	if err != nil {
		return err
	}
	defer application.Close()

	// Ctrl-C waits for the seeding, because a partly seeded database would never be completed.
	if err := demo.SeedIfEmpty(context.WithoutCancel(ctx), application, devControls.clock, *accountsPath); err != nil {
		return errors.Join(err, errors.New("seeding failed; start again with -reset"))
	}
	fmt.Println("API ready at", application.PublicURL)
	return app.ServeHTTP(ctx, listener, devControls.wrapHandler(application.Handler), logger)
}

// startInProcessRedis returns the URL of a miniredis that runs until the process exits.
func startInProcessRedis() (string, error) {
	redisServer, err := miniredis.Run()
	if err != nil {
		return "", fmt.Errorf("start miniredis: %w", err)
	}
	go func() {
		// miniredis expires keys only when its clock is advanced.
		for range time.Tick(time.Second) {
			redisServer.FastForward(time.Second)
		}
	}()
	return "redis://" + redisServer.Addr(), nil
}
