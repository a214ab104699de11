package main

import (
	"context"
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"brewerycheck.org/server/internal/database"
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
	return auditPoints(command.Context(), db, command.OutOrStdout())
}

// auditPoints writes one line per mismatch and returns an error when there is any.
func auditPoints(ctx context.Context, db *database.DB, output io.Writer) error {
	mismatches, err := db.ListPointsMismatches(ctx)
	if err != nil {
		return fmt.Errorf("compare totals with the ledger: %w", err)
	}
	for _, mismatch := range mismatches {
		fmt.Fprintf(output, "user_id=%s field=%s stored=%q expected=%q\n",
			mismatch.UserID, mismatch.Field, mismatch.StoredValue, mismatch.ExpectedValue)
	}
	if len(mismatches) > 0 {
		return fmt.Errorf("audit failed: mismatch_count=%d", len(mismatches))
	}
	fmt.Fprintln(output, "Every balance, lifetime total and score matches the ledger.")
	return nil
}
