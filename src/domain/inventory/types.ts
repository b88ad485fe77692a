import type { Schemas } from '../../types/api';

export type Part = Schemas['PartRecord'];
export type PartUsage = Schemas['PartUsageRecord'];
export type StockLevel = Schemas['StockLevelRecord'];
export type StockMovement = Schemas['StockMovementRecord'];

export type StockKey = { partId: string; siteId: string };
export type StockQuantity = StockKey & { qty: number };
