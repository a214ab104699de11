package worker

import "time"

func (w *Worker) listDealTasks() []task {
	return []task{
		newPeriodicTask("deal:announce", time.Minute, w.Deals.AnnounceStartedDeals),
	}
}
