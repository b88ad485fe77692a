import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useListScrollReset } from './useListScrollReset';
import type { VirtualListProps } from './virtualListProps';

/** FlashList recycles rows out of DOM order, so the Tab key would skip some of them. */
export function VirtualList<Item>({ getItemType, ...props }: VirtualListProps<Item>): ReactNode {
  const listRef = useListScrollReset<FlatList<Item>>();
  return <FlatList ref={listRef} windowSize={2} initialNumToRender={6} maxToRenderPerBatch={8} {...props} />;
}
