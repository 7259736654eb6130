// Locators and steps for any screen. `device` is the result of `openApp`. A name that is a string
// must match exactly. Covered screens stay in the page, so locators go by role or by visibility.
import { expect } from '@playwright/test';

import { ROUTE_NAME } from '../sampleValues';

export const getByRole = ({ page }, role, name) => page.getByRole(role, { name, exact: true });

export const getButton = (device, name) => getByRole(device, 'button', name);

export const getText = ({ page }, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const getTripCard = (device, routeName = ROUTE_NAME) =>
  getButton(device, new RegExp(`^${routeName},`));

export const pressButton = (device, name) => getButton(device, name).click();

export const pressRadio = (device, name) => getByRole(device, 'radio', name).click();

export function confirmDialog({ page }, name) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

export const dismissPushBanner = (device) => pressButton(device, 'Dismiss notification');

export const fillField = (device, label, text) => getByRole(device, 'textbox', label).fill(text);

export async function fillFields(device, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(device, label, text);
}

/** Opens the picker row `label` and selects the option whose name starts with `optionPrefix`. */
export async function pickOption(device, label, optionPrefix) {
  await pressButton(device, new RegExp(`^${label}:`));
  await pressRadio(device, new RegExp(`^${optionPrefix}`));
}

/** Selects the tab `name`, with or without an unread count. */
export function openTab(device, name) {
  return getByRole(device, 'tab', new RegExp(`^${name}(, \\d+ unread)?$`)).click();
}

/** Opens Trip detail from My trips or the dashboard. */
export async function openTrip(device, routeName) {
  await getTripCard(device, routeName).click();
  await expect(getButton(device, 'Passengers')).toBeVisible();
}

/** Presses Back on a phone. On a tablet the list is still beside the screen. */
export async function returnToList(device) {
  if (!device.isTablet) await pressButton(device, 'Back');
}

/** Waits for an element that contains `expectedText`, then saves the screenshot `name`. */
export async function captureWhenVisible({ page, capture }, expectedText, name) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  await capture(name);
}

export async function pressAndCapture(device, buttonName, expectedText, name) {
  await getButton(device, buttonName).last().click();
  await captureWhenVisible(device, expectedText, name);
}
