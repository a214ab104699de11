export function useCheckInQueueSync() {}
