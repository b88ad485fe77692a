import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ReadingSheet } from './ReadingSheet';
import { formatMeasurement } from '../../domain/measurements';
import { METER_KIND_APPEARANCES, OUTSIDE_LIMITS_APPEARANCE } from '../../domain/meters/presentation';
import { isOutsideMeterLimits } from '../../domain/meters/readingChecks';
import type { Meter } from '../../domain/meters/types';
import { formatTimeAgo } from '../../utils/dates';
import { SyncBadge } from '../sync/SyncBadge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

export function MeterRow({ meter, now }: { meter: Meter; now: number }): ReactNode {
  const navigation = useNavigation();
  const [isReading, setIsReading] = useState(false);
  const [latest] = meter.readings;
  const isOutside = latest && isOutsideMeterLimits(meter, latest.value);
  const { icon, tone, label } = isOutside ? OUTSIDE_LIMITS_APPEARANCE : METER_KIND_APPEARANCES[meter.kind];
  return (
    <Row gap="sm">
      <Column grow>
        <ListRow
          icon={icon}
          tone={tone}
          title={latest ? formatMeasurement(latest.value, meter.unit) : 'No reading yet'}
          subtitle={[meter.name, isOutside && label, latest && formatTimeAgo(latest.readAt, now)]
            .filter(Boolean)
            .join(' · ')}
          trailing={false}
          onPress={() => navigation.navigate('MeterDetail', { id: meter.id })}
        />
        <Row>
          <SyncBadge recordId={meter.id} isHiddenWhenSynced />
        </Row>
      </Column>
      <Button
        variant="secondary"
        label="Add"
        accessibilityLabel={`Add a reading to ${meter.name}`}
        onPress={() => setIsReading(true)}
      />
      {isReading && <ReadingSheet meter={meter} onClose={() => setIsReading(false)} />}
    </Row>
  );
}
