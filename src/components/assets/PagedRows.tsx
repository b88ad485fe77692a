import { useState, type ReactNode } from 'react';

import { Button } from '../ui/Button';
import { DividedList } from '../ui/Divider';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

type Props<Item> = { items: Item[]; renderRow(item: Item): ReactNode };

/** Rows inside a card, with a button that shows more of a long list. */
export function PagedRows<Item>({ items, renderRow }: Props<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, items.length - rowCount);
  return (
    <DividedList>
      {items.slice(0, rowCount).map(renderRow)}
      {nextPageSize > 0 && (
        <Button
          variant="link"
          label={`Show ${nextPageSize} more`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </DividedList>
  );
}
