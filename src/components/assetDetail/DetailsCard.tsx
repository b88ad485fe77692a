import type { ReactNode } from 'react';

import { useRecord } from '../../hooks/records/useRecords';
import type { Asset } from '../../types/api';
import { PhotoStrip } from '../media/PhotoStrip';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LabelledValue } from '../ui/LabelledValue';
import { Row } from '../ui/Layout';

// A phone's header can truncate a longer name.
const MAX_HEADER_NAME_LENGTH = 30;

export function DetailsCard({ asset }: { asset: Asset }): ReactNode {
  const site = useRecord('sites', asset.siteId);
  return (
    <Card title="Details">
      {asset.name.length > MAX_HEADER_NAME_LENGTH && <AppText>{asset.name}</AppText>}
      <Row gap="lg" align="flex-start" wrap>
        <LabelledValue label="Location">{asset.location || '—'}</LabelledValue>
        <LabelledValue label="Site">{site?.name ?? '—'}</LabelledValue>
        <LabelledValue label="Model">{asset.model || '—'}</LabelledValue>
        <LabelledValue label="Serial number">{asset.serial || '—'}</LabelledValue>
      </Row>
      {asset.photoId && <PhotoStrip photos={[{ id: asset.photoId, caption: asset.name }]} />}
    </Card>
  );
}
