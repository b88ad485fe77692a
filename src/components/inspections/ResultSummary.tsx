import type { ReactNode } from 'react';

import { listFailures } from '../../domain/inspections/evaluation';
import { formatFailureCount, OUTCOME_APPEARANCES } from '../../domain/inspections/presentation';
import type { Finding } from '../../domain/inspections/types';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';

export function ResultSummary({
  findings,
  isVoided,
}: {
  findings: Finding[];
  isVoided?: boolean;
}): ReactNode {
  const failureCount = listFailures(findings).length;
  const result = failureCount > 0 ? 'fail' : 'pass';
  const { label, tone, icon } = OUTCOME_APPEARANCES[isVoided ? 'voided' : result];
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <Column grow>
        <AppText variant="title" tone={tone} role="heading" aria-level={2}>
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {formatFailureCount(failureCount, findings.length)}
        </AppText>
      </Column>
    </Row>
  );
}
