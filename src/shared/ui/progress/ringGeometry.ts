export interface RingGeometry {
  center: number;
  radius: number;
  strokeWidth: number;
  circumference: number;
  /** The distance that the pace tick extends past each edge of the stroke. */
  tickOverhang: number;
}

/** The gap that an incomplete arc always leaves, as a fraction of the stroke width. */
const MIN_GAP_RATIO = 0.75;

export function createRingGeometry(size: number): RingGeometry {
  const strokeWidth = Math.min(size * 0.125, 20);
  const tickOverhang = strokeWidth * 0.2;
  const radius = (size - strokeWidth) / 2 - tickOverhang - 1;
  return {
    center: size / 2,
    radius,
    strokeWidth,
    circumference: 2 * Math.PI * radius,
    tickOverhang,
  };
}

/**
 * Returns the visible length of the arc, round caps included. Without the reserved gap, the caps
 * would close the ring at about 96%, and an incomplete requirement would look complete.
 */
export function getArcLength({ circumference, strokeWidth }: RingGeometry, fraction: number) {
  if (fraction <= 0) {
    return 0;
  }
  if (fraction >= 1) {
    return circumference;
  }
  return strokeWidth + fraction * (circumference - strokeWidth * (1 + MIN_GAP_RATIO));
}

/** Returns the length of the stroked path, which excludes the two round caps. */
export function getDashLength(geometry: RingGeometry, fraction: number): number {
  return fraction >= 1
    ? geometry.circumference
    : Math.max(getArcLength(geometry, fraction) - geometry.strokeWidth, 0);
}

export function toDegrees({ circumference }: RingGeometry, arcLength: number): number {
  return (arcLength / circumference) * 360;
}
