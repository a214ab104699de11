package httpapi_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/apptest"
)

func createRankedVisitor(env *apptest.Environment, displayName string, stampCount int) *apptest.Client {
	registration := apptest.NewRegistration()
	registration.DisplayName = displayName
	visitor := env.Register(registration)
	visitor.EarnStamps(stampCount)
	return visitor
}

func getLeaderboard(client *apptest.Client, period string) api.Leaderboard {
	return apptest.Decode[api.Leaderboard](client.Get("/leaderboard?period=" + period))
}

func formatRanking(leaderboard api.Leaderboard) []string {
	var rows []string
	for _, entry := range leaderboard.Items {
		rows = append(rows, fmt.Sprintf("%d %s %d", entry.Rank, entry.DisplayName, entry.Points))
	}
	return rows
}

func TestGetLeaderboard_SumsStampBadgeAndReferralPoints(t *testing.T) {
	env := apptest.Start(t)
	referrer := createRankedVisitor(env, "Marisol", 5)
	env.CreateInvitedVisitor(referrer).EarnStamps(1)

	for _, period := range []string{"month", "all"} {
		leaderboard := getLeaderboard(referrer, period)

		assert.Equal(t, []string{"1 Marisol 95", "2 Rosa 10"}, formatRanking(leaderboard))
		assert.Equal(t, api.OwnRank{Rank: new(1), Points: 95}, leaderboard.CurrentUser)
	}
}

func TestGetLeaderboard_IgnoresRedemptionsRefundsAndAdjustments(t *testing.T) {
	env := apptest.Start(t)
	prize := env.CreateShippedPrize(10, 2)
	visitor := createRankedVisitor(env, "Marisol", 1)

	visitor.RedeemPrize(prize, apptest.NewRedemption()).RequireSuccess()
	visitor.CancelOrder(visitor.PlaceOrder(prize)).RequireSuccess()
	visitor.GrantPoints(500)

	assert.Equal(t, []string{"1 Marisol 10"}, formatRanking(getLeaderboard(visitor, "month")))
	assert.Equal(t, 10, visitor.GetUser().PointsLifetime)
}

func TestGetLeaderboard_GivesATieToWhoeverReachedTheScoreFirst(t *testing.T) {
	env := apptest.Start(t)
	startedFirst := createRankedVisitor(env, "Abel", 1)
	env.Clock.Advance(time.Second)
	createRankedVisitor(env, "Zoe", 2)
	env.Clock.Advance(time.Second)

	startedFirst.EarnStamps(1)

	assert.Equal(t, []string{"1 Zoe 20", "2 Abel 20"}, formatRanking(getLeaderboard(startedFirst, "all")))
}

func TestGetLeaderboard_StartsTheMonthAtMidnightCentralTime(t *testing.T) {
	monthStarts := map[string]time.Time{
		"standard time": time.Date(2027, time.February, 1, 6, 0, 0, 0, time.UTC),
		"daylight time": time.Date(2027, time.July, 1, 5, 0, 0, 0, time.UTC),
	}
	for name, monthStart := range monthStarts {
		t.Run(name, func(t *testing.T) {
			env := apptest.Start(t)
			env.Clock.Set(monthStart.Add(-time.Second))
			visitor := createRankedVisitor(env, "Marisol", 2)

			env.Clock.Set(monthStart)
			visitor.EarnStamps(1)

			assert.Equal(t, 10, getLeaderboard(visitor, "month").CurrentUser.Points)
			assert.Equal(t, 30, getLeaderboard(visitor, "all").CurrentUser.Points)
		})
	}
}

func TestGetLeaderboard_CountsAQueuedCheckInInTheMonthThatItArrives(t *testing.T) {
	env := apptest.Start(t)
	env.Clock.Set(time.Date(2027, time.February, 1, 5, 0, 0, 0, time.UTC))
	visitor := env.CreateVisitor()
	capturedInJanuary := env.NewCheckIn(env.CreateBrewery("Pecan Hollow"), 0)
	env.AdvanceClock(2*time.Hour, visitor)

	visitor.Post("/checkins", capturedInJanuary).RequireSuccess()

	assert.Equal(t, 10, getLeaderboard(visitor, "month").CurrentUser.Points)
}

