import type { ReactNode } from 'react';

import { UNKNOWN_ASSET_MESSAGE } from '../../domain/assets/errorMessages';
import { useAccessibleSites } from '../../hooks/organisation/useOrganisation';
import { useRecordMap } from '../../hooks/records/useRecords';
import { ErrorNotice, Notice } from '../ui/Notice';

export function UnknownCodeNotice(): ReactNode {
  const hasHiddenSites = useAccessibleSites().length < useRecordMap('sites').size;
  if (!hasHiddenSites) return <ErrorNotice message={UNKNOWN_ASSET_MESSAGE} />;
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      title={UNKNOWN_ASSET_MESSAGE}
      message={'\nYou can only open assets at your own sites.'}
    />
  );
}
