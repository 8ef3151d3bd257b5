import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPageFrame } from './pageFrame';

const VIEWPORT = { width: 358, height: 174 };
const PAGE = { width: 1500, height: 1000 };

describe('getPageFrame', () => {
  it('centers the whole page when there is no box', () => {
    expect(getPageFrame(VIEWPORT, PAGE, null)).toEqual({
      width: 225,
      height: 150,
      left: 66.5,
      top: 12,
    });
  });

  it('enlarges small print to 16 pt', () => {
    const { height } = getPageFrame(VIEWPORT, PAGE, { x: 0.4, y: 0.8, width: 0.1, height: 0.02 });
    expect(height * 0.02).toBeCloseTo(16);
  });

  it('keeps any box inside the viewport', () => {
    const fraction = fc.integer({ min: 0, max: 50 }).map((percent) => percent / 100);
    fc.assert(
      fc.property(
        fc.record({ x: fraction, y: fraction, width: fraction, height: fraction }),
        (box) => {
          const { height, left, top, width } = getPageFrame(VIEWPORT, PAGE, box);
          expect(Math.min(left + box.x * width, top + box.y * height)).toBeGreaterThan(0);
          expect(left + (box.x + box.width) * width).toBeLessThan(VIEWPORT.width);
          expect(top + (box.y + box.height) * height).toBeLessThan(VIEWPORT.height);
        },
      ),
      { seed: 1 },
    );
  });
});
