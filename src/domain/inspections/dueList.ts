import { OUTCOME_APPEARANCES } from './presentation';
import { countCompleteAnswers, parseDraftKey, type RunDraft } from './runDraft';
import type { InspectionTarget, InspectionTemplate } from './types';
import type { Appearance } from '../../theme/appearance';
import type { Asset } from '../../types/api';
import { groupItems, matchesSelection } from '../../utils/arrays';
import { compareTimestamps, formatDayInSentence } from '../../utils/dates';
import { DAY_MS } from '../../utils/duration';
import { compareText, createSearchMatcher, formatCount, normaliseSearchText } from '../../utils/text';

const RECENT_RUN_COUNT = 5;

export type DueTarget = Omit<InspectionTarget, 'changeSequence' | 'isHistory' | 'siteId'>;

/** A target with the records that describe it. `draft` is this device's unfinished run of it. */
export type DueEntry = {
  target: DueTarget;
  template: InspectionTemplate;
  asset: Asset | undefined;
  subjectName: string;
  timezone: string;
  draft: RunDraft | undefined;
};

/** In the order in which the list shows them. */
export const SECTION_APPEARANCES = {
  in_progress: { label: 'In progress', tone: 'violet', icon: 'play' },
  overdue: { label: 'Overdue', tone: 'red', icon: 'alert-circle' },
  due: { label: 'Due', tone: 'amber', icon: 'time' },
  recent: { label: 'Recent', tone: 'grey', icon: 'checkmark-done' },
  unscheduled: { label: 'When needed', tone: 'grey', icon: 'hand-right' },
  upcoming: { label: 'Later', tone: 'blue', icon: 'calendar' },
} satisfies Record<string, Appearance>;

export type DueSection = keyof typeof SECTION_APPEARANCES;
export type DueRow = { section: DueSection; entry: DueEntry };
export type DueHeading = { section: DueSection; entryCount: number };

const SECTIONS = Object.keys(SECTION_APPEARANCES) as DueSection[];

/** Builds the target of a draft whose own target was deleted, for example with its asset. */
export function buildDraftTarget(draftKey: string): DueTarget {
  const lastRun = { lastRunId: null, lastRunAt: null, lastResult: null };
  return { ...parseDraftKey(draftKey), ...lastRun, id: draftKey, dueSoonAt: null, nextDueAt: null };
}

export function getDueSection({ target, draft }: DueEntry, now: number): DueSection {
  if (draft) return 'in_progress';
  if (target.nextDueAt === null || target.dueSoonAt === null) return 'unscheduled';
  if (Date.parse(target.nextDueAt) < now) return 'overdue';
  return target.lastRunAt === null || Date.parse(target.dueSoonAt) <= now ? 'due' : 'upcoming';
}

export function needsAttention(entry: DueEntry, now: number): boolean {
  return ['in_progress', 'overdue', 'due'].includes(getDueSection(entry, now));
}

export function filterDueEntries(
  entries: DueEntry[],
  { query, siteIds }: { query: string; siteIds: string[] },
): DueEntry[] {
  const matchesQuery = createSearchMatcher(query);
  return entries.filter(
    ({ template, subjectName, asset }) =>
      matchesSelection(siteIds, template.siteId) &&
      matchesQuery(normaliseSearchText([template.name, subjectName, asset?.code, asset?.location].join(' '))),
  );
}

function compareEntries(left: DueEntry, right: DueEntry): number {
  return (
    compareTimestamps(left.target.nextDueAt ?? '', right.target.nextDueAt ?? '') ||
    compareText(left.template.name, right.template.name) ||
    compareText(left.subjectName, right.subjectName)
  );
}

function listRecentEntries(entries: DueEntry[]): DueEntry[] {
  return entries
    .filter(({ target }) => target.lastRunAt !== null)
    .sort((left, right) => compareTimestamps(right.target.lastRunAt ?? '', left.target.lastRunAt ?? ''))
    .slice(0, RECENT_RUN_COUNT);
}

/** Lists each entry once, most urgent first. */
export function listDueRows(entries: DueEntry[], now: number): DueRow[] {
  return entries
    .map((entry) => ({ section: getDueSection(entry, now), entry }))
    .sort(
      (left, right) =>
        SECTIONS.indexOf(left.section) - SECTIONS.indexOf(right.section) ||
        compareEntries(left.entry, right.entry),
    );
}

/** Lists the due rows and the latest runs, under a heading for each section. */
export function listSectionedRows(entries: DueEntry[], now: number): (DueHeading | DueRow)[] {
  const recentRows = listRecentEntries(entries).map((entry): DueRow => ({ section: 'recent', entry }));
  const rowsBySection = groupItems([...listDueRows(entries, now), ...recentRows], (row) => row.section);
  return SECTIONS.flatMap((section) => {
    const rows = rowsBySection.get(section);
    return rows ? [{ section, entryCount: rows.length }, ...rows] : [];
  });
}

function formatDueLabel({ target, template, timezone, draft }: DueEntry, now: number): string | undefined {
  if (draft) return `${countCompleteAnswers(draft, template)} of ${template.items.length} done`;
  if (target.nextDueAt === null) return undefined;
  const overdueMs = now - Date.parse(target.nextDueAt);
  if (overdueMs > 0) return `${formatCount(Math.ceil(overdueMs / DAY_MS), 'day')} overdue`;
  return `Due ${formatDayInSentence(target.nextDueAt, timezone, now)}`;
}

export function getDueRowAppearance({ section, entry }: DueRow, now: number): Appearance {
  if (section === 'recent' && entry.target.lastResult) return OUTCOME_APPEARANCES[entry.target.lastResult];
  const appearance = SECTION_APPEARANCES[section];
  return { ...appearance, label: formatDueLabel(entry, now) ?? appearance.label };
}
