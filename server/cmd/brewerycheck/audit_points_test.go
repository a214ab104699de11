package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"brewerycheck.org/server/dev/apptest"
)

func TestAuditPoints_SucceedsWhenEveryTotalMatches(t *testing.T) {
	env := apptest.Start(t)
	visitor := env.CreateVisitor()
	visitor.EarnStamps(5)
	visitor.PlaceOrder(env.CreateShippedPrize(50, 1))
	var output strings.Builder

	err := auditPoints(t.Context(), env.App.DB, &output)

	assert.NoError(t, err)
	assert.Equal(t, "Every balance, lifetime total and score matches the ledger.\n", output.String())
}

func TestAuditPoints_PrintsAMismatchAndFails(t *testing.T) {
	testCases := map[string]struct{ statement, expectedOutput string }{
		"balance":       {"UPDATE users SET points_balance = 7", `field=points_balance stored="7" expected="10"`},
		"lifetime":      {"UPDATE users SET points_lifetime = 0", `field=points_lifetime stored="0" expected="10"`},
		"monthly score": {"UPDATE leaderboard_scores SET points = 30", `field=score[2027-01].points stored="30" expected="10"`},
		"missing score": {"DELETE FROM leaderboard_scores", `field=score[all].points stored="0" expected="10"`},
		"surplus score": {"DELETE FROM points_ledger", `field=score[all].points stored="10" expected="0"`},
		"tie time":      {"UPDATE leaderboard_scores SET reached_at = '2020-01-01'", "field=score[all].reached_at"},
		"visibility":    {"UPDATE users SET show_on_leaderboard = false", `field=score[all].is_visible stored="true" expected="false"`},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			env := apptest.Start(t)
			visitor := env.CreateVisitor()
			visitor.EarnStamps(1)
			env.ExecuteSQL(testCase.statement)
			var output strings.Builder

			err := auditPoints(t.Context(), env.App.DB, &output)

			assert.ErrorContains(t, err, "audit failed")
			assert.Contains(t, output.String(), "user_id="+visitor.User.ID.String()+" "+testCase.expectedOutput)
		})
	}
}
