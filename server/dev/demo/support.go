package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/internal/database/sqlcgen"
	"brewerycheck.org/server/internal/support"
)

const supportReplyDelay = 3 * time.Hour

// supportThread is a request and, unless reply is empty, the reply that closes it.
type supportThread struct {
	// senderID is nil for a request sent signed out.
	senderID *uuid.UUID
	age      time.Duration
	topic    sqlcgen.SupportTopic
	message  string
	reply    string
}

func (s *seeder) seedSupportRequests(ctx context.Context) error {
	visitorID := s.accounts["visitor"].ID
	threads := []supportThread{
		{
			senderID: &visitorID, age: 12 * day, topic: sqlcgen.SupportTopicPoints,
			message: "I went back to a brewery I’d already stamped and didn’t get any points. Is that right?",
			reply:   "That’s right, Rosa. Points come with the first stamp at each brewery, and return visits still go in your history. Thanks for making the rounds!",
		},
		{
			senderID: &s.otherVisitors[4].ID, age: 6 * day, topic: sqlcgen.SupportTopicOther,
			message: "A new taproom just opened near me in Lockhart. Can you add it?",
			reply:   "Thanks for the tip! We list association members, and we’ve invited them to join.",
		},
		{
			senderID: &s.otherVisitors[2].ID, age: 2 * day, topic: sqlcgen.SupportTopicPoints,
			message: "My brother joined with my invite code last weekend, but I haven’t seen the 20 points yet.",
		},
		{
			age: 26 * time.Hour, topic: sqlcgen.SupportTopicLogin,
			message: "I have a new phone and can’t remember which email I signed up with. Can you help me find my passport?",
		},
		{
			senderID: &visitorID, age: 5 * time.Hour, topic: sqlcgen.SupportTopicPrize,
			message: "Do the T-shirts run small? I’m between a medium and a large.",
		},
	}
	for index, thread := range threads {
		if err := s.createSupportThread(ctx, thread); err != nil {
			return fmt.Errorf("create support thread index=%d: %w", index, err)
		}
	}
	return nil
}

func (s *seeder) createSupportThread(ctx context.Context, thread supportThread) error {
	s.clock.Set(s.now.Add(-thread.age))
	request, err := s.app.Support.CreateRequest(ctx, support.NewRequest{
		ID: uuid.New(), UserID: thread.senderID, Email: "walt@example.com", Topic: thread.topic, Message: thread.message, AppVersion: "1.0.0 (1)",
	})
	if err != nil || thread.reply == "" {
		return err
	}
	s.clock.Advance(supportReplyDelay)
	_, err = s.app.Support.CreateReply(ctx, support.NewReply{ID: uuid.New(), RequestID: request.ID, Message: thread.reply, ClosesRequest: true})
	return err
}
