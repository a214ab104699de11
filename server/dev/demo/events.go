package demo

import (
	"context"
	"fmt"
	"time"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/event"
	"brewerycheck.org/server/internal/geo"
)

// eventSchedule is in the event's time zone, relative to the seeding day.
type eventSchedule struct {
	dayOffset, startHour, durationHours int
}

var festivals = []struct {
	title, venue string
	position     geo.Point
	schedule     eventSchedule
	description  string
}{
	{"Hill Country Winter Fest", "Marktplatz, Fredericksburg", geo.Point{Lat: 30.2762, Lng: -98.8728}, eventSchedule{1, 12, 6},
		"Thirty Hill Country breweries, a polka tent and a sausage row on the square. Free shuttles run from the fairgrounds all day."},
	{"Bayou Brewers’ Roundup", "Eleanor Tinsley Park, Houston", geo.Point{Lat: 29.7617, Lng: -95.3785}, eventSchedule{21, 13, 7},
		"Meet Gulf Coast brewers on the bayou, with zydeco, food trucks and a homebrew school. Designated drivers get in free."},
	{"Desert Sky Beer Weekend", "San Jacinto Plaza, El Paso", geo.Point{Lat: 31.7596, Lng: -106.4885}, eventSchedule{42, 12, 30},
		"Two days of West Texas breweries, mariachi and green chile under the Franklin Mountains."},
	{"North Texas Lager Days", "Panther Island, Fort Worth", geo.Point{Lat: 32.7597, Lng: -97.3395}, eventSchedule{63, 14, 7},
		"A riverside afternoon with the region’s lager brewers, a cooperage demonstration and a pretzel contest."},
}

var breweryEvents = []struct {
	title        string
	breweryIndex int
	schedule     eventSchedule
	description  string
}{
	{"Chili cook-off", 7, eventSchedule{1, 14, 4}, "Twelve teams, no beans. Visitors pick the winner, and proceeds go to the food bank."},
	{"Trivia under the pecans", 0, eventSchedule{4, 19, 2}, "Teams of up to six. Come early for a table on the patio."},
	{"Barrel release night", 1, eventSchedule{7, 17, 5}, "The cellar opens for this year’s farmhouse blend, with tours every half hour and a string band in the yard."},
	{"Meet the brewer", 9, eventSchedule{12, 18, 2}, "Walk the brewhouse with the head brewer and ask anything."},
	{"Oyster and stout social", 8, eventSchedule{15, 15, 4}, "Aransas Bay oysters, raw and grilled, on the deck."},
	{"Makers’ market", 3, eventSchedule{28, 11, 5}, "Two dozen Austin potters, printers and leatherworkers fill the lot."},
	{"Dark sky star party", 5, eventSchedule{34, 20, 5}, "Telescopes in the courtyard with the county astronomy club. Bring a jacket."},
	{"Crawfish boil", 6, eventSchedule{56, 12, 6}, "The first boil of the season, served until the pots are empty."},
}

func (s *seeder) seedEvents(ctx context.Context) error {
	for index, festival := range festivals {
		err := s.saveEvent(ctx, festival.schedule, sqlcgen.UpsertEventParams{
			Title: festival.title, Description: festival.description, Kind: sqlcgen.EventKindFestival,
			Venue: festival.venue, Lat: festival.position.Lat, Lng: festival.position.Lng,
			TicketURL: new(fmt.Sprintf("https://tickets.example.com/festival%d", index+1)),
		})
		if err != nil {
			return err
		}
	}
	for index, hosted := range breweryEvents {
		host := s.breweries[hosted.breweryIndex]
		s.clock.Set(s.now.Add(-time.Duration(len(breweryEvents)-index) * day))
		err := s.saveEvent(ctx, hosted.schedule, sqlcgen.UpsertEventParams{
			Title: hosted.title, Description: hosted.description, Kind: sqlcgen.EventKindBrewery,
			BreweryID: &host.ID, Venue: host.Name + ", " + host.City, Lat: host.Lat, Lng: host.Lng,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) saveEvent(ctx context.Context, schedule eventSchedule, fields sqlcgen.UpsertEventParams) error {
	location, err := time.LoadLocation(geo.GetDefaultTimeZone(geo.Point{Lat: fields.Lat, Lng: fields.Lng}))
	if err != nil {
		return err
	}
	fields.ID = deriveID(fields.Title)
	fields.StartsAt = s.getLocalTime(location, schedule.dayOffset, schedule.startHour)
	fields.EndsAt = s.getLocalTime(location, schedule.dayOffset, schedule.startHour+schedule.durationHours)
	if _, err := s.app.Events.SaveEvent(ctx, event.SaveRequest{Fields: fields, AdminID: s.accounts["admin"].ID}); err != nil {
		return fmt.Errorf("save event title=%q: %w", fields.Title, err)
	}
	return nil
}
