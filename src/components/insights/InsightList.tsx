import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InsightsPlaceholder } from './InsightsPlaceholder';
import { getInsightKey, INSIGHT_APPEARANCES } from '../../domain/insights/presentation';
import { useInsights } from '../../hooks/insights/useInsights';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { Insight } from '../../types/copilot';
import { SuggestedActionButton } from '../copilot/SuggestedActionButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/Divider';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

const MAX_ROW_COUNT = 5;

/** A card of the most urgent insights, for a manager. */
export function InsightList({ siteId }: { siteId?: string }): ReactNode {
  const navigation = useNavigation();
  const insights = useInsights({ siteId });
  if (!insights.value) return <InsightsPlaceholder {...insights} />;
  const seeAllButton = insights.value.length > 0 && (
    <Button
      variant="link"
      label="See all"
      accessibilityLabel="See all insights"
      onPress={() => navigation.navigate('Insights', siteId ? { siteId } : undefined)}
    />
  );
  return (
    <Card title="Assets that need attention" accessory={seeAllButton}>
      {insights.value.length === 0 && <AppText color="textSecondary">No asset shows a warning sign.</AppText>}
      <DividedList>
        {insights.value.slice(0, MAX_ROW_COUNT).map((insight) => (
          <InsightRow key={getInsightKey(insight)} insight={insight} />
        ))}
      </DividedList>
    </Card>
  );
}

function InsightRow({ insight }: { insight: Insight }): ReactNode {
  const navigation = useNavigation();
  const getName = useNameLookup();
  const { isPhone } = useBreakpoint();
  const { icon, tone } = INSIGHT_APPEARANCES[insight.kind];
  return (
    <Row gap="xl">
      <Column grow>
        <ListRow
          title={getName(insight.assetId)}
          subtitle={insight.evidence}
          icon={icon}
          tone={tone}
          trailing={isPhone ? undefined : false}
          onPress={() => navigation.navigate('AssetDetail', { id: insight.assetId, section: 'health' })}
        />
      </Column>
      {!isPhone && (
        <Column style={styles.action}>
          <SuggestedActionButton action={insight.action} isCentred />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { width: 260 } });
