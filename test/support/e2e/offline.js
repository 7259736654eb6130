import { expect } from '@playwright/test';

import { pressButton } from './steps';

export const getBanner = ({ page }) =>
  page.getByTestId('offline-banner').filter({ visible: true }).last();

/** Signs the captain in and waits until the next trip is ready offline. */
export async function openCachedApp(openApp, captain, options) {
  const device = await openApp(captain, options);
  await expect(device.page.getByText(/^Ready offline/).first()).toBeVisible();
  return device;
}

/** Presses the status button of Trip detail from scheduled through to arrived. */
export async function advanceTripToArrived(device) {
  for (const label of ['Departed', 'In progress', 'Arrived', 'Mark as arrived']) {
    await pressButton(device, label);
  }
}
