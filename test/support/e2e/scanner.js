import { expect } from '@playwright/test';

import { getButton, pressButton } from './steps';

export const getScanResult = ({ page }) => page.getByTestId('scan-result');

/** Opens the scanner of the next trip from My trips. */
export async function openScanner(device) {
  await getButton(device, 'Scan tickets').first().click();
  await expect(device.page.getByLabel('Enter booking ID')).toBeVisible();
}

export async function checkBookingCode(device, text) {
  await device.page.getByLabel('Enter booking ID').fill(text);
  await pressButton(device, 'Check');
}
