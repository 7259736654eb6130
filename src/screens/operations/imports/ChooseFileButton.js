import { SaveButton } from '../editors/SaveButton';

export function ChooseFileButton({ importFile }) {
  return (
    <SaveButton
      icon="folder-open-outline"
      label={importFile.file ? 'Choose another file' : 'Choose file'}
      offlineReason="You are offline. Reconnect to import a file."
      onPress={importFile.chooseFile}
    />
  );
}
