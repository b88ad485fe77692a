import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { buildPlanMutations } from '../../domain/planner/planChanges';
import { listPlannableDays, moveDueTime, type PlannerDay } from '../../domain/planner/plannerDates';
import { listAvailableAssignees } from '../../domain/planner/weekPlan';
import { durationSchema } from '../../domain/validation';
import { convertToFormValues } from '../../domain/workOrderEditor/formValues';
import { useSiteTimezone } from '../../hooks/organisation/useOrganisation';
import { useRecordMap } from '../../hooks/records/useRecords';
import { useSaveMutations } from '../../hooks/sync/useSaveMutations';
import { useForm } from '../../hooks/useForm';
import type { WorkOrder } from '../../types/api';
import { getLocalDate } from '../../utils/calendarDates';
import { parseMinutes } from '../../utils/duration';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/fields/DateTimeField';
import { FieldRow } from '../ui/fields/FieldRow';
import { RadioChipField } from '../ui/fields/RadioChipField';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';
import { AssigneeField } from '../workOrderEditor/AssigneeField';

type Props = { workOrder: WorkOrder; days: PlannerDay[]; now: number; onClose(): void };

/** Reassigns and reschedules a work order without leaving the planner. */
export function PlanSheet({ workOrder, days, now, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const saveMutations = useSaveMutations();
  const timezone = useSiteTimezone(workOrder.siteId);
  const form = useForm({
    initialValues: {
      assigneeIds: listAvailableAssignees(workOrder, useRecordMap('members')).map(({ id }) => id),
      dueAt: workOrder.dueAt,
      estimatedTime: convertToFormValues(workOrder).estimatedTime,
    },
    schema: object({ estimatedTime: durationSchema }),
    async onSubmit({ estimatedTime, ...values }) {
      await saveMutations(
        ...buildPlanMutations(workOrder, { ...values, estimatedMinutes: parseMinutes(estimatedTime) }),
      );
      onClose();
    },
  });
  const { dueAt } = form.values;

  function openWorkOrder(): void {
    onClose();
    navigation.navigate('WorkOrderDetail', { id: workOrder.id });
  }

  return (
    <FormSheet title={workOrder.title} form={form} submitLabel="Save" onClose={onClose}>
      <AssigneeField siteId={workOrder.siteId} {...form.bindField('assigneeIds')} />
      <RadioChipField
        label="Day"
        options={listPlannableDays(days, getLocalDate(now, timezone)).map(({ date, label }) => ({
          value: date,
          label,
        }))}
        value={dueAt ? getLocalDate(dueAt, timezone) : ''}
        onChange={(date) => form.setValues({ dueAt: moveDueTime(dueAt, date, timezone, now) })}
      />
      <FieldRow>
        <DateTimeField label="Due date" timezone={timezone} {...form.bindField('dueAt')} />
        <TextField
          label="Estimated time"
          placeholder="1 h 30 min"
          autoCapitalize="none"
          {...form.bindField('estimatedTime')}
        />
      </FieldRow>
      <Button
        variant="link"
        icon="open-outline"
        label="Open work order"
        disabled={form.isDirty}
        onPress={openWorkOrder}
      />
    </FormSheet>
  );
}
