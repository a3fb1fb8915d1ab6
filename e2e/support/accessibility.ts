import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** No letter or digit (empty, or an icon font's glyph), or a library's English default. */
const INVALID_NAME_PATTERN =
  /^[^a-z0-9]*$|(^| )(back|button|cancel|close|dismiss|loading|slider|undefined|\d+ of \d+)\b/i;

async function findAxeViolations(page: Page) {
  // Legacy mode runs in the page itself. The default mode opens a second tab for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

function findInvalidControls(page: Page) {
  // react-native-web gives every Pressable a tabindex, with or without a role.
  const controlsWithoutRole = page.locator(
    'div[tabindex]:visible:not([role], [aria-hidden="true"], [aria-hidden="true"] *, [inert] *)',
  );
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: INVALID_NAME_PATTERN }))
    .reduce((union, locator) => union.or(locator), controlsWithoutRole)
    .evaluateAll((elements) =>
      elements.map(
        (element) =>
          `Missing role or Indonesian name: ${(element.cloneNode() as Element).outerHTML} ${element.textContent}`,
      ),
    );
}

/**
 * Expects `<html lang="id">`, no serious or critical axe violation, and a role and an Indonesian
 * name on every control. The assertions are soft, so one run reports the faults of every screen.
 * axe needs running timers: resume a paused `page.clock` first.
 */
export async function expectAccessibleScreen(page: Page, screenName = 'the current screen') {
  const faults = [...(await findAxeViolations(page)), ...(await findInvalidControls(page))];
  const shortFaults = faults.map((fault) => fault.replace(/ (class|style)="[^"]*"|\n/g, ''));
  expect.soft([...new Set(shortFaults)], `Accessibility faults on ${screenName}`).toEqual([]);
  await expect.soft(page.locator('html')).toHaveAttribute('lang', 'id');
}
