import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib/cjs';
import { describe, expect, it, vi } from 'vitest';

import { writeTemporaryFile } from '@dev/lib/writeTemporaryFile';
import { createTestServices } from '@dev/testing/createTestServices';

import { inspectCertificateFile } from './inspectCertificateFile';

const readSample = (fileName) => readFileSync(`dev/certificates/${fileName}`);

async function inspectBytes(bytes) {
  const services = await createTestServices();
  return inspectCertificateFile(services, await writeTemporaryFile(services, 'file', bytes));
}

describe('inspectCertificateFile', () => {
  it.each([
    ['acceptance/three-pages.pdf', 'pdf', 3],
    ['cme-owner-password.pdf', 'pdf', 1],
    ['photo-jpeg-named-png.png', 'jpeg', 1],
    ['screenshot-non-credit-course.png', 'png', 1],
  ])('reads %s as %s with %s pages', async (fileName, mime, pageCount) => {
    expect(await inspectBytes(readSample(fileName))).toMatchObject({
      mime,
      pageCount,
      readerError: null,
    });
  });

  it('accepts a PDF with bytes before its header', async () => {
    const bytes = Buffer.concat([Buffer.from('\ufeff\r\n'), readSample('acceptance/clean-1.pdf')]);
    expect(await inspectBytes(bytes)).toMatchObject({ mime: 'pdf', pageCount: 1 });
  });

  it.each([
    ['counseling-user-password.pdf', 'locked'],
    ['acceptance/truncated.pdf', 'damaged'],
  ])('keeps %s and reports it %s', async (fileName, reason) => {
    expect(await inspectBytes(readSample(fileName))).toMatchObject({
      pageCount: 0,
      readerError: { reason },
    });
  });

  it.each([
    ['', 'empty'],
    ['Dear nurse, your certificate is attached.', 'unsupported'],
  ])('refuses "%s" as %s', async (text, reason) => {
    await expect(inspectBytes(Buffer.from(text))).rejects.toMatchObject({ reason });
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const fileStore = { getByteCount: async () => 50 * 1024 * 1024 + 1, readBytes: vi.fn() };

    await expect(inspectCertificateFile({ fileStore }, 'file:///large.pdf')).rejects.toMatchObject({
      userMessage: 'This file is larger than the 50 MB limit.',
    });
    expect(fileStore.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a PDF over 200 pages', async () => {
    const pdf = await PDFDocument.create();
    Array.from({ length: 201 }, () => pdf.addPage());

    await expect(inspectBytes(await pdf.save())).rejects.toMatchObject({
      userMessage: 'This PDF is longer than the 200-page limit.',
    });
  });

  it('refuses an image over 100 megapixels from its header', async () => {
    const png = readSample('screenshot-non-credit-course.png');
    const [widthOffset, heightOffset] = [16, 20];
    png.writeUInt32BE(10_001, widthOffset);
    png.writeUInt32BE(10_000, heightOffset);

    await expect(inspectBytes(png)).rejects.toMatchObject({
      userMessage: 'This photo is larger than the 100-megapixel limit.',
    });
  });
});
