import { describe, expect, it } from 'vitest';

import { countActivities, selectActivities, selectActivity } from '@/entities/activity/lib/queries';
import { FreeLimitError } from '@/entities/entitlement/service';
import { loadCredentialTotals } from '@/entities/progress/service';
import { formatActivitiesCsv } from '@/features/export/lib/csv/activitiesCsv';
import { getExportContent, loadExportSource } from '@/features/export/lib/exportContent';
import { mergeRecordSets, selectRecordSet } from '@/features/sync/lib/recordStorage';
import { floridaCredential, texasCredential } from '@dev/testing/factories';
import {
  addActivity,
  addCredential,
  addSampleActivities,
  createTestRuntime,
} from '@dev/testing/testRuntime';

import { matchColumns } from './columnMapping';
import {
  deleteImportedActivities,
  importActivities,
  selectStoredRecords,
} from './importActivities';
import { interpretTable } from './interpretTable';
import { planImport } from './planImport';
import { parseCsvTable } from './readCsvTable';

function importText({ store }, text) {
  const table = parseCsvTable(text);
  const { rows } = interpretTable(
    table,
    { mapping: matchColumns(table.headers), dateOrder: null, hoursPerCeu: null },
    '2027-01-10',
  );
  const plan = planImport(rows.parsedRows, selectStoredRecords(store.database));
  return store.write((transaction) => importActivities(transaction, plan.activities));
}

function exportText(runtime) {
  const credentialIds = loadCredentialTotals(runtime).map(({ credential }) => credential.id);
  return formatActivitiesCsv(
    getExportContent(
      loadExportSource(runtime),
      { credentialIds, period: { kind: 'allDates' } },
      '2027-01-10',
    ),
  );
}

function describeActivities({ store }) {
  return selectActivities(store.database).map(({ createdAt, updatedAt, links, ...fields }) => ({
    ...fields,
    linkHours: links.map(({ hours }) => hours).sort(),
  }));
}

describe('the app’s own export', () => {
  async function createExportingRuntime() {
    const runtime = await createTestRuntime();
    const { texasId } = addSampleActivities(runtime);
    addActivity(runtime, {
      title: '=1+1',
      provider: '@Home Care',
      completedOn: '2026-07-01',
      category: 'custom:Wound care',
      categorySplit: [{ category: 'ethics', hours: 1.5 }],
      notes: 'Line one\n"Line two"; Nguyễn',
      links: [{ credentialId: texasId, hours: 2.5 }],
    });
    return runtime;
  }

  it('adds nothing on the same phone', async () => {
    const runtime = await createExportingRuntime();

    expect(importText(runtime, exportText(runtime))).toEqual([]);
  });

  it('gives the same activities and links on another phone', async () => {
    const source = await createExportingRuntime();
    const target = await createTestRuntime();
    addCredential(target, floridaCredential);
    addCredential(target, texasCredential);

    importText(target, exportText(source));

    expect(describeActivities(target)).toEqual(describeActivities(source));
  });

  it('is older than the original record, which has the certificate', async () => {
    const source = await createExportingRuntime();
    const target = await createTestRuntime();

    const [activityId] = importText(target, exportText(source));

    expect(selectActivity(target.store.database, activityId).updatedAt).toBeLessThan(
      selectActivity(source.store.database, activityId).updatedAt,
    );
  });

  it('is not duplicated by a sync after an import, an Undo and a second import', async () => {
    const source = await createExportingRuntime();
    const target = await createTestRuntime();
    const activityIds = importText(target, exportText(source));
    target.store.write((transaction) => deleteImportedActivities(transaction, activityIds));
    importText(target, exportText(source));

    mergeRecordSets(target.store, [selectRecordSet(source.store.database)]);

    expect(describeActivities(target)).toEqual(describeActivities(source));
  });
});

describe('a spreadsheet', () => {
  const HEADER = 'Course,Date,Hours,License\n';

  it('links rows by the auto-match rule', async () => {
    const runtime = await createTestRuntime();
    addCredential(runtime, floridaCredential);
    const texasId = addCredential(runtime, texasCredential);

    const [activityId] = importText(runtime, `${HEADER}Sepsis,2026-06-01,3,`);

    expect(selectActivity(runtime.store.database, activityId).links).toEqual([
      { credentialId: texasId, hours: null },
    ]);
  });

  it('joins the rows that list one course for two licenses', async () => {
    const runtime = await createTestRuntime();
    addCredential(runtime, floridaCredential);
    addCredential(runtime, texasCredential);

    importText(runtime, `${HEADER}Sepsis,2026-06-01,3,florida rn\nSepsis,2026-06-01,3,Texas RN`);

    expect(selectActivities(runtime.store.database).map(({ links }) => links.length)).toEqual([2]);
  });

  it('skips a course that is already stored', async () => {
    const runtime = await createTestRuntime();
    addActivity(runtime, { title: 'Sepsis: Early Signs', completedOn: '2026-06-01', hours: 3 });

    expect(importText(runtime, `${HEADER}sepsis - early signs,2026-06-01,3,`)).toEqual([]);
  });

  it('adds nothing when it passes the free limit', async () => {
    const runtime = await createTestRuntime();
    const rows = Array.from({ length: 21 }, (_, index) => `Course ${index},2026-06-01,1,`);

    expect(() => importText(runtime, HEADER + rows.join('\n'))).toThrow(FreeLimitError);
    expect(countActivities(runtime.store.database)).toBe(0);
  });

  it('is removed by Undo', async () => {
    const runtime = await createTestRuntime();
    const activityIds = importText(runtime, `${HEADER}Sepsis,2026-06-01,3,`);

    runtime.store.write((transaction) => deleteImportedActivities(transaction, activityIds));

    expect(countActivities(runtime.store.database)).toBe(0);
  });
});
