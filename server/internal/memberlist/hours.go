package memberlist

import (
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"
)

const maxRangesPerDay = 4

// weekdays are the keys of the WeeklyHours schema.
var weekdays = []string{"mon", "tue", "wed", "thu", "fri", "sat", "sun"}

var (
	rangeListSeparator = regexp.MustCompile(`[,;\n]`)
	rangeSeparator     = regexp.MustCompile(`[-–—]|to`)
	timeSpellings      = strings.NewReplacer(" ", "", "\u202f", "", ".", "", "noon", "12pm", "midnight", "12am", "24:00", "00:00")
)

type hoursRange struct {
	Open  string `json:"open"`
	Close string `json:"close"`
}

// weeklyHours is empty when the hours are unknown.
type weeklyHours map[string][]hoursRange

func decodeHours(column []byte) weeklyHours {
	var hours weeklyHours
	if json.Unmarshal(column, &hours) != nil {
		return nil
	}
	return hours
}

// parseDailyHours reads "Closed", "11:00-14:00, 17:00-22:00" or "4 pm to midnight".
func parseDailyHours(text string) (ranges []hoursRange, isValid bool) {
	text = timeSpellings.Replace(strings.ToLower(text))
	if text == "closed" {
		return []hoursRange{}, true
	}
	for _, rangeText := range rangeListSeparator.Split(text, -1) {
		times := rangeSeparator.Split(rangeText, -1)
		for index := range times {
			times[index] = parseTimeOfDay(times[index])
		}
		if len(times) != 2 || slices.Contains(times, "") {
			return nil, false
		}
		ranges = append(ranges, hoursRange{Open: times[0], Close: times[1]})
	}
	return ranges, len(ranges) <= maxRangesPerDay
}

// parseTimeOfDay returns HH:MM, or "" for text such as "4:00" that could be morning or afternoon.
func parseTimeOfDay(text string) string {
	layouts := []string{"3:04pm", "3pm"}
	if len(text) == len("15:04") {
		layouts = append(layouts, "15:04")
	}
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			return parsed.Format("15:04")
		}
	}
	return ""
}

// formatDay returns "" when the hours are unknown.
func (hours weeklyHours) formatDay(weekday string) string {
	if len(hours) == 0 {
		return ""
	}
	if len(hours[weekday]) == 0 {
		return "Closed"
	}
	var rangeTexts []string
	for _, dailyRange := range hours[weekday] {
		rangeTexts = append(rangeTexts, fmt.Sprintf("%s-%s", dailyRange.Open, dailyRange.Close))
	}
	return strings.Join(rangeTexts, ", ")
}
