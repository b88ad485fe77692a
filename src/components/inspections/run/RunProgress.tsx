import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';

import { useTheme } from '../../../context/theme';
import {
  countCompleteAnswers,
  getDraftFinding,
  isAnswerComplete,
} from '../../../domain/inspections/runDraft';
import type { InspectionItem } from '../../../domain/inspections/types';
import type { RunEditor } from '../../../hooks/inspections/useRunEditor';
import { radius } from '../../../theme/tokens';
import { Row } from '../../ui/Layout';

const MAX_SEPARATED_SEGMENT_COUNT = 30;

export function RunProgress({ editor: { template, draft, stepIndex } }: { editor: RunEditor }): ReactNode {
  const { colors } = useTheme();
  const { items } = template;

  function getSegmentColor(item: InspectionItem, index: number): string {
    if (getDraftFinding(draft, item).result.isFailed) return colors.dangerFill;
    if (isAnswerComplete(draft, item)) return colors.successFill;
    return index === stepIndex ? colors.primary : colors.track;
  }

  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Items answered"
      aria-valuemin={0}
      aria-valuemax={items.length}
      aria-valuenow={countCompleteAnswers(draft, template)}
      gap={items.length <= MAX_SEPARATED_SEGMENT_COUNT ? 'xs' : undefined}
    >
      {items.map((item, index) => (
        <View key={item.id} style={[styles.segment, { backgroundColor: getSegmentColor(item, index) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radius.pill } });
