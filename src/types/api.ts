import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Records = Schemas['Records'];
export type CollectionName = keyof Records;
export type RecordOf<Name extends CollectionName> = Records[Name][number];
export type AnyRecord = RecordOf<CollectionName>;
export type Deletion = Schemas['Deletion'];
export type ErrorBody = Schemas['ErrorBody'];

export type Mutation = Schemas['PushRequest']['mutations'][number];
export type MutationType = Mutation['type'];
export type PayloadOf<Type extends MutationType> = Extract<Mutation, { type: Type }>['payload'];

/** What a screen saves. The mutation queue adds the id, the time and the dependencies. */
export type MutationInput = {
  [Type in MutationType]: { type: Type; payload: PayloadOf<Type> };
}[MutationType];

export type Organisation = Schemas['OrganisationRecord'];
export type Site = Schemas['SiteRecord'];
export type Member = Schemas['MemberRecord'];
export type Asset = Schemas['AssetRecord'];
export type WorkOrder = Schemas['WorkOrderRecord'];
export type ChecklistItem = Schemas['ChecklistItemRecord'];
export type ActivityEntry = Schemas['ActivityEntryRecord'];
export type Priority = WorkOrder['priority'];
export type WorkOrderStatus = WorkOrder['status'];
