const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/**
 * Doubles with each failure, up to a cap. The upper half is random, so that devices do not all
 * return at the same moment after an outage.
 */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
