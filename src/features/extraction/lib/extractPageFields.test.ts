import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FIELD_NAMES, formatScore, isPassingScore } from '@/entities/staged/lib/fields';
import { isCalendarDate } from '@/shared/lib/calendarDate';
import { isActivityHoursInRange, sumHours } from '@/shared/lib/hours';
import {
  createLayerContent,
  createTextLines,
  extractFromContent,
  extractFromOcrRows,
  extractFromRows,
  EXTRACTION_CONTEXT,
} from '@dev/testing/pageContent';

import { isEveryFieldPassing } from './combineFields';
import { limitField } from './scoring';

const ROWS = [
  '# Alder Vale Institute',
  '## Certificate of Completion',
  '# Jordan Reyes, RN',
  'has completed',
  '# Wound Care Basics',
  'Contact hours\t2.5',
  'Completed\tMay 4, 2026',
];
const PHRASES = ROWS.concat(
  'Total|ethics|CEUs|IACET|credits|minutes|up to|including|Provider:|Course:|Date:|is accredited by|1 1/2|0.05|250|02/30/2026|12/31/2099|3/4/26|“|”|(|-|\t'.split(
    '|',
  ),
);
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 400 };

const tokenArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...PHRASES) },
  fc.integer({ min: 0, max: 20000 }).map((value) => String(value / 100)),
  fc.string({ unit: 'binary', maxLength: 8 }),
);
const rowsArbitrary = fc.array(
  fc.array(tokenArbitrary, { maxLength: 4 }).map((tokens) => tokens.join(' ')),
  { maxLength: 14 },
);

describe('scoring', () => {
  it.each([
    [0.85, true, null, '85%'],
    [0.849, false, 'Hard to read', '84%'],
  ])('at %d passes: %s', (score, isPassing, reason, text) => {
    const field = limitField({ value: 1, score: 1, reason: null, source: null }, [
      { score, reason: 'Hard to read' },
    ]);
    expect([isPassingScore(field.score), field.reason, formatScore(field.score)]).toEqual([
      isPassing,
      reason,
      text,
    ]);
  });

  it.each([['Hours: 120'], ['No amount']])('scores the hours of %j as 0', (row) => {
    expect(extractFromRows([row]).hours).toMatchObject({ value: null, score: 0 });
  });

  it.each([
    [1, true],
    [0.8, true],
    [0.5, false],
    [0.3, false],
  ])('with OCR confidence %d passes: %s', (confidence, isPassing) => {
    expect(isEveryFieldPassing(extractFromOcrRows(ROWS, confidence))).toBe(isPassing);
  });

  it('gives the box of the line that holds the value', () => {
    const { x, y } = createTextLines(ROWS).find(({ text }) => text === '2.5')!.box;
    expect(extractFromRows(ROWS).hours.source).toMatchObject({
      pageIndex: 0,
      box: { x: expect.closeTo(x), y },
    });
  });
});

describe('extractPageFields', () => {
  it('ignores the order of the lines', () => {
    const lines = createTextLines(ROWS);
    fc.assert(
      fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffledLines) => {
        expect(extractFromContent(createLayerContent(shuffledLines))).toEqual(
          extractFromRows(ROWS),
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 20 },
    );
  });

  it('yields only valid values, and a reason for each failing one, from arbitrary text', () => {
    fc.assert(
      fc.property(rowsArbitrary, fc.boolean(), (rows, isOcr) => {
        const fields = isOcr ? extractFromOcrRows(rows, 0.9) : extractFromRows(rows);
        const { hours, completedOn, categorySplit } = fields;
        for (const { value, score, reason } of FIELD_NAMES.map((name) => fields[name])) {
          expect(score >= 0 && score <= 1 && (value !== null || score === 0)).toBe(true);
          expect(reason === null).toBe(isPassingScore(score));
        }
        expect(isActivityHoursInRange(hours.value ?? 1)).toBe(true);
        const date = completedOn.value ?? EXTRACTION_CONTEXT.today;
        expect(isCalendarDate(date) && date <= EXTRACTION_CONTEXT.today).toBe(true);
        expect(sumHours(categorySplit.map((part) => part.hours))).toBeLessThanOrEqual(
          hours.value ?? 0,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
