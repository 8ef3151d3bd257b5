import { PDFDocument } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { selectActivities } from '@/entities/activity/lib/queries';
import { deleteActivity } from '@/entities/activity/service';
import { MAX_CERTIFICATE_BYTE_COUNT } from '@/entities/certificate/lib/inspectCertificateFile';
import { selectCertificates } from '@/entities/certificate/lib/queries';
import { countReviewItems } from '@/entities/staged/lib/queries';
import { floridaCredential, texasCredential } from '@dev/testing/factories';
import {
  createCoursePdf,
  getImportedTitles,
  getStatuses,
  pickAcceptanceFiles,
  pickBytes,
  pickCourses,
  runImport,
} from '@dev/testing/importFixtures';
import { addActivity, addCredential, createTestRuntime } from '@dev/testing/testRuntime';

import { importFiles } from './importFiles';
import { selectImportSummary } from './importSummary';

const sepsis = { title: 'Sepsis: Early Recognition' };
const wounds = { title: 'Dressing Selection for Wounds' };

describe('importFiles', () => {
  it('leaves a single clean file for review', async () => {
    const runtime = await createTestRuntime();
    const [staged] = await runImport(runtime, await pickAcceptanceFiles(runtime, ['clean-1.pdf']));

    expect(staged).toMatchObject({ status: 'ready', fields: { hours: { value: 3 } } });
    expect(getImportedTitles(runtime)).toEqual([]);
    expect(selectImportSummary(runtime.store.database)).toBeNull();
  });

  it('files the clean files of a batch by the auto-match rule', async () => {
    const runtime = await createTestRuntime();
    addCredential(runtime, floridaCredential);
    const texasId = addCredential(runtime, texasCredential);
    await runImport(
      runtime,
      await pickCourses(runtime, [sepsis, { ...wounds, completedOn: '2025-08-01' }]),
    );

    expect(selectActivities(runtime.store.database)).toMatchObject([
      { ...sepsis, hours: 3, completedOn: '2026-09-14', links: [{ credentialId: texasId }] },
      { ...wounds, links: [] },
    ]);
  });

  it('keeps two different files that have the same name', async () => {
    const runtime = await createTestRuntime();
    await runImport(runtime, await pickCourses(runtime, [sepsis, wounds]));

    expect(await runtime.services.fileStore.documents.listFiles('certificates')).toHaveLength(2);
  });

  it('deletes the picked copy of a stored, a duplicate and a refused file', async () => {
    const runtime = await createTestRuntime();
    const files = [
      ...(await pickCourses(runtime, [sepsis, sepsis])),
      await pickBytes(runtime, 'notes.txt', new TextEncoder().encode('not a certificate')),
    ];
    await runImport(runtime, files);

    for (const { uri } of files) {
      await expect(runtime.services.fileStore.getByteCount(uri)).rejects.toThrow();
    }
  });

  it('names the cause of each bad file and files the rest', async () => {
    const runtime = await createTestRuntime();
    const items = await runImport(runtime, [
      ...(await pickAcceptanceFiles(runtime, ['truncated.pdf'])),
      await pickBytes(runtime, 'empty.pdf', new Uint8Array()),
      await pickBytes(runtime, 'notes.txt', new TextEncoder().encode('not a certificate')),
      await pickBytes(runtime, 'huge.pdf', new Uint8Array(MAX_CERTIFICATE_BYTE_COUNT + 1)),
      ...(await pickCourses(runtime, [sepsis])),
    ]);

    expect(items.map((staged) => staged.error)).toEqual([
      'This file is damaged or incomplete, so it can’t be read.',
      'This file is empty. Download it again and retry.',
      'This file type isn’t supported. Use a PDF, JPEG, PNG or HEIC file.',
      'This file is larger than the 50 MB limit.',
      null,
    ]);
    expect(getImportedTitles(runtime)).toEqual([sepsis.title]);
    expect(countReviewItems(runtime.store.database)).toBe(4);
  });

  it('keeps a damaged PDF, so that a manual entry can attach it', async () => {
    const runtime = await createTestRuntime();
    const [staged] = await runImport(
      runtime,
      await pickAcceptanceFiles(runtime, ['truncated.pdf']),
    );

    expect(staged?.status).toBe('failed');
    expect(selectCertificates(runtime.store.database)).toMatchObject([
      { id: staged?.certificateId },
    ]);
  });

  it('fails a PDF that holds no course details', async () => {
    const runtime = await createTestRuntime();
    const document = await PDFDocument.create();
    document.addPage([100, 100]);
    const [staged] = await runImport(runtime, [
      await pickBytes(runtime, 'blank.pdf', await document.save()),
    ]);

    expect(staged).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('No course details'),
    });
  });

  it('refuses 501 files and stages none', async () => {
    const runtime = await createTestRuntime();
    const file = await pickBytes(runtime, 'empty.pdf', new Uint8Array());

    expect(() => importFiles(runtime, Array(501).fill(file))).toThrow(
      expect.objectContaining({
        userMessage: 'You can import up to 500 files at a time. You chose 501.',
      }),
    );
    expect(getStatuses(runtime)).toEqual([]);
  });
});

