import type { ReactNode } from 'react';

import { SourceList } from './SourceList';
import { SuggestedActionButton } from './SuggestedActionButton';
import { createStylesHook } from '../../context/theme';
import { splitAnswerSegments, type AnswerSegment } from '../../domain/copilot/answerSegments';
import { radius, typography } from '../../theme/tokens';
import type { CopilotRequest } from '../../types/copilot';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { SectionHeading } from '../ui/SectionHeading';

// Nested text has no padding on iOS and Android.
const CITATION_PADDING = '\u00a0\u00a0';

export function AnswerCard({
  request: { answer, sources, actions },
}: {
  request: CopilotRequest;
}): ReactNode {
  return (
    <Card>
      <Column gap="md">
        {answer?.split('\n\n').map((paragraph, paragraphIndex) => (
          <AppText key={paragraphIndex} selectable>
            {splitAnswerSegments(paragraph).map((segment, index) => (
              <Segment key={index} {...segment} />
            ))}
          </AppText>
        ))}
        {sources.length > 0 && (
          <Column>
            <SectionHeading title="Sources" />
            <SourceList sources={sources} isNumbered />
          </Column>
        )}
      </Column>
      {actions.length > 0 && <SectionHeading title="Suggested actions" />}
      {actions.map((action, index) => (
        <SuggestedActionButton key={index} action={action} />
      ))}
    </Card>
  );
}

function Segment({ kind, text }: AnswerSegment): ReactNode {
  const styles = useStyles();
  if (kind === 'text') return text;
  if (kind === 'emphasis') return <AppText variant="bodyStrong">{text}</AppText>;
  return (
    <AppText variant="badge" tone="violet" style={styles.citation}>
      {CITATION_PADDING + text + CITATION_PADDING}
    </AppText>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  citation: {
    lineHeight: typography.body.lineHeight,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: tones.violet.tint,
  },
}));
