package main

import (
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"brewerycheck.org/server/api"
	"brewerycheck.org/server/dev/cluster"
	"brewerycheck.org/server/dev/dataset"
)

const (
	clientCount   = 16
	maxVisitCount = 50_000
)

var pickupPrizeID = dataset.BuildID("prize", 1)

// acknowledgements records the operations that got a 2xx answer.
type acknowledgements struct {
	mutex      sync.Mutex
	idsByKind  map[string][]uuid.UUID
	retryCount atomic.Int64
}

func (a *acknowledgements) recordOperation(kind string, id uuid.UUID) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.idsByKind == nil {
		a.idsByKind = map[string][]uuid.UUID{}
	}
	a.idsByKind[kind] = append(a.idsByKind[kind], id)
}

func (a *acknowledgements) countOperations() int {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	operationCount := 0
	for _, ids := range a.idsByKind {
		operationCount += len(ids)
	}
	return operationCount
}

func (a *acknowledgements) printTotals() {
	for kind, ids := range a.idsByKind {
		fmt.Printf("Acknowledged %s: %d\n", kind, len(ids))
	}
	fmt.Printf("Retried attempts: %d\n", a.retryCount.Load())
}

// startLoad runs the clients until stop, which lets each finish its visit.
func (d *drill) startLoad(ctx context.Context) (stop func() error, err error) {
	checkIns, err := d.buildRequests(ctx, "createCheckIn", maxVisitCount)
	if err != nil {
		return nil, err
	}
	var isStopped atomic.Bool
	var clients errgroup.Group
	for clientIndex := range clientCount {
		clients.Go(func() error {
			for index := clientIndex; index < len(checkIns) && !isStopped.Load(); index += clientCount {
				if err := d.runVisit(checkIns[index], d.GetUserID("staff", index)); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return func() error {
		isStopped.Store(true)
		return clients.Wait()
	}, nil
}

// runVisit checks in, redeems the pickup prize and has staff confirm its code.
func (d *drill) runVisit(checkIn dataset.Request, staffID uuid.UUID) error {
	var outcome api.CheckInOutcome
	if err := d.sendUntilAnswered(checkIn, &outcome); err != nil {
		return err
	}
	d.acknowledged.recordOperation("check-ins", outcome.CheckIn.ID)

	var order api.PrizeOrder
	redemption := d.newPost(outcome.CheckIn.UserID, "/prizes/"+pickupPrizeID.String()+"/redeem", fmt.Sprintf(`{"id": %q}`, uuid.New()))
	if err := d.sendUntilAnswered(redemption, &order); err != nil {
		return err
	}
	d.acknowledged.recordOperation("redemptions", order.ID)

	confirmationID := uuid.New()
	confirmation := d.newPost(staffID, "/confirm", fmt.Sprintf(`{"id": %q, "code": %q}`, confirmationID, *order.Code))
	if err := d.sendUntilAnswered(confirmation, &struct{}{}); err != nil {
		return err
	}
	d.acknowledged.recordOperation("confirmations", confirmationID)
	return nil
}

// sendUntilAnswered retries a connection error or a 503 on a random instance, as the app does through
// a load balancer. Any other failure is an error, since every request of the drill is valid.
func (d *drill) sendUntilAnswered(request dataset.Request, result any) error {
	var status int
	var body []byte
	err := cluster.WaitUntil(func() (err error) {
		status, body, err = d.instances[rand.IntN(len(d.instances))].SendRequest(request)
		if err != nil || status == http.StatusServiceUnavailable {
			d.acknowledged.retryCount.Add(1)
			return fmt.Errorf("status=%d: error=%s", status, fmt.Sprint(err))
		}
		return nil
	})
	if err != nil || status >= http.StatusBadRequest {
		return fmt.Errorf("%s %s: status=%d body=%s: error=%s", request.Method, request.Path, status, body, fmt.Sprint(err))
	}
	return json.Unmarshal(body, result)
}

func (d *drill) newPost(callerID uuid.UUID, path, body string) dataset.Request {
	headers := map[string]string{"Authorization": "Bearer " + d.SignAccessToken(callerID), "Content-Type": "application/json"}
	return dataset.Request{Method: http.MethodPost, Path: path, Headers: headers, Body: []byte(body)}
}

func (d *drill) buildRequests(ctx context.Context, operationID string, requestCount int) ([]dataset.Request, error) {
	operations, err := dataset.ListOperations()
	if err != nil {
		return nil, err
	}
	return d.BuildRequests(ctx, dataset.FindOperation(operations, operationID), requestCount)
}
