import { useState, type ReactNode } from 'react';
import { object, string } from 'yup';

import { formatPeriod, getRecentPeriod, PRESET_DAY_COUNTS, type Period } from '../../domain/periods';
import { useForm } from '../../hooks/useForm';
import { getLocalDate } from '../../utils/calendarDates';
import { parseZonedTime } from '../../utils/dates';
import { Chip } from '../ui/Chip';
import { DateTimeField } from '../ui/fields/DateTimeField';
import { FieldRow } from '../ui/fields/FieldRow';
import { FormSheet } from '../ui/FormSheet';
import { Row } from '../ui/Layout';

type Props = { period: Period; now: number; timezone: string; onChange(period: Period): void };

const schema = object({
  startAt: string().required('Choose the first day'),
  endAt: string()
    .required('Choose the last day')
    .test('order', 'The last day is before the first', (endAt, { parent }) => !(endAt < parent.startAt)),
});

function findPresetDayCount({ period, now, timezone }: Props): number | undefined {
  return PRESET_DAY_COUNTS.find(
    (dayCount) => formatPeriod(getRecentPeriod(dayCount, now, timezone)) === formatPeriod(period),
  );
}

export function PeriodChip(props: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const dayCount = findPresetDayCount(props);
  const label = dayCount ? `Last ${dayCount} days` : formatPeriod(props.period);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Period: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function PeriodSheet({ onClose, ...props }: Props & { onClose(): void }): ReactNode {
  const { period, now, timezone, onChange } = props;

  function choosePeriod(nextPeriod: Period): void {
    onChange(nextPeriod);
    onClose();
  }

  const form = useForm<Record<'startAt' | 'endAt', string | null>>({
    initialValues: {
      startAt: parseZonedTime(period.startDate, timezone),
      endAt: parseZonedTime(period.endDate, timezone),
    },
    schema,
    async onSubmit({ startAt, endAt }) {
      if (startAt && endAt)
        choosePeriod({ startDate: getLocalDate(startAt, timezone), endDate: getLocalDate(endAt, timezone) });
    },
  });
  const selectedDayCount = findPresetDayCount(props);
  return (
    <FormSheet title="Period" form={form} submitLabel="Show these dates" onClose={onClose}>
      <Row gap="sm" wrap>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`Last ${dayCount} days`}
            isSelected={dayCount === selectedDayCount}
            onPress={() => choosePeriod(getRecentPeriod(dayCount, now, timezone))}
          />
        ))}
      </Row>
      <FieldRow minFieldWidth={160}>
        <DateTimeField label="First day" mode="date" timezone={timezone} {...form.bindField('startAt')} />
        <DateTimeField label="Last day" mode="date" timezone={timezone} {...form.bindField('endAt')} />
      </FieldRow>
    </FormSheet>
  );
}
