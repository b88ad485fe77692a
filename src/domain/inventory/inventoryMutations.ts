export const inventoryMutations = {};
