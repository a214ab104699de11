package demo

import (
	"context"
	"fmt"
	"slices"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/geo"
)

// staffBreweryIndex is the brewery of the staff login.
const staffBreweryIndex = 1

// namedBreweries have fixed positions, which the preview's controls and the end-to-end tests use.
var namedBreweries = []sqlcgen.SaveBreweryParams{
	{Name: "Pecan Hollow Brewing", Address: "1400 E 5th St", City: "Austin", Zip: "78702", Lat: 30.2626, Lng: -97.7276},
	{Name: "Grackle & Grain", Address: "1108 Pedernales St", City: "Austin", Zip: "78702", Lat: 30.2601, Lng: -97.7148},
	{Name: "Low Water Barrel House", Address: "215 Barton Springs Rd", City: "Austin", Zip: "78704", Lat: 30.2578, Lng: -97.7499},
	{Name: "Moontower Aleworks", Address: "2900 Manor Rd", City: "Austin", Zip: "78722", Lat: 30.2861, Lng: -97.7089},
	{Name: "Cedar Fever Beer Co.", Address: "5100 Brodie Ln", City: "Sunset Valley", Zip: "78745", Lat: 30.2275, Lng: -97.8135},
	{Name: "Caliche Flats Brewing", Address: "310 W El Paso St", City: "Marfa", Zip: "79843", Lat: 30.3098, Lng: -104.0241},
	{Name: "Bayou Lantern Brewing", Address: "2210 Navigation Blvd", City: "Houston", Zip: "77003", Lat: 29.7577, Lng: -95.3451},
	{Name: "Blue Norther Brewing", Address: "618 S Polk St", City: "Amarillo", Zip: "79101", Lat: 35.2081, Lng: -101.8366},
	{Name: "Salt Grass Beer Works", Address: "405 S Austin St", City: "Rockport", Zip: "78382", Lat: 28.0222, Lng: -97.0519},
	{Name: "Sun Pass Brewing", Address: "900 N Mesa St", City: "El Paso", Zip: "79902", Lat: 31.7651, Lng: -106.4919},
}

func (s *seeder) seedBreweries(ctx context.Context) error {
	for index, params := range slices.Concat(namedBreweries, s.inventBreweries()) {
		position := geo.Point{Lat: params.Lat, Lng: params.Lng}
		params.ID = deriveID(params.Name)
		params.Region = sqlcgen.Region(geo.GetDefaultRegion(position))
		params.TimeZone = geo.GetDefaultTimeZone(position)
		params.Hours = []byte(weeklyHours[(index+1)%len(weeklyHours)])
		params.Description = fmt.Sprintf("%s %s. %s",
			specialties[index%len(specialties)], settings[index/len(specialties)%len(settings)], attractions[index%len(attractions)])
		// 555-0100 to 555-0199 and example.com are reserved for fiction.
		params.Phone = new(fmt.Sprintf("51255501%02d", index%100))
		params.WebsiteURL = new(fmt.Sprintf("https://taproom%d.example.com", index+1))
		params.IsMember = true

		brewery, err := s.app.DB.SaveBrewery(ctx, params)
		if err != nil {
			return fmt.Errorf("insert brewery name=%q: %w", params.Name, err)
		}
		s.breweries = append(s.breweries, brewery)
	}
	return nil
}

func (s *seeder) inventBreweries() []sqlcgen.SaveBreweryParams {
	stemOrder := s.random.Perm(len(breweryNameStems))
	var invented []sqlcgen.SaveBreweryParams
	for _, city := range cities {
		for range city.breweryCount {
			invented = append(invented, sqlcgen.SaveBreweryParams{
				Name:    breweryNameStems[stemOrder[len(invented)]] + " " + pickRandom(s.random, breweryNameSuffixes),
				Address: fmt.Sprintf("%d %s", 100+s.random.IntN(3900), pickRandom(s.random, streetNames)),
				City:    city.name,
				Zip:     city.zip,
				Lat:     city.lat + (2*s.random.Float64()-1)*city.radiusDegrees,
				Lng:     city.lng + (2*s.random.Float64()-1)*city.radiusDegrees,
			})
		}
	}
	return invented
}
