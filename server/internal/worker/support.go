package worker

func (w *Worker) listSupportTasks() []task {
	return nil
}
