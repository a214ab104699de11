package memberlist

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/spreadsheet"
	"brewerycheck.org/server/internal/whitespace"
)

// minPinMoveMeters ignores the digits that a spreadsheet program rounds away.
const minPinMoveMeters = 1

// planner decides the outcome of each row, in file order.
type planner struct {
	columnCount    int
	columns        columnIndexes
	directory      directoryIndex
	rowNumbersByID map[uuid.UUID]int
	// mentionedIDs also holds the breweries whose rows were skipped.
	mentionedIDs map[uuid.UUID]bool
}

func (p *planner) planRow(row spreadsheet.Row) RowResult {
	values := p.columns.getValues(row.Cells)
	if address := whitespace.Collapse(values["address"] + " " + values["address2"] + " " + values["address3"]); address != "" {
		values["address"] = address
	}
	existing, isExisting := p.directory.findMember(values)
	p.mentionedIDs[existing.ID] = true

	result := RowResult{RowNumber: row.Number, Name: fmt.Sprintf("%.*s", maxNameLength, whitespace.Collapse(values["name"])), Outcome: OutcomeSkipped}
	if result.SkipReason = p.findSkipReason(row, values, existing); result.SkipReason != "" {
		return result
	}
	if isExisting {
		planUpdate(&result, values, existing)
	} else {
		p.planInsert(&result, values)
	}
	if result.Outcome != OutcomeSkipped {
		p.rowNumbersByID[result.Member.ID] = row.Number
		p.directory.addMember(result.Member)
	}
	return result
}

func (p *planner) findSkipReason(row spreadsheet.Row, values map[string]string, existing Member) string {
	statuses := strings.Fields(strings.ToLower(values["type"] + " " + values["status"]))
	switch {
	case len(row.Cells) > p.columnCount && strings.Join(row.Cells[p.columnCount:], "") != "":
		return "More cells than the header has. Look for a comma outside quotes"
	case slices.Contains(headerSpellings["name"], normalizeText(values["name"])) && isHeader(row.Cells):
		return "Repeats the header"
	case slices.Contains(statuses, "planning"):
		return "Still in planning"
	case slices.Contains(statuses, "closed"):
		return "Listed as closed"
	case !slices.Contains([]string{"", "tx", "tex", "texas"}, normalizeText(values["state"])):
		return fmt.Sprintf("The state is %s, not Texas", quoteCell(values["state"]))
	case p.rowNumbersByID[existing.ID] != 0:
		return fmt.Sprintf("Same brewery as row %d", p.rowNumbersByID[existing.ID])
	}
	return ""
}

func (p *planner) planInsert(result *RowResult, values map[string]string) {
	// Keeping the file's ID lets a later import find the brewery after a rename.
	member := Member{ID: cmp.Or(parseID(values), uuid.New()), IsMember: true}
	reader := rowReader{values: values}
	reader.applyCells(&member)
	result.Warnings = reader.warnings
	result.SimilarName = p.directory.findSimilarName(member)

	position, positionProblem := parsePosition(values)
	switch {
	case member.Name == "":
		result.SkipReason = "No name"
	case position == geo.Point{}:
		result.SkipReason = cmp.Or(positionProblem, "No coordinates")
		result.NeedsPin = true
	case member.City == "":
		result.SkipReason = "No city"
	default:
		member.Lat, member.Lng = position.Lat, position.Lng
		member.Region = cmp.Or(member.Region, geo.GetDefaultRegion(position))
		member.TimeZone = cmp.Or(member.TimeZone, geo.GetDefaultTimeZone(position))
		result.Outcome = OutcomeNew
	}
	result.Member = member
}

func planUpdate(result *RowResult, values map[string]string, existing Member) {
	member := existing
	reader := rowReader{values: values}
	if warning := updatePin(&member, values); warning != "" {
		reader.warnings = append(reader.warnings, warning)
	}
	reader.applyCells(&member)

	result.Name = member.Name
	result.Member = member
	result.Warnings = reader.warnings
	result.Changes = listChanges(existing, member)
	result.Outcome = OutcomeUnchanged
	if len(result.Changes) > 0 {
		result.Outcome = OutcomeChanged
	}
}

// updatePin returns a warning when it does not use the row's coordinates.
func updatePin(member *Member, values map[string]string) (warning string) {
	oldPosition := geo.Point{Lat: member.Lat, Lng: member.Lng}
	position, problem := parsePosition(values)
	switch {
	case problem != "":
		return problem + ", so the pin stays where it is"
	case position == geo.Point{} || geo.ComputeDistanceMeters(oldPosition, position) < minPinMoveMeters:
		return ""
	case member.isPinCorrected:
		return "An admin corrected this pin, so it stays where it is"
	}
	member.Lat, member.Lng = position.Lat, position.Lng
	member.Region = geo.ResolveRegion(member.Region, oldPosition, position)
	member.TimeZone = geo.ResolveTimeZone(member.TimeZone, oldPosition, position)
	return ""
}
