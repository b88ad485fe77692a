import type { ChecklistItem } from '../../types/api';
import type { MutationContext, MutationDefinitions } from '../mutationDefinition';
import type { RecordDraft } from '../recordDraft';
import {
  applyUnfinishedWorkOrderEffect,
  describeWorkOrder,
  getParentWorkOrderTarget,
  listFieldChanges,
  type WorkOrderEffect,
} from './workOrderEffects';

type ItemReference = { workOrderId: string; id: string };
type ItemEffect = Omit<WorkOrderEffect, 'fields'> & { replacement: ChecklistItem | null };

function sortItems(items: ChecklistItem[]): ChecklistItem[] {
  return items.sort((left, right) => left.order - right.order || (left.id < right.id ? -1 : 1));
}

function describeItem({ workOrderId, id }: ItemReference, draft: RecordDraft): string {
  const item = draft.getRecord('workOrders', workOrderId)?.checklist.find((other) => other.id === id);
  return `“${item?.text ?? 'a step'}” on ${describeWorkOrder(draft, workOrderId)}`;
}

function applyItemEffect(
  draft: RecordDraft,
  { workOrderId, id }: ItemReference,
  context: MutationContext,
  computeEffect: (item: ChecklistItem) => ItemEffect,
): void {
  applyUnfinishedWorkOrderEffect(draft, workOrderId, context, ({ checklist }) => {
    const item = checklist.find((other) => other.id === id);
    if (!item) return null;
    const { replacement, kind, details } = computeEffect(item);
    const otherItems = checklist.filter((other) => other !== item);
    return {
      fields: { checklist: replacement ? sortItems([...otherItems, replacement]) : otherItems },
      kind,
      details: { text: (replacement ?? item).text, ...details },
    };
  });
}

export const checklistMutations: MutationDefinitions<'checklist_item.'> = {
  'checklist_item.add': {
    getTarget: getParentWorkOrderTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ workOrderId, text }, draft) =>
      `Added “${text}” to ${describeWorkOrder(draft, workOrderId)}`,
    applyEffect(draft, { workOrderId, id, text, mandatory = false, order }, context) {
      applyUnfinishedWorkOrderEffect(draft, workOrderId, context, ({ checklist }) => {
        const item = {
          id,
          text,
          mandatory,
          done: false,
          order: order ?? (checklist.at(-1)?.order ?? -1) + 1,
        };
        return {
          fields: { checklist: sortItems([...checklist, item]) },
          kind: 'item_added',
          details: { text },
        };
      });
    },
  },
  'checklist_item.set_done': {
    getTarget: getParentWorkOrderTarget,
    describeChange: (payload, draft) =>
      `${payload.done ? 'Ticked' : 'Unticked'} ${describeItem(payload, draft)}`,
    applyEffect(draft, payload, context) {
      applyItemEffect(draft, payload, context, (item) => ({
        replacement: { ...item, done: payload.done },
        kind: payload.done ? 'item_checked' : 'item_unchecked',
      }));
    },
  },
  'checklist_item.update': {
    getTarget: getParentWorkOrderTarget,
    describeChange: (payload, draft) => `Edited ${describeItem(payload, draft)}`,
    applyEffect(draft, payload, context) {
      applyItemEffect(draft, payload, context, (item) => ({
        replacement: { ...item, ...payload.fields },
        kind: 'item_updated',
        details: { changes: listFieldChanges(item, payload.fields) },
      }));
    },
  },
  'checklist_item.remove': {
    getTarget: getParentWorkOrderTarget,
    describeChange: (payload, draft) => `Removed ${describeItem(payload, draft)}`,
    applyEffect(draft, payload, context) {
      applyItemEffect(draft, payload, context, () => ({ replacement: null, kind: 'item_removed' }));
    },
  },
};
