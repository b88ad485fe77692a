import { checklistMutations } from './checklistMutations';
import { noteMutations } from './noteMutations';
import { recordMutations } from './recordMutations';
import { statusMutations } from './statusMutations';
import { timeMutations } from './timeMutations';

export const workOrderMutations = {
  ...recordMutations,
  ...statusMutations,
  ...checklistMutations,
  ...noteMutations,
  ...timeMutations,
};
