import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';

type ScrollableList = { scrollToOffset(options: { offset: number; animated: boolean }): void };

export const SearchQueryContext = createContext('');

/** Returns a ref whose list scrolls to its first row whenever the screen's search query changes. */
export function useListScrollReset<List extends ScrollableList>(): RefObject<List | null> {
  const listRef = useRef<List>(null);
  const query = useContext(SearchQueryContext);
  useEffect(() => {
    if (query !== '') listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return listRef;
}
