import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { colors, radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { MessagePhoto } from './MessagePhoto';

export function MessageBubble({ message, isOwn, onOpenPhoto, onRetry, onDiscard }) {
  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {message.photo_url && (
        <PressableScale
          aria-label={`Open photo from ${message.author_name}`}
          onPress={onOpenPhoto}
          pressedScale={0.98}
          style={styles.photo}
        >
          <MessagePhoto message={message} contentFit="cover" />
        </PressableScale>
      )}
      {message.text ? (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          <AppText selectable variant="paragraph" color={isOwn ? 'onAccent' : 'textPrimary'}>
            {message.text}
          </AppText>
        </View>
      ) : null}
      {message.sync_state === 'failed' ? (
        <Row wrap justify="flex-end">
          <Row role="alert" gap="xs">
            <Icon name="alert-circle" size={16} color="danger" />
            <AppText variant="caption" color="danger">
              Not sent
            </AppText>
          </Row>
          <Button variant="text" label="Retry" onPress={onRetry} />
          <Button variant="dangerText" label="Delete" onPress={onDiscard} />
        </Row>
      ) : (
        <MessageStatus message={message} isOwn={isOwn} />
      )}
    </Stack>
  );
}

function MessageStatus({ message, isOwn }) {
  const isSending = message.sync_state === 'pending';
  const sentText = joinDetails(!isOwn && message.author_name, formatTime(message.at));
  return (
    <Row gap="xs" style={styles.status}>
      <AppText variant="caption" style={styles.statusText}>
        {isSending ? 'Sending' : sentText}
      </AppText>
      {isOwn && (
        <Icon name={isSending ? 'time-outline' : 'checkmark'} size={14} color="textMuted" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.accent },
  otherBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.card },
  photo: {
    width: 220,
    height: 165,
    borderRadius: radii.card,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  status: { maxWidth: '82%', paddingHorizontal: spacing.xs },
  statusText: { flexShrink: 1 },
});
