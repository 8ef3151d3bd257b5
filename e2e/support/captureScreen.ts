import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './baseConfig';

const MAX_IMAGE_COUNT = 8;
const SCROLL_STEP_RATIO = 0.85;
/** Reanimated animates from JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 900;
const LIST_RENDER_DURATION_MS = 200;
const DEV_MENU_HANDLE_SELECTOR = '[data-testid="dev-menu-handle"]';

/** Returns the outermost scrolling element under the center of the topmost screen or sheet. */
function findScrollContainer(): Element | null {
  const isScrollable = (element: Element) =>
    element.scrollHeight > element.clientHeight + 4 &&
    ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  const isTopmost = (element: Element) => {
    const { height, width, x, y } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  return [...document.querySelectorAll('div')].filter(isScrollable).find(isTopmost) ?? null;
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).exclude(DEV_MENU_HANDLE_SELECTOR).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(findings, `axe findings on "${name}"`).toEqual([]);
}

/**
 * Writes screenshots/PROJECT/`name`.png, then `name`-2.png and so on while the content scrolls.
 * Fails the test on a serious or critical axe finding.
 */
export async function captureScreen(page: Page, name: string) {
  const saveImage = (fileName: string) =>
    page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots', test.info().project.name, fileName),
      style: `${DEV_MENU_HANDLE_SELECTOR} { visibility: hidden; }`,
    });

  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const container = (await page.evaluateHandle(findScrollContainer)).asElement();
  const resetScroll = () => container?.evaluate((element) => void (element.scrollTop = 0));
  const scrollDown = () =>
    container?.evaluate((element, ratio) => {
      const previousScrollTop = element.scrollTop;
      element.scrollTop += element.clientHeight * ratio;
      return element.scrollTop > previousScrollTop;
    }, SCROLL_STEP_RATIO);

  await resetScroll();
  await saveImage(`${name}.png`);
  await checkAccessibility(page, name);
  for (let index = 1; index < MAX_IMAGE_COUNT && (await scrollDown()); index += 1) {
    await page.waitForTimeout(LIST_RENDER_DURATION_MS);
    await saveImage(`${name}-${index + 1}.png`);
  }
  await resetScroll();
}
