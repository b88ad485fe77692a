import type { ReactNode } from 'react';

import { fillDowntimeWeeks } from '../../domain/assets/healthChart';
import { formatMtbf, formatUptime, HEALTH_APPEARANCES } from '../../domain/assets/presentation';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNow } from '../../hooks/useNow';
import type { Asset } from '../../types/api';
import { formatInstant } from '../../utils/dates';
import { formatMinutes } from '../../utils/duration';
import { AssetBadges } from '../assets/AssetBadges';
import { BarChart } from '../charts/BarChart';
import { AssetInsights } from '../insights/AssetInsights';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { StatTile } from '../ui/StatTile';

// 2% of a week, the share of downtime at which the badge stops being good.
const MAX_GOOD_WEEKLY_MINUTES = 0.02 * 7 * 24 * 60;

export function HealthSection({ asset }: { asset: Asset }): ReactNode {
  const now = useNow();
  const timezone = useSiteTimezone(asset.siteId);
  const { health } = asset;
  const points = fillDowntimeWeeks(health.weeklyDowntime, timezone, now).map(({ weekStart, minutes }) => ({
    label: formatInstant(weekStart, 'dayMonth', 'UTC'),
    value: minutes / 60,
    isWarning: minutes > MAX_GOOD_WEEKLY_MINUTES,
  }));
  const total = (
    <AppText variant="caption" color="textSecondary">
      {formatMinutes(health.downtimeMinutes)} in all
    </AppText>
  );
  return (
    <>
      <Row gap="sm">
        <Column grow>
          <AssetBadges asset={asset} now={now} />
        </Column>
        <AppText variant="caption" color="textSecondary">
          Last 90 days
        </AppText>
      </Row>
      <Row gap="sm" align="stretch" wrap>
        <StatTile
          label="Uptime"
          value={formatUptime(health)}
          tone={health.badge === 'good' ? undefined : HEALTH_APPEARANCES[health.badge].tone}
        />
        <StatTile label="Failures" value={health.failureCount.toLocaleString()} />
        <StatTile label="MTBF" value={formatMtbf(health)} />
      </Row>
      <Card title="Downtime by week" accessory={health.downtimeMinutes > 0 && total}>
        {health.downtimeMinutes > 0 ? (
          <BarChart
            label="Downtime by week"
            points={points}
            formatValue={(hours) => formatMinutes(hours * 60)}
            minimumStep={1}
          />
        ) : (
          <AppText color="textSecondary">No downtime was recorded in the last 90 days.</AppText>
        )}
      </Card>
      <AssetInsights assetId={asset.id} />
      <AppText variant="caption" color="textSecondary">
        {health.downtimeMinutes > 0 && 'The chart shows hours. '}
        All figures come from completed work orders. MTBF is the mean time between failures.
      </AppText>
    </>
  );
}
