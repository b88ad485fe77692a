import { reassignWork } from './planChanges';

it("keeps the other assignees when one technician's share moves", () => {
  expect(reassignWork(['luis', 'priya'], 'tom', 'luis')).toEqual(['tom', 'priya']);
});
