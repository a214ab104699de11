package prize

import (
	"regexp"
	"strings"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/whitespace"
)

const zipLength = 5

var (
	nonDigitPattern       = regexp.MustCompile(`[^0-9]`)
	stateSeparatorPattern = regexp.MustCompile(`[\s\p{Z}.,]`)
)

// Address is a US postal address. Its JSON form is the API's ShippingAddress schema.
type Address struct {
	Line1 string `json:"line1"`
	Line2 string `json:"line2,omitempty"`
	City  string `json:"city"`
	State string `json:"state"`
	Zip   string `json:"zip"`
}

// normalizeAddress expects a Zip that matches the API's pattern.
func normalizeAddress(typed Address) (Address, error) {
	address := Address{
		Line1: whitespace.Collapse(typed.Line1),
		Line2: whitespace.Collapse(typed.Line2),
		City:  whitespace.Collapse(typed.City),
		State: findStateCode(typed.State),
		Zip:   formatZip(typed.Zip),
	}
	switch {
	case address.Line1 == "":
		return address, apperror.NewFieldError("shippingAddress.line1", "Enter a street address")
	case address.City == "":
		return address, apperror.NewFieldError("shippingAddress.city", "Enter a city")
	case address.State == "":
		return address, apperror.NewFieldError("shippingAddress.state", "Enter a US state, like TX or Texas")
	}
	return address, nil
}

func formatZip(typedZip string) string {
	digits := nonDigitPattern.ReplaceAllString(typedZip, "")
	if len(digits) <= zipLength {
		return digits
	}
	return digits[:zipLength] + "-" + digits[zipLength:]
}

// findStateCode ignores case, spaces, periods and commas. It returns "" for an unknown state.
func findStateCode(typedState string) string {
	key := buildStateKey(typedState)
	for code, name := range stateNamesByCode {
		if key == code || key == buildStateKey(name) {
			return code
		}
	}
	return stateCodesByAlias[key]
}

func buildStateKey(state string) string {
	return strings.ToUpper(stateSeparatorPattern.ReplaceAllString(state, ""))
}

var stateCodesByAlias = map[string]string{"TEX": "TX", "WASHINGTONDC": "DC", "USVIRGINISLANDS": "VI"}

var stateNamesByCode = map[string]string{
	"AL": "Alabama", "AK": "Alaska", "AZ": "Arizona", "AR": "Arkansas", "CA": "California",
	"CO": "Colorado", "CT": "Connecticut", "DE": "Delaware", "FL": "Florida", "GA": "Georgia",
	"HI": "Hawaii", "ID": "Idaho", "IL": "Illinois", "IN": "Indiana", "IA": "Iowa",
	"KS": "Kansas", "KY": "Kentucky", "LA": "Louisiana", "ME": "Maine", "MD": "Maryland",
	"MA": "Massachusetts", "MI": "Michigan", "MN": "Minnesota", "MS": "Mississippi", "MO": "Missouri",
	"MT": "Montana", "NE": "Nebraska", "NV": "Nevada", "NH": "New Hampshire", "NJ": "New Jersey",
	"NM": "New Mexico", "NY": "New York", "NC": "North Carolina", "ND": "North Dakota", "OH": "Ohio",
	"OK": "Oklahoma", "OR": "Oregon", "PA": "Pennsylvania", "RI": "Rhode Island", "SC": "South Carolina",
	"SD": "South Dakota", "TN": "Tennessee", "TX": "Texas", "UT": "Utah", "VT": "Vermont",
	"VA": "Virginia", "WA": "Washington", "WV": "West Virginia", "WI": "Wisconsin", "WY": "Wyoming",

	"DC": "District of Columbia", "AS": "American Samoa", "GU": "Guam", "MP": "Northern Mariana Islands",
	"PR": "Puerto Rico", "VI": "Virgin Islands",
	"AA": "Armed Forces Americas", "AE": "Armed Forces Europe", "AP": "Armed Forces Pacific",
}