func TestGetLeaderboard_GivesAHiddenUserNoRank(t *testing.T) {
	env := apptest.Start(t)
	leader := createRankedVisitor(env, "Marisol", 2)
	createRankedVisitor(env, "Linh", 1)

	leader.Patch("/me", apptest.JSON{"showOnLeaderboard": false}).RequireSuccess()

	leaderboard := getLeaderboard(leader, "month")
	assert.Equal(t, []string{"1 Linh 10"}, formatRanking(leaderboard))
	assert.Equal(t, api.OwnRank{Points: 20, IsHidden: true}, leaderboard.CurrentUser)
}

func TestGetLeaderboard_LeavesAUserWithoutPointsUnranked(t *testing.T) {
	env := apptest.Start(t)

	assert.Equal(t, api.OwnRank{}, getLeaderboard(env.CreateVisitor(), "all").CurrentUser)
}

func TestGetLeaderboard_RanksAUserBelowTheTop100Exactly(t *testing.T) {
	env := apptest.Start(t)
	visitor := createRankedVisitor(env, "Marisol", 1)
	// Of 130 other users, 110 have more points and 10 of those are hidden. Of the 20 tied users, 5 tied earlier.
	env.ExecuteSQL(`WITH created AS (
			INSERT INTO users (email, password_hash, display_name, birth_year_confirmed, referral_code, created_at)
			SELECT number || '@example.com', '', 'Other', true, lpad(number::text, 8, '0'), $1 FROM generate_series(1, 130) AS number
			RETURNING id, created_at, referral_code::int AS number
		)
		INSERT INTO leaderboard_scores (user_id, period, points, reached_at, is_visible)
		SELECT id, 0, CASE WHEN number <= 110 THEN 20 ELSE 10 END, created_at + (number - 115.5) * interval '1 minute', number > 10
		FROM created`, apptest.StartTime)

	leaderboard := getLeaderboard(visitor, "all")

	assert.Len(t, leaderboard.Items, 100)
	assert.Equal(t, api.OwnRank{Rank: new(106), Points: 10}, leaderboard.CurrentUser)
}

func TestGetLeaderboard_RanksTiesOnBothSidesOfABucketStart(t *testing.T) {
	env := apptest.Start(t)
	visitor := createRankedVisitor(env, "Marisol", 1)
	hourStart := apptest.StartTime.Truncate(time.Hour)
	// 130 other users tie, one a minute, and the 120th does so at hourStart. Their IDs sort first.
	env.ExecuteSQL(`WITH created AS (
			INSERT INTO users (id, email, password_hash, display_name, birth_year_confirmed, referral_code, created_at)
			SELECT lpad(number::text, 32, '0')::uuid, number || '@example.com', '', 'Other', true, lpad(number::text, 8, '0'), $1
			FROM generate_series(1, 130) AS number
			RETURNING id, created_at, referral_code::int AS number
		)
		INSERT INTO leaderboard_scores (user_id, period, points, reached_at, is_visible)
		SELECT id, 202701, 10, created_at + (number - 120) * interval '1 minute', true FROM created`, hourStart)
	expectedRanksByOffset := map[time.Duration]int{-time.Microsecond: 120, 0: 121, 90 * time.Second: 122, time.Hour: 131}

	for offset, expectedRank := range expectedRanksByOffset {
		env.ExecuteSQL("UPDATE leaderboard_scores SET reached_at = $1 WHERE user_id = $2", hourStart.Add(offset), visitor.GetUser().ID)

		assert.Equal(t, &expectedRank, getLeaderboard(visitor, "month").CurrentUser.Rank, "offset=%s", offset)
	}
}
