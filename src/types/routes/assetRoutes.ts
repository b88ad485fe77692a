export type AssetSection = 'overview' | 'health' | 'history' | 'instructions' | 'safety' | 'documents';

export type AssetRoutes = {
  AssetList: undefined;
  AssetDetail: { id: string; section?: AssetSection };
  NewAsset: { parentId?: string } | undefined;
  AssetEditor: { id: string };
  /** `assetId` preselects one asset. */
  AssetLabels: { assetId?: string } | undefined;
  ReportProblem: { assetId?: string } | undefined;
  /** A label's link carries both parameters. */
  Scanner: { orgId?: string; code?: string } | undefined;
};
