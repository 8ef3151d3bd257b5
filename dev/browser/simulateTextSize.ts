import type { TextProps } from 'react-native';

import type { TextSize } from '@/shared/services/textSize';

/** react-native-web sets dir="auto" on each outermost Text and renders a nested one as a span. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SCALED_ATTRIBUTE = 'data-scaled-text';

interface Fiber {
  memoizedProps: null | TextProps;
  return: Fiber | null;
}

/** react-native-web omits the scaling props from the DOM, so they are read from React's tree. */
function getMaximumScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

const scaleLength = (length: string, scale: number) =>
  length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;

function scaleText(fontScale: number) {
  const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
  elements.forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
  // Every size is read before any is written, because nested text inherits from its parent.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaximumScale(element));
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
    element.toggleAttribute(SCALED_ATTRIBUTE, scale !== 1);
  }
}

/** Multiplies font sizes and line heights as a phone does, through a rule in public/index.html. */
export function simulateTextSize(textSize: TextSize): void {
  const observer = new MutationObserver(() => scaleText(textSize.getFontScale()));

  function applyFontScale() {
    observer.disconnect();
    document.documentElement.toggleAttribute('data-large-text', textSize.getFontScale() !== 1);
    scaleText(textSize.getFontScale());
    if (textSize.getFontScale() !== 1) {
      observer.observe(document, { attributeFilter: ['class'], childList: true, subtree: true });
    }
  }

  textSize.subscribeToChanges(applyFontScale);
  applyFontScale();
}
