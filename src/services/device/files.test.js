import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';

import { files, moveToDurableStorage } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createCachedFile(name, content = 'content') {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

test("a form part is one that Expo's fetch can encode", async () => {
  const part = await files.toFormPart(createCachedFile('stops.csv', 'name,offset'));

  const { body } = await convertFormDataAsync({ entries: () => [['file', part]] });

  expect(new TextDecoder().decode(body)).toMatch(/filename="stops.csv".*name,offset/s);
});

test('a missing file is reported with a code', async () => {
  const { uri } = new File(Paths.cache, 'missing.jpg');

  await expect(files.toFormPart(uri)).rejects.toMatchObject({ code: 'file_not_found' });
});

test('a durable file leaves the cache', async () => {
  const cachedUri = createCachedFile('moved.jpg');

  const uri = await moveToDurableStorage(cachedUri);

  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(new File(cachedUri).exists).toBe(false);
});

test("a durable file is found after an update has moved the app's directories", async () => {
  const uri = await moveToDurableStorage(createCachedFile('queued.jpg', 'pixels'));
  const outdatedUri = uri.replace(Paths.document.uri, 'file:///previous-container/Documents/');

  const part = await files.toFormPart(outdatedUri);

  expect(await part.text()).toBe('pixels');
});

test('deleting a file twice succeeds', async () => {
  const uri = createCachedFile('sent.jpg');

  await files.deleteFile(uri);
  await files.deleteFile(uri);

  expect(new File(uri).exists).toBe(false);
});

test('a picked document is copied out of its provider', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'stops.csv', size: 120 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, mimeType: 'a/b' }] });

  expect(await files.pickDocument()).toEqual(asset);
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(true);
});

test('cancelling the document picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument()).toBeNull();
});
