import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignatureImage } from './SignatureImage';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNow } from '../../hooks/useNow';
import type { WorkOrder } from '../../types/api';
import { formatDayAndTime } from '../../utils/dates';
import { formatMinutes } from '../../utils/duration';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/LabelledValue';
import { Row } from '../ui/Layout';

export function CompletionCard({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { completedAt, completionNotes, downtimeMinutes, isFailure, signature } = workOrder;
  const now = useNow();
  const timezone = useSiteTimezone(workOrder.siteId);
  if (completedAt === null) return null;
  return (
    <Card
      title="Completion"
      accessory={isFailure && <Badge label="Asset had failed" tone="red" icon="warning" />}
    >
      {completionNotes ? <AppText selectable>{completionNotes}</AppText> : null}
      <Row gap="md" align="flex-start" wrap>
        <LabelledValue label="Finished">{formatDayAndTime(completedAt, timezone, now)}</LabelledValue>
        {downtimeMinutes !== null && (
          <LabelledValue label="Downtime">{formatMinutes(downtimeMinutes)}</LabelledValue>
        )}
        {signature && <LabelledValue label="Signed by">{signature.signerName}</LabelledValue>}
      </Row>
      {signature?.svgPath ? (
        <View style={styles.signature}>
          <SignatureImage svgPath={signature.svgPath} />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ signature: { maxWidth: 240 } });
