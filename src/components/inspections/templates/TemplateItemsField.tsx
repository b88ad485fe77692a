import { useState, type ReactNode } from 'react';

import { TemplateItemCard } from './TemplateItemCard';
import { buildItemFormValues, type ItemFormValues } from '../../../domain/inspections/templateForm';
import type { FieldBinding } from '../../../hooks/useForm';
import { Button } from '../../ui/Button';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { ReorderControls } from '../../ui/ReorderControls';
import { SectionHeading } from '../../ui/SectionHeading';

export function TemplateItemsField({
  value: items,
  onChange,
  error,
  submitCount,
}: FieldBinding<ItemFormValues[]>): ReactNode {
  const [addedItemId, setAddedItemId] = useState<string>();

  function addItem(): void {
    const item = buildItemFormValues();
    setAddedItemId(item.id);
    onChange([...items, item]);
  }

  return (
    <>
      <SectionHeading title="Items" count={items.length} />
      {items.map((item, index) => (
        <TemplateItemCard
          key={item.id}
          label={`Item ${index + 1}`}
          value={item}
          onChange={(changedItem) => onChange(items.map((other) => (other === item ? changedItem : other)))}
          submitCount={submitCount}
          autoFocus={item.id === addedItemId}
          reorderControls={
            <ReorderControls
              itemLabel={`item ${index + 1}`}
              items={items}
              index={index}
              onChange={onChange}
            />
          }
        />
      ))}
      <FieldFrame label="Items" isLabelHidden error={error} submitCount={submitCount}>
        <Button variant="secondary" icon="add" label="Add an item" onPress={addItem} />
      </FieldFrame>
    </>
  );
}
