import { useSelector } from 'react-redux';

import { selectIsOffline } from '../store/connection/connectionSlice';
import { selectConflicts, selectWaitingActions } from '../store/queue/queueSelectors';

export function useSyncStatus() {
  return {
    isOffline: useSelector(selectIsOffline),
    pendingCount: useSelector((state) => selectWaitingActions(state).length),
    conflictCount: useSelector((state) => selectConflicts(state).length),
  };
}
