import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { QueryEntry, RecordQuery } from '../stores/recordStore';
import { useAccount, useRecordStore } from './storeContexts';

export interface QueryResult<Data> {
  /** The latest result. While a reload or another key is pending, it is the previous one. */
  data: Data | undefined;
  hasFailed: boolean;
  onRetry(): void;
}

/** Keeps `query` loaded while its screen is focused. A covered screen reloads when it returns. */
export function useRecordQuery<Data>(query: RecordQuery<Data>): QueryResult<Data> {
  const { recordStore } = useAccount();
  const isFocused = useIsFocused();
  const entry = useRecordStore(({ queries }) => queries[query.key]) as QueryEntry<Data> | undefined;
  const [latestData, setLatestData] = useState<Data>();
  if (entry?.status === 'ready' && entry.data !== latestData) setLatestData(entry.data);

  useEffect(() => {
    const { queries, loadQuery } = recordStore.getState();
    if (isFocused && !queries[query.key]) void loadQuery(query);
  });

  const hasFailed = entry?.status === 'error';
  return {
    data: hasFailed ? undefined : latestData,
    hasFailed,
    onRetry: () => void recordStore.getState().loadQuery(query),
  };
}

/** Keeps the first result of `query`, so that a later reload or failure cannot unmount a form. */
export function useInitialRecords<Data extends object>(
  query: RecordQuery<Data>,
): QueryResult<Data> {
  const result = useRecordQuery(query);
  const [data, setData] = useState(result.data);
  if (!data && result.data) setData(result.data);
  return { ...result, data };
}
