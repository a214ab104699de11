package worker

import "time"

func (w *Worker) listMediaTasks() []task {
	return []task{
		newPeriodicTask("media:sweep", time.Hour, w.Media.SweepUnreferenced),
	}
}
