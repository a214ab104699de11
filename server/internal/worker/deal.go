package worker

func (w *Worker) listDealTasks() []task {
	return nil
}
