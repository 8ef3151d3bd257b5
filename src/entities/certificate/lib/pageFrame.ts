import type { Box } from '@/shared/services/documentReader';

export interface Size {
  width: number;
  height: number;
}

export interface PageFrame extends Size {
  left: number;
  top: number;
}

const PAGE_MARGIN = 12;
/** The height, in points, at which one printed line is legible. */
const LEGIBLE_LINE_HEIGHT = 16;
const MAX_ZOOM = 8;

/** Centers `focusFraction` of the page in the viewport, without panning past the page's margin. */
function getOffset(viewportLength: number, pageLength: number, focusFraction: number): number {
  const minOffset = viewportLength - pageLength - PAGE_MARGIN;
  if (minOffset >= PAGE_MARGIN) {
    return (viewportLength - pageLength) / 2;
  }
  return Math.min(
    PAGE_MARGIN,
    Math.max(minOffset, viewportLength / 2 - focusFraction * pageLength),
  );
}

/** Fits the page in the viewport, or enlarges and pans it so that all of `box` is legible. */
export function getPageFrame(viewport: Size, page: Size, box: Box | null): PageFrame {
  const getFittingScale = (region: Size) =>
    Math.min(
      (viewport.width - 2 * PAGE_MARGIN) / (region.width * page.width),
      (viewport.height - 2 * PAGE_MARGIN) / (region.height * page.height),
    );
  const pageScale = getFittingScale({ width: 1, height: 1 });
  const focusBox = box ?? { x: 0, y: 0, width: 1, height: 1 };
  const legibleScale = Math.max(
    LEGIBLE_LINE_HEIGHT / (focusBox.height * page.height),
    (viewport.width - 2 * PAGE_MARGIN) / page.width,
  );
  const scale = Math.min(legibleScale, getFittingScale(focusBox), pageScale * MAX_ZOOM);
  const width = page.width * scale;
  const height = page.height * scale;

  return {
    width,
    height,
    left: getOffset(viewport.width, width, focusBox.x + focusBox.width / 2),
    top: getOffset(viewport.height, height, focusBox.y + focusBox.height / 2),
  };
}
