import { getDueSection, type DueEntry } from './dueList';
import { buildInspectionTarget, buildInspectionTemplate } from '../../../dev/factories/inspections';

function buildEntry(lastRunAt: string | null): DueEntry {
  return {
    target: buildInspectionTarget({ lastRunAt }),
    template: buildInspectionTemplate(),
    asset: undefined,
    subjectName: 'Riverside',
    timezone: 'UTC',
    draft: undefined,
  };
}

it.each([
  ['2026-01-10T23:59:59.999Z', 'upcoming'],
  ['2026-01-11T00:00:00.000Z', 'due'],
  ['2026-01-12T23:59:59.999Z', 'due'],
  ['2026-01-13T00:00:00.000Z', 'overdue'],
])('at %s lists a target due on 12 January as %s', (now, expectedSection) => {
  expect(getDueSection(buildEntry('2026-01-05T08:00:00.000Z'), Date.parse(now))).toBe(expectedSection);
});

it('lists a target without a run as due from the start', () => {
  expect(getDueSection(buildEntry(null), Date.parse('2026-01-06T08:00:00.000Z'))).toBe('due');
});
