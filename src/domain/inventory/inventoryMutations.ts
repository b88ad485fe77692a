import { partMutations } from './partMutations';
import { stockMutations } from './stockMutations';
import { usageMutations } from './usageMutations';

export const inventoryMutations = { ...partMutations, ...stockMutations, ...usageMutations };
