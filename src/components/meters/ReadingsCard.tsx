import { useState, type ReactNode } from 'react';

import { CorrectionSheet } from './CorrectionSheet';
import { formatMeasurement } from '../../domain/measurements';
import { OUTSIDE_LIMITS_APPEARANCE } from '../../domain/meters/presentation';
import { isOutsideMeterLimits } from '../../domain/meters/readingChecks';
import type { Meter, MeterReading } from '../../domain/meters/types';
import { isManager } from '../../domain/permissions';
import { useCurrentMember, useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { formatDayAndTime } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

const PAGE_SIZE = 10;

export function ReadingsCard({ meter, now }: { meter: Meter; now: number }): ReactNode {
  const canCorrect = isManager(useCurrentMember());
  const timezone = useSiteTimezone(meter.siteId);
  const getName = useNameLookup();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [editedReading, setEditedReading] = useState<MeterReading | null>(null);

  function renderReading(reading: MeterReading): ReactNode {
    const { value, originalValue, correctedBy } = reading;
    const title = formatMeasurement(value, meter.unit);
    const correction =
      originalValue !== null && correctedBy !== null
        ? `\nCorrected from ${formatMeasurement(originalValue, meter.unit)} by ${getName(correctedBy)}`
        : '';
    return (
      <ListRow
        key={reading.id}
        title={title}
        subtitle={`${formatDayAndTime(reading.readAt, timezone, now)} · ${getName(reading.userId)}${correction}`}
        trailing={
          <Row>
            {isOutsideMeterLimits(meter, value) && <Badge {...OUTSIDE_LIMITS_APPEARANCE} label="Outside" />}
            {canCorrect && (
              <IconButton
                icon="create-outline"
                label={`Correct ${title}`}
                onPress={() => setEditedReading(reading)}
              />
            )}
          </Row>
        }
      />
    );
  }

  return (
    <Card title="Recent readings">
      <DividedList>{meter.readings.slice(0, visibleCount).map(renderReading)}</DividedList>
      {meter.readings.length > visibleCount && (
        <Button
          variant="link"
          label="Show earlier readings"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {editedReading && (
        <CorrectionSheet meter={meter} reading={editedReading} onClose={() => setEditedReading(null)} />
      )}
    </Card>
  );
}
