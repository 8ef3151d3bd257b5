import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { PdfPageContent, PositionedText } from '@modules/document-reader/types';

import { convertPdfPage, convertRecognizedImage } from './pageText';

const createWord = (text: string, x: number, y: number, width = 40, height = 10) => ({
  text,
  x,
  y,
  width,
  height,
});

const createPage = (content: Partial<PdfPageContent>): PdfPageContent => ({
  width: 512,
  height: 1024,
  rotation: 0,
  words: [],
  formValues: [],
  ...content,
});

const readTexts = (content: Partial<PdfPageContent>) =>
  convertPdfPage(createPage(content)).lines.map((line) => line.text);

describe('convertPdfPage', () => {
  test.each([
    [0, 512, { x: 0.125, y: 0.8125, width: 0.25, height: 0.0625 }],
    [90, 1024, { x: 0.125, y: 0.125, width: 0.0625, height: 0.25 }],
    [180, 512, { x: 0.625, y: 0.125, width: 0.25, height: 0.0625 }],
    [270, 1024, { x: 0.8125, y: 0.625, width: 0.0625, height: 0.25 }],
    [-90, 1024, { x: 0.8125, y: 0.625, width: 0.0625, height: 0.25 }],
  ])('applies a rotation of %i degrees', (rotation, width, box) => {
    const page = createPage({ rotation, words: [createWord('Ethics', 64, 128, 128, 64)] });

    expect(convertPdfPage(page)).toMatchObject({ width, lines: [{ confidence: 1, box }] });
  });

  test('joins words at spaces and splits them at a column gap', () => {
    const words = [
      createWord('Contact', 10, 500),
      createWord('hours', 53, 500),
      createWord('Date', 150, 500),
      createWord('3.0', 10, 480),
    ];

    expect(readTexts({ words })).toEqual(['Contact hours', 'Date', '3.0']);
  });

  test('joins words that are horizontal only after the page rotation', () => {
    const words = [createWord('Wound', 100, 10, 10, 40), createWord('care', 100, 53, 10, 40)];

    expect(readTexts({ rotation: 90, words })).toEqual(['Wound care']);
  });

  test('returns each filled form value as a line of its own', () => {
    const formValues = [createWord('Basic Life\rSupport', 52, 500), createWord(' ', 10, 400)];

    expect(readTexts({ words: [createWord('Course:', 10, 500)], formValues })).toEqual([
      'Course:',
      'Basic Life Support',
    ]);
  });

  test('drops text outside the crop box', () => {
    expect(readTexts({ words: [createWord('Cropped', 10, -50)] })).toEqual([]);
  });

  test('expands ligatures and keeps fractions', () => {
    expect(readTexts({ words: [createWord('Certi\uFB01ed 1½', 10, 10)] })).toEqual([
      'Certified 1½',
    ]);
  });

  test('keeps every box inside the page', () => {
    const coordinate = fc.integer({ min: -200, max: 1200 });
    const length = fc.integer({ min: 1, max: 600 });
    const word: fc.Arbitrary<PositionedText> = fc
      .tuple(coordinate, coordinate, length, length)
      .map((dimensions) => createWord('word', ...dimensions));

    fc.assert(
      fc.property(fc.array(word), fc.constantFrom(0, 90, 180, 270), (words, rotation) => {
        for (const { box } of convertPdfPage(createPage({ words, rotation })).lines) {
          expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
          expect(Math.max(box.x + box.width, box.y + box.height)).toBeLessThanOrEqual(1);
        }
      }),
      { seed: 1 },
    );
  });
});

test('convertRecognizedImage turns pixels into fractions and keeps the confidence', () => {
  const line = { ...createWord('2 hours', 256, 128, 512, 64), confidence: 0.5 };

  expect(convertRecognizedImage({ width: 1024, height: 512, lines: [line] }).lines).toEqual([
    { text: '2 hours', confidence: 0.5, box: { x: 0.25, y: 0.25, width: 0.5, height: 0.125 } },
  ]);
});
