import { describe, expect, it } from 'vitest';

import { inferDateOrder, parseDateCell } from './dateCells';

describe('parseDateCell', () => {
  it.each([
    '2026-03-04',
    '2026/3/4',
    '20260304',
    '2026-03-04T23:30:00Z',
    '3/4/2026',
    '03/04/26',
    '3/4/2026 1:05 PM',
    'March 4, 2026',
    'Mar. 4th 2026',
    '4 March 2026',
    '04-Mar-26',
    'Wednesday, March 4, 2026',
    '46085',
  ])('reads "%s" as 2026-03-04', (cell) => {
    expect(parseDateCell(cell, 'monthFirst')).toBe('2026-03-04');
  });

  it('applies the day-first order to a numeric date', () => {
    expect(parseDateCell('03.04.2026', 'dayFirst')).toBe('2026-04-03');
  });

  it.each(['', 'March 2026', '2/30/2026', '4-Mar', 'March 3-4, 2026', '3/4/202', 'soon'])(
    'rejects "%s"',
    (cell) => {
      expect(parseDateCell(cell, 'monthFirst')).toBeNull();
    },
  );
});

describe('inferDateOrder', () => {
  it.each([
    [['3/4/2026', '12/25/2026'], 'monthFirst'],
    [['3/4/2026', '25/12/2026'], 'dayFirst'],
    [['3/4/2026', '2026-12-25'], null],
    [['3/4/2026', '12/25/2026', '25/12/2026'], null],
  ])('for %j gives %s', (cells, expectedOrder) => {
    expect(inferDateOrder(cells).order).toBe(expectedOrder);
  });
});
