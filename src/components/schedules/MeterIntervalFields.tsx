import { useState, type ReactNode } from 'react';

import type { ScheduleFormValues, TargetDraft } from '../../domain/schedules/formValues';
import { useNameLookup } from '../../hooks/records/useNameLookup';
import { useCounterLookup } from '../../hooks/schedules/useCounterLookup';
import { useMeterUnit } from '../../hooks/schedules/useMeterUnit';
import type { Form } from '../../hooks/useForm';
import { MeterFormSheet } from '../meters/MeterFormSheet';
import { NumberField } from '../ui/fields/NumberField';
import { RadioChipField } from '../ui/fields/RadioChipField';
import { Notice } from '../ui/Notice';
import { listRecordOptions } from '../ui/options';

export function MeterIntervalFields({ form }: { form: Form<ScheduleFormValues> }): ReactNode {
  const { targets } = form.values;
  const getName = useNameLookup();
  const listCounters = useCounterLookup();
  const [newMeterAssetId, setNewMeterAssetId] = useState<string | null>(null);

  function selectMeter(assetId: string, meterId: string): void {
    form.setValues({
      targets: targets.map((target) => (target.assetId === assetId ? { assetId, meterId } : target)),
    });
  }

  function renderTarget({ assetId, meterId }: TargetDraft): ReactNode {
    const options = listRecordOptions(listCounters(assetId));
    return options.length === 0 ? (
      <Notice
        key={assetId}
        tone="amber"
        icon="timer"
        title={`${getName(assetId)} has no counter.`}
        message="Add one."
        onPress={() => setNewMeterAssetId(assetId)}
      />
    ) : (
      <RadioChipField
        key={assetId}
        label={`Counter on ${getName(assetId)}`}
        options={options}
        value={meterId ?? ''}
        onChange={(id) => selectMeter(assetId, id)}
      />
    );
  }

  return (
    <>
      <NumberField
        label="Meter interval"
        hint="Counted from the latest reading, then from each completion"
        trailing={useMeterUnit(targets)}
        {...form.bindField('meterInterval')}
      />
      {targets.map(renderTarget)}
      {newMeterAssetId && (
        <MeterFormSheet
          isCounterOnly
          assetId={newMeterAssetId}
          onCreate={(meterId) => selectMeter(newMeterAssetId, meterId)}
          onClose={() => setNewMeterAssetId(null)}
        />
      )}
    </>
  );
}
