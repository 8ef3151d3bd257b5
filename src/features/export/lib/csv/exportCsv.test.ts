import { parse } from 'papaparse';
import { describe, expect, it } from 'vitest';

import { recordVerification, renewCredential, setArchived } from '@/entities/credential/service';
import { createLinks, floridaCredential } from '@dev/testing/factories';
import { loadExportContent } from '@dev/testing/loadExportContent';
import {
  addActivity,
  addCredential,
  addSampleActivities,
  createTestRuntime,
} from '@dev/testing/testRuntime';

import { formatActivitiesCsv } from './activitiesCsv';
import { formatCredentialsCsv } from './credentialsCsv';
import { exportCsv } from './exportCsv';

const parseRows = (csv: string) =>
  parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
const getTitles = (csv: string) => parseRows(csv).map((row) => row.Title);

describe('activities CSV', () => {
  it('has one row for each link and one for each unlinked activity', async () => {
    const runtime = await createTestRuntime();
    addSampleActivities(runtime);

    const rows = parseRows(formatActivitiesCsv(loadExportContent(runtime)));

    expect(rows.map((row) => [row.Title, row['License name'], row['Counts in cycle']])).toEqual([
      ['Before the Florida cycle', 'Florida RN', 'No'],
      ['First Florida day', 'Florida RN', 'Yes'],
      ['Linked to both', 'Florida RN', 'Yes'],
      ['Before the Texas cycle', 'Texas RN', 'No'],
      ['Linked to both', 'Texas RN', 'Yes'],
      ['Not linked', '', ''],
    ]);
  });

  it('holds every field of the activity and the link', async () => {
    const runtime = await createTestRuntime();
    const credentialId = addCredential(runtime, floridaCredential);
    const activityId = addActivity(runtime, {
      hours: 6,
      categorySplit: [{ category: 'ethics', hours: 1.5 }],
      notes: 'Day 1, "east" hall\nDay 2 online',
      links: [{ credentialId, hours: 5 }],
    });

    expect(parseRows(formatActivitiesCsv(loadExportContent(runtime)))).toEqual([
      {
        'Activity ID': activityId,
        Title: 'Wound Care in Older Adults',
        Provider: 'Harbor Health',
        Hours: '6',
        'Date completed': '2026-06-01',
        Category: 'General',
        'Category split': 'Ethics: 1.5',
        Notes: 'Day 1, "east" hall\nDay 2 online',
        'Certificate file': '',
        'License ID': credentialId,
        'License name': 'Florida RN',
        'License number': 'RN9000001',
        'Hours credited': '5',
        'Cycle start': '2025-05-01',
        'Cycle end': '2027-04-30',
        'Counts in cycle': 'Yes',
      },
    ]);
  });

  it('omits other credentials and unlinked activities when one credential is selected', async () => {
    const runtime = await createTestRuntime();
    const { floridaId } = addSampleActivities(runtime);

    const csv = formatActivitiesCsv(loadExportContent(runtime, { credentialIds: [floridaId] }));

    expect(getTitles(csv)).toEqual([
      'Before the Florida cycle',
      'First Florida day',
      'Linked to both',
    ]);
    expect(csv).not.toContain('TX700002');
  });

  it('omits private notes when one credential is selected', async () => {
    const runtime = await createTestRuntime();
    const { floridaId } = addSampleActivities(runtime);
    addActivity(runtime, { notes: 'Private note', links: createLinks(floridaId) });

    const csv = formatActivitiesCsv(loadExportContent(runtime, { credentialIds: [floridaId] }));

    expect(csv).not.toContain('Private note');
  });

  it('includes both ends of a date range', async () => {
    const runtime = await createTestRuntime();
    addSampleActivities(runtime);
    const period = { kind: 'dateRange', startDate: '2025-05-01', endDate: '2025-08-01' } as const;

    expect(getTitles(formatActivitiesCsv(loadExportContent(runtime, { period })))).toEqual([
      'First Florida day',
      'Before the Texas cycle',
    ]);
  });

  it('applies the current cycle of each credential', async () => {
    const runtime = await createTestRuntime();
    addSampleActivities(runtime);
    const content = loadExportContent(runtime, { period: { kind: 'currentCycle' } });

    expect(getTitles(formatActivitiesCsv(content))).toEqual([
      'First Florida day',
      'Linked to both',
      'Linked to both',
      'Not linked',
    ]);
  });

  it('exports activities when no credential exists', async () => {
    const runtime = await createTestRuntime();
    addActivity(runtime, { title: 'Sepsis' });

    expect(getTitles(formatActivitiesCsv(loadExportContent(runtime)))).toEqual(['Sepsis']);
  });

  it('writes formulas as text', async () => {
    const runtime = await createTestRuntime();
    addActivity(runtime, { title: '=1+1', provider: '@Home Care' });

    expect(formatActivitiesCsv(loadExportContent(runtime))).toContain(",'=1+1,'@Home Care,");
  });

  it('is UTF-8 with a byte order mark and CRLF line breaks', async () => {
    const runtime = await createTestRuntime();
    addActivity(runtime, { title: '<b>x</b> & y ≥ Nguyễn' });

    const file = await exportCsv(runtime.services, 'activitiesCsv', loadExportContent(runtime));
    const bytes = await runtime.services.fileStore.readBytes(file.uri);

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(new TextDecoder().decode(bytes).split('\r\n')).toEqual([
      expect.stringMatching(/^Activity ID,Title,/),
      expect.stringContaining(',<b>x</b> & y ≥ Nguyễn,'),
      '',
    ]);
  });
});

describe('credentials CSV', () => {
  it('has one row for each cycle, with its rules and result', async () => {
    const runtime = await createTestRuntime();
    const id = addCredential(runtime, {
      ...floridaCredential,
      cycleStart: '2023-05-01',
      cycleEnd: '2025-04-30',
      carriedInHours: 6,
    });
    addActivity(runtime, { hours: 18, completedOn: '2024-01-05', links: createLinks(id) });
    runtime.store.write((transaction) => {
      renewCredential(transaction, id, floridaCredential);
      recordVerification(transaction, id, 'active');
      setArchived(transaction, id, true);
    });

    expect(parseRows(formatCredentialsCsv(loadExportContent(runtime)))).toMatchObject([
      {
        'License number': 'RN9000001',
        'Cycle end': '2025-04-30',
        'Hours required': '24',
        'Category minimums': 'Medical errors: 2; Laws and rules: 2; Human trafficking: 2',
        'Hours carried in': '6',
        'Hours earned': '24',
        Result: '6 h short',
        'Registry check': 'Active',
        'Registry check date': '2027-01-10',
        Archived: 'Yes',
      },
      { 'Cycle end': '2027-04-30', 'Hours earned': '0', Result: '24 h still needed' },
    ]);
  });
});
