package main

import (
	"fmt"

	"github.com/spf13/cobra"
)

func newAuditPointsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "audit-points",
		Short: "Check every balance, lifetime total and leaderboard score against the ledger",
		Args:  cobra.NoArgs,
		RunE:  runAuditPoints,
	}
}

func runAuditPoints(command *cobra.Command, _ []string) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer db.Close()

	mismatches, err := db.ListPointsMismatches(command.Context())
	if err != nil {
		return fmt.Errorf("compare totals with the ledger: %w", err)
	}
	for _, mismatch := range mismatches {
		fmt.Fprintf(command.OutOrStdout(), "user_id=%s field=%s stored=%q expected=%q\n",
			mismatch.UserID, mismatch.Field, mismatch.StoredValue, mismatch.ExpectedValue)
	}
	if len(mismatches) > 0 {
		return fmt.Errorf("audit failed: mismatch_count=%d", len(mismatches))
	}
	fmt.Fprintln(command.OutOrStdout(), "Every balance, lifetime total and score matches the ledger.")
	return nil
}
