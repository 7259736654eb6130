import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resize = jest.fn();
let savedImageCount = 0;

async function saveImage({ format }) {
  savedImageCount += 1;
  const file = new File(Paths.cache, `${savedImageCount}.${format}`);
  file.write('pixels');
  return { uri: file.uri, width: 1200, height: 1600 };
}

function setPickedImage(width, height) {
  const assets = [{ uri: 'file:///picked.heic', width, height }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync: saveImage, release: jest.fn() }),
  });
});

test('a library photo becomes a JPEG in durable storage, with no permission request', async () => {
  setPickedImage(3024, 4032);

  const photo = await photos.pick('library');

  expect(photo).toEqual({ uri: expect.stringMatching(/\.jpeg$/), width: 1200, height: 1600 });
  expect(photo.uri.startsWith(Paths.document.uri)).toBe(true);
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])('%d × %d is limited on its longer side and never enlarged', async (width, height, calls) => {
  setPickedImage(width, height);

  await photos.pick('library');

  expect(resize.mock.calls).toEqual(calls);
});

test('cancelling gives null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick('library')).toBeNull();
});

test('a denied camera is reported with a code and is not opened', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(photos.pick('camera')).rejects.toMatchObject({ code: 'permission_denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('denied storage access on an old Android is reported with the same code', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(photos.pick('camera')).rejects.toMatchObject({ code: 'permission_denied' });
});
