import { useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { readableColumnStyle, Screen } from '../../../components/Screen';
import { useConfirm } from '../../../hooks/useConfirm';
import { usePagedList } from '../../../hooks/usePagedList';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { api } from '../../../store/api';
import { getErrorMessage } from '../../../utils/errorMessages';
import { ClosePaneButton } from '../editors/ClosePaneButton';
import { ApiKeyCard } from './ApiKeyCard';
import { CreatedApiKeySheet } from './CreatedApiKeySheet';
import { NewApiKeySheet } from './NewApiKeySheet';

export default function ApiKeysScreen() {
  const list = usePagedList('listApiKeys', {});
  const [revokeApiKey] = api.useRevokeApiKeyMutation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState(null);

  function showCreatedKey(apiKey) {
    setIsCreating(false);
    setCreatedKey(apiKey);
  }

  async function confirmRevocation(apiKey) {
    const isConfirmed = await confirm({
      title: `Revoke “${apiKey.name}”?`,
      message: 'It stops working at once, for good. Bookings made with it stay valid.',
      confirmLabel: 'Revoke key',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await revokeApiKey({ apiKeyId: apiKey.id });
    showSnackbar(error ? `The key is still active. ${getErrorMessage(error)}` : 'Key revoked');
  }

  return (
    <Screen
      title="Marketplace keys"
      caption="API keys for the sites that sell your seats"
      actions={<ClosePaneButton />}
      layout="fixed"
      contentStyle={readableColumnStyle}
      footer={<Button icon="add" label="New key" onPress={() => setIsCreating(true)} />}
    >
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <ApiKeyCard apiKey={item} onRevoke={() => confirmRevocation(item)} />
        )}
        empty={
          <EmptyState
            icon="key-outline"
            title="No API keys yet"
            message="With a key, a marketplace sees your free seats and sends its bookings straight to the captain’s list. It opens nothing else."
          />
        }
      />
      {isCreating && (
        <NewApiKeySheet onCreate={showCreatedKey} onDismiss={() => setIsCreating(false)} />
      )}
      {createdKey && (
        <CreatedApiKeySheet apiKey={createdKey} onDismiss={() => setCreatedKey(null)} />
      )}
    </Screen>
  );
}
