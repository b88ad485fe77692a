import { checklistMutations } from './checklistMutations';
import { recordMutations } from './recordMutations';
import { statusMutations } from './statusMutations';

export const workOrderMutations = { ...recordMutations, ...statusMutations, ...checklistMutations };
