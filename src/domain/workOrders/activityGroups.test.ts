import { getGroupLabel, groupActivity } from './activityGroups';
import { MANAGER } from '../../../dev/factories/organisation';
import { buildActivityEntry } from '../../../dev/factories/workOrders';

const TICK = buildActivityEntry('item_checked');

it('groups consecutive ticks and lists the newest first', () => {
  const groups = groupActivity([buildActivityEntry('started'), TICK, TICK]);

  expect(groups.map(getGroupLabel)).toEqual(['Ticked 2 steps', 'Started work']);
});

it.each([
  ['by another member', { userId: MANAGER.id }],
  ['much later', { occurredAt: '2030-01-01T00:00:00.000Z' }],
])('does not group a tick made %s', (_name, fields) => {
  expect(groupActivity([TICK, { ...TICK, ...fields }])).toHaveLength(2);
});
