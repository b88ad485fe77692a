import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AnswerFields } from './AnswerFields';
import { StepScreen } from './StepScreen';
import { isAnswerComplete } from '../../../domain/inspections/runDraft';
import type { InspectionItem } from '../../../domain/inspections/types';
import type { RunEditor } from '../../../hooks/inspections/useRunEditor';
import { playWarningHaptic } from '../../../services/haptics';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';

type Props = { editor: RunEditor; subjectName: string; item: InspectionItem; nextStepIndex: number };

export function ItemStep({ editor, subjectName, item, nextStepIndex }: Props): ReactNode {
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0);
  const openNextStep = (): void => editor.openStep(nextStepIndex);

  function requestNextStep(): void {
    if (isAnswerComplete(editor.draft, item)) return openNextStep();
    playWarningHaptic();
    setBlockedAttemptCount(blockedAttemptCount + 1);
  }

  const label = nextStepIndex < editor.template.items.length ? 'Next' : 'Review';
  return (
    <StepScreen editor={editor} subjectName={subjectName} mainAction={{ label, onPress: requestNextStep }}>
      <AppText variant="title" role="heading" aria-level={2} style={styles.label}>
        {item.label}
      </AppText>
      <AnswerFields
        editor={editor}
        item={item}
        blockedAttemptCount={blockedAttemptCount}
        onAdvance={openNextStep}
        onRequestNext={requestNextStep}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm, marginBottom: spacing.xs } });
