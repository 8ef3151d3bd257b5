import { readFile } from 'node:fs/promises';
import { degrees, PDFDocument, PDFName } from 'pdf-lib/cjs';
import { describe, expect, it } from 'vitest';

import type { Certificate } from '@/entities/certificate/model';
import { createLinks, floridaCredential } from '@dev/testing/factories';
import {
  createThumbnail,
  getCorrelation,
  readLuminances,
  readPageTexts,
} from '@dev/testing/pdfInspection';
import { addCredential, createTestRuntime } from '@dev/testing/testRuntime';
import { addActivityWithDocument, exportTestTranscript } from '@dev/testing/transcripts';

const LONG_EDGE_PX = 800;
const FOOTER_HEIGHT_PT = 40;

async function createBlankPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage([612, 792]);
  return pdf.save();
}

/** Exports one certificate after a blank summary page, so that no test waits for Chromium. */
async function exportCertificate(source: string | Uint8Array) {
  const runtime = await createTestRuntime();
  const { documentReader, fileStore, pdfPrinter } = runtime.services;
  pdfPrinter.printHtml = async () => {
    await fileStore.cache.writeFile('summary.pdf', await createBlankPdf());
    return fileStore.cache.getUri('summary.pdf');
  };
  const links = createLinks(addCredential(runtime, floridaCredential));
  const certificate = await addActivityWithDocument(runtime, source, { links });
  const { file } = await exportTestTranscript(runtime);

  async function renderOriginal({ localPath, mime }: Certificate) {
    const uri = await fileStore.documents.getUri(localPath);
    return mime === 'pdf'
      ? documentReader.renderPage(uri, 0, LONG_EDGE_PX)
      : documentReader.renderPhoto(uri, LONG_EDGE_PX, 0.9);
  }

  const image = await documentReader.renderPage(file.uri, 1, LONG_EDGE_PX);
  const original = await renderOriginal(certificate);
  const footerWidthPt = original.width > original.height ? 792 : 612;
  const footerTopPx = image.height - (FOOTER_HEIGHT_PT * image.width) / footerWidthPt;
  const bytes = await fileStore.readBytes(file.uri);
  return { bytes, documentReader, footerTopPx, image, original, uri: file.uri };
}

describe('a certificate page looks like the original', () => {
  it.each([
    ['a text PDF', 'nursing-ancc-contact-hours.pdf'],
    ['a PDF with an owner password', 'cme-owner-password.pdf'],
    ['a filled form', 'bls-card-form-fields.pdf'],
    ['a rotated page', 'nursing-rotated-page.pdf'],
    ['a scan', 'nursing-state-provider-scan.pdf'],
    ['a JPEG with an EXIF rotation', 'photo-exif-orientation.jpg'],
    ['a PNG', 'screenshot-non-credit-course.png'],
    ['a HEIC photo', 'export/photo.heic'],
  ])('for %s', async (_description, fileName) => {
    const { footerTopPx, image, original } = await exportCertificate(fileName);

    const thumbnail = await createThumbnail(image, footerTopPx - 1);
    const expectedThumbnail = await createThumbnail(original);

    expect(getCorrelation(thumbnail, expectedThumbnail)).toBeGreaterThan(0.9);
    expect(getCorrelation(thumbnail, [...expectedThumbnail].reverse())).toBeLessThan(
      getCorrelation(thumbnail, expectedThumbnail),
    );
  });
});

describe('forms', () => {
  async function createFormPdf(editPdf: (pdf: PDFDocument) => void = () => undefined) {
    const pdf = await PDFDocument.create();
    const field = pdf.getForm().createTextField('holder');
    field.setText('Dana Reyes');
    field.addToPage(pdf.addPage([612, 792]), { x: 100, y: 600, width: 300, height: 40 });
    editPdf(pdf);
    return pdf.save({ updateFieldAppearances: false });
  }

  it('turns field values into page content', async () => {
    const { bytes, documentReader, uri } = await exportCertificate(await createFormPdf());

    expect((await PDFDocument.load(bytes)).getPage(1).node.Annots()?.size()).toBe(0);
    expect((await readPageTexts(documentReader, uri))[1]).toContain('Dana Reyes');
  });

  it('does not reveal a hidden field', async () => {
    const source = await createFormPdf((pdf) =>
      pdf.getForm().getField('holder').acroField.getWidgets()[0]?.setFlags(2),
    );

    const { footerTopPx, image } = await exportCertificate(source);

    const body = (await readLuminances(image)).slice(0, Math.floor(footerTopPx) * image.width);
    expect(body.filter((luminance) => luminance < 200)).toEqual([]);
  });
});

describe('the footer', () => {
  it.each([0, 90, 180, 270, -90])(
    'lies upright below a cropped page that is rotated by %i degrees',
    async (angle) => {
      const pdf = await PDFDocument.create();
      const page = pdf.addPage([1000, 1000]);
      page.drawRectangle({ x: 0, y: 0, width: 1000, height: 1000 });
      page.node.set(PDFName.of('CropBox'), pdf.context.obj([700, 850, 200, 150]));
      page.setRotation(degrees(angle));

      const { documentReader, footerTopPx, image, uri } = await exportCertificate(await pdf.save());

      const luminances = await readLuminances(image);
      const getDarkFraction = (startY: number, endY: number) => {
        const area = luminances.slice(startY * image.width, endY * image.width);
        return area.filter((luminance) => luminance < 128).length / area.length;
      };
      expect(getDarkFraction(0, Math.floor(footerTopPx) - 1)).toBeGreaterThan(0.99);
      expect(getDarkFraction(Math.ceil(footerTopPx) + 1, image.height)).toBeLessThan(0.05);
      const [label, pageNumber] = (await documentReader.readPageLines(uri, 1)).lines;
      expect([label?.text, pageNumber?.text]).toEqual(['Certificate 1 for row 1', 'Page 2 of 2']);
      expect(label?.box.y).toBeGreaterThan(footerTopPx / image.height);
      expect(label?.box.x).toBeLessThan(0.1);
      expect(pageNumber?.box.x).toBeGreaterThan(0.8);
    },
  );
});

it('keeps no photo metadata, where a location would be', async () => {
  const photo = await readFile('dev/certificates/photo-exif-orientation.jpg');
  expect(photo.includes('Exif')).toBe(true);

  const { bytes, image } = await exportCertificate(photo);

  expect(Buffer.from(bytes).includes('Exif')).toBe(false);
  expect(image.width).toBeGreaterThan(image.height);
});
