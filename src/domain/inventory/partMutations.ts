import { describePart } from './stockEffects';
import { UNSYNCED_RECORD_FIELDS, type MutationDefinitions } from '../mutationDefinition';

export const partMutations: MutationDefinitions<'part.'> = {
  'part.create': {
    getTarget: ({ id }) => ({ collection: 'parts', id }),
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ name }) => `Created the part “${name}”`,
    applyEffect(draft, payload, { orgId }) {
      draft.insertRecord('parts', {
        ...UNSYNCED_RECORD_FIELDS,
        orgId,
        unitCost: null,
        erpId: null,
        isArchived: false,
        usedOnAssetIds: [],
        ...payload,
      });
    },
  },
  'part.update': {
    getTarget: ({ id }) => ({ collection: 'parts', id }),
    describeChange: ({ id }, draft) => `Edited ${describePart(draft, id)}`,
    applyEffect: (draft, { id, fields }) => draft.updateRecord('parts', id, fields),
  },
};
