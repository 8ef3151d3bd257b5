import { describe, expect, it } from 'vitest';

import { createLayerContent, createOcrContent, createTextLines } from '@dev/testing/pageContent';

import { buildPage } from './buildPage';

const createLine = (text: string, x: number, width: number, y = 0.5) => ({
  text,
  confidence: 1,
  box: { x, y, width, height: 0.02 },
});

describe('buildPage', () => {
  it.each([
    ['D A T E C O M P L E T E D', 'DATE COMPLETED'],
    ['A L D E R A C A D E M Y', 'ALDER ACADEMY'],
    ['Nov ember 14, 20 25', 'November 14, 2025'],
    ['Certi\uFB01cate', 'Certificate'],
    ['May 4, 2026 | 2 hours', 'May 4, 2026\n2 hours'],
    ['Hours: ________ Date: ________', 'Hours:\nDate:'],
    ['# Wound Care in\n+# the Home', 'Wound Care in the Home'],
    ['Hours: 2\n+Date: May 4, 2026', 'Hours: 2\nDate: May 4, 2026'],
  ])('reads %j as %j', (rows, text) => {
    expect(buildPage(createLayerContent(createTextLines(rows.split('\n'))), 0).text).toBe(text);
  });

  it('joins touching fragments without a space', () => {
    const lines = [createLine('ion', 0.162, 0.02), createLine('Complet', 0.1, 0.062)];
    expect(buildPage(createLayerContent(lines), 0).text).toBe('Completion');
  });

  it('drops the shadow of a line', () => {
    const lines = [createLine('Wound Care', 0.1, 0.1), createLine('Wound Care', 0.101, 0.1, 0.501)];
    expect(buildPage(createLayerContent(lines), 0).text).toBe('Wound Care');
  });

  it('joins the words of an OCR line that arrives in pieces', () => {
    const lines = [createLine('hours: 2.5', 0.16, 0.08, 0.502), createLine('Contact', 0.1, 0.055)];
    expect(buildPage(createOcrContent(lines), 0).text).toBe('Contact hours: 2.5');
  });
});
