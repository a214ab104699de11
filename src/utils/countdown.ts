export const countdownIntervalMs = 1000;

/** Formats as "8:04". A negative `remainingMs` gives "0:00". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.floor(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
