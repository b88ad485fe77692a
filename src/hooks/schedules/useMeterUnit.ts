import type { TargetDraft } from '../../domain/schedules/formValues';
import { useRecord } from '../records/useRecords';

export function useMeterUnit(targets: TargetDraft[]): string {
  return useRecord('meters', targets[0]?.meterId)?.unit ?? 'units';
}
