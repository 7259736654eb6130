import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../utils/errorMessages';

/** Takes or picks a photo and hands it to `onPick`. It stays open to explain a failure. */
export function PhotoSourceSheet({ onPick, onDismiss }) {
  const { photos, links } = useServices();
  const [error, setError] = useState(null);

  async function pickPhoto(source) {
    setError(null);
    try {
      const photo = await photos.pick(source);
      if (photo) await onPick(photo);
      onDismiss();
    } catch (pickError) {
      setError(pickError);
    }
  }

  function renderError() {
    if (error.code === 'permission_denied') {
      return (
        <Notice
          tone="danger"
          message="Allow Waybill to use the camera in Settings, or choose a photo instead."
          actionLabel="Open Settings"
          onAction={() => links.openSettings()}
        />
      );
    }
    const message =
      error.code === 'storage_error'
        ? getErrorMessage(error)
        : 'That photo could not be opened. Try another one.';
    return <Notice tone="danger" message={message} />;
  }

  return (
    <Sheet title="Send a photo" onDismiss={onDismiss}>
      {error && renderError()}
      <ListRow icon="camera-outline" title="Take a photo" onPress={() => pickPhoto('camera')} />
      <ListRow
        icon="images-outline"
        title="Choose from library"
        onPress={() => pickPhoto('library')}
      />
    </Sheet>
  );
}
