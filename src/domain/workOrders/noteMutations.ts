import type { PayloadOf } from '../../types/api';
import type { MutationContext, MutationDefinitions } from '../mutationDefinition';
import { ATTACHMENT_NOUNS, type Attachment } from './attachments';
import { applyWorkOrderEffect, describeWorkOrder, getParentWorkOrderTarget } from './workOrderEffects';

export function buildPendingAttachment(
  { durationSec = null, levels = [], ...payload }: PayloadOf<'attachment.add'>,
  { userId, occurredAt }: MutationContext,
): Attachment {
  return {
    ...payload,
    durationSec,
    levels,
    storagePath: null,
    uploadState: 'pending',
    createdBy: userId,
    createdAt: occurredAt,
  };
}

/** Comments, photos and voice notes, which a work order accepts in every status. */
export const noteMutations: MutationDefinitions<'attachment.' | 'comment.'> = {
  'comment.add': {
    getTarget: getParentWorkOrderTarget,
    describeChange: ({ workOrderId }, draft) => `Commented on ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect(draft, { workOrderId, text, mentionedIds = [] }, context) {
      applyWorkOrderEffect(draft, workOrderId, context, () => ({
        fields: {},
        kind: 'commented',
        details: { text, mentionedIds },
      }));
    },
  },
  'attachment.add': {
    getTarget: getParentWorkOrderTarget,
    describeChange: ({ workOrderId, kind }, draft) =>
      `Added a ${ATTACHMENT_NOUNS[kind]} to ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect(draft, payload, context) {
      applyWorkOrderEffect(draft, payload.workOrderId, context, ({ attachments }) => ({
        fields: { attachments: [...attachments, buildPendingAttachment(payload, context)] },
        kind: `${payload.kind}_added`,
      }));
    },
  },
  'attachment.delete': {
    getTarget: getParentWorkOrderTarget,
    describeChange: ({ workOrderId }, draft) =>
      `Deleted an attachment from ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect(draft, { workOrderId, id }, context) {
      applyWorkOrderEffect(draft, workOrderId, context, ({ attachments }) => {
        const attachment = attachments.find((other) => other.id === id);
        if (!attachment) return null;
        return {
          fields: { attachments: attachments.filter((other) => other !== attachment) },
          kind: `${attachment.kind}_removed`,
        };
      });
    },
  },
};
