import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { moveItem } from '../../utils/arrays';

type Props<Item> = { itemLabel: string; items: Item[]; index: number; onChange(items: Item[]): void };

/** Moves or removes one item of an editable list. Buttons work with gloves, a keyboard and a screen reader. */
export function ReorderControls<Item>({ itemLabel, items, index, onChange }: Props<Item>): ReactNode {
  return (
    <Row>
      <IconButton
        icon="arrow-up"
        label={`Move ${itemLabel} up`}
        disabled={index === 0}
        onPress={() => onChange(moveItem(items, index, index - 1))}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${itemLabel} down`}
        disabled={index === items.length - 1}
        onPress={() => onChange(moveItem(items, index, index + 1))}
      />
      <IconButton
        icon="trash-outline"
        label={`Remove ${itemLabel}`}
        onPress={() => onChange(items.filter((_, otherIndex) => otherIndex !== index))}
      />
    </Row>
  );
}
