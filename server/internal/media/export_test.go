package media

// ExhaustPixelBudget makes every later upload find the decoders busy, without a wait.
func (s *Service) ExhaustPixelBudget() {
	s.decodeWaitTimeout = 0
	s.pixelBudget.TryAcquire(maxConcurrentPixels)
}
