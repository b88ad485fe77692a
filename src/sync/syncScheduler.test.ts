import { POLL_INTERVAL_MS, SyncScheduler } from './syncScheduler';
import { ApiError, NETWORK_ERROR_CODE } from '../services/apiError';

const NETWORK_ERROR = new ApiError({ code: NETWORK_ERROR_CODE, message: '' }, null);

jest.useFakeTimers();

it('reports offline after a network error', async () => {
  const scheduler = new SyncScheduler(jest.fn().mockRejectedValue(NETWORK_ERROR));

  await scheduler.requestSync();

  expect(scheduler.store.getState().isOnline).toBe(false);
});

it('keeps retrying until a cycle succeeds', async () => {
  const runCycle = jest.fn().mockRejectedValue(NETWORK_ERROR);
  const scheduler = new SyncScheduler(runCycle);
  await scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(3_600_000);

  runCycle.mockResolvedValue(false);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(scheduler.store.getState().isOnline).toBe(true);
});

it('merges the requests made during a cycle into one further cycle', async () => {
  const runCycle = jest.fn().mockResolvedValue(false);
  const scheduler = new SyncScheduler(runCycle);

  await Promise.all([scheduler.requestSync(), scheduler.requestSync(), scheduler.requestSync()]);

  expect(runCycle).toHaveBeenCalledTimes(2);
});

it('polls when nothing requests a sync', async () => {
  const runCycle = jest.fn().mockResolvedValue(false);
  await new SyncScheduler(runCycle).requestSync();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(runCycle).toHaveBeenCalledTimes(2);
});
