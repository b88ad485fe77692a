export type InventoryRoutes = {
  Inventory: undefined;
  ErpLink: undefined;
};
