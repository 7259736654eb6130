import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { spacing } from '../../styles/tokens';
import { formatRelativeDay, getDayOffset } from '../../utils/time';
import { MessageBubble } from './MessageBubble';

/** The list is inverted, which pins the newest message to the composer when the keyboard opens. */
export function MessageList({ chat, viewerId, now, onOpenPhoto }) {
  const newestFirst = [...chat.messages].reverse();
  const list = useRef(null);
  const sendingId = newestFirst[0].sync_state === 'pending' ? newestFirst[0].id : null;

  useEffect(() => {
    if (sendingId) list.current.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  function renderMessage({ item: message, index }) {
    const previousMessage = newestFirst[index + 1];
    const startsDay = !previousMessage || getDayOffset(message.at, previousMessage.at) !== 0;
    return (
      <Stack style={styles.item}>
        {startsDay && (
          <AppText variant="caption" align="center">
            {formatRelativeDay(message.at, now)}
          </AppText>
        )}
        <MessageBubble
          message={message}
          isOwn={message.author_id === viewerId}
          onOpenPhoto={() => onOpenPhoto(message)}
          onRetry={() => chat.retryMessage(message.id)}
          onDiscard={() => chat.discardMessage(message.id)}
        />
      </Stack>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={newestFirst}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      onEndReached={chat.hasOlder ? () => chat.loadOlder() : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  item: { paddingVertical: 6 },
});
