package checkin_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestCreateCheckIn_AppliesEachLimit(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		distanceMeters, accuracyMeters float64
		age                            time.Duration
		expectedOutcome                string
	}{
		"exactly 150 m away":   {150, 10, 0, "ok"},
		"beyond 150 m":         {150.02, 10, 0, "distance_exceeded"},
		"accuracy of 100 m":    {0, 100, 0, "ok"},
		"accuracy over 100 m":  {0, 100.1, 0, "low_accuracy"},
		"exactly 12 hours old": {0, 10, 12 * time.Hour, "ok"},
		"over 12 hours old":    {0, 10, 12*time.Hour + time.Second, "check_in_expired"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			env := apptest.Start(t)
			request := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), testCase.distanceMeters)
			request.AccuracyM = testCase.accuracyMeters
			request.CapturedAt = apptest.StartTime.Add(-testCase.age)

			response := env.CreateVisitor().Post("/checkins", request)

			assert.Equal(t, testCase.expectedOutcome, response.GetOutcome())
		})
	}
}

func TestCreateCheckIn_ReportsTheDistanceOfARefusal(t *testing.T) {
	env := apptest.Start(t)

	refusal := env.CreateVisitor().Post("/checkins", env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 2000)).DecodeError()

	assert.Equal(t, "Move closer to the brewery", refusal.Message)
	assert.Equal(t, 2000, *refusal.DistanceM)
}

func TestCreateCheckIn_RefusesAnInactiveBrewery(t *testing.T) {
	t.Parallel()
	for _, assignment := range []string{"archived = true", "is_member = false"} {
		t.Run(assignment, func(t *testing.T) {
			env := apptest.Start(t)
			brewery := env.CreateBrewery("Pecan Hollow")
			env.ExecuteSQL("UPDATE breweries SET " + assignment)

			response := env.CreateVisitor().Post("/checkins", env.NewCheckIn(brewery, 0))

			assert.Equal(t, "brewery_unavailable", response.GetOutcome())
		})
	}
}

func TestCreateCheckIn_RefusesASecondVisitWithin24Hours(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	visitor.CheckInAt(brewery)
	env.AdvanceClock(24*time.Hour-time.Second, visitor)

	refusal := visitor.Post("/checkins", env.NewCheckIn(brewery, 0)).DecodeError()

	assert.Equal(t, "Already checked in today", refusal.Message)
	assert.Equal(t, apptest.StartTime.Add(24*time.Hour), *refusal.NextCheckInAt)
	assert.Equal(t, 10, visitor.GetUser().PointsBalance)
}

func TestCreateCheckIn_AcceptsARepeatVisitExactly24HoursLater(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	visitor.CheckInAt(brewery)
	env.AdvanceClock(24*time.Hour, visitor)

	outcome := visitor.CheckInAt(brewery)

	assert.False(t, outcome.CheckIn.IsNewStamp)
	assert.Equal(t, 0, outcome.CheckIn.PointsAwarded)
	assert.Equal(t, 10, outcome.PointsBalance)
}

func TestCreateCheckIn_MeasuresTheIntervalInBothDirections(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	visitor.CheckInAt(brewery)
	earlierRequest := env.NewCheckIn(brewery, 0)
	earlierRequest.CapturedAt = apptest.StartTime.Add(-3 * time.Hour)

	assert.Equal(t, "already_checked_in", visitor.Post("/checkins", earlierRequest).GetOutcome())
}

func TestCreateCheckIn_CorrectsAPhoneClockThatIs13HoursSlow(t *testing.T) {
	env := apptest.Start(t)
	request := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 0)
	request.SentAt = new(apptest.StartTime.Add(-13 * time.Hour))
	request.CapturedAt = request.SentAt.Add(-time.Hour)

	outcome := apptest.Decode[api.CheckInOutcome](env.CreateVisitor().Post("/checkins", request))

	assert.Equal(t, apptest.StartTime.Add(-time.Hour), outcome.CheckIn.CapturedAt)
}

func TestCreateCheckIn_ClampsAFutureCaptureTimeToNow(t *testing.T) {
	env := apptest.Start(t)
	request := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 0)
	request.CapturedAt = apptest.StartTime.Add(48 * time.Hour)

	outcome := apptest.Decode[api.CheckInOutcome](env.CreateVisitor().Post("/checkins", request))

	assert.Equal(t, apptest.StartTime, outcome.CheckIn.CapturedAt)
}

func TestCreateCheckIn_CountsTheNoteInCodePoints(t *testing.T) {
	env := apptest.Start(t)
	request := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 0)
	visitor := env.CreateVisitor()

	request.Note = new(strings.Repeat("🌵", 281))
	assert.Equal(t, map[string]string{"note": "Use at most 280 characters"}, *visitor.Post("/checkins", request).DecodeError().Fields)
	request.Note = new(strings.Repeat("🌵", 280))
	assert.Equal(t, "ok", visitor.Post("/checkins", request).GetOutcome())
}
