import type { ReactNode } from 'react';

import type { AsyncValue } from '../../hooks/useAsyncValue';
import { Notice } from '../ui/Notice';
import { SkeletonCards } from '../ui/Skeleton';

/** The offline, error and loading states of insights within another screen. */
export function InsightsPlaceholder({ value, errorMessage, reloadValue }: AsyncValue<unknown>): ReactNode {
  if (value === null) return <Notice tone="grey" icon="cloud-offline" message="Insights need a connection" />;
  if (errorMessage)
    return (
      <Notice
        tone="red"
        icon="refresh"
        title="Could not load insights."
        message="Retry"
        onPress={reloadValue}
      />
    );
  return <SkeletonCards count={1} />;
}
