package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"brewerycheck.org/server/internal/config"
	"brewerycheck.org/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending schema migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase()
			if err != nil {
				return err
			}
			if err := database.Migrate(settings.DatabaseURL); err != nil {
				return err
			}
			fmt.Fprintln(command.OutOrStdout(), "The schema is current.")
			return nil
		},
	}
}
