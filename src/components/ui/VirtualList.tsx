import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useListScrollReset } from './useListScrollReset';
import type { VirtualListProps } from './virtualListProps';

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const listRef = useListScrollReset<FlashListRef<Item>>();
  return <FlashList ref={listRef} maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
