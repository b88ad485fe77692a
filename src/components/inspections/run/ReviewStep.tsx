import { useEffect, useState, type ReactNode } from 'react';

import { useToast } from '../../../context/toast';
import {
  findAnswerErrors,
  isAnswerComplete,
  listDraftFindings,
  listFollowUpFailures,
} from '../../../domain/inspections/runDraft';
import type { InspectionItem } from '../../../domain/inspections/types';
import type { RunEditor } from '../../../hooks/inspections/useRunEditor';
import { useAction } from '../../../hooks/useAction';
import { playSuccessHaptic } from '../../../services/haptics';
import { formatCount } from '../../../utils/text';
import { AppText } from '../../ui/AppText';
import type { ButtonProps } from '../../ui/Button';
import { ListCard } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { FindingRow } from '../FindingRow';
import { ResultSummary } from '../ResultSummary';
import { DOUBLE_TAP_INTERVAL_MS } from './doubleTap';
import { StepScreen } from './StepScreen';

type Props = {
  editor: RunEditor;
  subjectName: string;
  onEditItem(index: number): void;
  onSubmitted(runId: string): void;
};

export function ReviewStep({ editor, subjectName, onEditItem, onSubmitted }: Props): ReactNode {
  const showToast = useToast();
  const { template, draft } = editor;
  const findings = listDraftFindings(draft, template);
  const followUpCount = listFollowUpFailures(draft, template).length;
  const incompleteIndex = template.items.findIndex((item) => !isAnswerComplete(draft, item));

  // Submit appears where Review was, and cannot be undone.
  const [canSubmit, setCanSubmit] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanSubmit(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const submission = useAction(async () => {
    await editor.submitRun();
    playSuccessHaptic();
    showToast('Inspection submitted');
    onSubmitted(draft.runId);
  });

  function getItemError(item: InspectionItem): string | undefined {
    const errors = findAnswerErrors(draft, item);
    return errors.value ?? errors.comment;
  }

  const mainAction: ButtonProps =
    incompleteIndex < 0
      ? {
          label: 'Submit',
          variant: 'success',
          icon: 'checkmark',
          disabled: !canSubmit,
          isLoading: submission.isRunning,
          onPress: submission.runAction,
        }
      : { label: `Answer item ${incompleteIndex + 1}`, onPress: () => onEditItem(incompleteIndex) };
  return (
    <StepScreen editor={editor} subjectName={subjectName} mainAction={mainAction}>
      {incompleteIndex < 0 && <ResultSummary findings={findings} />}
      <AppText variant="small" color="textSecondary">
        Choose an item to change it. After you submit, this record cannot be changed.
      </AppText>
      {followUpCount > 0 && (
        <Notice
          tone="orange"
          icon="construct"
          message={`A follow-up work order will be created for ${formatCount(followUpCount, 'failed item')}.`}
        />
      )}
      <ListCard>
        {findings.map((finding, index) => (
          <FindingRow
            key={finding.item.id}
            finding={finding}
            error={getItemError(finding.item)}
            onPress={() => onEditItem(index)}
          />
        ))}
      </ListCard>
    </StepScreen>
  );
}
