import type { Finding, InspectionAnswer, InspectionItem, InspectionRun, ItemResult } from './types';
import { isOutsideLimits } from '../measurements';

export function evaluateAnswer(item: InspectionItem, answer: InspectionAnswer | undefined): ItemResult {
  const value = answer?.value ?? null;
  return {
    itemId: item.id,
    value,
    comment: answer?.comment?.trim() ?? '',
    photoIds: answer?.photoIds ?? [],
    isFailed: value === false || (typeof value === 'number' && isOutsideLimits(item, value)),
  };
}

export function listRunFindings({ items, results }: InspectionRun): Finding[] {
  return items.flatMap((item, index) => {
    const result = results[index];
    return result ? [{ item, result }] : [];
  });
}

export function listFailures(findings: Finding[]): Finding[] {
  return findings.filter(({ result }) => result.isFailed);
}
