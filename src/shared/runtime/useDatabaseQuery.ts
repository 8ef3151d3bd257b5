import { useStore } from 'zustand';

import type { Revisions } from '../database/dataStore';
import type { Database } from '../services/database';
import { useRuntime } from './RuntimeContext';

type Query<Result> = (database: Database) => Result;

// React Compiler memoizes a call by its arguments, so the revision must be one of them.
const runQuery = <Result>(query: Query<Result>, database: Database, _revision: number) =>
  query(database);

function useRevisionQuery<Result>(query: Query<Result>, revisionName: keyof Revisions): Result {
  const { store } = useRuntime();
  const revision = useStore(store.revisions, (revisions) => revisions[revisionName]);
  return runQuery(query, store.database, revision);
}

/** Runs `query` again after every commit. */
export function useDatabaseQuery<Result>(query: Query<Result>): Result {
  return useRevisionQuery(query, 'revision');
}

/** For a `query` that reads no staged row and no entitlement: import progress does not rerun it. */
export function useRecordQuery<Result>(query: Query<Result>): Result {
  return useRevisionQuery(query, 'recordRevision');
}
