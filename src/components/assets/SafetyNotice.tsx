import type { ReactNode } from 'react';

import type { Asset } from '../../types/api';
import { Notice } from '../ui/Notice';

type Props = { asset: Asset; numberOfLines?: number; onPress?(): void };

export function SafetyNotice({ asset, ...props }: Props): ReactNode {
  const safety = asset.safety.trim();
  if (safety === '') return null;
  return <Notice tone="amber" icon="warning" title="Safety first." message={safety} {...props} />;
}
