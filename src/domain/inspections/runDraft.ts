import { inspectionErrorMessages } from './errorMessages';
import { evaluateAnswer, listFailures } from './evaluation';
import { buildFollowUpMutation } from './followUp';
import type { Finding, InspectionItem, InspectionTemplate } from './types';
import type { MutationInput } from '../../types/api';
import { generateId } from '../../utils/ids';
import { parseDecimal } from '../../utils/numbers';
import { findMeasurementError } from '../measurements';

export const MAX_PHOTOS_PER_ITEM = 10;

export type DraftAnswer = {
  /** The choice of a pass/fail item. */
  isPassed: boolean | null;
  /** The typed text of a number or text item. */
  text: string;
  comment: string;
  photoIds: string[];
  needsFollowUp: boolean;
};

/** A run that is not submitted yet. A `stepIndex` past the last item is the review step. */
export type RunDraft = {
  runId: string;
  /** The template's version when the run started. */
  templateVersion: number;
  /** The name of the asset or site, which outlives a deleted asset. Drafts of release 0.1.0 lack it. */
  subjectName?: string;
  stepIndex: number;
  answersByItemId: Record<string, DraftAnswer>;
};

export type AnswerErrors = { value?: string; comment?: string };

const EMPTY_ANSWER: DraftAnswer = {
  isPassed: null,
  text: '',
  comment: '',
  photoIds: [],
  needsFollowUp: true,
};

export function getDraftKey(templateId: string, assetId: string | null): string {
  return `${templateId}/${assetId ?? 'site'}`;
}

export function parseDraftKey(draftKey: string): { templateId: string; assetId: string | null } {
  const [templateId = '', subjectId = 'site'] = draftKey.split('/');
  return { templateId, assetId: subjectId === 'site' ? null : subjectId };
}

export function createRunDraft({ version }: InspectionTemplate, subjectName: string): RunDraft {
  return { runId: generateId(), templateVersion: version, subjectName, stepIndex: 0, answersByItemId: {} };
}

export function getDraftSubjectName(draft: RunDraft | undefined): string {
  return draft?.subjectName ?? 'Removed asset';
}

export function getDraftAnswer(draft: RunDraft, item: InspectionItem): DraftAnswer {
  return draft.answersByItemId[item.id] ?? EMPTY_ANSWER;
}

export function setDraftAnswer(
  draft: RunDraft,
  item: InspectionItem,
  changes: Partial<DraftAnswer>,
): RunDraft {
  const answer = { ...getDraftAnswer(draft, item), ...changes };
  return { ...draft, answersByItemId: { ...draft.answersByItemId, [item.id]: answer } };
}

export function getDraftFinding(draft: RunDraft, item: InspectionItem): Finding {
  const { isPassed, text, comment, photoIds } = getDraftAnswer(draft, item);
  const value = { pass_fail: isPassed, number: parseDecimal(text), text: text.trim(), photo: null }[
    item.type
  ];
  return { item, result: evaluateAnswer(item, { itemId: item.id, value, comment, photoIds }) };
}

function findValueError(item: InspectionItem, answer: DraftAnswer): string | undefined {
  switch (item.type) {
    case 'pass_fail':
      return answer.isPassed === null ? 'Choose Pass or Fail' : undefined;
    case 'number':
      return findMeasurementError(answer.text);
    case 'text':
      return answer.text.trim() === '' ? 'Enter an answer' : undefined;
    case 'photo':
      return answer.photoIds.length === 0 ? 'Add a photo' : undefined;
  }
}

export function findAnswerErrors(draft: RunDraft, item: InspectionItem): AnswerErrors {
  const { isFailed, comment } = getDraftFinding(draft, item).result;
  return {
    value: findValueError(item, getDraftAnswer(draft, item)),
    comment: isFailed && comment === '' ? inspectionErrorMessages.failure_comment_required : undefined,
  };
}

export function isAnswerComplete(draft: RunDraft, item: InspectionItem): boolean {
  const { value, comment } = findAnswerErrors(draft, item);
  return !value && !comment;
}

export function countCompleteAnswers(draft: RunDraft, template: InspectionTemplate): number {
  return template.items.filter((item) => isAnswerComplete(draft, item)).length;
}

export function listDraftFindings(draft: RunDraft, template: InspectionTemplate): Finding[] {
  return template.items.map((item) => getDraftFinding(draft, item));
}

export function listFollowUpFailures(draft: RunDraft, template: InspectionTemplate): Finding[] {
  return listFailures(listDraftFindings(draft, template)).filter(
    ({ item }) => getDraftAnswer(draft, item).needsFollowUp,
  );
}

export function buildRunMutations(
  draft: RunDraft,
  template: InspectionTemplate,
  assetId: string | null,
): MutationInput[] {
  const results = listDraftFindings(draft, template).map(
    ({ result: { itemId, value, comment, photoIds } }) => ({
      itemId,
      value,
      comment,
      photoIds,
    }),
  );
  const submission: MutationInput = {
    type: 'inspection_run.submit',
    payload: {
      id: draft.runId,
      templateId: template.id,
      templateVersion: template.version,
      assetId,
      results,
    },
  };
  const failures = listFollowUpFailures(draft, template);
  return failures.length > 0
    ? [submission, buildFollowUpMutation(draft.runId, template.name, failures)]
    : [submission];
}
