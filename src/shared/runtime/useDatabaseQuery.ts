import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import type { Revisions } from '../database/dataStore';
import type { Database } from '../services/database';
import { useRuntime } from './RuntimeContext';

type Query<Result> = (database: Database) => Result;

export interface QueryOptions {
  /** Keeps the last result, for a screen that has saved and is about to close. */
  isPaused?: boolean;
  /** After a commit, keeps the last result for one render and runs the query in a background render. */
  isDeferred?: boolean;
}

// React Compiler memoizes a call by its arguments, so the revision must be one of them.
const runQuery = <Result>(query: Query<Result>, database: Database, _revision: number) =>
  query(database);

/** A screen without focus keeps its revision, and catches up in the render that focuses it. */
export function useRevision(revisionName: keyof Revisions, isPaused = false): number {
  const { store } = useRuntime();
  const isLive = useIsFocused() && !isPaused;
  const [revision, setRevision] = useState(() => store.revisions.getState()[revisionName]);
  const liveRevision = useStore(store.revisions, (revisions) =>
    isLive ? revisions[revisionName] : revision,
  );
  if (liveRevision !== revision) {
    setRevision(liveRevision);
  }
  return liveRevision;
}

/** Runs `query` again when the result of `useRevision` changes. */
export function useRevisionQuery<Result>(
  query: Query<Result>,
  revisionName: keyof Revisions,
  { isDeferred = false, isPaused }: QueryOptions = {},
): Result {
  const { store } = useRuntime();
  const revision = useRevision(revisionName, isPaused);
  const deferredRevision = useDeferredValue(isDeferred ? revision : null);
  return runQuery(query, store.database, deferredRevision ?? revision);
}

/** Runs `query` again after every commit. */
export function useDatabaseQuery<Result>(query: Query<Result>): Result {
  return useRevisionQuery(query, 'revision');
}

/** For a `query` that reads no staged row and no entitlement: import progress does not rerun it. */
export function useRecordQuery<Result>(query: Query<Result>, options?: QueryOptions): Result {
  return useRevisionQuery(query, 'recordRevision', options);
}
