export const scheduleErrorMessages = {};
