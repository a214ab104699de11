package brewery

import (
	"cmp"
	"strings"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
	"brewerycheck.org/server/internal/optional"
)

// Changes keeps each nil field as it is. An empty Phone, WebsiteURL or PhotoURL removes the value.
type Changes struct {
	Name     *string
	Address  *string
	City     *string
	Zip      *string
	Lat      *float64
	Lng      *float64
	Region   *sqlcgen.Region
	TimeZone *string
	// Hours points to the hours column's new value: WeeklyHours as JSON, or nil for unknown hours.
	Hours       *[]byte
	Description *string
	Phone       *string
	WebsiteURL  *string
	PhotoURL    *string
	IsMember    *bool
	Archived    *bool
}

// mergeChanges returns every column except photo_media_id, which needs a transaction.
func mergeChanges(current sqlcgen.Brewery, changes Changes) (sqlcgen.SaveBreweryParams, error) {
	current = movePin(current, geo.Point{Lat: optional.GetOr(changes.Lat, current.Lat), Lng: optional.GetOr(changes.Lng, current.Lng)})
	merged := sqlcgen.SaveBreweryParams{
		ID:             current.ID,
		Name:           strings.TrimSpace(optional.GetOr(changes.Name, current.Name)),
		Address:        strings.TrimSpace(optional.GetOr(changes.Address, current.Address)),
		City:           strings.TrimSpace(optional.GetOr(changes.City, current.City)),
		Zip:            optional.GetOr(changes.Zip, current.Zip),
		Lat:            current.Lat,
		Lng:            current.Lng,
		IsPinCorrected: current.IsPinCorrected,
		Region:         optional.GetOr(changes.Region, current.Region),
		TimeZone:       optional.GetOr(changes.TimeZone, current.TimeZone),
		Hours:          optional.GetOr(changes.Hours, current.Hours),
		Description:    strings.TrimSpace(optional.GetOr(changes.Description, current.Description)),
		Phone:          optional.TrimText(cmp.Or(changes.Phone, current.Phone)),
		WebsiteURL:     optional.TrimText(cmp.Or(changes.WebsiteURL, current.WebsiteURL)),
		IsMember:       optional.GetOr(changes.IsMember, current.IsMember),
		Archived:       optional.GetOr(changes.Archived, current.Archived),
	}
	if merged.Name == "" {
		return merged, apperror.NewFieldError("name", "Enter the brewery’s name")
	}
	if merged.City == "" {
		return merged, apperror.NewFieldError("city", "Enter the city")
	}
	return merged, nil
}

func movePin(brewery sqlcgen.Brewery, pin geo.Point) sqlcgen.Brewery {
	previousPin := geo.Point{Lat: brewery.Lat, Lng: brewery.Lng}
	if pin == previousPin {
		return brewery
	}
	brewery.Lat, brewery.Lng = pin.Lat, pin.Lng
	brewery.IsPinCorrected = true
	brewery.Region = sqlcgen.Region(geo.ResolveRegion(string(brewery.Region), previousPin, pin))
	brewery.TimeZone = geo.ResolveTimeZone(brewery.TimeZone, previousPin, pin)
	return brewery
}
