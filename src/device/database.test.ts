import { sql } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';

import { createDeviceDatabase } from './database';

const { openDatabaseSync, statement } = vi.hoisted(() => ({
  openDatabaseSync: vi.fn(),
  statement: { executeSync: vi.fn(), executeForRawResultSync: vi.fn(), finalizeSync: vi.fn() },
}));
vi.mock('expo-sqlite', () => ({ openDatabaseSync }));

const createResult = (rows: unknown[]) => ({
  changes: 0,
  lastInsertRowId: 0,
  getAllSync: () => rows,
});

const throwDiskError = () => {
  throw new Error('disk I/O error');
};

beforeEach(() => {
  vi.resetAllMocks();
  openDatabaseSync.mockReturnValue({ prepareSync: () => statement });
  statement.executeSync.mockReturnValue(createResult([{ rowCount: 3 }]));
  statement.executeForRawResultSync.mockReturnValue(createResult([[3]]));
});

test('a failure to open surfaces at the first query, and the next query opens again', () => {
  openDatabaseSync.mockImplementationOnce(throwDiskError);
  const database = createDeviceDatabase();

  expect(() => database.get(sql`SELECT 3 AS rowCount`)).toThrow();
  expect(database.get(sql`SELECT 3 AS rowCount`)).toEqual({ rowCount: 3 });
});

test('queries share one connection and finalize each statement', () => {
  const database = createDeviceDatabase();

  expect(database.all(sql`SELECT 3 AS rowCount`)).toEqual([{ rowCount: 3 }]);
  expect(database.values(sql`SELECT 3`)).toEqual([[3]]);
  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
  expect(statement.finalizeSync).toHaveBeenCalledTimes(2);
});

test('a statement that fails is finalized', () => {
  statement.executeSync.mockImplementation(throwDiskError);

  expect(() => createDeviceDatabase().run(sql`DELETE FROM activity`)).toThrow();
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
