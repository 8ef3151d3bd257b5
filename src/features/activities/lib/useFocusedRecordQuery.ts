import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Database } from '@/shared/services/database';

type Query<Result> = (database: Database) => Result;

// React Compiler memoizes a call by its arguments, so the revision must be one of them.
const runQuery = <Result>(query: Query<Result>, database: Database, revision: null | number) =>
  revision === null ? null : query(database);

/** `useRecordQuery` that keeps its result while the screen is hidden. Null before the first focus. */
export function useFocusedRecordQuery<Result>(query: Query<Result>): null | Result {
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  const focusedRevision = useStore(store.revisions, ({ recordRevision }) =>
    isFocused ? recordRevision : null,
  );
  const [revision, setRevision] = useState(focusedRevision);

  if (focusedRevision !== null && focusedRevision !== revision) {
    setRevision(focusedRevision);
  }
  return runQuery(query, store.database, revision);
}
