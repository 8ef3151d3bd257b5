import { afterAll, describe, expect, it } from 'vitest';

import type { PageText } from '@/shared/services/documentReader';

import { createNodeDocumentReader } from './nodeDocumentReader';

const reader = createNodeDocumentReader();
const getSampleUri = (name: string) => new URL(`../certificates/${name}`, import.meta.url).href;
const getText = (page: PageText) => page.lines.map((line) => line.text).join(' ');

afterAll(() => reader.close());

describe('createNodeDocumentReader', () => {
  it('counts the pages of a PDF', async () => {
    expect(await reader.getPageCount(getSampleUri('acceptance/three-pages.pdf'))).toBe(3);
  });

  it.each([
    ['counseling-user-password.pdf', 'locked'],
    ['acceptance/truncated.pdf', 'damaged'],
    ['missing.pdf', 'damaged'],
  ])('rejects %s as %s', async (name, reason) => {
    await expect(reader.getPageCount(getSampleUri(name))).rejects.toMatchObject({ reason });
  });

  it('rejects a photo that is not an image as damaged', async () => {
    const image = reader.renderPhoto(getSampleUri('manifest.json'), 100, 0.8);
    await expect(image).rejects.toMatchObject({ reason: 'damaged' });
  });

  it('applies the page rotation to the text layer', async () => {
    const page = await reader.readPageLines(getSampleUri('nursing-rotated-page.pdf'), 0);
    const longLines = page.lines.filter((line) => line.text.length > 20);
    expect(longLines.length).toBeGreaterThan(0);
    expect(longLines.filter(({ box }) => box.width < box.height)).toEqual([]);
  });

  it('recognizes the text of a rendered page', async () => {
    const image = await reader.renderPage(getSampleUri('nursing-ancc-contact-hours.pdf'), 0, 1400);
    expect(getText(await reader.recognizeText(image.uri))).toContain('Recognition of Sepsis');
  });

  it('applies the EXIF orientation of a photo', async () => {
    const image = await reader.renderPhoto(getSampleUri('photo-exif-orientation.jpg'), 1400, 0.9);
    expect(getText(await reader.recognizeText(image.uri))).toMatch(/certificate/i);
  });
});
