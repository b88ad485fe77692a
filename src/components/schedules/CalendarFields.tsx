import type { ReactNode } from 'react';

import { convertToTiming, type ScheduleFormValues } from '../../domain/schedules/formValues';
import { WEEKDAY_LABELS } from '../../domain/schedules/presentation';
import type { IntervalUnit, Schedule } from '../../domain/schedules/types';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import type { Form } from '../../hooks/useForm';
import { toggleItem } from '../../utils/arrays';
import { Chip } from '../ui/Chip';
import { DateTimeField } from '../ui/fields/DateTimeField';
import { FieldFrame } from '../ui/fields/FieldFrame';
import { FieldRow } from '../ui/fields/FieldRow';
import { NumberField } from '../ui/fields/NumberField';
import { PickerField } from '../ui/fields/PickerField';
import { Row } from '../ui/Layout';
import type { Option } from '../ui/options';

const UNIT_OPTIONS: Option<IntervalUnit>[] = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
];

const BASIS_OPTIONS: Option<Schedule['basis']>[] = [
  { value: 'fixed', label: 'On fixed dates' },
  { value: 'completion', label: 'From the last completion' },
];

export function CalendarFields({ form }: { form: Form<ScheduleFormValues> }): ReactNode {
  const timezone = useSiteTimezone(form.values.siteId);
  const { basis, intervalUnit, weekdays } = convertToTiming(form.values);
  return (
    <>
      <FieldRow minFieldWidth={110}>
        <NumberField label="Every" inputMode="numeric" {...form.bindField('intervalCount')} />
        <PickerField label="Period" options={UNIT_OPTIONS} {...form.bindField('intervalUnit')} />
      </FieldRow>
      {basis === 'fixed' && intervalUnit === 'week' && (
        <FieldFrame
          label="On"
          hint={weekdays.length === 0 ? 'With none chosen, the weekday of the first due date' : undefined}
        >
          <Row gap="sm" wrap>
            {WEEKDAY_LABELS.map((label, weekday) => (
              <Chip
                key={label}
                role="checkbox"
                label={label}
                isSelected={weekdays.includes(weekday)}
                onPress={() => form.setValues({ weekdays: toggleItem(weekdays, weekday) })}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      <FieldRow>
        {form.values.trigger === 'calendar' && (
          <PickerField label="Counted" options={BASIS_OPTIONS} {...form.bindField('basis')} />
        )}
        <DateTimeField label="First due" timezone={timezone} {...form.bindField('firstDueAt')} />
      </FieldRow>
    </>
  );
}
