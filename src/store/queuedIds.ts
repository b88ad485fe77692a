import type { QueueEntry } from './mutationQueue';

/** Creates a predicate that accepts an id that the payload of any entry of `queue` contains. */
export function createQueuedIdMatcher(queue: readonly QueueEntry[]): (id: string) => boolean {
  const payloadsJson = JSON.stringify(queue.map(({ mutation }) => mutation.payload));
  return (id) => payloadsJson.includes(`"${id}"`);
}
