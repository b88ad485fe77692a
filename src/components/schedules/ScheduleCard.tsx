import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSelectedRecordId } from '../../context/selectedRecord';
import { describeTiming, OUTCOME_APPEARANCES, PAUSED_APPEARANCE } from '../../domain/schedules/presentation';
import type { ScheduleEntry } from '../../domain/schedules/scheduleList';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useMeterUnit } from '../../hooks/schedules/useMeterUnit';
import { formatDay, formatElapsed } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

export function ScheduleCard({ entry, now }: { entry: ScheduleEntry; now: number }): ReactNode {
  const { schedule, assetNames, dueTime } = entry;
  const navigation = useNavigation();
  const timezone = useSiteTimezone(schedule.siteId);
  const timing = describeTiming(schedule, useMeterUnit(schedule.targets));
  const openCount = schedule.targets.filter((target) => target.hasOpenWorkOrder).length;
  const badges = [
    schedule.isPaused && PAUSED_APPEARANCE,
    dueTime < now && ({ label: `${formatElapsed(now - dueTime)} late`, tone: 'red', icon: 'time' } as const),
    dueTime >= now &&
      dueTime < Infinity &&
      ({ label: formatDay(dueTime, timezone, now), tone: 'grey', icon: 'calendar-outline' } as const),
    openCount > 0 && { ...OUTCOME_APPEARANCES.open, label: `${openCount} open` },
  ].filter((badge) => badge !== false);

  return (
    <PressableCard
      label={[schedule.title, timing, ...badges.map(({ label }) => label)].join(', ')}
      isSelected={useSelectedRecordId() === schedule.id}
      onPress={() => navigation.navigate('ScheduleDetail', { id: schedule.id })}
    >
      <Row gap="md" align="flex-start">
        <IconTile
          icon={schedule.meterInterval === null ? 'repeat' : 'timer'}
          tone={schedule.isPaused ? 'grey' : 'blue'}
        />
        <Column grow gap="sm">
          <Column>
            <AppText variant="bodyStrong">{schedule.title}</AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {assetNames.length > 1 ? `${assetNames.length} assets` : assetNames[0]}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {timing}
            </AppText>
          </Column>
          {badges.length > 0 && (
            <Row gap="xs" wrap>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </PressableCard>
  );
}
