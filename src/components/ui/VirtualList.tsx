import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { VirtualListProps } from './virtualListProps';

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
