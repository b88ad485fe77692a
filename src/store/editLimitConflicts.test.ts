import { listLimitRejectedIds } from './editLimitConflicts';
import type { Conflict } from './mutationQueue';
import { CREATED_AT } from '../../dev/factories/organisation';

type Rejection = { id: string; code: string; dependsOn?: string[] };

function buildConflict({ id, code, dependsOn = [] }: Rejection, position: number): Conflict {
  return {
    mutation: {
      id,
      dependsOn,
      type: 'work_order.start',
      payload: { id: 'work-order' },
      occurredAt: CREATED_AT,
    },
    position,
    description: id,
    error: { code, message: code },
  };
}

it('includes every rejected dependency of a retried completion', () => {
  const queue = [
    { id: 'edit', code: 'edit_limit_reached' },
    { id: 'part-usage', code: 'not_found' },
    { id: 'completion', code: 'dependency_rejected', dependsOn: ['edit', 'part-usage'] },
  ].map(buildConflict);

  expect(listLimitRejectedIds(queue)).toEqual(['edit', 'part-usage', 'completion']);
});

it('omits an unrelated conflict', () => {
  const queue = [
    { id: 'unrelated', code: 'invalid_transition' },
    { id: 'edit', code: 'edit_limit_reached' },
  ].map(buildConflict);

  expect(listLimitRejectedIds(queue)).toEqual(['edit']);
});
