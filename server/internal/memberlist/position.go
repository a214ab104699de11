package memberlist

import (
	"fmt"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"

	"brewerycheck.org/server/internal/geo"
)

var coordinateSpellings = strings.NewReplacer(",", ".", "−", "-", "–", "-", "°", "", " ", "")

// parsePosition returns a position in Texas, or a message on why the cells do not give one. Both
// results are zero when the cells are blank.
func parsePosition(values map[string]string) (position geo.Point, problem string) {
	latText, lngText := values["lat"], values["lng"]
	if latText == "" && lngText == "" {
		latText, lngText, _ = strings.Cut(values["coordinates"], ",")
	}
	if latText == "" && lngText == "" {
		return geo.Point{}, ""
	}

	lat, latError := parseCoordinate(latText)
	lng, lngError := parseCoordinate(lngText)
	switch {
	case latError != nil || lngError != nil:
		problem = "aren’t decimal degrees, like 30.26 and -97.74"
	case geo.IsInTexas(geo.Point{Lat: lat, Lng: lng}):
		return geo.Point{Lat: lat, Lng: lng}, ""
	case geo.IsInTexas(geo.Point{Lat: lng, Lng: lat}):
		problem = "look swapped"
	case geo.IsInTexas(geo.Point{Lat: lat, Lng: -lng}):
		problem = "are outside Texas: the longitude needs a minus sign"
	default:
		problem = "are outside Texas"
	}
	return geo.Point{}, fmt.Sprintf("Latitude %s and longitude %s %s", quoteCell(latText), quoteCell(lngText), problem)
}

// parseCoordinate reads "-97.74", "-97,74", "97.74° W" and the accounting forms "(97.74)" and "97.74-".
func parseCoordinate(text string) (float64, error) {
	text = coordinateSpellings.Replace(strings.ToUpper(norm.NFKC.String(text)))
	if strings.HasSuffix(text, "W") || strings.HasSuffix(text, ")") || strings.HasSuffix(text, "-") {
		text = "-" + strings.Trim(text, "-W()")
	}
	return strconv.ParseFloat(strings.TrimSuffix(text, "N"), 64)
}

// quoteCell shortens a cell for a message.
func quoteCell(text string) string {
	return fmt.Sprintf("“%.60s”", text)
}
