import type { ReactNode } from 'react';

import { wasUsedOnAsset, type InventoryItem } from '../../domain/inventory/inventoryItems';
import { getOnHandQty } from '../../domain/inventory/stockLevels';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { PickerField } from '../ui/fields/PickerField';
import { Column, Row } from '../ui/Layout';

// The platform's picker renders every option at once.
const MAX_OPTION_COUNT = 100;
const MAX_SUGGESTION_COUNT = 4;

type Props = {
  items: InventoryItem[];
  selectedItem: InventoryItem;
  assetId: string | null;
  siteId: string;
  onChange(partId: string): void;
};

export function PartPicker({ items, selectedItem, assetId, siteId, onChange }: Props): ReactNode {
  const selectedPart = selectedItem.part;
  const suggestions = items.filter((item) => wasUsedOnAsset(item, assetId)).slice(0, MAX_SUGGESTION_COUNT);
  const listedItems = new Set([...items.slice(0, MAX_OPTION_COUNT), selectedItem]);
  const options = [...listedItems].map(({ part, stock }) => ({
    value: part.id,
    label: `${part.name} · ${formatNumber(getOnHandQty(stock, { partId: part.id, siteId }))} here`,
  }));
  const omittedCount = items.length - listedItems.size;
  const searchHint = omittedCount > 0 ? ` · Search to see ${omittedCount.toLocaleString()} more` : '';
  return (
    <>
      {suggestions.length > 0 && (
        <Column gap="sm">
          <AppText variant="captionStrong" color="textSecondary">
            Used on this asset before
          </AppText>
          <Row wrap gap="sm">
            {suggestions.map(({ part }) => (
              <Chip
                key={part.id}
                role="radio"
                label={part.name}
                isSelected={part === selectedPart}
                onPress={() => onChange(part.id)}
              />
            ))}
          </Row>
        </Column>
      )}
      <PickerField
        label="Part"
        hint={`SKU ${selectedPart.sku}${searchHint}`}
        options={options}
        value={selectedPart.id}
        onChange={onChange}
      />
    </>
  );
}
