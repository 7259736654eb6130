import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { MAX_FILE_MEGABYTES } from './importMessages';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const INITIAL_STATE = { file: null, choices: {}, preview: null, error: null, isLoading: false };

/**
 * Picks a file and previews it through `requestPreview(formData)`, again after each change of the
 * `choices` on how to read it. The server keeps no copy, so every request carries the file.
 * After an `error`, `preview` is the last good one, whose options let the user undo the choice.
 */
export function useImportFile(requestPreview) {
  const { files } = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const latestRequestId = useRef(0);
  const uri = state.file?.uri;

  // The picker leaves a copy in the app's cache, which may hold passenger data.
  useEffect(() => {
    if (!uri) return undefined;
    return () => {
      files.deleteFile(uri).catch(() => {});
    };
  }, [files, uri]);

  async function buildFormData(file, fields) {
    if (file.size > MAX_FILE_BYTES) throw { code: 'payload_too_large' };
    const formData = new FormData();
    Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
    formData.append('file', await files.toFormPart(file.uri));
    return formData;
  }

  async function loadPreview(file, choices, previousPreview) {
    const requestId = ++latestRequestId.current;
    const pendingState = { ...INITIAL_STATE, file, choices, preview: previousPreview };
    setState({ ...pendingState, isLoading: true });
    const outcome = await buildFormData(file, choices)
      .then(requestPreview)
      .then(
        (preview) => ({ preview }),
        (error) => ({ error }),
      );
    if (requestId === latestRequestId.current) setState({ ...pendingState, ...outcome });
  }

  async function chooseFile() {
    try {
      const file = await files.pickDocument();
      if (file) await loadPreview(file, {}, null);
    } catch (error) {
      setState({ ...INITIAL_STATE, error });
    }
  }

  const { file, choices, preview, error, isLoading } = state;
  return {
    ...state,
    isReady: Boolean(preview) && !error && !isLoading,
    chooseFile,
    reload: () => loadPreview(file, choices, preview),
    changeChoices: (changes) => loadPreview(file, { ...choices, ...changes }, preview),
    // Columns and rows chosen for one sheet mean nothing in another.
    chooseSource(sourceId) {
      const { encoding, source_search } = choices;
      const keptChoices = {
        ...(encoding && { encoding }),
        ...(source_search && { source_search }),
      };
      return loadPreview(file, { ...keptChoices, source_id: sourceId }, preview);
    },
    createFormData: (extraFields) => buildFormData(file, { ...choices, ...extraFields }),
  };
}