describe('duplicates', () => {
  it('stages two of [X, X, Y] and reports one duplicate', async () => {
    const runtime = await createTestRuntime();
    await runImport(runtime, await pickCourses(runtime, [sepsis, sepsis, wounds]));

    expect(getStatuses(runtime)).toEqual(['filed', 'duplicate', 'filed']);
    expect(selectImportSummary(runtime.store.database)).toMatchObject({
      fileCount: 3,
      filedCount: 2,
      duplicateCount: 1,
      reviewCount: 0,
    });
  });

  it('skips the file of a saved activity', async () => {
    const runtime = await createTestRuntime();
    await runImport(runtime, await pickCourses(runtime, [sepsis, wounds]));
    const [staged] = await runImport(runtime, await pickCourses(runtime, [sepsis]));

    expect(staged?.status).toBe('duplicate');
    expect(getImportedTitles(runtime)).toHaveLength(2);
  });

  it('skips a file that is waiting for review', async () => {
    const runtime = await createTestRuntime();
    await runImport(runtime, await pickCourses(runtime, [sepsis]));
    await runImport(runtime, await pickCourses(runtime, [sepsis]));

    expect(getStatuses(runtime)).toEqual(['ready', 'duplicate']);
  });

  it('accepts the file of a deleted activity', async () => {
    const runtime = await createTestRuntime();
    const [filed] = await runImport(runtime, await pickCourses(runtime, [sepsis, wounds]));
    runtime.store.write((transaction) => deleteActivity(transaction, filed?.activityId ?? ''));
    const [staged] = await runImport(runtime, await pickCourses(runtime, [sepsis]));

    expect(staged?.status).toBe('ready');
  });

  it('files only one of two different files with the same title and date', async () => {
    const runtime = await createTestRuntime();
    const bytes = await createCoursePdf(sepsis);
    await runImport(runtime, [
      await pickBytes(runtime, 'original.pdf', bytes),
      await pickBytes(runtime, 'copy.pdf', Uint8Array.of(...bytes, 0x0a)),
    ]);

    expect(getStatuses(runtime)).toEqual(['filed', 'ready']);
  });

  it.each([
    ['ready', ' sepsis – early  recognition', '2026-09-14'],
    ['filed', 'Sepsis: Early Recognition', '2025-09-14'],
    ['filed', 'Sepsis: Late Recognition', '2026-09-14'],
  ])('gives %s beside the manual entry "%s" of %s', async (expectedStatus, title, completedOn) => {
    const runtime = await createTestRuntime();
    addActivity(runtime, { title, completedOn });
    await runImport(runtime, await pickCourses(runtime, [sepsis, wounds]));

    expect(getStatuses(runtime)).toEqual([expectedStatus, 'filed']);
  });
});
