export const inspectionErrorMessages = {};
