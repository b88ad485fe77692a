import type { ReactNode } from 'react';

import { formatMeasurement } from '../../domain/measurements';
import { isOutsideMeterLimits } from '../../domain/meters/readingChecks';
import type { Meter } from '../../domain/meters/types';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { formatInstant } from '../../utils/dates';
import { LineChart } from '../charts/LineChart';

const MAX_POINT_COUNT = 30;

export function MeterChart({ meter }: { meter: Meter }): ReactNode {
  const timezone = useSiteTimezone(meter.siteId);
  const { isPhone } = useBreakpoint();
  const points = meter.readings
    .slice(0, MAX_POINT_COUNT)
    .reverse()
    .map(({ value, readAt }) => ({
      value,
      label: formatInstant(readAt, 'dayMonth', timezone),
      isWarning: isOutsideMeterLimits(meter, value),
    }));
  return (
    <LineChart
      label={`${meter.name} in ${meter.unit}`}
      points={points}
      limits={[meter.minValue, meter.maxValue].filter((limit) => limit !== null)}
      height={isPhone ? 140 : 240}
      formatValue={(value) => formatMeasurement(value, meter.unit)}
    />
  );
}
