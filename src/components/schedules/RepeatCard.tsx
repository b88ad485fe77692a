import type { ReactNode } from 'react';

import { CalendarFields } from './CalendarFields';
import { DatePreview } from './DatePreview';
import { MeterIntervalFields } from './MeterIntervalFields';
import { convertToTiming, type ScheduleFormValues, type Trigger } from '../../domain/schedules/formValues';
import { timingSchema } from '../../domain/schedules/validation';
import type { Form } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { Card } from '../ui/Card';
import { NumberField } from '../ui/fields/NumberField';
import { RadioChipField } from '../ui/fields/RadioChipField';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { listEnumOptions } from '../ui/options';

const TRIGGER_TEXTS: Record<Trigger, { label: string; leadTimeHint: string }> = {
  calendar: { label: 'By date', leadTimeHint: 'The work order appears this long before it is due' },
  meter: { label: 'By meter', leadTimeHint: 'The work order is due this long after the reading' },
  both: {
    label: 'Whichever comes first',
    leadTimeHint: 'How long the team has to do each work order',
  },
};

export function RepeatCard({ form }: { form: Form<ScheduleFormValues> }): ReactNode {
  const { values } = form;
  const now = useNow();

  function renderPreview(): ReactNode {
    const timing = convertToTiming(values);
    // Once such a schedule has begun, each asset has its own dates.
    return timing.basis === 'completion' && Date.parse(timing.firstDueAt ?? '') <= now ? (
      <Notice
        tone="grey"
        icon="calendar"
        message="The first due date has passed. Each asset counts from its last completion, or is due at once if it has none."
      />
    ) : (
      <DatePreview siteId={values.siteId} timing={timing} />
    );
  }

  return (
    <Card title="Repeat">
      <Column gap="md">
        <RadioChipField
          isLabelHidden
          label="Repeat"
          options={listEnumOptions(TRIGGER_TEXTS)}
          {...form.bindField('trigger')}
        />
        {values.trigger !== 'meter' && <CalendarFields form={form} />}
        {values.trigger !== 'calendar' && <MeterIntervalFields form={form} />}
        <NumberField
          label="Lead time"
          inputMode="numeric"
          trailing="days"
          hint={TRIGGER_TEXTS[values.trigger].leadTimeHint}
          {...form.bindField('leadDays')}
        />
        {values.trigger !== 'meter' && timingSchema.isValidSync(values) && renderPreview()}
      </Column>
    </Card>
  );
}
