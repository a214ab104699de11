package httpapi

import (
	"context"

	"github.com/google/uuid"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/internal/confirmation"
	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/optional"
)

// maxUnknownCodeCount applies per staff member, in one rateLimitWindow.
const maxUnknownCodeCount = 20

func (s *server) LookUpCode(ctx context.Context, request api.LookUpCodeRequestObject) (api.LookUpCodeResponseObject, error) {
	details, err := s.limitCodeGuesses(ctx, func() (confirmation.CodeDetails, error) {
		return s.Confirmations.LookUpCode(ctx, *getCaller(ctx).StaffBreweryID, request.Body.Code)
	})
	return api.LookUpCode200JSONResponse(details), err
}

func (s *server) ConfirmCode(ctx context.Context, request api.ConfirmCodeRequestObject) (api.ConfirmCodeResponseObject, error) {
	staff := getCaller(ctx)
	confirmationRequest := confirmation.Request{
		ID: optional.GetOr(request.Body.ID, uuid.New()), StaffID: staff.UserID, BreweryID: *staff.StaffBreweryID, TypedCode: request.Body.Code,
	}
	// A replay precedes every other rule, the limit on guesses included.
	if replay, isReplay, err := s.Confirmations.FindReplay(ctx, confirmationRequest); isReplay || err != nil {
		return api.ConfirmCode200JSONResponse(s.toCodeDetails(replay)), err
	}
	details, err := s.limitCodeGuesses(ctx, func() (confirmation.CodeDetails, error) {
		return s.Confirmations.ConfirmCode(ctx, confirmationRequest)
	})
	return api.ConfirmCode200JSONResponse(details), err
}

func (s *server) ListTodaysConfirmations(ctx context.Context, request api.ListTodaysConfirmationsRequestObject) (api.ListTodaysConfirmationsResponseObject, error) {
	start, err := parseCursor(request.Params.Cursor, newestFirstStart)
	if err != nil {
		return nil, err
	}
	brewery, err := s.DB.GetBrewery(ctx, *getCaller(ctx).StaffBreweryID)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.ListBreweryConfirmations(ctx, sqlcgen.ListBreweryConfirmationsParams{
		BreweryID: brewery.ID, Now: s.Clock.Now(), TimeZone: brewery.TimeZone, CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit,
	})
	if err != nil {
		return nil, err
	}
	return api.ListTodaysConfirmations200JSONResponse(toCounterEntryPage(mapItems(rows, toCounterEntry))), nil
}

func (s *server) ListWaitingPickups(ctx context.Context, request api.ListWaitingPickupsRequestObject) (api.ListWaitingPickupsResponseObject, error) {
	start, err := parseCursor(request.Params.Cursor, oldestFirstStart)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.ListBreweryWaitingPickups(ctx, sqlcgen.ListBreweryWaitingPickupsParams{
		BreweryID: *getCaller(ctx).StaffBreweryID, CursorTime: start.Time, CursorID: start.ID, RowLimit: pageRowLimit,
	})
	if err != nil {
		return nil, err
	}
	entries := mapItems(rows, func(row sqlcgen.ListBreweryWaitingPickupsRow) api.CounterEntry {
		return toCounterEntry(sqlcgen.ListBreweryConfirmationsRow(row))
	})
	return api.ListWaitingPickups200JSONResponse(toCounterEntryPage(entries)), nil
}

// limitCodeGuesses wraps every operation that takes a code, so that they share one limit.
func (s *server) limitCodeGuesses(ctx context.Context, attempt func() (confirmation.CodeDetails, error)) (api.CodeDetails, error) {
	var details confirmation.CodeDetails
	err := s.failureLimiter.runAttempt("counter code "+getRateLimitKey(ctx), maxUnknownCodeCount, confirmation.ErrUnknownCode, func() (err error) {
		details, err = attempt()
		return err
	})
	if err != nil {
		return api.CodeDetails{}, err
	}
	return s.toCodeDetails(details), nil
}

func (s *server) toCodeDetails(details confirmation.CodeDetails) api.CodeDetails {
	return api.CodeDetails{
		Kind:         api.CodeKind(details.Kind),
		Code:         details.Code,
		Title:        details.Title,
		VisitorName:  details.VisitorName,
		Terms:        details.Terms,
		PrizeVariant: details.PrizeVariant,
		ExpiresAt:    details.ExpiresAt,
		ConfirmedAt:  details.ConfirmedAt,
		ServerTime:   s.Clock.Now(),
	}
}

func toCounterEntry(row sqlcgen.ListBreweryConfirmationsRow) api.CounterEntry {
	return api.CounterEntry{
		ID:           row.ID,
		Kind:         api.CodeKind(row.Kind),
		Title:        row.Title,
		PrizeVariant: row.PrizeVariant,
		VisitorName:  row.DisplayName,
		OccurredAt:   row.OccurredAt,
	}
}

func toCounterEntryPage(entries []api.CounterEntry) api.CounterEntryPage {
	items, nextCursor := splitPage(entries, func(entry api.CounterEntry) cursor { return cursor{Time: entry.OccurredAt, ID: entry.ID} })
	return api.CounterEntryPage{Items: items, NextCursor: nextCursor}
}
