import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRingGeometry, getArcLength, getDashLength } from './ringGeometry';

describe.each([40, 72, 184])('ring of size %i', (size) => {
  const geometry = createRingGeometry(size);

  it('draws no arc at 0%', () => {
    expect(getArcLength(geometry, 0)).toBe(0);
  });

  it('draws at least a full round cap at 1%', () => {
    expect(getArcLength(geometry, 0.01)).toBeGreaterThan(geometry.strokeWidth);
  });

  it('leaves a gap of at least 3 pt at 99.99%', () => {
    expect(geometry.circumference - getArcLength(geometry, 0.9999)).toBeGreaterThan(3);
  });

  it.each([1, 1.4])('closes the ring at a fraction of %d', (fraction) => {
    expect(getDashLength(geometry, fraction)).toBe(geometry.circumference);
  });

  it('never shortens the arc as the fraction increases', () => {
    const fractionArbitrary = fc.double({ min: 0, max: 2, noNaN: true });
    fc.assert(
      fc.property(
        fractionArbitrary,
        fractionArbitrary,
        (fraction, increment) =>
          getArcLength(geometry, fraction + increment) >= getArcLength(geometry, fraction),
      ),
      { seed: 1 },
    );
  });
});
