import { buildReassignments } from './reassignment';
import { MANAGER, OPERATOR } from '../../../dev/factories/organisation';
import { buildWorkOrder } from '../../../dev/factories/workOrders';

it.each([
  ['keeps the other assignees', { assigneeIds: [OPERATOR.id, 'other'] }, ['other', MANAGER.id]],
  ['does not add the replacement twice', { assigneeIds: [OPERATOR.id, MANAGER.id] }, [MANAGER.id]],
  ['omits a replacement who cannot access the site', { assigneeIds: [OPERATOR.id], siteId: 'site-2' }, []],
])('%s', (_, fields, expectedIds) => {
  expect(buildReassignments([buildWorkOrder(fields)], OPERATOR.id, MANAGER)).toMatchObject([
    { payload: { fields: { assigneeIds: expectedIds } } },
  ]);
});
