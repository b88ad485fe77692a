import type { MutationDefinitions } from '../mutationDefinition';
import { ATTACHMENT_NOUNS, type Attachment } from './attachments';
import { applyWorkOrderEffect, describeWorkOrder, getParentWorkOrderTarget } from './workOrderEffects';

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
    applyEffect(draft, { workOrderId, id, kind, durationSec = null, levels = [] }, context) {
      const attachment: Attachment = {
        id,
        workOrderId,
        kind,
        durationSec,
        levels,
        storagePath: null,
        uploadState: 'pending',
        createdBy: context.userId,
        createdAt: context.occurredAt,
      };
      applyWorkOrderEffect(draft, workOrderId, context, ({ attachments }) => ({
        fields: { attachments: [...attachments, attachment] },
        kind: `${kind}_added`,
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
