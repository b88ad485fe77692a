import type { ReactNode } from 'react';

import { InsightDetails } from './InsightDetails';
import { InsightsPlaceholder } from './InsightsPlaceholder';
import { getInsightKey } from '../../domain/insights/presentation';
import { useInsights } from '../../hooks/insights/useInsights';
import { Card } from '../ui/Card';

export function AssetInsights({ assetId }: { assetId: string }): ReactNode {
  const insights = useInsights({ assetId });
  if (!insights.value) return <InsightsPlaceholder {...insights} />;
  return insights.value.map((insight) => (
    <Card key={getInsightKey(insight)}>
      <InsightDetails insight={insight} />
    </Card>
  ));
}
