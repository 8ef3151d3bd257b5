import type { Locator, Page } from '@playwright/test';

async function openDevMenu(page: Page): Promise<Locator> {
  // A dispatched event also reaches the handle while an app modal covers it.
  await page.getByTestId('dev-menu-handle').dispatchEvent('click');
  return page.getByRole('dialog', { name: 'Dev menu' });
}

const closeDevMenu = (menu: Locator) =>
  menu.getByRole('button', { name: 'Close', exact: true }).click();

/** Presses a button of the dev menu, such as "Run background task" or a scheduled notification. */
export async function runDevAction(page: Page, label: RegExp | string) {
  const menu = await openDevMenu(page);
  await menu.getByRole('button', { name: label }).first().click();
}

/** Example: `setDevOption(page, 'Network', 'Offline')`. */
export async function setDevOption(page: Page, groupLabel: string, optionLabel: string) {
  const menu = await openDevMenu(page);
  await menu
    .getByRole('radiogroup', { name: groupLabel })
    .getByRole('radio', { name: optionLabel, exact: true })
    .click();
  await closeDevMenu(menu);
}

export async function setToday(page: Page, date: string) {
  const menu = await openDevMenu(page);
  await menu.getByLabel('Today').fill(date);
  await closeDevMenu(menu);
}

/** Returns one "YYYY-MM-DD HH:mm title\nbody" string for each scheduled notification. */
export async function getScheduledNotifications(page: Page): Promise<string[]> {
  const menu = await openDevMenu(page);
  const section = menu.getByRole('group', { name: 'Scheduled notifications' });
  await section.waitFor();
  const labels = await section.getByRole('button').allTextContents();
  await closeDevMenu(menu);
  return labels;
}
