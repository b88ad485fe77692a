import type { Appearance } from '../../theme/appearance';
import type { Insight } from '../../types/copilot';

export const INSIGHT_APPEARANCES: Record<Insight['kind'], Appearance> = {
  unresolved_inspection: { label: 'A failed inspection has no follow-up', tone: 'red', icon: 'close-circle' },
  failure_trend: { label: 'Failures are coming closer together', tone: 'red', icon: 'trending-up' },
  reading_trend: { label: 'A reading is heading for its limit', tone: 'orange', icon: 'speedometer' },
  recurring_fault: { label: 'The same fault keeps coming back', tone: 'amber', icon: 'sync' },
  recurring_part: { label: 'The same part keeps being replaced', tone: 'amber', icon: 'construct' },
  overdue_preventive_work: { label: 'Preventive work is overdue', tone: 'orange', icon: 'alarm' },
  part_shortage: { label: 'Too few parts for the next service', tone: 'violet', icon: 'cube' },
};

/** The key changes with the action, which resets the outcome that its button shows. */
export function getInsightKey({ kind, assetId, action, sources }: Insight): string {
  return [kind, assetId, action.kind, ...sources.map((source) => source.id)].join(' ');
}
