import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InsightDetails } from './InsightDetails';
import { getInsightKey } from '../../domain/insights/presentation';
import { useRecord } from '../../hooks/records/useRecords';
import { spacing } from '../../theme/tokens';
import type { Insight } from '../../types/copilot';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

export function AssetAttentionCard({
  assetId,
  insights,
}: {
  assetId: string;
  insights: Insight[];
}): ReactNode {
  const navigation = useNavigation();
  const asset = useRecord('assets', assetId);
  const site = useRecord('sites', asset?.siteId);
  return (
    <Card style={styles.card}>
      <ListRow
        title={asset?.name ?? 'Asset'}
        subtitle={[asset?.code, site?.name].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('AssetDetail', { id: assetId, section: 'health' })}
      />
      <Column gap="lg">
        {insights.map((insight) => (
          <Fragment key={getInsightKey(insight)}>
            <Divider />
            <InsightDetails insight={insight} />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
