import { useState } from 'react';
import { useStore } from 'react-redux';

import { Button } from '../../../components/Button';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { retryNow } from '../../../store/connection/connectionMonitor';
import { selectIsOffline } from '../../../store/connection/connectionSlice';

export function RetryButton() {
  const store = useStore();
  const showSnackbar = useSnackbar();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryUploads() {
    setIsRetrying(true);
    await store.dispatch(retryNow());
    setIsRetrying(false);
    const isOffline = selectIsOffline(store.getState());
    showSnackbar(isOffline ? 'Still offline. Your work is safe on this device.' : 'Uploading now');
  }

  return <Button label="Retry now" icon="refresh" isLoading={isRetrying} onPress={retryUploads} />;
}
