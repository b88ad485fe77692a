export const inventoryErrorMessages = {};
