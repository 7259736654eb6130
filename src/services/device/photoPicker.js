import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { DeviceError } from './deviceError';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;
const PICKER_OPTIONS = { mediaTypes: ['images'] };

async function launchPicker(source) {
  // The system's photo picker needs no permission.
  if (source === 'library') return ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);

  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) throw new DeviceError('permission_denied', 'Camera access is denied.');
  try {
    return await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  } catch (error) {
    // Android 9 and older also ask for storage access at this point.
    if (error.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    throw new DeviceError('permission_denied', 'Storage access is denied.');
  }
}

/** Always re-encodes, because the server cannot read the HEIC files that iPhones produce. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}

/**
 * Resolves to a resized JPEG in the cache, `{uri, width, height}`, or to null on cancel.
 * @param {'camera' | 'library'} source
 */
export async function pickResizedPhoto(source) {
  const result = await launchPicker(source);
  if (result.canceled) return null;
  const { uri, width, height } = await convertToJpeg(result.assets[0]);
  return { uri, width, height };
}
