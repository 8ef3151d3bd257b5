import { expect, it } from 'vitest';

import { addActivityWithCertificate } from '@dev/testing/addCertificate';
import { createLinks } from '@dev/testing/factories';
import { loadExportContent } from '@dev/testing/loadExportContent';
import { addSampleActivities, createTestRuntime } from '@dev/testing/testRuntime';

import { getExportSummary } from './exportSummary';

it('counts an activity once however many credentials list it', async () => {
  const runtime = await createTestRuntime();
  const { floridaId, texasId } = addSampleActivities(runtime);
  await addActivityWithCertificate(runtime, 'bytes', { links: createLinks(floridaId, texasId) });

  expect(getExportSummary(loadExportContent(runtime), 2)).toEqual({
    subject: '2 licenses · All dates',
    title: '5 activities',
    detail: '1 certificate to attach\n4 activities without a certificate',
    note: '1 activity with no license will be in the CSV only.',
    activityRowCount: 8,
    cycleRowCount: 2,
    includesNotes: true,
  });
});

it('says when no selected credential has a previous cycle', async () => {
  const runtime = await createTestRuntime();
  addSampleActivities(runtime);
  const content = loadExportContent(runtime, { period: { kind: 'previousCycle' } });

  expect(getExportSummary(content, 2)).toMatchObject({
    title: 'No previous cycle',
    activityRowCount: 0,
  });
});
