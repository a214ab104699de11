// Package worker runs the asynq tasks, with one file of handlers per resource. Every instance runs
// a scheduler, so each handler is idempotent.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/deal"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/support"
)

const (
	concurrency  = 4
	pollInterval = 250 * time.Millisecond
)

// Worker processes the queue called QueueName.
type Worker struct {
	Redis     asynq.RedisConnOpt
	QueueName string
	Logger    *slog.Logger

	Accounts *account.Service
	Deals    *deal.Service
	Media    *media.Service
	Support  *support.Service
}

// task is one task type. It is periodic when interval is not zero.
type task struct {
	taskType string
	interval time.Duration
	handler  asynq.HandlerFunc
}

// newRowTask handles the tasks that jobs.Queue.EnqueueTask creates.
func newRowTask(taskType string, processRow func(ctx context.Context, rowID uuid.UUID) error) task {
	return task{taskType: taskType, handler: func(ctx context.Context, received *asynq.Task) error {
		rowID, err := uuid.ParseBytes(received.Payload())
		if err != nil {
			return fmt.Errorf("%w: parse row ID: %w", asynq.RevokeTask, err)
		}
		return processRow(ctx, rowID)
	}}
}

// newPeriodicTask discards a failed run, because the next run repeats its work.
func newPeriodicTask(taskType string, interval time.Duration, runSweep func(ctx context.Context) error) task {
	return task{taskType: taskType, interval: interval, handler: func(ctx context.Context, _ *asynq.Task) error {
		if err := runSweep(ctx); err != nil {
			return fmt.Errorf("%w: %w", asynq.RevokeTask, err)
		}
		return nil
	}}
}

// Start begins processing and returns the function that stops it. It succeeds while Redis is down.
func (w *Worker) Start() (stop func(), err error) {
	logger := asynqLogger{w.Logger}
	scheduler := asynq.NewScheduler(w.Redis, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	mux := asynq.NewServeMux()
	for _, tasks := range [][]task{w.listAccountTasks(), w.listDealTasks(), w.listMediaTasks(), w.listSupportTasks()} {
		for _, definition := range tasks {
			mux.Handle(definition.taskType, definition.handler)
			if err := w.scheduleTask(scheduler, definition); err != nil {
				return nil, err
			}
		}
	}

	server := asynq.NewServer(w.Redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{w.QueueName: 1},
		TaskCheckInterval: pollInterval,
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, failed *asynq.Task, err error) {
			w.Logger.Error("task failed", "task_type", failed.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return nil, fmt.Errorf("start task server: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		server.Shutdown()
		return nil, fmt.Errorf("start task scheduler: %w", err)
	}
	return func() {
		scheduler.Shutdown()
		server.Shutdown()
	}, nil
}

func (w *Worker) scheduleTask(scheduler *asynq.Scheduler, definition task) error {
	if definition.interval == 0 {
		return nil
	}
	_, err := scheduler.Register("@every "+definition.interval.String(), asynq.NewTask(definition.taskType, nil), asynq.Queue(w.QueueName))
	if err != nil {
		return fmt.Errorf("schedule task_type=%s: %w", definition.taskType, err)
	}
	return nil
}
