import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { ChipBar } from './Chip';
import { SearchField } from './fields/SearchField';
import { FloatingButton } from './FloatingButton';
import { GradientHeader } from './GradientHeader';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { SegmentedTabs, UnderlineTabs, type TabsProps } from './Tabs';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing, TOUCH_TARGET } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';

type Props<TabValue extends string> = {
  title: string;
  /** The line above the title on phones. */
  overline?: string;
  search?: { label: string; value: string; onChange(value: string): void };
  tabs?: TabsProps<TabValue>;
  filters?: ReactNode;
  createAction?: { label: string; onPress(): void };
  children: ReactNode;
};

/** The frame of a tab: a gradient header on phones, and a plain one as the list pane of wide screens. */
export function ListScreen<TabValue extends string>({
  title,
  overline,
  search,
  tabs,
  filters,
  createAction,
  children,
}: Props<TabValue>): ReactNode {
  const { isPhone } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isSearchVisible = !isPhone || isSearchOpen || Boolean(search?.value);

  function toggleSearch(): void {
    search?.onChange('');
    setIsSearchOpen(!isSearchVisible);
  }

  return (
    <Column grow>
      {isPhone ? (
        <GradientHeader>
          <Row gap="sm">
            <Column grow>
              {overline !== undefined && (
                <AppText variant="small" color="onFill" numberOfLines={1}>
                  {overline}
                </AppText>
              )}
              <AppText variant="display" color="onFill" role="heading" aria-level={1}>
                {title}
              </AppText>
            </Column>
            {search && (
              <IconButton
                isOnFill
                icon={isSearchVisible ? 'close' : 'search'}
                label={isSearchVisible ? 'Close search' : 'Search'}
                onPress={toggleSearch}
              />
            )}
          </Row>
          {tabs && <SegmentedTabs {...tabs} />}
        </GradientHeader>
      ) : (
        <Row gap="sm" style={[styles.paneHeader, { marginTop: insets.top + spacing.lg }]}>
          <AppText grow variant="display" role="heading" aria-level={1}>
            {title}
          </AppText>
          {createAction && (
            <Button
              icon="add"
              label="New"
              accessibilityLabel={createAction.label}
              onPress={createAction.onPress}
            />
          )}
        </Row>
      )}
      <Column gap="sm" style={styles.controls}>
        {search && isSearchVisible && <SearchField {...search} autoFocus={isPhone} />}
        {!isPhone && tabs && <UnderlineTabs {...tabs} />}
        <SyncBanner />
        {filters && <ChipBar>{filters}</ChipBar>}
      </Column>
      <Column grow>{children}</Column>
      {isPhone && createAction && <FloatingButton {...createAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  paneHeader: { minHeight: TOUCH_TARGET + 2, paddingHorizontal: spacing.lg },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
