import { UNSYNCED_RECORD_FIELDS, type MutationDefinitions } from '../mutationDefinition';

export const assetMutations: MutationDefinitions<'asset'> = {
  'asset.create': {
    getTarget: ({ id }) => ({ collection: 'assets', id }),
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ name }) => `Created the asset “${name}”`,
    applyEffect(draft, payload, { orgId, occurredAt }) {
      draft.insertRecord('assets', {
        ...UNSYNCED_RECORD_FIELDS,
        orgId,
        parentId: null,
        location: null,
        model: null,
        serial: null,
        status: 'running',
        instructions: '',
        safety: '',
        createdAt: occurredAt,
        ...payload,
        code: payload.code ?? payload.id.slice(0, 8).toUpperCase(),
      });
    },
  },
};
