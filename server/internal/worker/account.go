package worker

import "time"

func (w *Worker) listAccountTasks() []task {
	return []task{
		newPeriodicTask("session:sweep", time.Hour, w.Accounts.SweepExpiredSessions),
	}
}
