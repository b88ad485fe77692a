import type { ReactNode } from 'react';

import { DocumentRow } from './DocumentRow';
import { isManager } from '../../domain/permissions';
import { useAddDocument } from '../../hooks/assets/useAddDocument';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useAction } from '../../hooks/useAction';
import type { Asset } from '../../types/api';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListRow';

export function DocumentsSection({ asset }: { asset: Asset }): ReactNode {
  const canManage = isManager(useCurrentMember());
  const addition = useAction(useAddDocument(asset));
  const addAction: ButtonProps = {
    label: 'Add a document',
    icon: 'add',
    variant: 'secondary',
    onPress: addition.runAction,
  };
  if (asset.documents.length === 0) {
    return (
      <EmptyState
        icon="document-text"
        title="No documents yet"
        message="Managers can add manuals and drawings as PDFs or images."
        action={canManage ? addAction : undefined}
      />
    );
  }
  return (
    <>
      <ListCard>
        {asset.documents.map((assetDocument) => (
          <DocumentRow
            key={assetDocument.id}
            asset={asset}
            assetDocument={assetDocument}
            isRemovable={canManage}
          />
        ))}
      </ListCard>
      {canManage && <Button {...addAction} />}
      <AppText variant="caption" color="textSecondary">
        Documents download ahead when you have open work on this asset. Others stay available offline once you
        have opened them.
      </AppText>
    </>
  );
}
