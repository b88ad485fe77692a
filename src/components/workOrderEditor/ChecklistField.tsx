import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistDraftItem } from '../../domain/workOrderEditor/formValues';
import type { FieldBinding } from '../../hooks/useForm';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { generateId } from '../../utils/ids';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckboxMark } from '../ui/CheckboxMark';
import { FieldFrame } from '../ui/fields/FieldFrame';
import { TextField } from '../ui/fields/TextField';
import { Row } from '../ui/Layout';
import { ReorderControls } from '../ui/ReorderControls';
import { Touchable } from '../ui/Touchable';

const LIST_MARKER_PATTERN = /^\s*([-*•]|\d+[.)])\s+/;
const CHARACTERS_PER_ROW = 34;

/** Splits typed or pasted text into step texts. A trailing line break starts an empty step. */
function splitSteps(text: string): string[] {
  const lines = text.split(/\r\n|\r|\n/);
  if (lines.length === 1) return lines;
  return lines
    .map((line) => line.replace(LIST_MARKER_PATTERN, '').trim())
    .filter((line, index) => line !== '' || index === lines.length - 1);
}

export function ChecklistField({
  value: items,
  onChange,
  error,
  submitCount,
}: FieldBinding<ChecklistDraftItem[]>): ReactNode {
  const [focusedItemId, setFocusedItemId] = useState<string>();

  function replaceItem(index: number, replacements: ChecklistDraftItem[]): void {
    setFocusedItemId(replacements.at(-1)?.id);
    onChange([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
  }

  function changeText(item: ChecklistDraftItem, index: number, typedText: string): void {
    replaceItem(
      index,
      splitSteps(typedText).map((text, lineIndex) => ({
        ...item,
        text,
        id: lineIndex === 0 ? item.id : generateId(),
      })),
    );
  }

  function renderItem(item: ChecklistDraftItem, index: number): ReactNode {
    const label = `Step ${index + 1}`;
    return (
      <Row key={item.id} wrap style={styles.item}>
        <View style={styles.text}>
          <TextField
            multiline
            isLabelHidden
            label={label}
            placeholder={label}
            numberOfLines={Math.ceil((item.text.length + 1) / CHARACTERS_PER_ROW)}
            autoFocus={item.id === focusedItemId}
            value={item.text}
            onChange={(text) => changeText(item, index, text)}
            style={styles.input}
          />
        </View>
        <Row justify="space-between" wrap style={styles.controls}>
          <Touchable
            role="checkbox"
            label={`${label} is required`}
            aria-checked={item.mandatory}
            onPress={() => replaceItem(index, [{ ...item, mandatory: !item.mandatory }])}
            style={styles.checkbox}
          >
            <CheckboxMark isChecked={item.mandatory} />
            <AppText variant="small">Required</AppText>
          </Touchable>
          <ReorderControls itemLabel={label.toLowerCase()} items={items} index={index} onChange={onChange} />
        </Row>
      </Row>
    );
  }

  return (
    <Card title="Checklist">
      {items.map(renderItem)}
      <FieldFrame
        label="Checklist"
        isLabelHidden
        hint="Paste a list to make a step of each line"
        error={error}
        submitCount={submitCount}
      >
        <Button
          variant="secondary"
          icon="add"
          label="Add a step"
          onPress={() => replaceItem(items.length, [{ id: generateId(), text: '', mandatory: false }])}
        />
      </FieldFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { columnGap: spacing.md },
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 300 },
  input: { minHeight: TOUCH_TARGET, lineHeight: 24 },
  controls: { flexGrow: 1, flexShrink: 1 },
  checkbox: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radius.small,
  },
});
