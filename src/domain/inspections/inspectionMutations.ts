import type { PayloadOf } from '../../types/api';
import { DEVICE_TIMEZONE, getDayStart } from '../../utils/dates';
import {
  UNSYNCED_RECORD_FIELDS,
  type MutationContext,
  type MutationDefinitions,
  type RecordReference,
} from '../mutationDefinition';
import { RecordDraft } from '../recordDraft';
import { evaluateAnswer } from './evaluation';
import type { InspectionRun } from './types';
import { buildPendingAttachment } from '../workOrders/noteMutations';
import { buildNewWorkOrder } from '../workOrders/recordMutations';
import { getParentWorkOrderTarget } from '../workOrders/workOrderEffects';

function getRunTarget({ id }: { id: string }): RecordReference {
  return { collection: 'inspectionRuns', id };
}

/** Takes the target off the due list. The server computes the real due-soon time. */
function advanceTarget(draft: RecordDraft, run: InspectionRun, intervalDays: number | null): void {
  const target = draft
    .listActiveRecords('inspectionTargets')
    .find(({ templateId, assetId }) => templateId === run.templateId && assetId === run.assetId);
  if (!target || (target.lastRunAt ?? '') > run.at) return;
  const timezone = draft.getRecord('sites', run.siteId)?.timezone ?? DEVICE_TIMEZONE;
  const runTime = Date.parse(run.at);
  draft.updateRecord('inspectionTargets', target.id, {
    lastRunId: run.id,
    lastRunAt: run.at,
    lastResult: run.result,
    ...(intervalDays !== null && {
      dueSoonAt: new Date(getDayStart(runTime, timezone, intervalDays)).toISOString(),
      nextDueAt: new Date(getDayStart(runTime, timezone, intervalDays + 1) - 1).toISOString(),
    }),
  });
}

function applySubmission(
  draft: RecordDraft,
  payload: PayloadOf<'inspection_run.submit'>,
  context: MutationContext,
): void {
  const template = draft.getRecord('inspectionTemplates', payload.templateId);
  if (!template || draft.getRecord('inspectionRuns', payload.id)) return;
  const asset = draft.getRecord('assets', payload.assetId ?? '');
  const answersByItemId = new Map(payload.results.map((answer) => [answer.itemId, answer]));
  const results = template.items.map((item) => evaluateAnswer(item, answersByItemId.get(item.id)));
  const run: InspectionRun = {
    ...UNSYNCED_RECORD_FIELDS,
    ...payload,
    siteId: template.siteId,
    siteName: draft.getRecord('sites', template.siteId)?.name ?? '',
    templateName: template.name,
    templateVersion: payload.templateVersion ?? template.version,
    assetId: payload.assetId ?? null,
    assetName: asset?.name ?? null,
    assetCode: asset?.code ?? null,
    items: template.items,
    results,
    result: results.some(({ isFailed }) => isFailed) ? 'fail' : 'pass',
    byUserId: context.userId,
    byUserName: draft.getRecord('members', context.userId)?.displayName ?? '',
    at: context.occurredAt,
    receivedAt: null,
    followUpWorkOrderId: null,
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
  };
  draft.setRecord('inspectionRuns', run);
  advanceTarget(draft, run, template.intervalDays);
}

function applyFollowUp(
  draft: RecordDraft,
  { id, workOrderId, title, description, photoIds = [] }: PayloadOf<'inspection_run.create_follow_up'>,
  context: MutationContext,
): void {
  const run = draft.getRecord('inspectionRuns', id);
  if (!run || run.followUpWorkOrderId !== null) return;
  const asset = draft.getRecord('assets', run.assetId ?? '');
  const assetId = asset?.siteId === run.siteId ? run.assetId : null;
  draft.insertRecord('workOrders', {
    ...buildNewWorkOrder(
      { id: workOrderId, siteId: run.siteId, assetId, title, description, priority: 'high' },
      context,
    ),
    inspectionRunId: id,
    attachments: photoIds.map((photoId) =>
      buildPendingAttachment({ id: photoId, workOrderId, kind: 'photo' }, context),
    ),
  });
  draft.updateRecord('inspectionRuns', id, { followUpWorkOrderId: workOrderId });
}

export const inspectionMutations: MutationDefinitions<'inspection_run.'> = {
  'inspection_run.submit': {
    getTarget: getRunTarget,
    getCreatedIds: ({ id }) => [id],
    applyEffect: applySubmission,
    describeChange({ templateId, assetId }, draft) {
      const templateName = draft.getRecord('inspectionTemplates', templateId)?.name ?? 'an inspection';
      const asset = draft.getRecord('assets', assetId ?? '');
      return `Submitted ${templateName}${asset ? ` for ${asset.name}` : ''}`;
    },
  },
  'inspection_run.create_follow_up': {
    getTarget: getParentWorkOrderTarget,
    getCreatedIds: ({ workOrderId }) => [workOrderId],
    applyEffect: applyFollowUp,
    describeChange: ({ title }) => `Created the follow-up “${title}”`,
  },
  'inspection_run.void': {
    getTarget: getRunTarget,
    describeChange: ({ id }, draft) =>
      `Voided ${draft.getRecord('inspectionRuns', id)?.templateName ?? 'an inspection'}`,
    applyEffect(draft, { id, reason }, { occurredAt, userId }) {
      if (draft.getRecord('inspectionRuns', id)?.voidedAt === null)
        draft.updateRecord('inspectionRuns', id, {
          voidedAt: occurredAt,
          voidedBy: userId,
          voidReason: reason,
        });
    },
  },
};
