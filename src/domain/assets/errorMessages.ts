export const assetErrorMessages = {
  duplicate_code: 'This code is already in use',
};
