import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InspectionCard } from './InspectionCard';
import { getDueRowAppearance, type DueRow } from '../../domain/inspections/dueList';
import { formatDayAndTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';

export function DueCard({ row, now }: { row: DueRow; now: number }): ReactNode {
  const navigation = useNavigation();
  const { target, template, asset, subjectName, timezone } = row.entry;
  const cardProps = {
    title: template.name,
    subtitle: [subjectName, asset?.location].filter(Boolean).join(' · '),
    badges: [getDueRowAppearance(row, now)],
  };
  const { lastRunId, lastRunAt } = target;
  if (row.section === 'recent' && lastRunId && lastRunAt) {
    return (
      <InspectionCard
        {...cardProps}
        runId={lastRunId}
        caption={formatDayAndTime(lastRunAt, timezone, now)}
        onPress={() => navigation.navigate('InspectionRunDetail', { id: lastRunId })}
      />
    );
  }
  return (
    <InspectionCard
      {...cardProps}
      caption={formatCount(template.items.length, 'item')}
      onPress={() =>
        navigation.navigate('InspectionRun', {
          templateId: template.id,
          assetId: target.assetId ?? undefined,
        })
      }
    />
  );
}
