import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../context/theme';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';

export type Tab<Value extends string> = { value: Value; label: string; count?: number };
export type TabsProps<Value extends string> = {
  tabs: Tab<Value>[];
  value: Value;
  onChange(value: Value): void;
};

const SELECTED_TAB_INSET = 110;

function formatTabLabel({ label, count }: Tab<string>): string {
  return count ? `${label} ${count.toLocaleString()}` : label;
}

/** Tabs for the gradient header. */
export function SegmentedTabs<Value extends string>({ tabs, value, onChange }: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch" style={styles.segments}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          label={formatTabLabel(tab)}
          aria-selected={tab.value === value}
          hitSlop={spacing.xs}
          onPress={() => onChange(tab.value)}
          style={[styles.segment, tab.value === value && styles.selectedSegment]}
        >
          <AppText variant="label" align="center" color={tab.value === value ? 'brand' : 'onFill'}>
            {formatTabLabel(tab)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

/** Tabs for a plain surface. They scroll sideways when they do not fit. */
export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
  inset,
}: TabsProps<Value> & {
  /** The space before the first tab and after the last. */
  inset?: number;
}): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_TAB_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.underlineTabs}
    >
      <Row role="tablist" style={{ paddingHorizontal: inset }}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [tab.value]: layout.x }))
            }
            role="tab"
            label={formatTabLabel(tab)}
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            style={[styles.underlineTab, tab.value === value && styles.selectedUnderlineTab]}
          >
            <AppText variant="bodyStrong" color={tab.value === value ? 'primary' : 'textSecondary'}>
              {formatTabLabel(tab)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segments: { padding: spacing.xs, borderRadius: radius.control + 2, backgroundColor: colors.onFillShade },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET - 2 * spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.control - 2,
  },
  selectedSegment: { backgroundColor: colors.onFill },
  underlineTabs: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  underlineTab: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedUnderlineTab: { borderBottomColor: colors.primary },
}));
