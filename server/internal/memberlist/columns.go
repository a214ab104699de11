package memberlist

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"brewerycheck.org/server/internal/spreadsheet"
)

// headerSpellings lists each column's accepted headers, normalized, in order of preference.
var headerSpellings = map[string][]string{
	"id":          {"id", "breweryid"},
	"name":        {"breweryname", "brewery", "name", "membername", "businessname", "companyname", "company", "organization", "organizationname"},
	"address":     {"address", "address1", "addressline1", "streetaddress", "streetaddress1", "street", "street1", "physicaladdress", "addr"},
	"address2":    {"address2", "addressline2", "streetaddress2", "street2", "suite"},
	"address3":    {"address3", "addressline3"},
	"city":        {"city", "town", "citytown"},
	"state":       {"state", "stateprovince", "st"},
	"zip":         {"zip", "zipcode", "postalcode", "postcode", "postal", "zippostalcode"},
	"lat":         {"latitude", "lat"},
	"lng":         {"longitude", "lng", "lon", "long"},
	"coordinates": {"coordinates", "latlng", "latlong", "latlon", "gps"},
	"phone":       {"phone", "phonenumber", "telephone", "tel"},
	"website":     {"website", "websiteurl", "url", "web", "homepage"},
	"description": {"description", "about"},
	"type":        {"brewerytype", "type"},
	"status":      {"status"},
	"region":      {"region"},
	"timeZone":    {"timezone"},
	"member":      {"member", "ismember"},
	"archived":    {"archived"},
	"mon":         {"monday", "mon", "mondayhours"},
	"tue":         {"tuesday", "tue", "tues", "tuesdayhours"},
	"wed":         {"wednesday", "wed", "wednesdayhours"},
	"thu":         {"thursday", "thu", "thur", "thurs", "thursdayhours"},
	"fri":         {"friday", "fri", "fridayhours"},
	"sat":         {"saturday", "sat", "saturdayhours"},
	"sun":         {"sunday", "sun", "sundayhours"},
}

// emptyMarkers are what people and programs write in a cell that has no value.
var emptyMarkers = []string{"-", "–", "—", "n/a", "#n/a", "na", "nan", "none", "null"}

// columnIndexes maps a key of headerSpellings to its index in the file.
type columnIndexes map[string]int

func findColumns(header []string) columnIndexes {
	normalizedHeader := make([]string, len(header))
	for index, title := range header {
		normalizedHeader[index] = normalizeText(title)
	}
	columns := columnIndexes{}
	for column, spellings := range headerSpellings {
		for _, spelling := range spellings {
			if index := slices.Index(normalizedHeader, spelling); index >= 0 {
				columns[column] = index
				break
			}
		}
	}
	return columns
}

func isHeader(cells []string) bool {
	columns := findColumns(cells)
	_, hasName := columns["name"]
	return hasName && len(columns) > 1
}

// listIgnoredColumns returns the headers that the import does not read. A repeated header that it
// does read is an error, because either column could be the intended one.
func listIgnoredColumns(header []string, columns columnIndexes) ([]string, error) {
	indexesByTitle := map[string]int{}
	for _, index := range columns {
		indexesByTitle[normalizeText(header[index])] = index
	}
	ignored := []string{}
	for index, title := range header {
		usedIndex, isUsed := indexesByTitle[normalizeText(title)]
		if isUsed && usedIndex != index {
			return nil, spreadsheet.ErrUnreadable.WithMessage(fmt.Sprintf("Two columns are named “%s”. Keep one and try again", title))
		}
		if !isUsed && title != "" {
			ignored = append(ignored, title)
		}
	}
	return ignored, nil
}

// getValues returns the row's values by column. A blank cell has no entry.
func (columns columnIndexes) getValues(cells []string) map[string]string {
	values := map[string]string{}
	for column, index := range columns {
		if index < len(cells) && cells[index] != "" && !slices.Contains(emptyMarkers, strings.ToLower(cells[index])) {
			values[column] = cells[index]
		}
	}
	return values
}

// normalizeText removes case, accents, punctuation and spaces.
func normalizeText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(strings.ReplaceAll(text, "&", "and")))
}
