import { useContext, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { SearchQueryContext, useListScrollReset } from './useListScrollReset';
import type { VirtualListProps } from './virtualListProps';

function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/** FlashList recycles rows out of DOM order, so the Tab key would skip some of them. */
export function VirtualList<Item>({
  getItemType,
  keyExtractor,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const listRef = useListScrollReset<FlatList<Item>>();
  // Keyed by index, search results reuse the rows of the previous keystroke instead of mounting new ones.
  const isSearching = useContext(SearchQueryContext) !== '';
  return (
    <FlatList
      ref={listRef}
      keyExtractor={isSearching ? getIndexKey : keyExtractor}
      onEndReachedThreshold={0.5}
      windowSize={2}
      initialNumToRender={6}
      maxToRenderPerBatch={8}
      {...props}
    />
  );
}
