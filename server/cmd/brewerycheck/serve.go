package main

import (
	"fmt"
	"log/slog"
	"net"
	"runtime/debug"

	"github.com/spf13/cobra"

	"brewerycheck.org/server/internal/app"
	"brewerycheck.org/server/internal/clock"
	"brewerycheck.org/server/internal/config"
	"brewerycheck.org/server/internal/mail"
)

const (
	// The live heap is about 10 MB, so at Go's default of 100 the collector would run constantly.
	garbageCollectionPercent = 300
	// softMemoryLimitBytes keeps that ratio from multiplying the bitmaps of large uploads.
	softMemoryLimitBytes = 512 << 20
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	}
}

func runServe(command *cobra.Command, _ []string) error {
	debug.SetGCPercent(garbageCollectionPercent)
	debug.SetMemoryLimit(softMemoryLimitBytes)
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil))
	app.SetRedisLogger(logger)
	application, err := app.Start(command.Context(), app.Options{Settings: settings, Logger: logger, Clock: clock.System{}, Mail: mailSender})
	if err != nil {
		return err
	}
	defer application.Close()

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return app.ServeHTTP(command.Context(), listener, application.Handler, logger)
}
