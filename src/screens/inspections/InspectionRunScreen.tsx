import { useEffect, useState, type ReactNode } from 'react';

import { ItemStep } from '../../components/inspections/run/ItemStep';
import { ReviewStep } from '../../components/inspections/run/ReviewStep';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { getDraftKey, getDraftSubjectName, type RunDraft } from '../../domain/inspections/runDraft';
import type { InspectionTemplate } from '../../domain/inspections/types';
import { useInspectionDrafts } from '../../hooks/inspections/useInspectionDrafts';
import { useRunEditor } from '../../hooks/inspections/useRunEditor';
import { useHasLoadedRecords, useRecord } from '../../hooks/records/useRecords';
import type { ScreenPropsOf } from '../../types/navigation';

export function InspectionRunScreen({ navigation, route }: ScreenPropsOf<'InspectionRun'>): ReactNode {
  const { templateId, assetId = null } = route.params;
  const hasLoadedRecords = useHasLoadedRecords();
  const template = useRecord('inspectionTemplates', templateId);
  const asset = useRecord('assets', assetId);
  const site = useRecord('sites', template?.siteId);
  const { draftsByKey, isLoading } = useInspectionDrafts();
  // A screen above this one can edit the same run, so the steps restart from the stored draft on focus.
  const [focusCount, setFocusCount] = useState(0);
  useEffect(() => navigation.addListener('focus', () => setFocusCount((count) => count + 1)), [navigation]);
  const subject = assetId === null ? site : asset;
  const isCovered = assetId === null ? template?.assetIds.length === 0 : template?.assetIds.includes(assetId);
  const draftKey = getDraftKey(templateId, assetId);
  const storedDraft = draftsByKey[draftKey];
  // The key outlives a submitted or discarded draft, so the steps stay until the screen has closed.
  const canOpen = draftKey in draftsByKey || (subject !== undefined && isCovered);
  if (isLoading || !template || !canOpen)
    return <MissingRecordScreen title="Inspection" isLoading={isLoading || !hasLoadedRecords} />;

  return (
    <RunSteps
      key={`${draftKey}/${focusCount}`}
      template={template}
      assetId={assetId}
      subjectName={subject?.name ?? getDraftSubjectName(storedDraft)}
      storedDraft={storedDraft}
      onSubmitted={(id) => navigation.replace('InspectionRunDetail', { id })}
    />
  );
}

type RunStepsProps = {
  template: InspectionTemplate;
  assetId: string | null;
  subjectName: string;
  storedDraft: RunDraft | undefined;
  onSubmitted(runId: string): void;
};

function RunSteps({ template, assetId, subjectName, storedDraft, onSubmitted }: RunStepsProps): ReactNode {
  const editor = useRunEditor(template, assetId, subjectName, storedDraft);
  // The step that was opened from the review, to which it returns.
  const [editedStepIndex, setEditedStepIndex] = useState<number>();
  const item = template.items[editor.stepIndex];

  function editItem(index: number): void {
    setEditedStepIndex(index);
    editor.openStep(index);
  }

  if (!item)
    return (
      <ReviewStep editor={editor} subjectName={subjectName} onEditItem={editItem} onSubmitted={onSubmitted} />
    );
  const nextStepIndex = editor.stepIndex === editedStepIndex ? template.items.length : editor.stepIndex + 1;
  return (
    <ItemStep
      key={item.id}
      editor={editor}
      subjectName={subjectName}
      item={item}
      nextStepIndex={nextStepIndex}
    />
  );
}
