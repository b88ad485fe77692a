import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipBar } from './Chip';
import { SearchField } from './fields/SearchField';
import { Column, Row } from './Layout';
import { SearchQueryContext } from './useListScrollReset';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { spacing } from '../../theme/tokens';
import { SyncBanner } from '../sync/SyncBanner';

type Props = {
  search: { label: string; value: string; onChange(value: string): void };
  chips: ReactNode;
  /** A RecordList on phones, and a DataTable on wider screens. */
  children: ReactNode;
};

/** A search field and filter chips above a list that fills the screen. */
export function FilteredListLayout({ search, chips, children }: Props): ReactNode {
  const { isPhone } = useBreakpoint();
  return (
    <Column grow style={!isPhone && styles.wide}>
      {isPhone ? (
        <Column gap="sm" style={styles.phoneControls}>
          <SearchField {...search} />
          <SyncBanner />
          <ChipBar>{chips}</ChipBar>
        </Column>
      ) : (
        <>
          <Row gap="sm" wrap>
            <Column style={styles.wideSearch}>
              <SearchField {...search} />
            </Column>
            {chips}
          </Row>
          <SyncBanner />
        </>
      )}
      <SearchQueryContext value={search.value}>{children}</SearchQueryContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  phoneControls: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  wide: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.lg },
  wideSearch: { flexGrow: 1, flexBasis: 240, maxWidth: 420 },
});
