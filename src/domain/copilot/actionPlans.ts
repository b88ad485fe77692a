import type { MutationInput } from '../../types/api';
import type { SuggestedAction } from '../../types/copilot';

export type MutatingAction = Exclude<SuggestedAction, { kind: 'schedule_check' | 'open_source' }>;

type ActionPlan = {
  confirmation: { title: string; message: string; confirmLabel: string };
  mutation: MutationInput;
};

/** Returns what to ask before `action` runs, and the ordinary mutation that creates its record under `id`. */
export function planAction(action: MutatingAction, id: string): ActionPlan {
  switch (action.kind) {
    case 'create_work_order':
      return {
        confirmation: {
          title: 'Create this work order?',
          message: `“${action.payload.title}”\n\n${action.payload.description}`.trim(),
          confirmLabel: 'Create',
        },
        mutation: { type: 'work_order.create', payload: { ...action.payload, id } },
      };
    case 'add_checklist_item':
      return {
        confirmation: {
          title: 'Add this to the checklist?',
          message: `“${action.payload.text}”`,
          confirmLabel: 'Add',
        },
        mutation: { type: 'checklist_item.add', payload: { ...action.payload, id } },
      };
    case 'add_part':
      return {
        confirmation: {
          title: `${action.label}?`,
          message: 'It is taken from stock when the work order is completed.',
          confirmLabel: 'Add',
        },
        mutation: { type: 'part_usage.add', payload: { ...action.payload, id } },
      };
  }
}
