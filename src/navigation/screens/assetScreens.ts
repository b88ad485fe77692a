import { AssetDetailScreen } from '../../screens/assets/AssetDetailScreen';
import { AssetEditorScreen } from '../../screens/assets/AssetEditorScreen';
import { AssetLabelsScreen } from '../../screens/assets/AssetLabelsScreen';
import { AssetListScreen } from '../../screens/assets/AssetListScreen';
import { NewAssetScreen } from '../../screens/assets/NewAssetScreen';
import { ReportProblemScreen } from '../../screens/assets/ReportProblemScreen';
import { ScannerScreen } from '../../screens/assets/ScannerScreen';
import type { AssetRoutes } from '../../types/routes/assetRoutes';
import type { ListPane, ScreenDefinitions } from '../screenDefinition';

const listPane: ListPane = {
  component: AssetListScreen,
  prompt: {
    icon: 'cube',
    title: 'No asset open',
    message: 'An asset’s health, history and instructions appear here.',
  },
};

export const assetScreens: ScreenDefinitions<AssetRoutes> = {
  AssetList: { component: AssetListScreen, title: 'Assets', path: 'assets', listPane },
  NewAsset: {
    component: NewAssetScreen,
    title: 'New asset',
    path: 'assets/new',
    access: 'manager',
    listPane,
  },
  AssetLabels: {
    component: AssetLabelsScreen,
    title: 'Print labels',
    path: 'assets/labels',
    access: 'manager',
  },
  ReportProblem: { component: ReportProblemScreen, title: 'Report a problem', path: 'assets/report-problem' },
  AssetDetail: { component: AssetDetailScreen, title: 'Asset', path: 'assets/:id', listPane },
  AssetEditor: {
    component: AssetEditorScreen,
    title: 'Edit asset',
    path: 'assets/:id/edit',
    access: 'manager',
    listPane,
  },
  Scanner: { component: ScannerScreen, title: 'Scan an asset', path: 'scan' },
};
