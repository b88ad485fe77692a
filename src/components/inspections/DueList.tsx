import { useMemo, type ReactNode, type ReactElement } from 'react';

import { DueCard } from './DueCard';
import {
  listSectionedRows,
  SECTION_APPEARANCES,
  type DueEntry,
  type DueHeading,
  type DueRow,
} from '../../domain/inspections/dueList';
import { RecordList } from '../ui/RecordList';
import { SectionHeading } from '../ui/SectionHeading';

type Props = { entries: DueEntry[]; now: number; emptyState: ReactElement };

export function DueList({ entries, now, emptyState }: Props): ReactNode {
  const rows = useMemo(() => listSectionedRows(entries, now), [entries, now]);

  function renderRow({ item: row }: { item: DueHeading | DueRow }): ReactElement {
    if ('entry' in row) return <DueCard row={row} now={now} />;
    return (
      <SectionHeading
        title={SECTION_APPEARANCES[row.section].label}
        count={row.section === 'recent' ? undefined : row.entryCount}
        tone={row.section === 'overdue' ? 'red' : undefined}
      />
    );
  }

  return (
    <RecordList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => ('entry' in row ? `${row.section}/${row.entry.target.id}` : row.section)}
      getItemType={(row) => ('entry' in row ? 'card' : 'heading')}
      emptyState={emptyState}
    />
  );
}
