// Steps through the import screens, shared by their end-to-end tests and screenshots.
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../scripts/paths';
import { openTrip } from './captainScreens';
import { fillField, openCreateMenuItem, press } from './operations';

export const getImportFilePath = (name) => path.join(ROOT_DIRECTORY, 'test/import-files', name);

export const buildCsvFile = (name, lines, encoding = 'utf8') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n'), encoding),
});

export function chooseFile(device, file) {
  const button = device.page.getByRole('button', { name: /^(Choose file|Change file)$/ }).first();
  return device.pickFile(() => button.click(), file);
}

export async function openStopImport(device, routeName = 'Imported route') {
  await openCreateMenuItem(device, 'New route');
  await fillField(device, 'Route name', routeName);
  await press(device, 'Import from file');
}

export async function openBookingImport(device) {
  await openTrip(device.page);
  await press(device, 'Import bookings');
}

export const openApiKeys = (device) => openCreateMenuItem(device, 'Marketplace keys');

/** Creates a key on the open API keys screen and resolves to its secret. */
export async function createApiKey(device, name) {
  await press(device, 'New key');
  await fillField(device, 'Name', name);
  await press(device, 'Create key');
  await press(device, 'Copy key');
  await press(device, 'Done');
  return (await device.getStandInCalls('copyText')).at(-1);
}
