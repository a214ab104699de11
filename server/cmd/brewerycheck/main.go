// Command brewerycheck runs and administers the Brewery Check server.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"brewerycheck.org/server/internal/config"
	"brewerycheck.org/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	exitStatus := executeCommand(ctx, newRootCommand())
	stop()
	os.Exit(exitStatus)
}

func executeCommand(ctx context.Context, command *cobra.Command) (exitStatus int) {
	if err := command.ExecuteContext(ctx); err != nil {
		fmt.Fprintln(command.ErrOrStderr(), "brewerycheck:", err)
		return 1
	}
	return 0
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:           "brewerycheck",
		Short:         "The Brewery Check server. Settings come from environment variables.",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	command.AddCommand(newServeCommand(), newMigrateCommand(), newCreateAdminCommand(), newImportBreweriesCommand(), newAuditPointsCommand())
	return command
}

// openDatabase is for the subcommands that need only DATABASE_URL.
func openDatabase(ctx context.Context) (*database.DB, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings.DatabaseURL)
}
