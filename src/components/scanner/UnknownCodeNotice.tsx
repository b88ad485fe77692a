import type { ReactNode } from 'react';

import { UNKNOWN_ASSET_MESSAGE } from '../../domain/assets/errorMessages';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useRecordMap } from '../../hooks/records/useRecords';
import { Column } from '../ui/Layout';
import { ErrorNotice, Notice } from '../ui/Notice';

export function UnknownCodeNotice(): ReactNode {
  const hasHiddenSites = useAccessibleSites().length < useRecordMap('sites').size;
  return (
    <Column gap="sm">
      <ErrorNotice message={UNKNOWN_ASSET_MESSAGE} />
      {hasHiddenSites && (
        <Notice tone="grey" icon="business" message="You can only open assets at your own sites." />
      )}
    </Column>
  );
}
