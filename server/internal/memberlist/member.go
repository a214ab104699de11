// Package memberlist imports and exports the brewery directory as a spreadsheet.
package memberlist

import (
	"strconv"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
	"brewerycheck.org/server/internal/spreadsheet"
	"brewerycheck.org/server/internal/whitespace"
)

// Member is the part of a brewery that a member list holds. UpsertBreweries reads its JSON.
type Member struct {
	ID          uuid.UUID   `json:"id"`
	Name        string      `json:"name"`
	Address     string      `json:"address"`
	City        string      `json:"city"`
	Zip         string      `json:"zip"`
	Lat         float64     `json:"lat"`
	Lng         float64     `json:"lng"`
	Region      string      `json:"region,omitempty"`
	TimeZone    string      `json:"timeZone,omitempty"`
	Hours       weeklyHours `json:"hours,omitempty"`
	Description string      `json:"description"`
	Phone       string      `json:"phone,omitempty"`
	WebsiteURL  string      `json:"websiteUrl,omitempty"`
	IsMember    bool        `json:"isMember"`
	Archived    bool        `json:"archived"`

	isPinCorrected bool
}

// exportHeader names the cells of formatCells.
var exportHeader = []string{
	"id", "Name", "Address", "City", "ZIP", "Latitude", "Longitude", "Region", "Time zone", "Phone", "Website", "Description",
	"Member", "Archived", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday",
}

// FormatRows returns a member list that imports back unchanged.
func FormatRows(breweries []sqlcgen.Brewery) [][]string {
	rows := [][]string{exportHeader}
	for _, brewery := range breweries {
		rows = append(rows, toMember(brewery).formatCells())
	}
	return rows
}

func toMember(brewery sqlcgen.Brewery) Member {
	return Member{
		ID:             brewery.ID,
		Name:           brewery.Name,
		Address:        brewery.Address,
		City:           brewery.City,
		Zip:            brewery.Zip,
		Lat:            brewery.Lat,
		Lng:            brewery.Lng,
		Region:         string(brewery.Region),
		TimeZone:       brewery.TimeZone,
		Hours:          decodeHours(brewery.Hours),
		Description:    brewery.Description,
		Phone:          optional.GetOr(brewery.Phone, ""),
		WebsiteURL:     optional.GetOr(brewery.WebsiteURL, ""),
		IsMember:       brewery.IsMember,
		Archived:       brewery.Archived,
		isPinCorrected: brewery.IsPinCorrected,
	}
}

func (m Member) formatCells() []string {
	yesOrNo := map[bool]string{true: "Yes", false: "No"}
	cells := []string{
		m.ID.String(), m.Name, m.Address, m.City, m.Zip,
		strconv.FormatFloat(m.Lat, 'f', -1, 64), strconv.FormatFloat(m.Lng, 'f', -1, 64),
		m.Region, m.TimeZone, m.Phone, m.WebsiteURL, m.Description, yesOrNo[m.IsMember], yesOrNo[m.Archived],
	}
	for _, weekday := range weekdays {
		cells = append(cells, m.Hours.formatDay(weekday))
	}
	return cells
}

// Change is one column in which a row differs from the directory.
type Change struct {
	Column   string
	OldValue string
	NewValue string
}

// listChanges ignores the differences in white space that reading a cell makes.
func listChanges(existing, updated Member) []Change {
	var changes []Change
	oldCells, newCells := existing.formatCells(), updated.formatCells()
	for index, column := range exportHeader {
		if oldCells[index] != newCells[index] && whitespace.Collapse(spreadsheet.CleanCell(oldCells[index])) != whitespace.Collapse(newCells[index]) {
			changes = append(changes, Change{Column: column, OldValue: oldCells[index], NewValue: newCells[index]})
		}
	}
	return changes
}
