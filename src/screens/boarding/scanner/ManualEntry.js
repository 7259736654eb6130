import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { useHasLargeText } from '../../../components/useHasLargeText';

/** `onCheck(text)` resolves to the verdict. The keyboard stays open for the next booking ID. */
export function ManualEntry({ onCheck }) {
  const [text, setText] = useState('');
  const input = useRef(null);
  const hasLargeText = useHasLargeText();

  async function checkText() {
    if (!text.trim()) {
      input.current.focus();
      return;
    }
    // Clearing first keeps a double tap from checking the ticket twice.
    setText('');
    const { result } = await onCheck(text);
    const needsAnotherTry = !result || result === 'unknown';
    if (needsAnotherTry) setText((currentText) => currentText || text);
  }

  return (
    <Row gap="sm">
      <TextField
        ref={input}
        icon={hasLargeText ? undefined : 'keypad-outline'}
        placeholder="Enter booking ID"
        value={text}
        onChangeText={setText}
        onSubmitEditing={checkText}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="go"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.2}
        style={styles.field}
      />
      <Button variant={text.trim() ? 'primary' : 'secondary'} label="Check" onPress={checkText} />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0 },
});
