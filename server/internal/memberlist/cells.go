package memberlist

import (
	"fmt"
	"maps"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/whitespace"
)

// The limits of the breweries table, in code points.
const (
	maxNameLength        = 120
	maxAddressLength     = 200
	maxCityLength        = 80
	maxDescriptionLength = 2000
	maxPhoneLength       = 40
	maxWebsiteLength     = 500
)

var (
	zipPattern = regexp.MustCompile(`^(\d{5})[-– ]*(\d{4})?(\.0+)?$`)
	// phonePattern rejects 5.13E+09, which is how a spreadsheet abbreviates a number.
	phonePattern   = regexp.MustCompile(`^\+?[\d\s().\-–/]{7,}(\s*(?i:x|ext)\.?\s*\d+)?$`)
	websitePattern = regexp.MustCompile(`^(?i:https?)://[^\s/?#@]+\.[^\s/?#@]+([/?#]\S*)?$`)

	booleansBySpelling = map[string]bool{"yes": true, "y": true, "true": true, "1": true, "x": true, "no": false, "n": false, "false": false, "0": false}
	zonesBySpelling    = map[string]string{
		"americachicago": "America/Chicago", "central": "America/Chicago", "ct": "America/Chicago", "cst": "America/Chicago",
		"americadenver": "America/Denver", "mountain": "America/Denver", "mt": "America/Denver", "mst": "America/Denver",
	}
)

// rowReader copies a row's values to a Member. A blank or unusable cell changes nothing.
type rowReader struct {
	values   map[string]string
	warnings []string
}

func (r *rowReader) applyCells(member *Member) {
	applyCell(r, "name", "The name is too long", &member.Name, parseLine(maxNameLength))
	applyCell(r, "address", "The address is too long", &member.Address, parseLine(maxAddressLength))
	applyCell(r, "city", "The city is too long", &member.City, parseLine(maxCityLength))
	applyCell(r, "zip", "The ZIP isn’t five digits", &member.Zip, parseZip)
	applyCell(r, "phone", "The phone isn’t a phone number", &member.Phone, parsePhone)
	applyCell(r, "website", "The website isn’t a web link", &member.WebsiteURL, parseWebsite)
	applyCell(r, "description", "The description is too long", &member.Description, parseDescription)
	applyCell(r, "region", "The region isn’t one of the eight", &member.Region, parseRegion)
	applyCell(r, "timeZone", "The time zone isn’t Central or Mountain", &member.TimeZone, parseSpelling(zonesBySpelling))
	applyCell(r, "member", "Member isn’t Yes or No", &member.IsMember, parseSpelling(booleansBySpelling))
	applyCell(r, "archived", "Archived isn’t Yes or No", &member.Archived, parseSpelling(booleansBySpelling))
	r.applyHours(member)
}

// applyHours takes all of the row's days or none, so that an unusable day never reads as closed.
func (r *rowReader) applyHours(member *Member) {
	hours := weeklyHours{}
	maps.Copy(hours, member.Hours)
	for _, weekday := range weekdays {
		text, hasValue := r.values[weekday]
		if !hasValue {
			continue
		}
		ranges, isValid := parseDailyHours(text)
		if !isValid {
			r.addWarning("The hours aren’t like 4pm-10pm or Closed", text)
			return
		}
		hours[weekday] = ranges
	}
	member.Hours = hours
}

func (r *rowReader) addWarning(problem, text string) {
	r.warnings = append(r.warnings, fmt.Sprintf("%s, so %s was left out", problem, quoteCell(text)))
}

func applyCell[Value any](r *rowReader, column, problem string, target *Value, parse func(string) (Value, bool)) {
	text, hasValue := r.values[column]
	// The admin's form accepts some text that parse does not, and an export must import back.
	if !hasValue || any(*target) == any(text) {
		return
	}
	if value, isValid := parse(text); isValid {
		*target = value
	} else {
		r.addWarning(problem, text)
	}
}

func parseLine(maxLength int) func(string) (string, bool) {
	return func(text string) (string, bool) {
		line := whitespace.Collapse(text)
		return line, utf8.RuneCountInString(line) <= maxLength
	}
}

func parseSpelling[Value any](valuesBySpelling map[string]Value) func(string) (Value, bool) {
	return func(text string) (Value, bool) {
		value, isKnown := valuesBySpelling[normalizeText(text)]
		return value, isKnown
	}
}

func parseDescription(text string) (string, bool) {
	return text, utf8.RuneCountInString(text) <= maxDescriptionLength
}

func parseZip(text string) (string, bool) {
	match := zipPattern.FindStringSubmatch(norm.NFKC.String(text))
	if match == nil {
		return "", false
	}
	return match[1], true
}

func parsePhone(text string) (string, bool) {
	phone := strings.TrimSuffix(norm.NFKC.String(text), ".0")
	return phone, len(phone) <= maxPhoneLength && phonePattern.MatchString(phone)
}

func parseWebsite(text string) (string, bool) {
	if !strings.Contains(text, ":") {
		text = "https://" + text
	}
	return text, len(text) <= maxWebsiteLength && websitePattern.MatchString(text)
}

func parseRegion(text string) (string, bool) {
	for _, region := range sqlcgen.AllRegionValues() {
		if strings.EqualFold(text, string(region)) || strings.EqualFold(text+" Texas", string(region)) {
			return string(region), true
		}
	}
	return "", false
}
