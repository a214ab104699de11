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

func decideReview(admin *apptest.Client, review api.StampReview, isApproved bool) *apptest.Response {
	return admin.Post("/admin/stamp-reviews/"+review.ID.String()+"/decision", api.StampReviewDecision{IsApproved: isApproved})
}

func TestDecideStampReview_GrantsTheStampAtTheCaptureTime(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	review := requestReview(visitor, newReview(env, env.CreateBrewery("Pecan Hollow").ID))
	env.AdvanceClock(72*time.Hour, visitor)

	decideReview(env.CreateAdmin(), review, true).RequireSuccess()

	passport := visitor.GetPassport()
	require.Len(t, passport.Stamps, 1)
	assert.WithinDuration(t, apptest.StartTime, passport.Stamps[0].StampedAt, 0)
	assert.Equal(t, 10, passport.PointsBalance)
}

func TestDecideStampReview_UnlocksABadgeWithTheFifthStamp(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(4)
	review := requestReview(visitor, newReview(env, env.CreateBrewery("Pecan Hollow").ID))

	decideReview(env.CreateAdmin(), review, true).RequireSuccess()

	assert.Equal(t, 75, visitor.GetUser().PointsBalance)
}

func TestDecideStampReview_AwardsOnceWhenApprovalsRaceACheckIn(t *testing.T) {
	env := apptest.Start(t)
	admin, referrer, brewery := env.CreateAdmin(), env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
	visitor := env.CreateInvitedVisitor(referrer)
	review := requestReview(visitor, newReview(env, brewery.ID))

	responses := apptest.RunConcurrently(8, func(index int) *apptest.Response {
		if index == 0 {
			return visitor.Post("/checkins", env.NewCheckIn(brewery, 0))
		}
		return decideReview(admin, review, true)
	})

	assert.Equal(t, map[string]int{"ok": 7}, apptest.CountOutcomes(responses[1:]))
	assert.Equal(t, 1, apptest.QueryValue[int](env, "SELECT count(*) FROM check_ins"))
	assert.Equal(t, 10, visitor.GetUser().PointsBalance)
	assert.Equal(t, 20, referrer.GetUser().PointsBalance)
}

func TestDecideStampReview_NotifiesTheVisitorOnce(t *testing.T) {
	for expectedTitle, isApproved := range map[string]bool{"Your stamp was approved": true, "We couldn’t confirm your visit": false} {
		t.Run(expectedTitle, func(t *testing.T) {
			env := apptest.Start(t)
			admin, visitor, brewery := env.CreateAdmin(), env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")
			review := requestReview(visitor, newReview(env, brewery.ID))

			decideReview(admin, review, isApproved).RequireSuccess()
			decideReview(admin, review, isApproved).RequireSuccess()

			messages := env.Push.ListMessages(visitor.User.ID)
			require.Len(t, messages, 1)
			assert.Equal(t, expectedTitle, messages[0].Title)
			assert.Equal(t, &brewery.ID, messages[0].SubjectID)
		})
	}
}

func TestDecideStampReview_GrantsNothingOnADecline(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	review := requestReview(visitor, newReview(env, env.CreateBrewery("Pecan Hollow").ID))

	decideReview(env.CreateAdmin(), review, false).RequireSuccess()

	assert.Equal(t, 0, visitor.GetPassport().StampCount)
	assert.Empty(t, listWaitingReviews(visitor))
}

func TestDecideStampReview_RefusesToReverseADecision(t *testing.T) {
	env := apptest.Start(t)
	admin := env.CreateAdmin()
	review := requestReview(env.CreateVisitor(), newReview(env, env.CreateBrewery("Pecan Hollow").ID))
	decideReview(admin, review, true).RequireSuccess()

	assert.Equal(t, "review_already_decided", decideReview(admin, review, false).GetOutcome())
}

func TestDecideStampReview_ReportsAnUnknownReview(t *testing.T) {
	env := apptest.Start(t)

	assert.Equal(t, "not_found", decideReview(env.CreateAdmin(), api.StampReview{ID: uuid.New()}, true).GetOutcome())
}
