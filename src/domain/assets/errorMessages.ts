export const UNKNOWN_ASSET_MESSAGE = 'Not an asset in your organisation';

export const assetErrorMessages = {
  duplicate_code: 'This code is already in use',
  asset_has_open_work_orders: 'The asset has open work orders. Close them first, or retire it instead.',
};
