import { useState, type ReactNode } from 'react';

import { INSIGHT_APPEARANCES } from '../../domain/insights/presentation';
import { isManager } from '../../domain/permissions';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import type { Insight } from '../../types/copilot';
import { SourceList } from '../copilot/SourceList';
import { SuggestedActionButton } from '../copilot/SuggestedActionButton';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

/** An insight with its action. A tap on the text lists the records behind it. */
export function InsightDetails({
  insight: { kind, evidence, sources, action },
}: {
  insight: Insight;
}): ReactNode {
  const member = useCurrentMember();
  const [isExpanded, setIsExpanded] = useState(false);
  const { label, icon, tone } = INSIGHT_APPEARANCES[kind];
  const toggleLabel = isExpanded ? 'Hide evidence' : 'See evidence';
  return (
    <Column gap="md">
      <Touchable
        label={`${label}. ${evidence} ${toggleLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column grow gap="xs">
            <AppText variant="bodyStrong">{label}</AppText>
            <AppText variant="small" color="textSecondary">
              {`${evidence} `}
              <AppText variant="label" color="primary">
                {toggleLabel.replace(' ', '\u00a0')}
              </AppText>
            </AppText>
          </Column>
        </Row>
      </Touchable>
      {isExpanded && <SourceList sources={sources} />}
      {(action.kind !== 'schedule_check' || isManager(member)) && (
        <SuggestedActionButton action={action} isCentred />
      )}
    </Column>
  );
}
