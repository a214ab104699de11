package demo

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"os"

	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/database/sqlcgen"
)

// invitedVisitorCount of the other visitors register with the visitor login's referral code.
const invitedVisitorCount = 2

func (s *seeder) seedAccounts(ctx context.Context) error {
	s.clock.Set(s.now.Add(-activityPeriod - day))
	if err := s.registerTestLogins(ctx); err != nil {
		return err
	}
	for index, displayName := range visitorNames {
		registration := account.Registration{
			Email: fmt.Sprintf("visitor%d@example.com", index+1), Password: rand.Text(), DisplayName: displayName, BirthYearConfirmed: true,
		}
		if index < invitedVisitorCount {
			registration.ReferralCode = s.accounts["visitor"].ReferralCode
		}
		session, err := s.app.Accounts.RegisterUser(ctx, registration)
		if err != nil {
			return fmt.Errorf("register display_name=%q: %w", displayName, err)
		}
		s.otherVisitors = append(s.otherVisitors, session.User)
	}
	return nil
}

func (s *seeder) registerTestLogins(ctx context.Context) error {
	content, err := os.ReadFile(s.accountsPath)
	if err != nil {
		return err
	}
	var registrations map[string]account.Registration
	if err := json.Unmarshal(content, &registrations); err != nil {
		return fmt.Errorf("parse %s: %w", s.accountsPath, err)
	}
	s.accounts = map[string]sqlcgen.User{}
	for key, registration := range registrations {
		registration.BirthYearConfirmed = true
		session, err := s.app.Accounts.RegisterUser(ctx, registration)
		if err != nil {
			return fmt.Errorf("register login key=%s: %w", key, err)
		}
		s.accounts[key] = session.User
	}

	const setRole = "UPDATE users SET role = $2, staff_brewery_id = $3 WHERE id = $1"
	if _, err := s.app.DB.Pool.Exec(ctx, setRole, s.accounts["admin"].ID, sqlcgen.UserRoleAdmin, nil); err != nil {
		return err
	}
	_, err = s.app.DB.Pool.Exec(ctx, setRole, s.accounts["staff"].ID, sqlcgen.UserRoleStaff, s.breweries[staffBreweryIndex].ID)
	return err
}
