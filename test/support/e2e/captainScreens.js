import { expect } from '@playwright/test';

import { ROUTE_NAME } from '../sampleValues';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getScanResult = (page) => page.getByTestId('scan-result');

/** Types each value of `{label: text}` into its field. Covered screens keep theirs in the page. */
export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** Opens Trip detail from My trips or the dashboard. */
export async function openTrip(page, routeName = ROUTE_NAME) {
  await page
    .getByRole('button', { name: `${routeName},` })
    .first()
    .click();
  await expect(getButton(page, 'Passengers')).toBeVisible();
}

/** Opens the scanner of the next trip from My trips. */
export async function openScanner(page) {
  await getButton(page, 'Scan tickets').first().click();
  await expect(page.getByLabel('Enter booking ID')).toBeVisible();
}

export async function checkBookingCode(page, text) {
  await page.getByLabel('Enter booking ID').fill(text);
  await getButton(page, 'Check').click();
}

export const openProfile = (page) => page.getByRole('tab', { name: 'Profile' }).click();

/** Waits for `expectedText` and saves the screenshot `name`. */
export async function captureWhenShown({ page, capture }, expectedText, name) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  await capture(name);
}

export async function pressAndCapture(device, buttonName, expectedText, name) {
  await getButton(device.page, buttonName).last().click();
  await captureWhenShown(device, expectedText, name);
}

export const dismissPushBanner = (page) => getButton(page, 'Dismiss notification').click();
