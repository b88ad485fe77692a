import type { ReactNode } from 'react';

import type { Asset } from '../../types/api';
import { Notice } from '../ui/Notice';

export function SafetyNotice({ asset }: { asset: Asset }): ReactNode {
  const safety = asset.safety.trim();
  if (safety === '') return null;
  return <Notice tone="amber" icon="warning" title="Safety first." message={safety} />;
}
