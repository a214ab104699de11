package worker

import (
	"time"

	"brewerycheck.org/server/internal/account"
)

func (w *Worker) listAccountTasks() []task {
	return []task{
		newRowTask(account.ResetMailTaskType, w.Accounts.SendResetMail),
		newPeriodicTask("reset:sweep", time.Minute, w.Accounts.SweepPasswordResets),
		newPeriodicTask("session:sweep", time.Hour, w.Accounts.SweepExpiredSessions),
	}
}
