import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { documents } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function sharePdf(fileName, html = '<p>List</p>') {
  await documents.sharePdf({ html, fileName });
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'rendered.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

test('shares the rendered PDF under the given name', async () => {
  const file = await sharePdf('ticket-H4TP8WZC.pdf', '<p>Ticket</p>');

  expect(file.name).toBe('ticket-H4TP8WZC.pdf');
  expect(await file.text()).toBe('<p>Ticket</p>');
  expect(Sharing.shareAsync.mock.lastCall[1].mimeType).toBe('application/pdf');
});

test("a route's name cannot select another directory", async () => {
  const file = await sharePdf('../Airport / City #2?');

  expect(file.name).toBe('..-Airport-City-2-.pdf');
  expect(file.parentDirectory.name).toBe('shared-documents');
});

test('sharing deletes the previous PDF', async () => {
  const firstFile = await sharePdf('first');

  await sharePdf('second');

  expect(firstFile.exists).toBe(false);
});

test('closing the iOS print dialog is no error', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(documents.print('<p>List</p>')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(documents.print('<p>List</p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
