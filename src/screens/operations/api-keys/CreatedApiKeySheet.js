import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useConfirm } from '../../../hooks/useConfirm';
import { useServices } from '../../../hooks/useServices';

/** Shows a new key, for the only time. It asks before it closes on a key that was not copied. */
export function CreatedApiKeySheet({ apiKey, onDismiss }) {
  const { apiUrl, sharing } = useServices();
  const confirm = useConfirm();
  const [copyState, setCopyState] = useState('pending');
  const isCopied = copyState === 'copied';

  async function copyKey() {
    try {
      await sharing.copyText(apiKey.key);
      setCopyState('copied');
    } catch {
      setCopyState('failed');
    }
  }

  async function closeSheet() {
    const canClose =
      isCopied ||
      (await confirm({
        title: 'Close without copying?',
        message: 'You will not be able to see this key again.',
        confirmLabel: 'Close',
        cancelLabel: 'Go back',
      }));
    if (canClose) onDismiss();
  }

  const footer = isCopied ? (
    <Button label="Done" onPress={closeSheet} />
  ) : (
    <Button icon="copy-outline" label="Copy key" onPress={copyKey} />
  );

  return (
    <Sheet title="Your new key" caption={apiKey.name} onDismiss={closeSheet} footer={footer}>
      <Notice
        tone={isCopied ? 'success' : 'accent'}
        title={isCopied ? 'Key copied' : 'Shown only once'}
        message="Give it to the marketplace privately. Anyone who has it can book and cancel seats on your trips."
      />
      <Card title="API key" isHighlighted>
        <AppText selectable color="accentLight">
          {apiKey.key}
        </AppText>
      </Card>
      <Card title="API address">
        <AppText selectable variant="bodySmall">{`${apiUrl}/marketplace`}</AppText>
      </Card>
      {copyState === 'failed' && (
        <Notice
          tone="danger"
          message="The key could not be copied. Press and hold it to select it."
        />
      )}
    </Sheet>
  );
}
