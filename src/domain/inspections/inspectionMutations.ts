export const inspectionMutations = {};
