package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"time"

	"github.com/gorilla/websocket"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/dataset"
)

// storedIDsSQL selects what the load stored, by kind. The seeded check-ins have no note.
var storedIDsSQL = map[string]string{
	"check-ins":     "SELECT check_ins.id FROM check_ins JOIN stamps ON first_check_in_id = check_ins.id WHERE note IS NOT NULL",
	"redemptions":   "SELECT ref_id FROM points_ledger JOIN prize_orders ON prize_orders.id = ref_id WHERE reason = 'redeem'",
	"confirmations": "SELECT confirmation_id FROM prize_orders WHERE status = 'collected'",
}

func (d *drill) runChecks(ctx context.Context) error {
	checks := []struct {
		claim string
		run   func(context.Context) error
	}{
		{"every acknowledged operation exists exactly once, and no other does", d.checkOperations},
		{"stock and orders add up", d.checkStock},
		{"audit-points is clean", d.checkAudit},
		{"both instances are ready", d.checkReadiness},
		{"a notification raised on each instance reaches a socket on the other", d.checkNotifications},
		{"a read-only media directory gives media_unavailable and costs no stamp", d.checkReadOnlyMedia},
	}
	for _, check := range checks {
		if err := check.run(ctx); err != nil {
			return fmt.Errorf("%s: %w", check.claim, err)
		}
		fmt.Println("ok:", check.claim)
	}
	return nil
}

func (d *drill) checkOperations(ctx context.Context) error {
	for kind, storedSQL := range storedIDsSQL {
		query := "SELECT ARRAY(" + storedSQL + " ORDER BY 1) = ARRAY(SELECT unnest($1::uuid[]) ORDER BY 1) AND cardinality($1) > 0"
		if err := d.requireTrue(ctx, query, d.acknowledged.idsByKind[kind]); err != nil {
			return fmt.Errorf("%s: %w", kind, err)
		}
	}
	return nil
}

func (d *drill) checkStock(ctx context.Context) error {
	return d.requireTrue(ctx, "SELECT stock + (SELECT count(*) FROM prize_orders WHERE prize_id = $1) = 100000 FROM prizes WHERE id = $1", pickupPrizeID)
}

func (d *drill) requireTrue(ctx context.Context, query string, argument any) error {
	var isTrue bool
	if err := d.Pool.QueryRow(ctx, query, argument).Scan(&isTrue); err != nil || isTrue {
		return err
	}
	return fmt.Errorf("query returned false: %s", query)
}

func (d *drill) checkAudit(context.Context) error {
	_, err := d.RunCLI("audit-points")
	return err
}

func (d *drill) checkReadiness(context.Context) error {
	for index, instance := range d.instances {
		if status, _, err := instance.SendRequest(dataset.Request{Method: http.MethodGet, Path: "/readyz"}); status != http.StatusNoContent {
			return fmt.Errorf("instance index=%d status=%d: error=%s", index, status, fmt.Sprint(err))
		}
	}
	return nil
}

func (d *drill) checkNotifications(ctx context.Context) error {
	return errors.Join(d.checkNotification(ctx, 0, 1), d.checkNotification(ctx, 1, 0))
}

func (d *drill) checkNotification(ctx context.Context, senderIndex, receiverIndex int) error {
	ownerID := d.GetUserID("visitor", d.ReserveIndexes(0))
	shipments, err := d.buildRequests(ctx, "shipOrder", 1)
	if err != nil {
		return err
	}
	socket, response, err := websocket.DefaultDialer.Dial("ws://"+d.instances[receiverIndex].GetAddress()+"/live", nil)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	defer socket.Close()

	var message api.LiveMessage
	err = errors.Join(
		socket.SetReadDeadline(time.Now().Add(10*time.Second)),
		socket.WriteJSON(map[string]string{"accessToken": d.SignAccessToken(ownerID)}),
		socket.ReadJSON(&message),
	)
	if err == nil {
		_, _, err = d.instances[senderIndex].SendRequest(shipments[0])
	}
	for err == nil && message.Type != api.LiveMessageTypeNotification {
		err = socket.ReadJSON(&message)
	}
	return err
}

func (d *drill) checkReadOnlyMedia(ctx context.Context) error {
	uploads, uploadError := d.buildRequests(ctx, "uploadMedia", 1)
	checkIns, checkInError := d.buildRequests(ctx, "createCheckIn", 1)
	if err := errors.Join(uploadError, checkInError, os.Mkdir(d.MediaDirectory, 0o555)); err != nil {
		return err
	}
	if status, body, err := d.instances[0].SendRequest(uploads[0]); !bytes.Contains(body, []byte("media_unavailable")) {
		return fmt.Errorf("upload: status=%d body=%s: error=%s", status, body, fmt.Sprint(err))
	}
	var outcome api.CheckInOutcome
	if err := d.sendUntilAnswered(checkIns[0], &outcome); err != nil || outcome.CheckIn.IsNewStamp {
		return err
	}
	return errors.New("the check-in earned no stamp")
}
