package main

import (
	"bufio"
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/clock"
)

func newCreateAdminCommand() *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   "create-admin --email ADDRESS",
		Short: "Create or promote an admin, with the password from standard input",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runCreateAdmin(command, email) },
	}
	command.Flags().StringVar(&email, "email", "", "the admin's email address")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	return command
}

func runCreateAdmin(command *cobra.Command, email string) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer db.Close()

	input := bufio.NewScanner(command.InOrStdin())
	if !input.Scan() {
		return errors.New("standard input holds no password")
	}
	accounts := account.Service{DB: db, Clock: clock.System{}, BcryptCost: account.ProductionBcryptCost}
	admin, err := accounts.CreateAdmin(command.Context(), email, input.Text())
	if err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "%s is an admin.\n", admin.Email)
	return nil
}
