/** Whether less than `intervalMs` has elapsed since `startMs`. False when the clock has been set back. */
export function isWithinInterval(currentTime: Date, startMs: number, intervalMs: number): boolean {
  const elapsedMs = currentTime.getTime() - startMs;
  return elapsedMs >= 0 && elapsedMs < intervalMs;
}
