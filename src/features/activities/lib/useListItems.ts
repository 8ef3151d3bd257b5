import { startTransition, useState } from 'react';

import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';

import { createListItems } from './listItems';
import { searchActivities, selectPageStartDate } from './searchActivities';
import type { ActivityFilters } from './useActivityFilters';

const PAGE_SIZE = 100;

/** Without a filter, the items are the newest months, and `loadOlderItems` adds more. */
export function useListItems({ category, credential, dates, isActive, query }: ActivityFilters) {
  const [minRowCount, setMinRowCount] = useState(PAGE_SIZE);
  const credentialId = credential?.value;
  const results = useRecordQuery((database) =>
    searchActivities(
      database,
      isActive
        ? { query, credentialId, category, ...dates }
        : { startDate: selectPageStartDate(database, minRowCount) },
    ),
  );
  const canHaveOlderItems = !isActive && results.length >= minRowCount;

  return {
    items: createListItems(results),
    loadOlderItems: canHaveOlderItems
      ? () => startTransition(() => setMinRowCount(results.length + PAGE_SIZE))
      : undefined,
  };
}
