// Steps through the import screens, shared by their end-to-end tests and screenshots.
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../scripts/paths';
import { openCreateMenuItem } from './operations';
import { fillField, openTrip, pressButton } from './steps';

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
  await pressButton(device, 'Import from file');
}

export async function openBookingImport(device) {
  await openTrip(device);
  await pressButton(device, 'Import bookings');
}

export const openApiKeys = (device) => openCreateMenuItem(device, 'Marketplace keys');

/** Creates a key on the open API keys screen and resolves to its secret. */
export async function createApiKey(device, name) {
  await pressButton(device, 'New key');
  await fillField(device, 'Name', name);
  await pressButton(device, 'Create key');
  await pressButton(device, 'Copy key');
  await pressButton(device, 'Done');
  return (await device.getStandInCalls('copyText')).at(-1);
}
