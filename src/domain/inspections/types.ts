import type { Schemas } from '../../types/api';

export type InspectionTemplate = Schemas['InspectionTemplateRecord'];
export type InspectionTarget = Schemas['InspectionTargetRecord'];
export type InspectionRun = Schemas['InspectionRunRecord'];
export type MissedInspection = Schemas['MissedInspectionRecord'];
export type InspectionItem = Schemas['InspectionItem'];
export type InspectionAnswer = Schemas['InspectionAnswer'];
export type ItemResult = Schemas['InspectionItemResult'];

/** An entry of the compliance records. */
export type InspectionRecord = InspectionRun | MissedInspection;
export type Outcome = InspectionRun['result'] | 'missed' | 'voided';

/** An item with its result. */
export type Finding = { item: InspectionItem; result: ItemResult };
