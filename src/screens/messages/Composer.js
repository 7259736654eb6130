import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';

const MAX_MESSAGE_LENGTH = 2000;
const TOO_LONG_MESSAGE = 'A message can have at most 2,000 characters. Send it in two parts.';

export function Composer({ onSendText, onAddPhoto }) {
  const [draft, setDraft] = useState('');
  const [sendError, setSendError] = useState(null);
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  useDiscardGuard(text.length > 0);

  async function sendDraft() {
    setDraft('');
    setSendError(null);
    try {
      await onSendText(text);
    } catch (error) {
      setDraft((laterDraft) => draft + laterDraft);
      setSendError(getErrorMessage(error));
    }
  }

  return (
    <>
      <FieldError message={isTooLong ? TOO_LONG_MESSAGE : sendError} />
      <Row gap="sm" align="flex-end">
        <IconButton
          variant="round"
          icon="camera-outline"
          label="Add a photo"
          onPress={onAddPhoto}
        />
        <TextInput
          multiline
          rows={draft ? undefined : 1}
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          variant="accentRound"
          icon="arrow-up"
          label="Send"
          disabled={!text || isTooLong}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.resultCard,
    backgroundColor: colors.card,
    color: colors.textPrimary,
    fontSize: 16,
  },
});
