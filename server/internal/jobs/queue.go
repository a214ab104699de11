// Package jobs enqueues background tasks. Package worker runs them.
package jobs

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	enqueueTimeout = time.Second
	taskTimeout    = time.Minute
	maxRetryCount  = 8
	// uniquenessPeriod keeps a sweep from duplicating a task that is waiting for a retry.
	uniquenessPeriod = 15 * time.Minute
)

// Queue enqueues tasks on the asynq queue called Name.
type Queue struct {
	Client *asynq.Client
	Name   string
	Logger *slog.Logger
}

// EnqueueTask requests work on a committed row; the payload is only rowID. A failure is logged and
// not returned, because a periodic sweep enqueues every row whose work is still pending.
func (q *Queue) EnqueueTask(taskType string, rowID uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.Background(), enqueueTimeout)
	defer cancel()
	_, err := q.Client.EnqueueContext(ctx, asynq.NewTask(taskType, []byte(rowID.String())),
		asynq.Queue(q.Name), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout), asynq.Unique(uniquenessPeriod))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		q.Logger.Warn("enqueue task", "task_type", taskType, "row_id", rowID, "error", err)
	}
}
