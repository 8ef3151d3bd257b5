import { useFontScale } from './useFontScale';

const LARGE_FONT_SCALE = 1.35;

/** Returns true when the system text size requires rows to stack vertically. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
