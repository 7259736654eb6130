import { useSelector } from 'react-redux';

import { selectAction } from '../store/queue/queueSlice';

/** Returns `pending`, `synced` or `conflict`; undefined if the server answered the scan in time. */
export function useScanSyncState(scanId) {
  return useSelector((state) => selectAction(state, scanId)?.syncState);
}
