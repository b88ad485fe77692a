export const importErrorMessages = {
  invalid_import_status: 'This import was changed on another device',
};
