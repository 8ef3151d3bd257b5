import { createRingGeometry, getDashLength, toDegrees } from '@/shared/ui/progress/ringGeometry';

const TRACK_OPACITY = 0.22;

export function createRingSvg(size: number, fraction: number, color: string): string {
  const geometry = createRingGeometry(size);
  const { center, circumference, radius, strokeWidth } = geometry;
  const circle = `cx="${center}" cy="${center}" r="${radius}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"`;
  const startAngle = toDegrees(geometry, strokeWidth / 2) - 90;
  const arc = `<circle ${circle} stroke-linecap="round" stroke-dasharray="${getDashLength(geometry, fraction)} ${circumference * 2}" transform="rotate(${startAngle} ${center} ${center})"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"><circle ${circle} stroke-opacity="${TRACK_OPACITY}"/>${fraction > 0 ? arc : ''}</svg>`;
}
