import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipBar } from './Chip';
import { SearchField } from './fields/SearchField';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { ListScreen } from './ListScreen';
import { Screen } from './Screen';
import { UnderlineTabs } from './Tabs';
import { SearchQueryContext } from './useListScrollReset';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';

type Props<TabValue extends string> = Pick<
  ComponentProps<typeof ListScreen<TabValue>>,
  'title' | 'search' | 'tabs' | 'filters' | 'createAction' | 'children'
>;

/** A list that is not a tab: a screen with a back button on phones, and the list pane of wide screens. */
export function PaneListScreen<TabValue extends string>(props: Props<TabValue>): ReactNode {
  const { title, search, tabs, filters, createAction, children } = props;
  if (!useBreakpoint().isPhone) return <ListScreen {...props} />;
  return (
    <Screen
      title={title}
      isScrollable={false}
      headerActions={createAction && <IconButton icon="add" color="primary" {...createAction} />}
    >
      <Column gap="sm" style={styles.controls}>
        {search && <SearchField {...search} />}
        {tabs && <UnderlineTabs {...tabs} />}
        <SyncBanner />
        {filters && <ChipBar>{filters}</ChipBar>}
      </Column>
      <SearchQueryContext value={search?.value ?? ''}>
        <Column grow>{children}</Column>
      </SearchQueryContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
