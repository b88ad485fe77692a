import { ErpLinkEditorScreen } from '../../screens/erp/ErpLinkEditorScreen';
import { ErpLinkScreen } from '../../screens/erp/ErpLinkScreen';
import { InventoryScreen } from '../../screens/inventory/InventoryScreen';
import { NewPartScreen } from '../../screens/inventory/NewPartScreen';
import { PartDetailScreen } from '../../screens/inventory/PartDetailScreen';
import { PartEditorScreen } from '../../screens/inventory/PartEditorScreen';
import type { InventoryRoutes } from '../../types/routes/inventoryRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const inventoryScreens: ScreenDefinitions<InventoryRoutes> = {
  Inventory: { component: InventoryScreen, title: 'Inventory', path: 'inventory' },
  NewPart: { component: NewPartScreen, title: 'New part', path: 'inventory/new', access: 'manager' },
  PartDetail: { component: PartDetailScreen, title: 'Part', path: 'inventory/:id' },
  PartEditor: {
    component: PartEditorScreen,
    title: 'Edit part',
    path: 'inventory/:id/edit',
    access: 'manager',
  },
  ErpLink: { component: ErpLinkScreen, title: 'ERP link', path: 'organisation/erp', access: 'admin' },
  ErpLinkEditor: {
    component: ErpLinkEditorScreen,
    title: 'Edit ERP link',
    path: 'organisation/erp/edit',
    access: 'admin',
  },
};
