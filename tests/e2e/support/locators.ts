/** Each locator matches an accessible name that equals a string or matches a pattern. */

import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getCheckbox(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}
