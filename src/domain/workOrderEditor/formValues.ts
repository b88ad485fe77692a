import { array, object, string } from 'yup';

import type { ChecklistItem, MutationInput, Schemas, WorkOrder } from '../../types/api';
import { formatMinutes, parseMinutes } from '../../utils/duration';
import { isEmptyObject, pickChangedFields } from '../../utils/objects';
import { createNameSchema, durationSchema, longTextSchema, MAX_CHECKLIST_ITEM_COUNT } from '../validation';

export type ChecklistDraftItem = Pick<ChecklistItem, 'id' | 'text' | 'mandatory'>;

export type WorkOrderFormValues = Pick<
  WorkOrder,
  'title' | 'description' | 'type' | 'priority' | 'siteId' | 'assetId' | 'assigneeIds' | 'dueAt'
> & {
  estimatedTime: string;
  checklist: ChecklistDraftItem[];
};

export const checklistSchema = array(object({ text: longTextSchema })).max(
  MAX_CHECKLIST_ITEM_COUNT,
  `Use at most ${MAX_CHECKLIST_ITEM_COUNT} steps`,
);

export const workOrderSchema = object({
  title: createNameSchema('Enter a title'),
  description: longTextSchema,
  siteId: string().required('Choose a site'),
  estimatedTime: durationSchema,
  checklist: checklistSchema,
});

export const EMPTY_FORM_VALUES: WorkOrderFormValues = {
  title: '',
  description: '',
  type: 'corrective',
  priority: 'medium',
  siteId: '',
  assetId: null,
  assigneeIds: [],
  dueAt: null,
  estimatedTime: '',
  checklist: [],
};

export function convertToFormValues(workOrder: WorkOrder): WorkOrderFormValues {
  const { title, description, type, priority, siteId, assetId, assigneeIds, dueAt, estimatedMinutes } =
    workOrder;
  const estimatedTime = estimatedMinutes === null ? '' : formatMinutes(estimatedMinutes);
  const checklist = workOrder.checklist.map(({ id, text, mandatory }) => ({ id, text, mandatory }));
  return {
    title,
    description,
    type,
    priority,
    siteId,
    assetId,
    assigneeIds,
    dueAt,
    estimatedTime,
    checklist,
  };
}

/** Copies the job itself, without its location, assignees and due date. */
export function copyJobValues(source: WorkOrder, generateId: () => string): Partial<WorkOrderFormValues> {
  const { siteId, assetId, assigneeIds, dueAt, checklist, ...values } = convertToFormValues(source);
  return { ...values, checklist: checklist.map((item) => ({ ...item, id: generateId() })) };
}

export function hasTypedText({ title, description, estimatedTime, checklist }: WorkOrderFormValues): boolean {
  return [title, description, estimatedTime, ...checklist.map(({ text }) => text)].some(
    (text) => text.trim() !== '',
  );
}

export function removeBlankItems(checklist: ChecklistDraftItem[]): ChecklistDraftItem[] {
  return checklist.map((item) => ({ ...item, text: item.text.trim() })).filter(({ text }) => text !== '');
}

function convertToFields({
  checklist,
  estimatedTime,
  title,
  ...fields
}: WorkOrderFormValues): Required<Schemas['WorkOrderFields']> {
  return { ...fields, title: title.trim(), estimatedMinutes: parseMinutes(estimatedTime) };
}

export function buildCreateMutation(id: string, values: WorkOrderFormValues): MutationInput {
  return {
    type: 'work_order.create',
    payload: { id, ...convertToFields(values), checklist: removeBlankItems(values.checklist) },
  };
}

/** Builds mutations for what differs from `original`, so that other people's concurrent edits survive. */
export function buildEditMutations(original: WorkOrder, values: WorkOrderFormValues): MutationInput[] {
  const fields = pickChangedFields(original, convertToFields(values));
  const updates: MutationInput[] = isEmptyObject(fields)
    ? []
    : [{ type: 'work_order.update', payload: { id: original.id, fields } }];
  return [...updates, ...buildChecklistMutations(original, removeBlankItems(values.checklist))];
}

function buildChecklistMutations(
  { id: workOrderId, checklist }: WorkOrder,
  items: ChecklistDraftItem[],
): MutationInput[] {
  const removals = checklist
    .filter(({ id }) => !items.some((item) => item.id === id))
    .map(({ id }): MutationInput => ({ type: 'checklist_item.remove', payload: { workOrderId, id } }));
  const writes = items.flatMap(({ id, text, mandatory }, order): MutationInput[] => {
    const originalItem = checklist.find((item) => item.id === id);
    if (!originalItem)
      return [{ type: 'checklist_item.add', payload: { workOrderId, id, text, mandatory, order } }];
    const fields = pickChangedFields(originalItem, { text, mandatory, order });
    return isEmptyObject(fields)
      ? []
      : [{ type: 'checklist_item.update', payload: { workOrderId, id, fields } }];
  });
  return [...removals, ...writes];
}
