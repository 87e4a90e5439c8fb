import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { LANGUAGE_EVENT } from '../../dev/app/languageEvent';

const VIEWPORTS = { phone: { width: 390, height: 844 }, desk: { width: 1280, height: 844 } };

async function setLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate(
    ([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })),
    [LANGUAGE_EVENT, language],
  );
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/** A resize renders in one frame, is measured in the next, and renders again in a third. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameCount = 0; frameCount < 4; frameCount++) await new Promise(requestAnimationFrame);
  });
}

async function expectNoSeriousViolations(page: Page, variantName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      variantName,
    )
    .toEqual([]);
}

/**
 * Saves the page at phone and desk size, light and dark, in English and Russian, and checks it with
 * axe. `waitUntilReady` runs before each picture. The page ends at phone size, light, in English.
 */
export async function captureScreen(
  page: Page,
  name: string,
  waitUntilReady?: () => Promise<unknown>,
): Promise<void> {
  // The pointer would leave a control in its hover state.
  await page.mouse.move(0, 0);
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const language of ['ru', 'en']) {
      await setLanguage(page, language);
      for (const colorScheme of ['dark', 'light'] as const) {
        const variantName = `${name}/${size}-${language}-${colorScheme}`;
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        await waitUntilReady?.();
        await page.screenshot({ path: `screenshots/${variantName}.png`, animations: 'disabled' });
        if (language === 'en') await expectNoSeriousViolations(page, variantName);
      }
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await waitForLayout(page);
}

/** Waits until the English `text` is visible, then runs `captureScreen`. */
export async function captureWithText(page: Page, name: string, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}
