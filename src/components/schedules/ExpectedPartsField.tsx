import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExpectedPartDraft } from '../../domain/schedules/formValues';
import { useRecordMap } from '../../hooks/records/useRecords';
import type { FieldBinding } from '../../hooks/useForm';
import { sortByName } from '../../utils/sorting';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldFrame } from '../ui/fields/FieldFrame';
import { NumberField } from '../ui/fields/NumberField';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { OptionSheet } from '../ui/OptionSheet';

export function ExpectedPartsField({
  value: drafts,
  onChange,
  ...errorProps
}: FieldBinding<ExpectedPartDraft[]>): ReactNode {
  const parts = useRecordMap('parts');
  const [isChoosing, setIsChoosing] = useState(false);
  const options = useMemo(
    () =>
      sortByName([...parts.values()].filter((part) => !part.isArchived)).map((part) => ({
        value: part.id,
        label: part.name,
        description: part.sku,
      })),
    [parts],
  );

  function selectParts(partIds: string[]): void {
    onChange(
      partIds.map((partId) => drafts.find((draft) => draft.partId === partId) ?? { partId, qty: '1' }),
    );
  }

  function renderDraft(draft: ExpectedPartDraft): ReactNode {
    const { name = 'Unknown part', unit } = parts.get(draft.partId) ?? {};
    return (
      <Row key={draft.partId} gap="sm" wrap>
        <AppText style={styles.name}>{name}</AppText>
        <Row gap="xs">
          <View style={styles.quantity}>
            <NumberField
              isLabelHidden
              label={`Quantity of ${name}`}
              trailing={unit}
              value={draft.qty}
              onChange={(qty) =>
                onChange(drafts.map((other) => (other === draft ? { ...draft, qty } : other)))
              }
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove ${name}`}
            onPress={() => onChange(drafts.filter((other) => other !== draft))}
          />
        </Row>
      </Row>
    );
  }

  return (
    <Card title="Expected parts">
      {drafts.map(renderDraft)}
      <FieldFrame
        isLabelHidden
        label="Expected parts"
        hint="Each work order starts with these. They leave stock when it is completed."
        {...errorProps}
      >
        <Button variant="secondary" icon="add" label="Add parts" onPress={() => setIsChoosing(true)} />
      </FieldFrame>
      {isChoosing && (
        <OptionSheet
          isMultiple
          title="Expected parts"
          emptyMessage="Add parts in Inventory first"
          options={options}
          selectedValues={drafts.map(({ partId }) => partId)}
          onChange={selectParts}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: 120 }, quantity: { width: 116 } });
