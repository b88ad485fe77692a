import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePdfViewer } from './usePdfViewer';
import { useConfirmation } from '../../context/confirmation';
import { useSyncClient } from '../../context/services';
import { useUpload } from '../../hooks/media/useUploads';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useAction } from '../../hooks/useAction';
import type { Appearance } from '../../theme/appearance';
import type { Asset } from '../../types/api';
import { formatInstant } from '../../utils/dates';
import { PhotoViewer } from '../media/PhotoViewer';
import { UploadBadge } from '../media/UploadBadge';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

type AssetDocument = Asset['documents'][number];

const KIND_APPEARANCES: Record<AssetDocument['kind'], Appearance> = {
  pdf: { label: 'PDF', icon: 'document-text', tone: 'red' },
  image: { label: 'Image', icon: 'image', tone: 'violet' },
};

type Props = { asset: Asset; assetDocument: AssetDocument; isRemovable: boolean };

export function DocumentRow({ asset, assetDocument, isRemovable }: Props): ReactNode {
  const { id, name, kind, createdAt } = assetDocument;
  const { uploads } = useSyncClient();
  const saveMutations = useSaveMutations();
  const requestConfirmation = useConfirmation();
  const timezone = useSiteTimezone(asset.siteId);
  const upload = useUpload(id);
  const pdfViewer = usePdfViewer(id, name);
  const pdfOpening = useAction(pdfViewer.openPdf);
  const [isImageOpen, setIsImageOpen] = useState(false);

  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this document?',
      message: `“${name}” is removed for everyone. This cannot be undone.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveMutations({ type: 'asset_document.remove', payload: { assetId: asset.id, id } });
    await uploads.removeEntries([id]);
  });

  const { label, icon, tone } = KIND_APPEARANCES[kind];
  return (
    <Row>
      <Column grow>
        <ListRow
          title={name}
          subtitle={`${label} · ${formatInstant(createdAt, 'date', timezone)}`}
          icon={icon}
          tone={tone}
          trailing={
            pdfOpening.isRunning ? (
              <ActivityIndicator aria-label="Opening" />
            ) : upload ? (
              <UploadBadge upload={upload} />
            ) : (
              false
            )
          }
          onPress={kind === 'pdf' ? pdfOpening.runAction : () => setIsImageOpen(true)}
        />
      </Column>
      {isRemovable && (
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={removal.runAction} />
      )}
      {isImageOpen && (
        <PhotoViewer
          photos={[{ id, caption: name }]}
          initialIndex={0}
          onClose={() => setIsImageOpen(false)}
        />
      )}
      {pdfViewer.modal}
    </Row>
  );
}
