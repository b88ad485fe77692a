export const importErrorMessages = {};
