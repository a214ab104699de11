package checkin_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func TestCreateCheckIn_AwardsAStampWithALedgerRowAndBothScores(t *testing.T) {
	env := apptest.Start(t)

	outcome := env.CreateVisitor().CheckInAt(env.CreateBrewery("Pecan Hollow"))

	assert.True(t, outcome.CheckIn.IsNewStamp)
	assert.Equal(t, 10, outcome.PointsBalance)
	assert.Equal(t, "stamp 10", apptest.QueryValue[string](env, "SELECT reason || ' ' || delta FROM points_ledger"))
	assert.Equal(t, []string{"0 10", "202701 10"},
		apptest.QueryValue[[]string](env, "SELECT array_agg(period || ' ' || points ORDER BY period) FROM leaderboard_scores"))
}

func TestCreateCheckIn_GivesTwoStampsForTwoMembersAtOneAddress(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()

	visitor.CheckInAt(env.CreateBrewery("Upstairs"))
	visitor.CheckInAt(env.CreateBrewery("Downstairs"))

	assert.Equal(t, 2, visitor.GetPassport().StampCount)
}

func TestCreateCheckIn_UnlocksABadgeWithTheFifthStamp(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(4)

	outcome := visitor.CheckInAt(env.CreateBrewery("Pecan Hollow"))

	require.Len(t, outcome.UnlockedBadges, 1)
	assert.Equal(t, 5, outcome.UnlockedBadges[0].Threshold)
	assert.Equal(t, 75, outcome.PointsBalance)
}

func TestCreateCheckIn_AwardsEveryMissingActiveBadgeAtOrBelowTheCount(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(2)
	env.ExecuteSQL("INSERT INTO badges (name, threshold, archived) VALUES ('One', 1, false), ('Two', 2, true), ('Three', 3, false)")

	outcome := visitor.CheckInAt(env.CreateBrewery("Pecan Hollow"))

	require.Len(t, outcome.UnlockedBadges, 2)
	assert.Equal(t, "One", outcome.UnlockedBadges[0].Name)
	assert.Equal(t, "Three", outcome.UnlockedBadges[1].Name)
}

func TestCreateCheckIn_ReplaysTheFirstOutcomeAfter12Hours(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(4)
	request := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 0)
	firstOutcome := apptest.Decode[api.CheckInOutcome](visitor.Post("/checkins", request))
	env.AdvanceClock(13*time.Hour, visitor)

	replayedOutcome := apptest.Decode[api.CheckInOutcome](visitor.Post("/checkins", request))

	assert.Equal(t, firstOutcome, replayedOutcome)
}

func TestCreateCheckIn_RefusesAnotherUsersID(t *testing.T) {
	env := apptest.Start(t)
	request := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 0)
	env.CreateVisitor().Post("/checkins", request).RequireSuccess()

	assert.Equal(t, "validation_failed", env.CreateVisitor().Post("/checkins", request).GetOutcome())
}

func TestCreateCheckIn_GivesOneStampForFiftySimultaneousRequests(t *testing.T) {
	env := apptest.Start(t)
	visitor, brewery := env.CreateVisitor(), env.CreateBrewery("Pecan Hollow")

	responses := apptest.RunConcurrently(50, func(int) *apptest.Response { return visitor.Post("/checkins", env.NewCheckIn(brewery, 0)) })

	assert.Equal(t, map[string]int{"ok": 1, "already_checked_in": 49}, apptest.CountOutcomes(responses))
	assert.Equal(t, 1, visitor.GetPassport().StampCount)
	assert.Equal(t, 10, visitor.GetUser().PointsBalance)
}

func TestCreateCheckIn_PaysTheReferrerOnce(t *testing.T) {
	env := apptest.Start(t)
	referrer := env.CreateVisitor()

	env.CreateInvitedVisitor(referrer).EarnStamps(2)

	assert.Equal(t, 20, referrer.GetUser().PointsBalance)
	assert.Len(t, env.Push.ListMessages(referrer.User.ID), 1)
}

func TestCreateCheckIn_DoesNotPayADeletedReferrer(t *testing.T) {
	env := apptest.Start(t)
	referrer := env.CreateVisitor()
	invitedVisitor := env.CreateInvitedVisitor(referrer)
	env.ExecuteSQL("UPDATE users SET deleted_at = now() WHERE id = $1", referrer.User.ID)

	invitedVisitor.EarnStamps(1)

	assert.Equal(t, 0, apptest.QueryValue[int](env, "SELECT count(*) FROM points_ledger WHERE reason = 'referral'"))
}

func TestGetPassport_KeepsAndCountsAFormerMembersStamp(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.CheckInAt(env.CreateBrewery("Stamped former member"))
	env.CreateBrewery("Unstamped former member")
	env.ExecuteSQL("UPDATE breweries SET archived = true")
	env.CreateBrewery("Active member")

	passport := visitor.GetPassport()

	assert.Equal(t, 1, passport.StampCount)
	assert.Equal(t, 2, passport.BreweryCount)
	assert.True(t, passport.Stamps[0].IsFormerMember)
}

func TestGetPassport_KeepsAnEarnedBadgeAfterItIsArchived(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(5)
	env.ExecuteSQL("UPDATE badges SET archived = true")

	badges := visitor.GetPassport().Badges

	require.Len(t, badges, 1)
	assert.Equal(t, apptest.StartTime, *badges[0].EarnedAt)
}
