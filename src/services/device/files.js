import { Directory, File, Paths } from 'expo-file-system';

import { DeviceError } from './deviceError';
import { pickDocument } from './documentPicker';

const DURABLE_DIRECTORY_NAME = 'unsent-files';

const getDurableDirectory = () => new Directory(Paths.document, DURABLE_DIRECTORY_NAME);

function resolveFile(uri) {
  const file = new File(uri);
  // iOS moves the app's directories on an update, which outdates the start of a stored URI.
  const isDurable = file.parentDirectory.name === DURABLE_DIRECTORY_NAME;
  return isDurable ? new File(getDurableDirectory(), file.name) : file;
}

/** Moves a file out of the cache, which the system may empty, and resolves to its new URI. */
export async function moveToDurableStorage(uri) {
  const directory = getDurableDirectory();
  directory.create({ idempotent: true });
  const file = new File(uri);
  await file.move(directory);
  return file.uri;
}

export const files = {
  pickDocument,

  /** Expo's `fetch` uploads a `File`, and throws on React Native's `{uri, name, type}` part. */
  async toFormPart(uri) {
    const file = resolveFile(uri);
    if (!file.exists) throw new DeviceError('file_not_found', `No file exists at ${uri}.`);
    return file;
  },

  async deleteFile(uri) {
    const file = resolveFile(uri);
    if (file.exists) file.delete();
  },
};
