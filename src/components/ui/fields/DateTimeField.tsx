import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { formatInstant, formatTime, getDayStart } from '../../../utils/dates';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { FieldButton } from './FieldButton';

export function DateTimeField({
  value,
  onChange,
  timezone,
  mode = 'datetime',
  placeholder = 'No date',
  ...frameProps
}: DateTimeFieldProps): ReactNode {
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const text =
    value &&
    [formatInstant(value, 'date', timezone), mode === 'datetime' ? formatTime(value, timezone) : '']
      .join(' ')
      .trim();

  function commitDate(date: Date | null): void {
    setSheetDate(null);
    onChange(
      date && (mode === 'date' ? new Date(getDayStart(date.getTime(), timezone)) : date).toISOString(),
    );
  }

  /** Android has separate dialogs for the date and the time. */
  function openAndroidDialog(dialogMode: 'date' | 'time', date: Date): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: date,
      timeZoneName: timezone,
      neutralButton: { label: 'Clear' },
      onNeutralButtonPress: () => commitDate(null),
      onValueChange: (_event, pickedDate) =>
        mode === 'datetime' && dialogMode === 'date'
          ? openAndroidDialog('time', pickedDate)
          : commitDate(pickedDate),
    });
  }

  function openPicker(): void {
    const date = value ? new Date(value) : new Date();
    if (Platform.OS === 'android') openAndroidDialog('date', date);
    else setSheetDate(date);
  }

  const buttons = (
    <Row gap="sm">
      <Button grow variant="outline" label="Clear" onPress={() => commitDate(null)} />
      <Button grow label="Done" onPress={() => commitDate(sheetDate)} />
    </Row>
  );
  return (
    <FieldButton
      {...frameProps}
      text={text ?? undefined}
      placeholder={placeholder}
      icon="calendar-outline"
      onPress={openPicker}
    >
      {sheetDate && (
        <Sheet title={frameProps.label} onClose={() => setSheetDate(null)} footer={buttons}>
          <DateTimePicker
            display="inline"
            mode={mode}
            value={sheetDate}
            timeZoneName={timezone}
            onValueChange={(_event, date) => setSheetDate(date)}
          />
        </Sheet>
      )}
    </FieldButton>
  );
}
