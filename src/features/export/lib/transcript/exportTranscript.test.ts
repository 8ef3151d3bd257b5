import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createLinks, floridaCredential, texasCredential } from '@dev/testing/factories';
import { readPageTexts } from '@dev/testing/pdfInspection';
import { addActivity, addCredential, createTestRuntime, grantPro } from '@dev/testing/testRuntime';
import { addActivityWithDocument, exportTestTranscript } from '@dev/testing/transcripts';

async function createFloridaRuntime() {
  const runtime = await createTestRuntime();
  grantPro(runtime);
  const floridaId = addCredential(runtime, floridaCredential);
  return { runtime, floridaId, links: createLinks(floridaId) };
}

describe('a 3-page PDF, a JPEG, a HEIC photo and a manual entry', () => {
  let pageTexts: string[];

  beforeAll(async () => {
    const { floridaId, links, runtime } = await createFloridaRuntime();
    const texasId = addCredential(runtime, texasCredential);
    const createFields = (title: string, day: number) => ({
      title,
      completedOn: `2026-06-0${day}`,
      links,
    });
    await addActivityWithDocument(runtime, 'acceptance/three-pages.pdf', createFields('Sepsis', 1));
    await addActivityWithDocument(runtime, 'photo-exif-orientation.jpg', createFields('Falls', 2));
    await addActivityWithDocument(runtime, 'export/photo.heic', createFields('A1c ≥ 7', 3));
    addActivity(runtime, {
      ...createFields('<b>x</b> & y', 4),
      notes: 'Private note',
      links: createLinks(floridaId, texasId),
    });
    const { file } = await exportTestTranscript(runtime, {
      credentialIds: [floridaId],
      holderName: 'Linh Nguyễn',
    });
    pageTexts = await readPageTexts(runtime.services.documentReader, file.uri);
  });

  it('lists 4 activities, each with its certificate pages or "No certificate"', () => {
    expect(pageTexts[0]).toContain('4 listed');
    expect(pageTexts[0]).toMatch(
      /Sepsis.*Certificate 1 Pages 2–4.*Falls.*Certificate 2 Page 5.*A1c.*Certificate 3 Page 6.*No certificate/,
    );
  });

  it('has 5 certificate pages, each with its row and page number', () => {
    expect(pageTexts.slice(1)).toEqual([
      expect.stringContaining('Certificate 1 for row 1 (1 of 3) Page 2 of 6'),
      expect.stringContaining('Certificate 1 for row 1 (2 of 3) Page 3 of 6'),
      expect.stringContaining('Certificate 1 for row 1 (3 of 3) Page 4 of 6'),
      'Certificate 2 for row 2 Page 5 of 6',
      'Certificate 3 for row 3 Page 6 of 6',
    ]);
  });

  it.each(['<b>x</b> & y', 'Nguyễn', 'A1c ≥ 7', 'RN9000001', 'Page 1 of 6'])(
    'prints %s',
    (text) => {
      expect(pageTexts[0]).toContain(text);
    },
  );

  it.each(['TX700002', 'Texas', 'Private note'])('does not print %s', (text) => {
    expect(pageTexts.join()).not.toContain(text);
  });
});

it('embeds a file that two activities use once', async () => {
  const { links, runtime } = await createFloridaRuntime();
  await addActivityWithDocument(runtime, 'acceptance/clean-1.pdf', { links });
  await addActivityWithDocument(runtime, 'acceptance/clean-1.pdf', { links });

  const { file } = await exportTestTranscript(runtime);

  expect(await readPageTexts(runtime.services.documentReader, file.uri)).toEqual([
    expect.stringMatching(/Certificate 1 Page 2.*Certificate 1 Page 2/),
    expect.stringContaining('Certificate 1 for rows 1, 2'),
  ]);
});

it('names locked, damaged and unsynced files in the result and in the transcript', async () => {
  const { links, runtime } = await createFloridaRuntime();
  const addFile = (source: string | Uint8Array, completedOn: string) =>
    addActivityWithDocument(runtime, source, { completedOn, links });
  await addFile('counseling-user-password.pdf', '2026-06-01');
  await addFile(new TextEncoder().encode('%PDF-1.7\n1 0 obj'), '2026-06-02');
  const unsynced = await addFile('acceptance/clean-1.pdf', '2026-06-03');
  await runtime.services.fileStore.documents.deleteFile(unsynced.localPath);

  const { file, omittedCertificates } = await exportTestTranscript(runtime);

  expect(omittedCertificates.map(({ reason }) => reason)).toEqual([
    'locked',
    'damaged',
    'missingFile',
  ]);
  expect(await readPageTexts(runtime.services.documentReader, file.uri)).toEqual([
    expect.stringMatching(
      /3 could not be attached \(rows 1, 2, 3\).*Locked with a password.*File is damaged.*Not on this phone yet/,
    ),
  ]);
});

it('repeats the table header on every page without relying on the print engine', async () => {
  const { links, runtime } = await createFloridaRuntime();
  const { pdfPrinter, documentReader } = runtime.services;
  const printSpy = vi.spyOn(pdfPrinter, 'printHtml');
  for (let index = 0; index < 60; index++) {
    const title = 'MANAGEMENT of Complex Wounds in Older Adults '.repeat(1 + (index % 4));
    addActivity(runtime, { title, links });
  }

  const pageTexts = await readPageTexts(
    documentReader,
    (await exportTestTranscript(runtime)).file.uri,
  );

  expect(printSpy).toHaveBeenCalledOnce();
  expect(pageTexts.length).toBeGreaterThan(3);
  expect(printSpy.mock.calls[0]?.[0].match(/Activity and provider/g)).toHaveLength(
    pageTexts.length,
  );
});

it('cites the right page when the summary prints longer than estimated', async () => {
  const { links, runtime } = await createFloridaRuntime();
  await addActivityWithDocument(runtime, 'acceptance/clean-1.pdf', { links });
  const { pdfPrinter, documentReader } = runtime.services;
  const { printHtml } = pdfPrinter;
  pdfPrinter.printHtml = (html) =>
    printHtml(html.replace('</body>', '<section>Overflow</section></body>'));

  const { file } = await exportTestTranscript(runtime);

  expect(await readPageTexts(documentReader, file.uri)).toEqual([
    expect.stringContaining('Certificate 1 Page 3'),
    expect.stringContaining('Overflow'),
    expect.stringContaining('Certificate 1 for row 1 Page 3 of 3'),
  ]);
});

it('reports progress and stops at the next certificate when cancelled', async () => {
  const { links, runtime } = await createFloridaRuntime();
  for (const number of [1, 2, 3]) {
    await addActivityWithDocument(runtime, `acceptance/clean-${number}.pdf`, { links });
  }
  const writeSpy = vi.spyOn(runtime.services.fileStore.cache, 'writeFile');
  const controller = new AbortController();
  const onProgress = vi.fn((processedCount: number) => processedCount === 1 && controller.abort());

  await expect(
    exportTestTranscript(runtime, { onProgress, signal: controller.signal }),
  ).rejects.toThrow();

  expect(onProgress.mock.calls).toEqual([
    [0, 3],
    [1, 3],
  ]);
  expect(writeSpy).not.toHaveBeenCalled();
});
