import type { Asset, MutationInput, PayloadOf } from '../../types/api';
import {
  UNSYNCED_RECORD_FIELDS,
  type MutationContext,
  type MutationDefinitions,
  type RecordReference,
} from '../mutationDefinition';
import type { RecordDraft } from '../recordDraft';
import { deriveCode } from './codes';
import { documentMutations } from './documentMutations';
import { listDescendantLevels } from './hierarchy';

const INITIAL_HEALTH: Asset['health'] = {
  uptimePercent: 100,
  failureCount: 0,
  mtbfDays: null,
  badge: 'good',
  downtimeMinutes: 0,
  weeklyDowntime: [],
  recentDowntime: [],
};

export function buildAssetStatusMutation(id: string, status: Asset['status']): MutationInput {
  return { type: 'asset.update', payload: { id, fields: { status } } };
}

/** Builds the record that the server will create. */
export function buildNewAsset(
  payload: PayloadOf<'asset.create'>,
  { orgId, occurredAt }: Pick<MutationContext, 'orgId' | 'occurredAt'>,
): Asset {
  const { status = 'running' } = payload;
  return {
    ...UNSYNCED_RECORD_FIELDS,
    orgId,
    parentId: null,
    previousCodes: [],
    location: null,
    model: null,
    serial: null,
    photoId: null,
    instructions: '',
    safety: '',
    createdAt: occurredAt,
    health: INITIAL_HEALTH,
    documents: [],
    ...payload,
    code: payload.code ?? deriveCode(payload.id),
    status,
    outages: recordStatusChange([], status, occurredAt),
  };
}

function recordStatusChange(
  outages: Asset['outages'],
  status: Asset['status'],
  occurredAt: string,
): Asset['outages'] {
  const endedOutages = outages.map((outage) => ({ ...outage, endedAt: outage.endedAt ?? occurredAt }));
  return status === 'down' ? [...endedOutages, { startedAt: occurredAt, endedAt: null }] : endedOutages;
}

function updateAsset(
  draft: RecordDraft,
  { id, fields }: PayloadOf<'asset.update'>,
  { occurredAt }: MutationContext,
): void {
  const previous = draft.getRecord('assets', id);
  if (!previous) return;
  const asset = { ...previous, ...fields };
  if (asset.code !== previous.code)
    asset.previousCodes = [...previous.previousCodes.filter((code) => code !== asset.code), previous.code];
  if (asset.status !== previous.status)
    asset.outages = recordStatusChange(previous.outages, asset.status, occurredAt);
  if (asset.siteId !== previous.siteId) {
    if (asset.parentId === previous.parentId) asset.parentId = null;
    for (const descendant of listDescendantLevels(draft.listActiveRecords('assets'), id).flat())
      draft.updateRecord('assets', descendant.id, { siteId: asset.siteId });
  }
  draft.setRecord('assets', asset);
}

function deleteAsset(draft: RecordDraft, { id }: PayloadOf<'asset.delete'>): void {
  const asset = draft.getRecord('assets', id);
  if (!asset) return;
  for (const child of draft.listActiveRecords('assets').filter(({ parentId }) => parentId === id))
    draft.updateRecord('assets', child.id, { parentId: asset.parentId });
  draft.deleteRecord('assets', id);
}

function getAssetTarget({ id }: { id: string }): RecordReference {
  return { collection: 'assets', id };
}

function describeAsset(draft: RecordDraft, id: string): string {
  const asset = draft.getRecord('assets', id);
  return asset ? `“${asset.name}”` : 'an asset';
}

export const assetMutations: MutationDefinitions<'asset'> = {
  ...documentMutations,
  'asset.create': {
    getTarget: getAssetTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ name }) => `Created the asset “${name}”`,
    applyEffect: (draft, payload, context) => draft.insertRecord('assets', buildNewAsset(payload, context)),
  },
  'asset.update': {
    getTarget: getAssetTarget,
    describeChange: ({ id, fields }, draft) =>
      fields.status
        ? `Marked ${describeAsset(draft, id)} as ${fields.status}`
        : `Edited ${describeAsset(draft, id)}`,
    applyEffect: updateAsset,
  },
  'asset.release_code': {
    getTarget: getAssetTarget,
    describeChange: ({ id, code }, draft) =>
      `Removed the earlier code ${code} of ${describeAsset(draft, id)}`,
    applyEffect(draft, { id, code }) {
      const previousCodes = draft.getRecord('assets', id)?.previousCodes ?? [];
      draft.updateRecord('assets', id, { previousCodes: previousCodes.filter((other) => other !== code) });
    },
  },
  'asset.delete': {
    getTarget: getAssetTarget,
    describeChange: ({ id }, draft) => `Deleted ${describeAsset(draft, id)}`,
    applyEffect: deleteAsset,
  },
};
