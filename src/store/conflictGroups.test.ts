import { groupConflicts, listMutationIds } from './conflictGroups';
import type { QueueEntry } from './mutationQueue';

function buildQueue(dependenciesById: Record<string, string[]>): QueueEntry[] {
  return Object.entries(dependenciesById).map(([id, dependsOn], position) => ({
    mutation: { id, dependsOn, type: 'work_order.start', payload: { id: 'work-order-1' }, occurredAt: '' },
    position,
    description: '',
    error: { code: 'forbidden', message: '' },
  }));
}

it('keeps independent conflicts apart', () => {
  expect(groupConflicts(buildQueue({ first: [], second: [] })).map(listMutationIds)).toEqual([
    ['first'],
    ['second'],
  ]);
});

it('joins conflicts that one completion depends on, in queue order', () => {
  const queue = buildQueue({
    firstToggle: [],
    unrelated: [],
    secondToggle: [],
    completion: ['firstToggle', 'secondToggle'],
  });

  expect(groupConflicts(queue).map(listMutationIds)).toEqual([
    ['firstToggle', 'secondToggle', 'completion'],
    ['unrelated'],
  ]);
});
