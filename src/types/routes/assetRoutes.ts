export type AssetRoutes = {
  AssetList: undefined;
  NewAsset: undefined;
  Scanner: undefined;
};
