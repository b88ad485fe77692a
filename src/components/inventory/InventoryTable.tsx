import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { PartBadges } from './PartBadges';
import { describeInventoryItem } from './PartCard';
import { formatErpQty } from './StockTable';
import type { InventoryItem, SiteStock } from '../../domain/inventory/inventoryItems';
import type { Part } from '../../domain/inventory/types';
import { formatNumber } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { DataTable, type TableColumn } from '../ui/DataTable';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';

/** One part at one site. `level` is undefined for a part without stock records. */
type StockRow = { id: string; part: Part; level?: SiteStock };
type StockColumn = TableColumn<StockRow> & { needsErpLink?: boolean };
type Props = { items: InventoryItem[]; hasErpColumn: boolean; emptyState: ReactElement };

const COLUMNS: StockColumn[] = [
  {
    title: 'Part',
    flex: 3.4,
    getSortValue: ({ part }) => part.name,
    renderCell: ({ part, level }) => (
      <>
        <IconTile icon="cog" tone={level?.isLow ? 'red' : 'grey'} size={32} />
        <AppText variant="label" numberOfLines={2}>
          {part.name}
        </AppText>
      </>
    ),
  },
  { title: 'SKU', flex: 1.3, isDesktopOnly: true, getSortValue: ({ part }) => part.sku },
  { title: 'Site', flex: 1.6, getSortValue: ({ level }) => level?.siteName ?? '—' },
  { title: 'Bin', isDesktopOnly: true, getSortValue: ({ level }) => level?.binLocation ?? '—' },
  { title: 'Unit', flex: 0.8, isDesktopOnly: true, getSortValue: ({ part }) => part.unit },
  {
    title: 'Min',
    flex: 0.8,
    isNumeric: true,
    getSortValue: ({ part }) => part.minQty,
    renderCell: ({ part }) => (
      <AppText variant="small" color="textSecondary">
        {formatNumber(part.minQty)}
      </AppText>
    ),
  },
  {
    title: 'On hand',
    flex: 1.2,
    isNumeric: true,
    getSortValue: ({ level }) => level?.qty ?? 0,
    renderCell: ({ level }) => (
      <AppText variant="label" tone={level?.isLow ? 'red' : undefined}>
        {formatNumber(level?.qty ?? 0)}
      </AppText>
    ),
  },
  {
    title: 'ERP',
    isNumeric: true,
    needsErpLink: true,
    getSortValue: ({ level }) => level?.erpQty ?? Number.MIN_SAFE_INTEGER,
    renderCell: ({ level }) => <AppText variant="small">{formatErpQty(level?.erpQty)}</AppText>,
  },
  {
    title: 'Status',
    flex: 1.7,
    isNumeric: true,
    getSortValue: ({ level }) => (level?.isLow ? 0 : 1),
    renderCell: ({ part, level }) => (
      <Row grow wrap gap="xs" justify="flex-end">
        <PartBadges part={part} isLow={level?.isLow ?? false} />
      </Row>
    ),
  },
];

function buildRows({ part, stock }: InventoryItem): StockRow[] {
  return stock.length === 0 ? [{ id: part.id, part }] : stock.map((level) => ({ id: level.id, part, level }));
}

export function InventoryTable({ items, hasErpColumn, emptyState }: Props): ReactNode {
  const navigation = useNavigation();
  const rows = useMemo(() => items.flatMap(buildRows), [items]);
  const columns = COLUMNS.filter(({ needsErpLink }) => hasErpColumn || !needsErpLink);
  return (
    <DataTable
      items={rows}
      columns={columns}
      getRowLabel={({ part, level }) => describeInventoryItem({ part, stock: level ? [level] : [] })}
      onPressRow={({ part }) => navigation.navigate('PartDetail', { id: part.id })}
      emptyState={emptyState}
    />
  );
}
