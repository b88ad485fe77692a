const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter between half and all of the capped delay. `attemptCount` starts at 1. */
export function computeRetryDelayMs(attemptCount: number): number {
  const cappedDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
  return cappedDelayMs * (0.5 + Math.random() / 2);
}
