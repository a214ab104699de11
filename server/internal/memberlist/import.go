package memberlist

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/spreadsheet"
)

// Outcome is what an import does with one row.
type Outcome string

const (
	OutcomeNew       Outcome = "new"
	OutcomeChanged   Outcome = "changed"
	OutcomeUnchanged Outcome = "unchanged"
	OutcomeSkipped   Outcome = "skipped"
)

// RowResult reports on one row of the file.
type RowResult struct {
	RowNumber  int
	Name       string
	Outcome    Outcome
	SkipReason string
	// NeedsPin marks a skipped row whose Member can fill in the brewery form.
	NeedsPin bool
	// SimilarName names a brewery that a new row probably duplicates.
	SimilarName string
	Warnings    []string
	Changes     []Change
	Member      Member
}

// Report has a result for every non-empty row.
type Report struct {
	Rows           []RowResult
	IgnoredColumns []string
	// MissingMembers are the active members without a row. The import leaves them as they are.
	MissingMembers []Member
}

// CountRows returns the number of rows with the outcome.
func (r Report) CountRows(outcome Outcome) int {
	rowCount := 0
	for _, row := range r.Rows {
		if row.Outcome == outcome {
			rowCount++
		}
	}
	return rowCount
}

// ImportFile applies a CSV or .xlsx member list in one transaction. A dry run only reports.
func ImportFile(ctx context.Context, db *database.DB, file io.Reader, isDryRun bool) (Report, error) {
	table, err := spreadsheet.ReadTable(file, isHeader)
	if errors.Is(err, spreadsheet.ErrNoHeader) {
		return Report{}, spreadsheet.ErrNoHeader.WithMessage("We couldn’t find the header row. Use a CSV or .xlsx file with columns such as Name, Address, City, Latitude and Longitude")
	}
	if err != nil {
		return Report{}, err
	}
	return database.QueryInTransaction(ctx, db, func(tx *database.Tx) (Report, error) {
		// No other writer changes a brewery between the plan and the write.
		if err := tx.LockDirectory(ctx); err != nil {
			return Report{}, fmt.Errorf("lock directory: %w", err)
		}
		breweries, err := tx.ListAllBreweries(ctx)
		if err != nil {
			return Report{}, fmt.Errorf("list breweries: %w", err)
		}
		report, err := buildReport(table, breweries)
		if err != nil || isDryRun {
			return report, err
		}
		return report, writeMembers(ctx, tx, report)
	})
}

func buildReport(table spreadsheet.Table, breweries []sqlcgen.Brewery) (Report, error) {
	rowPlanner := planner{
		columnCount:    len(table.Header),
		columns:        findColumns(table.Header),
		directory:      newDirectoryIndex(),
		rowNumbersByID: map[uuid.UUID]int{},
		mentionedIDs:   map[uuid.UUID]bool{},
	}
	ignoredColumns, err := listIgnoredColumns(table.Header, rowPlanner.columns)
	if err != nil {
		return Report{}, err
	}
	members := make([]Member, len(breweries))
	for index, brewery := range breweries {
		members[index] = toMember(brewery)
		rowPlanner.directory.addMember(members[index])
	}

	report := Report{IgnoredColumns: ignoredColumns}
	for _, row := range table.Rows {
		report.Rows = append(report.Rows, rowPlanner.planRow(row))
	}
	for _, member := range members {
		if member.IsMember && !member.Archived && !rowPlanner.mentionedIDs[member.ID] {
			report.MissingMembers = append(report.MissingMembers, member)
		}
	}
	return report, nil
}

func writeMembers(ctx context.Context, tx *database.Tx, report Report) error {
	var members []Member
	for _, row := range report.Rows {
		if row.Outcome == OutcomeNew || row.Outcome == OutcomeChanged {
			members = append(members, row.Member)
		}
	}
	if len(members) == 0 {
		return nil
	}
	membersJSON, err := json.Marshal(members)
	if err != nil {
		return fmt.Errorf("encode members: %w", err)
	}
	if err := tx.UpsertBreweries(ctx, membersJSON); err != nil {
		return fmt.Errorf("write brewery_count=%d: %w", len(members), err)
	}
	return nil
}
