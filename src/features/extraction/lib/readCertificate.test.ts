import { describe, expect, it, vi } from 'vitest';

import { DocumentReaderError } from '@/shared/services/documentReader';
import { createNodeFileStore } from '@dev/node/nodeFileStore';
import { createTemporaryDirectory } from '@dev/node/temporaryDirectory';
import { createTextLines, EXTRACTION_CONTEXT } from '@dev/testing/pageContent';

import { isEveryFieldPassing } from './combineFields';
import { readCertificate } from './readCertificate';

const createRows = (title = 'Wound Care Basics', hours = '1.5') => [
  '# Certificate of Completion',
  'Provider: Alder Vale Institute',
  `Course: ${title}`,
  `Contact hours: ${hours}`,
  'Completed: May 4, 2026',
];
const AGENDA_ROWS = [
  '# Agenda',
  'Session\tMinutes',
  'Assessing the wound bed\t45',
  'Choosing a dressing\t45',
  'Evaluations close on May 20, 2026.',
];

interface FakePage {
  layerRows?: string[];
  /** One entry for each OCR call; the last one repeats. */
  ocrRows?: string[][];
}

function createReading(pages: FakePage[]) {
  const createPageText = (rows: string[] = []) => ({
    width: 2200,
    height: 1700,
    lines: createTextLines(rows),
  });
  const deleteTemporaryFile = vi.fn(async (_uri: string) => {});
  const recognizeText = vi.fn(async (uri: string) => {
    const readings = pages[Number(uri)]?.ocrRows ?? [];
    return createPageText(readings.length > 1 ? readings.shift() : readings[0]);
  });
  const services = {
    fileStore: { ...createNodeFileStore(createTemporaryDirectory()), deleteTemporaryFile },
    documentReader: {
      recognizeText,
      getPageCount: async () => pages.length,
      readPageLines: async (_uri: string, pageIndex: number) =>
        createPageText(pages[pageIndex]?.layerRows),
      renderPage: async (_uri: string, pageIndex: number) => ({
        uri: String(pageIndex),
        width: 2200,
        height: 1700,
      }),
      renderPhoto: async () => ({ uri: '0', width: 2200, height: 1700 }),
    },
  };
  const file = { uri: 'certificate.pdf', mime: 'pdf', pageCount: pages.length } as const;
  return {
    recognizeText,
    deleteTemporaryFile,
    readFields: () => readCertificate(services, file, EXTRACTION_CONTEXT),
  };
}

describe('readCertificate', () => {
  it('makes no OCR call when the text layer gives every field', async () => {
    const { readFields, recognizeText } = createReading([
      { layerRows: createRows() },
      { layerRows: AGENDA_ROWS },
    ]);
    expect(isEveryFieldPassing(await readFields())).toBe(true);
    expect(recognizeText).not.toHaveBeenCalled();
  });

  it('adds OCR when the text layer leaves a field missing', async () => {
    const { readFields } = createReading([
      { layerRows: createRows().slice(0, 3), ocrRows: [createRows()] },
    ]);
    expect((await readFields()).hours).toMatchObject({ value: 1.5, reason: null });
  });

  it.each([
    ['Score: 90%', { value: 'Alder Vale Institute', reason: null }],
    ['# Larkly', { reason: 'This may not be the provider' }],
  ])('checks an unlabeled organization against the picture %j', async (pictureText, expected) => {
    const rows = [
      ...createRows().filter((row) => !row.startsWith('Provider')),
      'Alder Vale Institute',
    ];
    const ocrRows = [`${rows[0]}\t${pictureText}`, ...rows.slice(1)];
    const { readFields, recognizeText } = createReading([{ layerRows: rows, ocrRows: [ocrRows] }]);
    expect((await readFields()).provider).toMatchObject(expected);
    expect(recognizeText).toHaveBeenCalled();
  });

  it('prefers the text layer where OCR reads the same line', async () => {
    const ocrRows = [createRows('Wound Cane Basics')];
    const { readFields } = createReading([{ layerRows: createRows().slice(0, 3), ocrRows }]);
    expect((await readFields()).title.value).toBe('Wound Care Basics');
  });

  it('replaces a text layer that has unmapped ligatures', async () => {
    const layerRows = createRows('Be\u0000er Wound Care');
    const { readFields } = createReading([
      { layerRows, ocrRows: [createRows('Better Wound Care')] },
    ]);
    expect((await readFields()).title.value).toBe('Better Wound Care');
  });

  it('fails a field that a second OCR pass reads differently', async () => {
    const { readFields } = createReading([
      { ocrRows: [createRows(undefined, '7.5'), createRows()] },
    ]);
    expect(await readFields()).toMatchObject({
      hours: { reason: 'Hard to read' },
      title: { reason: null },
    });
  });

  it('deletes each rendered image', async () => {
    const { readFields, deleteTemporaryFile } = createReading([{ ocrRows: [createRows()] }]);
    await readFields();
    expect(deleteTemporaryFile.mock.calls).toEqual([['0'], ['0']]);
  });

  it('rejects with the reader error and deletes the image when OCR fails', async () => {
    const { readFields, recognizeText, deleteTemporaryFile } = createReading([{}]);
    recognizeText.mockRejectedValue(
      new DocumentReaderError('damaged', 'imageUri (0) cannot be decoded'),
    );
    await expect(readFields()).rejects.toMatchObject({ reason: 'damaged' });
    expect(deleteTemporaryFile).toHaveBeenCalledOnce();
  });

  it('suggests the first certificate of a bundle for review', async () => {
    const { readFields } = createReading([
      { layerRows: createRows() },
      { ocrRows: [createRows('Fall Prevention')] },
    ]);
    expect((await readFields()).title).toMatchObject({
      value: 'Wound Care Basics',
      reason: 'Holds more than one certificate',
    });
  });

  it('passes two copies of one certificate', async () => {
    const { readFields } = createReading([
      { layerRows: createRows() },
      { layerRows: createRows() },
    ]);
    expect(isEveryFieldPassing(await readFields())).toBe(true);
  });

  it('reads the certificate that follows a cover page', async () => {
    const { readFields } = createReading([
      { layerRows: ['Your document is attached.'] },
      { layerRows: createRows() },
    ]);
    expect((await readFields()).hours).toMatchObject({ value: 1.5, source: { pageIndex: 1 } });
  });

  it('recognizes four pages of a 200-page scan and sends it to review', async () => {
    const { readFields, recognizeText } = createReading(
      Array.from({ length: 200 }, () => ({ ocrRows: [createRows()] })),
    );
    expect((await readFields()).title.reason).toBe('Long file: only the first pages were read');
    expect(new Set(recognizeText.mock.calls.flat())).toEqual(new Set(['0', '1', '2', '3']));
  });
});
