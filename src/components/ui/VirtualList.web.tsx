import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { VirtualListProps } from './virtualListProps';

/** On the web a covered screen has `display: none`, where FlashList measures rows as empty and renders them all. */
export function VirtualList<Item>({ getItemType, ...props }: VirtualListProps<Item>): ReactNode {
  return <FlatList windowSize={5} initialNumToRender={8} maxToRenderPerBatch={8} {...props} />;
}
