import type { Page } from '@playwright/test';

import { ACCOUNT_FORMS } from './accountForms';
import { CONTINUITY_FORMS } from './continuityForms';
import { DOCUMENT_FORMS } from './documentForms';
import { DRAFT_FORMS } from './draftForms';
import { GUEST_FORMS } from './guestForms';
import type { HazardForm } from './hazardForm';
import { MARK_FORMS } from './markForms';
import { WORKSPACE_FORMS } from './workspaceForms';
import { holdRequests } from '../support/connection';
import { expect, test } from '../support/fixtures';
import { doubleTap } from '../support/gestures';

// Every form and sheet that changes data has a row in one of these tables.
const FORMS = {
  ...ACCOUNT_FORMS,
  ...CONTINUITY_FORMS,
  ...DOCUMENT_FORMS,
  ...DRAFT_FORMS,
  ...GUEST_FORMS,
  ...MARK_FORMS,
  ...WORKSPACE_FORMS,
};

async function createDriver(page: Page, form: HazardForm) {
  const { openers = [], field, confirm } = form;
  const scope = page.getByRole(openers.length > 0 ? 'dialog' : 'main');
  const findButton = (root, name) => root.getByRole('button', { name, exact: true });
  const confirmButton = typeof confirm === 'function' ? confirm(scope) : findButton(scope, confirm);
  const textbox = field && scope.getByRole('textbox', { name: field.label, exact: true });
  const [firstValue, secondValue] = field?.values ?? ['Price 900', 'Price 9000'];
  const requestUrl = new RegExp(`/${form.request}(\\?|$)`);
  const requests = [];
  page.on('request', (request) => requestUrl.test(request.url()) && requests.push(request));
  await form.preparePage?.(page);

  async function tapOpeners(names: (string | RegExp)[]): Promise<void> {
    if (form.menu) await doubleTap(findButton(page, form.menu));
    for (const name of names)
      await doubleTap(page.getByRole(form.menu ? 'menuitem' : 'button', { name, exact: true }));
  }

  return {
    tapOpeners,
    scope,
    confirmButton,
    textbox,
    firstValue,
    secondValue,
    requestUrl,
    requests,
    retryButton: form.lostRequestText ? confirmButton : findButton(scope, 'Retry'),
    // Cancel, where there is one, lies over the screen's main button.
    dismissButton: findButton(scope, /^(Close|Cancel)$/).last(),
    async openForm(): Promise<void> {
      await tapOpeners(openers);
      // A form can show its button only once its field is filled.
      await expect(confirmButton.or(textbox ?? confirmButton).first()).toBeVisible();
    },
    async fillForm(): Promise<void> {
      await form.completeForm?.(scope);
      await textbox?.fill(firstValue);
    },
    async expectSuccess(value: string): Promise<void> {
      if (form.successText) await expect(page.getByText(form.successText).first()).toBeVisible();
      else await expect(confirmButton).toBeHidden();
      await expect.poll(form.readStored).toEqual('result' in form ? form.result : value);
    },
  };
}

for (const [name, arrangeForm] of Object.entries(FORMS)) {
  // One test takes a form through these steps, since opening the app costs more than all of them.
  test(`${name} stores only what is on screen, and only once`, async ({ openApp }) => {
    const form = await arrangeForm();
    const page = await openApp(form.openOptions);
    const driver = await createDriver(page, form);
    const { scope, confirmButton, textbox, requestUrl, requests } = driver;
    const storedBefore = await form.readStored();

    await test.step('double taps open and close it, and change nothing', async () => {
      if (!form.openers) return;
      await driver.tapOpeners(form.openers.slice(0, 1));
      await doubleTap(driver.dismissButton);
      await expect(scope).toBeHidden();
    });

    await test.step('a double tap sends one request, whose loss is shown', async () => {
      await driver.openForm();
      await driver.fillForm();
      await page.route(requestUrl, (route) => route.abort(), { times: 1 });
      await doubleTap(confirmButton);
      await expect(scope.getByText(form.lostRequestText ?? 'Connection needed')).toBeVisible();
      expect(requests).toHaveLength(1);
      expect(await form.readStored()).toEqual(storedBefore);
    });

    const retry = await holdRequests(page, requestUrl, 'POST');
    await test.step('it is locked and cannot be dismissed while Retry hangs', async () => {
      await textbox?.fill(driver.secondValue);
      await doubleTap(driver.retryButton);
      await retry.started;
      if (form.openers) await page.keyboard.press('Escape');
      else await page.getByRole('button', { name: 'Back', exact: true }).click();
      if (!form.isStoppable)
        await expect(page.getByText('This cannot be stopped now')).toBeVisible();
      await expect(scope).toBeVisible();
      if (textbox) await expect(textbox).not.toBeEditable();
    });

    await test.step('Retry stores the edited value', async () => {
      retry.release();
      await driver.expectSuccess(driver.secondValue);
      expect(requests).toHaveLength(2);
    });
  });

  test(`${name} keeps a change that a second device makes meanwhile`, async ({ openApp }) => {
    const form = await arrangeForm();
    const page = await openApp(form.openOptions);
    const driver = await createDriver(page, form);
    await driver.openForm();
    await driver.fillForm();
    const request = await holdRequests(page, driver.requestUrl, 'POST');
    await driver.confirmButton.click();
    await request.started;

    await form.changeElsewhere();
    const storedByOtherDevice = await form.readStored();
    const reply = page.waitForResponse(driver.requestUrl);
    request.release();
    await reply;

    if (form.refusalText) {
      await expect(page.getByText(form.refusalText).filter({ visible: true }).last()).toBeVisible();
      expect(await form.readStored()).toEqual(storedByOtherDevice);
    } else {
      await driver.expectSuccess(driver.firstValue);
      expect(await form.isOtherChangeKept()).toBe(true);
    }
  });
}
