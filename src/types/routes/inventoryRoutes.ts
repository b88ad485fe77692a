export type InventoryRoutes = {
  Inventory: undefined;
  NewPart: undefined;
  PartDetail: { id: string };
  PartEditor: { id: string };
  ErpLink: undefined;
  ErpLinkEditor: undefined;
};
