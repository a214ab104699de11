package main

import (
	"fmt"
	"io"
	"os"

	"github.com/spf13/cobra"

	"brewerycheck.org/server/internal/memberlist"
)

func newImportBreweriesCommand() *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import-breweries FILE",
		Short: "Add and update breweries from a CSV or .xlsx member list",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runImportBreweries(command, arguments[0], isDryRun)
		},
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "print the report and change nothing")
	return command
}

func runImportBreweries(command *cobra.Command, filePath string, isDryRun bool) error {
	db, err := openDatabase(command.Context())
	if err != nil {
		return err
	}
	defer db.Close()
	file, err := os.Open(filePath)
	if err != nil {
		return err
	}
	defer file.Close()

	report, err := memberlist.ImportFile(command.Context(), db, file, isDryRun)
	if err != nil {
		return err
	}
	printImportReport(command.OutOrStdout(), report)
	if isDryRun {
		fmt.Fprintln(command.OutOrStdout(), "Dry run: nothing was saved.")
	}
	return nil
}

func printImportReport(output io.Writer, report memberlist.Report) {
	for _, row := range report.Rows {
		printRowResult(output, row)
	}
	for _, member := range report.MissingMembers {
		fmt.Fprintf(output, "not in the file: %s, %s\n", member.Name, member.City)
	}
	for _, column := range report.IgnoredColumns {
		fmt.Fprintf(output, "column not used: %s\n", column)
	}
	fmt.Fprintf(output, "%d new, %d changed, %d unchanged, %d skipped\n",
		report.CountRows(memberlist.OutcomeNew), report.CountRows(memberlist.OutcomeChanged),
		report.CountRows(memberlist.OutcomeUnchanged), report.CountRows(memberlist.OutcomeSkipped))
}

func printRowResult(output io.Writer, row memberlist.RowResult) {
	printLine := func(text string) { fmt.Fprintf(output, "row %d (%s): %s\n", row.RowNumber, row.Name, text) }
	if row.Outcome == memberlist.OutcomeNew {
		printLine("new")
	}
	if row.Outcome == memberlist.OutcomeSkipped {
		printLine("skipped: " + row.SkipReason)
	}
	for _, change := range row.Changes {
		printLine(fmt.Sprintf("%s changes from %q to %q", change.Column, change.OldValue, change.NewValue))
	}
	if row.SimilarName != "" {
		printLine("warning: may duplicate " + row.SimilarName)
	}
	for _, warning := range row.Warnings {
		printLine("warning: " + warning)
	}
}
