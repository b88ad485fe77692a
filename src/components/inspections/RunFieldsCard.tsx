import type { ReactNode } from 'react';

import { ResultSummary } from './ResultSummary';
import { listRunFindings } from '../../domain/inspections/evaluation';
import type { InspectionRun } from '../../domain/inspections/types';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { formatInstant, formatTime } from '../../utils/dates';
import { SyncBadge } from '../sync/SyncBadge';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/LabelledValue';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

export function RunFieldsCard({ run }: { run: InspectionRun }): ReactNode {
  const timezone = useSiteTimezone(run.siteId);
  const getName = useNameLookup();
  const formatTimestamp = (time: string): string =>
    `${formatInstant(time, 'date', timezone)}\n${formatTime(time, timezone)}`;
  return (
    <Card>
      <Column gap="lg">
        <Row gap="sm" align="flex-start">
          <Column grow>
            <ResultSummary findings={listRunFindings(run)} isVoided={run.voidedAt !== null} />
          </Column>
          <SyncBadge recordId={run.id} isHiddenWhenSynced />
        </Row>
        {run.voidedAt !== null && (
          <Notice
            tone="grey"
            icon="ban"
            title={`Voided by ${getName(run.voidedBy ?? '')} on ${formatInstant(run.voidedAt, 'date', timezone)}`}
            message={run.voidReason ?? ''}
          />
        )}
        <Row wrap gap="md" align="flex-start">
          <LabelledValue label="Inspected by">{run.byUserName}</LabelledValue>
          <LabelledValue label="Site">{run.siteName}</LabelledValue>
          <LabelledValue label="Done">{formatTimestamp(run.at)}</LabelledValue>
          <LabelledValue label="Received">
            {run.receivedAt ? formatTimestamp(run.receivedAt) : 'Not sent yet'}
          </LabelledValue>
        </Row>
      </Column>
    </Card>
  );
}
