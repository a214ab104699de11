package worker

import (
	"time"

	"brewerycheck.org/server/internal/support"
)

func (w *Worker) listSupportTasks() []task {
	return []task{
		newRowTask(support.ReplyMailTaskType, w.Support.SendReplyMail),
		newPeriodicTask("support:sweep", time.Minute, w.Support.SweepUnmailedReplies),
	}
}
