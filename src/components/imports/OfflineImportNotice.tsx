import type { ReactNode } from 'react';

import { Notice } from '../ui/Notice';

export function OfflineImportNotice(): ReactNode {
  return <Notice tone="grey" icon="cloud-offline" message="Import needs a connection" />;
}
