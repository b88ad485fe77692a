import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** The props that FlashList and FlatList share. The web ignores `getItemType`. */
export type VirtualListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'data'
  | 'extraData'
  | 'keyExtractor'
  | 'getItemType'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListFooterComponentStyle'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'keyboardDismissMode'
  | 'refreshing'
  | 'onRefresh'
  | 'onEndReached'
> & { renderItem(info: { item: Item; index: number }): ReactElement | null };
