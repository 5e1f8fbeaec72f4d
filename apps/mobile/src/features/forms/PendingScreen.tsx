import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import type { QueryResult } from '../../hooks/useRecordQuery';

/** Stands in for a screen until `query` has a result. */
export function PendingScreen({
  title,
  query,
}: {
  title: string;
  query: QueryResult<unknown>;
}): ReactElement {
  return (
    <Screen header={<BackHeader title={title} />}>
      <LoadState {...query} />
    </Screen>
  );
}
