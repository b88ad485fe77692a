import type { MutationDefinitions, RecordReference } from '../mutationDefinition';

function getParentAssetTarget({ assetId }: { assetId: string }): RecordReference {
  return { collection: 'assets', id: assetId };
}

export const documentMutations: MutationDefinitions<'asset_document.'> = {
  'asset_document.add': {
    getTarget: getParentAssetTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ name }) => `Added the document “${name}”`,
    applyEffect(draft, { assetId, ...fields }, { userId, occurredAt }) {
      const documents = draft.getRecord('assets', assetId)?.documents ?? [];
      if (documents.some(({ id }) => id === fields.id)) return;
      draft.updateRecord('assets', assetId, {
        documents: [...documents, { ...fields, createdBy: userId, createdAt: occurredAt }],
      });
    },
  },
  'asset_document.remove': {
    getTarget: getParentAssetTarget,
    describeChange({ assetId, id }, draft) {
      const name = draft.getRecord('assets', assetId)?.documents.find((other) => other.id === id)?.name;
      return name ? `Removed the document “${name}”` : 'Removed a document';
    },
    applyEffect(draft, { assetId, id }) {
      const documents = draft.getRecord('assets', assetId)?.documents ?? [];
      draft.updateRecord('assets', assetId, { documents: documents.filter((other) => other.id !== id) });
    },
  },
};
