import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/tokens';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** The rules that carry over to a phone. The others concern web pages and keyboards. */
const RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'empty-heading',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

// axe skips text on a gradient, so the gradient's end with the least contrast stands in for it.
const BACKGROUND_SELECTOR = '[style*="linear-gradient"]';
const BACKGROUND_COLORS = {
  light: LIGHT_COLORS.backgroundGradient[1],
  dark: DARK_COLORS.backgroundGradient[1],
};
const LIGHT_GRADIENT_PATTERN = /gradient\([^(]*rgba?\(2\d\d,/;

/** Checks the current screen in a theme. The app's theme has to be set to System. */
export async function findAccessibilityViolations(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  const background = page.locator(BACKGROUND_SELECTOR).first();
  await expect
    .poll(async () => LIGHT_GRADIENT_PATTERN.test((await background.getAttribute('style')) ?? ''))
    .toBe(colorScheme === 'light');
  await page.addStyleTag({
    content: `${BACKGROUND_SELECTOR} { background: ${BACKGROUND_COLORS[colorScheme]} !important; }`,
  });

  if (await page.evaluate(() => !('axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run(
      { exclude: ['[aria-hidden="true"]'] },
      { runOnly, iframes: false, resultTypes: ['violations'] },
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  }, RULE_IDS);
}
