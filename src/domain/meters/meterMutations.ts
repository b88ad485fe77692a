export const meterMutations = {};
