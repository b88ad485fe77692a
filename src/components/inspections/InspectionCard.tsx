import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSelectedRecordId } from '../../context/selectedRecord';
import type { Appearance } from '../../theme/appearance';
import { SyncBadge } from '../sync/SyncBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card, PressableCard } from '../ui/Card';
import { Column, Row } from '../ui/Layout';

type Props = {
  title: string;
  subtitle: string;
  badges: Appearance[];
  caption: string;
  /** The run that the card opens, for its sync badge and its highlight in a list pane. */
  runId?: string;
  onPress?(): void;
};

/** The layout of the cards in the due list and in the records. */
export function InspectionCard({ title, subtitle, badges, caption, runId, onPress }: Props): ReactNode {
  const selectedId = useSelectedRecordId();
  const content = (
    <>
      <Column>
        <Row gap="sm" align="flex-start">
          <AppText grow variant="bodyStrong">
            {title}
          </AppText>
          {runId !== undefined && <SyncBadge recordId={runId} />}
        </Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
      <Row gap="xs" justify="flex-end" wrap>
        <Row gap="xs" wrap style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Row>
    </>
  );
  if (!onPress) return <Card>{content}</Card>;
  return (
    <PressableCard
      label={[title, subtitle, ...badges.map(({ label }) => label), caption].join(', ')}
      isSelected={runId !== undefined && runId === selectedId}
      onPress={onPress}
    >
      {content}
    </PressableCard>
  );
}

const styles = StyleSheet.create({ badges: { flexGrow: 1, flexShrink: 1 } });
