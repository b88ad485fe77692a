import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RecordList } from './RecordList';
import { SkeletonBlock } from './Skeleton';
import { Touchable } from './Touchable';
import { createStylesHook } from '../../context/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { compareText } from '../../utils/text';

export type TableColumn<Item> = {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  isNumeric?: boolean;
  isDesktopOnly?: boolean;
  getSortValue(item: Item): string | number;
  /** Defaults to the sort value as text. */
  renderCell?(item: Item): ReactNode;
};

type Props<Item> = {
  items: Item[];
  columns: TableColumn<Item>[];
  getRowLabel(item: Item): string;
  onPressRow(item: Item): void;
  emptyState: ReactElement;
};

type Sort = { columnIndex: number; direction: 1 | -1 };

const SKELETON_ROW_COUNT = 8;

function compareValues(left: string | number, right: string | number): number {
  return typeof left === 'number' && typeof right === 'number'
    ? left - right
    : compareText(String(left), String(right));
}

/** A sortable, virtualised table for wide screens. It fills its parent. */
export function DataTable<Item extends { id: string }>({
  items,
  columns: allColumns,
  getRowLabel,
  onPressRow,
  emptyState,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useBreakpoint();
  const columns = useMemo(
    () => allColumns.filter(({ isDesktopOnly }) => isDesktop || !isDesktopOnly),
    [allColumns, isDesktop],
  );
  const [sort, setSort] = useState<Sort>({ columnIndex: 0, direction: 1 });
  const getSortValue = columns[sort.columnIndex]?.getSortValue;
  const sortedItems = useMemo(
    () =>
      getSortValue
        ? [...items].sort(
            (left, right) => sort.direction * compareValues(getSortValue(left), getSortValue(right)),
          )
        : items,
    [items, getSortValue, sort.direction],
  );
  const getCellStyle = ({ flex = 1, isNumeric }: TableColumn<Item>) => [
    styles.cell,
    isNumeric && styles.numericCell,
    { flex },
  ];

  function renderHeaderCell(column: TableColumn<Item>, columnIndex: number): ReactNode {
    const isSorted = columnIndex === sort.columnIndex;
    const direction = isSorted && sort.direction === 1 ? -1 : 1;
    return (
      <Touchable
        key={columnIndex}
        label={`Sort by ${column.title}`}
        onPress={() => setSort({ columnIndex, direction })}
        style={getCellStyle(column)}
      >
        <AppText
          variant="captionStrong"
          color={isSorted ? 'text' : 'textSecondary'}
          align={column.isNumeric ? 'right' : 'left'}
        >
          {column.title}
        </AppText>
        {isSorted && <Icon name={sort.direction === 1 ? 'arrow-up' : 'arrow-down'} size={14} color="text" />}
      </Touchable>
    );
  }

  function renderRow({ item }: { item: Item }): ReactElement {
    return (
      <Touchable label={getRowLabel(item)} onPress={() => onPressRow(item)} style={styles.row}>
        {columns.map((column, columnIndex) => (
          <View key={columnIndex} style={getCellStyle(column)}>
            {column.renderCell ? (
              column.renderCell(item)
            ) : (
              <AppText variant="small" numberOfLines={2}>
                {column.getSortValue(item)}
              </AppText>
            )}
          </View>
        ))}
      </Touchable>
    );
  }

  const skeleton = (
    <View accessible tabIndex={0} role="progressbar" aria-label="Loading">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex} style={[styles.row, styles.header]}>
          {columns.map((column, columnIndex) => (
            <View key={columnIndex} style={getCellStyle(column)}>
              <SkeletonBlock width="70%" height={14} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );

  return (
    <View style={styles.table}>
      {items.length > 0 && <Row style={[styles.row, styles.header]}>{columns.map(renderHeaderCell)}</Row>}
      <RecordList
        data={sortedItems}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        emptyState={emptyState}
        skeleton={skeleton}
        contentContainerStyle={styles.body}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  table: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  body: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  cell: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  numericCell: { justifyContent: 'flex-end' },
}));
