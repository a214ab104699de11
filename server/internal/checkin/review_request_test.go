package checkin_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func newReview(env *apptest.Environment, breweryID uuid.UUID) api.NewStampReview {
	return api.NewStampReview{ID: uuid.New(), BreweryID: breweryID, CapturedAt: env.Clock.Now()}
}

func requestReview(visitor *apptest.Client, request api.NewStampReview) api.StampReview {
	return apptest.Decode[api.StampReview](visitor.Post("/stamp-reviews", request))
}

func listWaitingReviews(visitor *apptest.Client) []api.StampReview {
	return apptest.DecodeItems[api.StampReview](visitor.Get("/stamp-reviews"))
}

func TestRequestStampReview_ShowsTheRecordedFixToTheAdmin(t *testing.T) {
	env := apptest.Start(t)
	request := newReview(env, env.CreateBrewery("Pecan Hollow").ID)
	request.Fix = &api.RecordedFix{Lat: 30.265, Lng: -97.727, AccuracyM: 12, IsLocationMocked: new(true)}

	requestReview(env.CreateVisitor(), request)

	queue := apptest.DecodeItems[api.QueuedStampReview](env.CreateAdmin().Get("/admin/stamp-reviews"))
	require.Len(t, queue, 1)
	assert.Equal(t, request.Fix, queue[0].Review.Fix)
}

func TestRequestStampReview_InvalidatesTheAdminQueue(t *testing.T) {
	env := apptest.Start(t)
	socket := env.CreateAdmin().OpenReadySocket()

	requestReview(env.CreateVisitor(), newReview(env, env.CreateBrewery("Pecan Hollow").ID))

	assert.Equal(t, []string{"stampReviews", "adminSummary"}, socket.ReadInvalidatedTags())
}

func TestRequestStampReview_CorrectsAWrongPhoneClock(t *testing.T) {
	env := apptest.Start(t)
	request := newReview(env, env.CreateBrewery("Pecan Hollow").ID)
	request.CapturedAt = time.Date(2001, time.March, 1, 0, 0, 0, 0, time.UTC)
	request.SentAt = new(request.CapturedAt.Add(20 * time.Hour))

	review := requestReview(env.CreateVisitor(), request)

	assert.WithinDuration(t, apptest.StartTime.Add(-20*time.Hour), review.CapturedAt, 0)
}

func TestRequestStampReview_KeepsOnePendingReviewPerBrewery(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")

	responses := apptest.RunConcurrently(6, func(int) *apptest.Response { return visitor.Post("/stamp-reviews", newReview(env, brewery.ID)) })

	assert.Equal(t, map[string]int{"ok": 6}, apptest.CountOutcomes(responses))
	assert.Len(t, listWaitingReviews(visitor), 1)
}

func TestRequestStampReview_RejectsAnotherUsersID(t *testing.T) {
	env := apptest.Start(t)
	request := newReview(env, env.CreateBrewery("Pecan Hollow").ID)
	requestReview(env.CreateVisitor(), request)

	assert.Equal(t, "validation_failed", env.CreateVisitor().Post("/stamp-reviews", request).GetOutcome())
}

func TestRequestStampReview_RejectsAStampedBrewery(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	visitor.CheckInAt(brewery)

	assert.Equal(t, "already_stamped", visitor.Post("/stamp-reviews", newReview(env, brewery.ID)).GetOutcome())
}

func TestRequestStampReview_RejectsAnUnknownBrewery(t *testing.T) {
	env := apptest.Start(t)

	assert.Equal(t, "brewery_unavailable", env.CreateVisitor().Post("/stamp-reviews", newReview(env, uuid.New())).GetOutcome())
}

func TestRequestStampReview_RejectsAVisitOlderThanAYear(t *testing.T) {
	env := apptest.Start(t)
	request := newReview(env, env.CreateBrewery("Pecan Hollow").ID)
	request.CapturedAt = apptest.StartTime.AddDate(0, 0, -366)

	assert.Equal(t, "validation_failed", env.CreateVisitor().Post("/stamp-reviews", request).GetOutcome())
}

func TestRequestStampReview_RejectsAnEleventhWaitingReview(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	for range 10 {
		requestReview(visitor, newReview(env, env.CreateBrewery("Brewery").ID))
	}

	response := visitor.Post("/stamp-reviews", newReview(env, env.CreateBrewery("Eleventh").ID))

	assert.Equal(t, "review_limit_reached", response.GetOutcome())
}

func TestListStampReviews_OmitsOtherUsersReviews(t *testing.T) {
	env := apptest.Start(t)
	requestReview(env.CreateVisitor(), newReview(env, env.CreateBrewery("Pecan Hollow").ID))

	assert.Empty(t, listWaitingReviews(env.CreateVisitor()))
}

func TestListStampReviews_OmitsAStampEarnedSinceAsking(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	requestReview(visitor, newReview(env, brewery.ID))

	visitor.CheckInAt(brewery)

	assert.Empty(t, listWaitingReviews(visitor))
}
