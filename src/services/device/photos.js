import { moveToDurableStorage } from './files';
import { pickResizedPhoto } from './photoPicker';

export const photos = {
  /** The photo's file stays until `files.deleteFile` removes it. */
  async pick(source) {
    const photo = await pickResizedPhoto(source);
    return photo && { ...photo, uri: await moveToDurableStorage(photo.uri) };
  },
};
