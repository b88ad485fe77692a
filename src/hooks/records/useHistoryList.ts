import { useCallback, useEffect, useMemo, useState } from 'react';

import { useHistoryVersion, useIsDownloadingHistory, useLoadedRecords } from './useRecords';
import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import {
  HISTORY_INDEXES,
  matchesHistoryQuery,
  type HistoryQuery,
  type IndexedCollection,
  type SummaryOf,
} from '../../domain/historyIndexes';
import { describeError } from '../../services/describeError';
import { HistoryScan } from '../../store/historyScan';
import type { RecordOf } from '../../types/api';
import { compareKeys } from '../../utils/text';

export const FIRST_PAGE_SIZE = 12;

export type HistoryList<Item> = {
  records: Item[];
  isLoading: boolean;
  hasMore: boolean;
  /** Doubles the length of the list, if it has more. */
  loadMore(): void;
};

type Options = {
  isEnabled?: boolean;
  /** The list returns to its first page when this changes. */
  resetKey?: unknown;
};

/** Lists the first records that match `query`, which must be stable, from active records and stored history. */
export function useHistoryList<Name extends IndexedCollection>(
  query: HistoryQuery<Name>,
  { isEnabled = true, resetKey }: Options = {},
): HistoryList<RecordOf<Name>> {
  const [page, setPage] = useState({ resetKey, limit: FIRST_PAGE_SIZE });
  const limit = page.resetKey === resetKey ? page.limit : FIRST_PAGE_SIZE;
  const { isScanning, isTruncated } = useHistoryScan(query, limit, isEnabled);
  const isDownloading = useIsDownloadingHistory(isEnabled);
  const loadedRecords = useLoadedRecords(query.collection, isEnabled);
  const matches = useMemo(
    () => (isEnabled ? listMatches(query, loadedRecords) : []),
    [isEnabled, query, loadedRecords],
  );
  const records = useMemo(() => matches.slice(0, limit), [matches, limit]);
  const hasMore = isTruncated || matches.length >= limit;
  const loadMore = useCallback(() => {
    if (hasMore) setPage({ resetKey, limit: 2 * limit });
  }, [hasMore, resetKey, limit]);
  return { records, isLoading: isScanning || isDownloading, hasMore, loadMore };
}

function listMatches<Name extends IndexedCollection>(
  query: HistoryQuery<Name>,
  records: RecordOf<Name>[],
): RecordOf<Name>[] {
  const { getSortKey } = HISTORY_INDEXES[query.collection];
  return (records as (RecordOf<Name> & SummaryOf<Name>)[])
    .filter((record) => matchesHistoryQuery(query, record))
    .map((record) => ({ record, sortKey: getSortKey(record) }))
    .sort((left, right) => compareKeys(right.sortKey, left.sortKey))
    .map(({ record }) => record);
}

function useHistoryScan<Name extends IndexedCollection>(
  query: HistoryQuery<Name>,
  limit: number,
  isEnabled: boolean,
): { isScanning: boolean; isTruncated: boolean } {
  const { replica } = useSyncClient();
  const showToast = useToast();
  const historyVersion = useHistoryVersion(query.collection, isEnabled);
  const scan = useMemo(() => (isEnabled ? new HistoryScan(query, limit) : null), [query, limit, isEnabled]);
  const [outcome, setOutcome] = useState<{ scan: object; isTruncated: boolean }>();

  useEffect(() => {
    if (!scan) return;
    const controller = new AbortController();
    replica.runHistoryScan(scan, controller.signal).then(
      () => controller.signal.aborted || setOutcome({ scan, isTruncated: scan.isTruncated }),
      (error: unknown) => showToast(describeError(error), 'error'),
    );
    return () => controller.abort();
  }, [replica, scan, historyVersion, showToast]);

  const isFinished = outcome?.scan === scan;
  return { isScanning: isEnabled && !isFinished, isTruncated: isFinished && outcome.isTruncated };
}
