import { useState, type ReactNode } from 'react';
import { object, string } from 'yup';

import { formatDateRange, NO_DATE_RANGE, type DateRange } from '../../../domain/inspections/recordFilters';
import { getRecentPeriod, PRESET_DAY_COUNTS } from '../../../domain/periods';
import { useForm, type FieldBinding } from '../../../hooks/useForm';
import { getLocalDate } from '../../../utils/calendarDates';
import { DEVICE_TIMEZONE, parseZonedTime } from '../../../utils/dates';
import { Chip } from '../../ui/Chip';
import { DateTimeField } from '../../ui/fields/DateTimeField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { FormSheet } from '../../ui/FormSheet';
import { Row } from '../../ui/Layout';

const schema = object({
  endDate: string()
    .nullable()
    .test(
      'order',
      'Must not be before the first day',
      (endDate, { parent }) => !endDate || endDate >= (parent.startDate ?? ''),
    ),
});

type Props = { range: DateRange; onChange(range: DateRange): void };

export function DateRangeChip({ range, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const summary = formatDateRange(range);

  function applyRange(nextRange: DateRange): void {
    onChange(nextRange);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={summary || 'Date'}
        accessibilityLabel={`Date filter: ${summary || 'all'}`}
        isSelected={summary !== ''}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet range={range} onChange={applyRange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function getRecentRange(dayCount: number): DateRange {
  return { ...getRecentPeriod(dayCount, Date.now(), DEVICE_TIMEZONE), endDate: null };
}

function DateRangeSheet({
  range: { startDate, endDate },
  onChange,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const form = useForm({
    initialValues: { startDate, endDate },
    schema,
    onSubmit: async (range) => onChange(range),
  });

  function bindDate(name: keyof DateRange): FieldBinding<string | null> {
    const binding = form.bindField(name);
    return {
      ...binding,
      value: binding.value && parseZonedTime(binding.value, 'UTC'),
      onChange: (time) => binding.onChange(time && getLocalDate(time, 'UTC')),
    };
  }

  return (
    <FormSheet title="Date" form={form} submitLabel="Show records" onClose={onClose}>
      <Row wrap gap="xs">
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`Last ${dayCount} days`}
            onPress={() => onChange(getRecentRange(dayCount))}
          />
        ))}
        <Chip label="Any date" onPress={() => onChange(NO_DATE_RANGE)} />
      </Row>
      <FieldRow>
        <DateTimeField mode="date" label="First day" timezone="UTC" {...bindDate('startDate')} />
        <DateTimeField mode="date" label="Last day" timezone="UTC" {...bindDate('endDate')} />
      </FieldRow>
    </FormSheet>
  );
}
