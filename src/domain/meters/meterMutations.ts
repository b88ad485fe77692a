import type { MeterReading } from './types';
import { compareTimestamps } from '../../utils/dates';
import { formatMeasurement } from '../measurements';
import {
  UNSYNCED_RECORD_FIELDS,
  type MutationDefinitions,
  type RecordReference,
} from '../mutationDefinition';
import type { RecordDraft } from '../recordDraft';

function getMeterTarget({ id, meterId = id }: { id: string; meterId?: string }): RecordReference {
  return { collection: 'meters', id: meterId };
}

function describeMeter(draft: RecordDraft, meterId: string): string {
  const meter = draft.getRecord('meters', meterId);
  return meter ? `“${meter.name}”` : 'a meter';
}

function describeValue(draft: RecordDraft, meterId: string, value: number): string {
  return formatMeasurement(value, draft.getRecord('meters', meterId)?.unit ?? '');
}

function updateReadings(
  draft: RecordDraft,
  meterId: string,
  computeReadings: (readings: MeterReading[]) => MeterReading[],
): void {
  const readings = computeReadings(draft.getRecord('meters', meterId)?.readings ?? []);
  draft.updateRecord('meters', meterId, { readings });
}

export const meterMutations: MutationDefinitions<'meter'> = {
  'meter.create': {
    getTarget: getMeterTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ name }) => `Added the meter “${name}”`,
    applyEffect(draft, { minValue = null, maxValue = null, ...payload }) {
      const asset = draft.getRecord('assets', payload.assetId);
      if (!asset) return;
      const fields = { siteId: asset.siteId, minValue, maxValue, workOrderId: null, readings: [] };
      draft.insertRecord('meters', { ...UNSYNCED_RECORD_FIELDS, ...payload, ...fields });
    },
  },
  'meter.update': {
    getTarget: getMeterTarget,
    describeChange: ({ id }, draft) => `Edited ${describeMeter(draft, id)}`,
    applyEffect: (draft, { id, fields }) => draft.updateRecord('meters', id, fields),
  },
  'meter.delete': {
    getTarget: getMeterTarget,
    describeChange: ({ id }, draft) => `Deleted ${describeMeter(draft, id)}`,
    applyEffect: (draft, { id }) => draft.deleteRecord('meters', id),
  },
  'meter_reading.add': {
    getTarget: getMeterTarget,
    getCreatedIds: ({ id }) => [id],
    describeChange: ({ meterId, value }, draft) =>
      `Read ${describeValue(draft, meterId, value)} on ${describeMeter(draft, meterId)}`,
    applyEffect(draft, { meterId, id, value }, { occurredAt, userId }) {
      const reading = { id, value, readAt: occurredAt, userId, originalValue: null, correctedBy: null };
      updateReadings(draft, meterId, (readings) =>
        readings.some((other) => other.id === id)
          ? readings
          : [reading, ...readings].sort((left, right) => compareTimestamps(right.readAt, left.readAt)),
      );
    },
  },
  'meter_reading.correct': {
    getTarget: getMeterTarget,
    describeChange: ({ meterId, value }, draft) =>
      `Corrected a reading of ${describeMeter(draft, meterId)} to ${describeValue(draft, meterId, value)}`,
    applyEffect(draft, { meterId, id, value }, { userId }) {
      updateReadings(draft, meterId, (readings) =>
        readings.map((reading) =>
          reading.id === id
            ? {
                ...reading,
                value,
                originalValue: reading.originalValue ?? reading.value,
                correctedBy: userId,
              }
            : reading,
        ),
      );
    },
  },
  'meter_reading.remove': {
    getTarget: getMeterTarget,
    describeChange: ({ meterId }, draft) => `Deleted a reading of ${describeMeter(draft, meterId)}`,
    applyEffect: (draft, { meterId, id }) =>
      updateReadings(draft, meterId, (readings) => readings.filter((reading) => reading.id !== id)),
  },
};
