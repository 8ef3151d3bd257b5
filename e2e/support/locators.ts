import type { Page } from '@playwright/test';

const createPrefixPattern = (text: string) =>
  new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);

/** A string matches the start of the button's name. */
export const getButton = (page: Page, name: RegExp | string) =>
  page.getByRole('button', { name: typeof name === 'string' ? createPrefixPattern(name) : name });

export const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name });

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

export const getInput = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const getRing = (page: Page, name: RegExp | string) => page.getByRole('img', { name });
