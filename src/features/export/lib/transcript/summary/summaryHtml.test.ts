import { expect, it } from 'vitest';

import { renewCredential } from '@/entities/credential/service';
import { createLinks, floridaCredential } from '@dev/testing/factories';
import { loadExportContent } from '@dev/testing/loadExportContent';
import {
  addActivity,
  addCredential,
  addSampleActivities,
  createTestRuntime,
  type TestRuntime,
} from '@dev/testing/testRuntime';

import type { ExportSelection } from '../../selection';
import { createTranscriptPlan } from '../transcriptPlan';
import { formatSummaryHtml } from './summaryHtml';

const TWO_YEARS = { cycleStart: '2026-01-01', cycleEnd: '2027-12-31' };

/** Returns the paragraphs of the summary, separated by " | ". */
function getSummaryText(runtime: TestRuntime, selection?: Partial<ExportSelection>): string {
  const { html } = formatSummaryHtml({
    plan: createTranscriptPlan(loadExportContent(runtime, selection)),
    holderName: '',
    outcomes: { attached: [], omitted: [] },
    summaryPageCount: 1,
  });
  return [...html.matchAll(/<p [^>]*>(.*?)<\/p>/g)].map(([, text]) => text).join(' | ');
}

it('does not call the hours complete while a category minimum is owed', async () => {
  const runtime = await createTestRuntime();
  const links = createLinks(addCredential(runtime, floridaCredential));
  addActivity(runtime, { hours: 24, links });

  const text = getSummaryText(runtime);

  expect(text).toContain('Apr 30, 2027 | 6 h still needed');
  expect(text).toContain('Total hours | 24 h | 24 h | Met');
  expect(text).toContain('Medical errors | 2 h | 0 h | 2 h still needed');
  expect(text).not.toContain('Hours complete');
});

it('counts carried-in hours in the cycle but not in the activity total', async () => {
  const runtime = await createTestRuntime();
  const id = addCredential(runtime, { ...TWO_YEARS, requiredHours: 24, carriedInHours: 6 });
  addActivity(runtime, { hours: 10, links: createLinks(id) });

  const text = getSummaryText(runtime);

  expect(text).toContain('Includes 6 h carried in from an earlier cycle | 24 h | 16 h');
  expect(text).toContain('Total of the activities listed | 10 h');
});

it('shows each annual minimum', async () => {
  const runtime = await createTestRuntime();
  const id = addCredential(runtime, { ...TWO_YEARS, requiredHours: 80, annualMinimumHours: 20 });
  addActivity(runtime, { hours: 10, completedOn: '2026-03-01', links: createLinks(id) });
  addActivity(runtime, { hours: 70, completedOn: '2027-01-05', links: createLinks(id) });

  const text = getSummaryText(runtime);

  expect(text).toContain('Jan 1, 2026 – Dec 31, 2026 | 20 h | 10 h | 10 h short');
  expect(text).toContain('Jan 1, 2027 – Dec 31, 2027 | 20 h | 70 h | Met');
});

it('shows the hours on a link and the category split', async () => {
  const runtime = await createTestRuntime();
  const credentialId = addCredential(runtime, TWO_YEARS);
  addActivity(runtime, {
    hours: 6,
    categorySplit: [{ category: 'ethics', hours: 3 }],
    links: [{ credentialId, hours: 5 }],
  });

  expect(getSummaryText(runtime)).toContain(
    '6 h activity, counted as 5 h for this license | General: 2.5 h | Ethics: 2.5 h | 5 h',
  );
});

it('separates the hours in a date range from those of the whole cycle', async () => {
  const runtime = await createTestRuntime();
  const { floridaId } = addSampleActivities(runtime);

  const text = getSummaryText(runtime, {
    credentialIds: [floridaId],
    period: { kind: 'dateRange', startDate: '2026-01-01', endDate: '2026-12-31' },
  });

  expect(text).toContain('count 1 activity that this transcript does not list');
  expect(text).toContain('Whole cycle | In date range');
  expect(text).toContain('Total hours | 24 h | 4 h | 3 h | 20 h still needed');
  expect(text).not.toContain('First Florida day');
});

it('lists a linked activity outside every cycle as not counted', async () => {
  const runtime = await createTestRuntime();
  const { floridaId } = addSampleActivities(runtime);

  expect(getSummaryText(runtime, { credentialIds: [floridaId] })).toMatch(
    /Total of the activities listed \| 4 h \| Activities outside any renewal cycle, not counted.*Before the Florida cycle/,
  );
});

it.each([
  ['currentCycle', 'May 1, 2027 – Apr 30, 2029', 'Total hours | 24 h | 0 h | 24 h still needed'],
  ['previousCycle', 'May 1, 2025 – Apr 30, 2027', 'Total hours | 24 h | 4 h | 20 h short'],
] as const)('describes the %s after a renewal', async (kind, expectedDates, expectedTotal) => {
  const runtime = await createTestRuntime();
  const { floridaId } = addSampleActivities(runtime);
  const nextCycle = { ...floridaCredential, cycleStart: '2027-05-01', cycleEnd: '2029-04-30' };
  runtime.store.write((transaction) => renewCredential(transaction, floridaId, nextCycle));
  runtime.todayStore.setState('2027-06-01', true);

  const text = getSummaryText(runtime, { credentialIds: [floridaId], period: { kind } });

  expect(text).toContain(`Renewal cycle ${expectedDates}`);
  expect(text).toContain(expectedTotal);
});
