import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState, type ReactNode } from 'react';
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
import { SearchQueryContext } from './useListScrollReset';
import { useUnreadAlertCount } from '../../hooks/notifications/useUnreadAlertCount';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing, TOUCH_TARGET } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';

type Props<TabValue extends string> = {
  title: string;
  /** The line above the title on phones. */
  overline?: string;
  headerActions?: ReactNode;
  search?: { label: string; value: string; onChange(value: string): void };
  tabs?: TabsProps<TabValue>;
  banner?: ReactNode;
  filters?: ReactNode;
  /** Icon buttons that act on the list: after the filters on phones, and beside the search field otherwise. */
  listActions?: ReactNode;
  createAction?: { label: string; shortLabel?: string; onPress(): void };
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a tab: a gradient header on phones, and a plain one as the list pane of wide screens. */
export function ListScreen<TabValue extends string>(props: Props<TabValue>): ReactNode {
  const {
    title,
    overline,
    headerActions,
    search,
    tabs,
    banner,
    filters,
    listActions,
    createAction,
    footer,
    children,
  } = props;
  const { isPhone, isDesktop } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isSearchVisible = !isPhone || isSearchOpen || Boolean(search?.value);

  const changeQuery = search?.onChange;
  const toggleSearch = useCallback(() => {
    changeQuery?.('');
    setIsSearchOpen(!isSearchVisible);
  }, [changeQuery, isSearchVisible]);

  return (
    <Column grow>
      {isPhone ? (
        <GradientHeader>
          <PhoneTitleRow
            title={title}
            overline={overline}
            headerActions={headerActions}
            isSearchVisible={isSearchVisible}
            onToggleSearch={search && toggleSearch}
          />
          {tabs && <SegmentedTabs {...tabs} />}
        </GradientHeader>
      ) : (
        <Row gap="xs" style={[styles.paneHeader, { marginTop: insets.top + spacing.lg }]}>
          <AppText grow variant={isDesktop ? 'display' : 'title'} role="heading" aria-level={1}>
            {title}
          </AppText>
          {headerActions}
          {createAction && (
            <Button
              icon="add"
              label={createAction.shortLabel ?? 'New'}
              accessibilityLabel={createAction.label}
              onPress={createAction.onPress}
            />
          )}
        </Row>
      )}
      <Column gap="sm" style={styles.controls}>
        {search && isSearchVisible && (
          <Row>
            <Column grow>
              <SearchField
                {...search}
                placeholder={!isPhone && listActions ? 'Search' : search.label}
                autoFocus={isPhone}
              />
            </Column>
            {!isPhone && listActions}
          </Row>
        )}
        {!isPhone && tabs && <UnderlineTabs {...tabs} />}
        <SyncBanner />
        {banner}
        {filters && (
          <ChipBar>
            {filters}
            {isPhone && listActions}
          </ChipBar>
        )}
      </Column>
      <SearchQueryContext value={search?.value ?? ''}>
        <Column grow>{children}</Column>
      </SearchQueryContext>
      {footer}
      {isPhone && createAction && !footer && (
        <FloatingButton label={createAction.label} onPress={createAction.onPress} />
      )}
    </Column>
  );
}

type TitleRowProps = Pick<Props<string>, 'title' | 'overline' | 'headerActions'> & {
  isSearchVisible: boolean;
  onToggleSearch?(): void;
};

const PhoneTitleRow = memo(function PhoneTitleRow({
  title,
  overline,
  headerActions,
  isSearchVisible,
  onToggleSearch,
}: TitleRowProps): ReactNode {
  return (
    <Row gap="sm">
      <Column grow>
        {overline !== undefined && (
          <AppText variant="small" color="onFill" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText variant="display" color="onFill" role="heading" aria-level={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      </Column>
      {headerActions}
      {onToggleSearch && (
        <IconButton
          isOnFill
          icon={isSearchVisible ? 'close' : 'search'}
          label={isSearchVisible ? 'Close search' : 'Search'}
          onPress={onToggleSearch}
        />
      )}
      <AlertsButton />
    </Row>
  );
});

const AlertsButton = memo(function AlertsButton(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      isOnFill
      icon="notifications"
      label={unreadCount > 0 ? `Alerts, ${unreadCount} new` : 'Alerts'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
});

const styles = StyleSheet.create({
  paneHeader: { minHeight: TOUCH_TARGET + 2, paddingHorizontal: spacing.lg },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
