import { pickDocument } from '../../../src/services/device/documentPicker';
import { pickResizedPhoto } from '../../../src/services/device/photoPicker';

const documentNamesByUri = new Map();

const readBlob = async (uri) => (await fetch(uri)).blob();

/** A data URL survives a reload inside the stored queue, which a blob URL does not. */
async function convertToDataUrl(uri) {
  const blob = await readBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files = {
  async pickDocument() {
    const picked = await pickDocument();
    if (picked) documentNamesByUri.set(picked.uri, picked.name);
    return picked;
  },
  async toFormPart(uri) {
    const blob = await readBlob(uri);
    return new File([blob], documentNamesByUri.get(uri) ?? 'photo.jpg', { type: blob.type });
  },
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
};

export const photos = {
  async pick(source) {
    const photo = await pickResizedPhoto(source);
    return photo && { ...photo, uri: await convertToDataUrl(photo.uri) };
  },
};
