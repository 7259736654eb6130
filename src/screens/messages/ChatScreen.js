import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { useMessages } from '../../hooks/useMessages';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { api } from '../../store/api';
import { spacing } from '../../styles/tokens';
import { Composer } from './Composer';
import { describeConversation } from './conversationText';
import { MessageList } from './MessageList';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoViewer } from './PhotoViewer';
import { useMarkConversationRead } from './useMarkConversationRead';

export default function ChatScreen({ route }) {
  const { conversationId } = route.params;
  const { account } = useSession();
  const now = useNow();
  const chat = useMessages(conversationId);
  const { currentData: conversation } = api.useGetConversationQuery({ conversationId });
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const [viewedMessage, setViewedMessage] = useState(null);
  useMarkConversationRead(conversationId, chat.messages);

  const heading = conversation
    ? describeConversation(conversation, account, now)
    : { title: 'Chat' };
  const hasAccess = chat.error?.code !== 'not_found';

  function renderMessages() {
    if (chat.messages.length > 0) {
      return (
        <MessageList chat={chat} viewerId={account.id} now={now} onOpenPhoto={setViewedMessage} />
      );
    }
    if (chat.isLoading) return <SkeletonList shape="row" count={4} style={styles.skeleton} />;
    if (chat.error?.code === 'network_error') {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="You are offline"
          message="You can still write. Messages are sent, and earlier ones load, when the signal returns."
        />
      );
    }
    if (chat.error) return <ErrorState error={chat.error} onRetry={chat.refetch} />;
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title="No messages yet"
        message="Write a message or send a photo."
      />
    );
  }

  return (
    <Screen
      title={heading.title}
      caption={heading.caption}
      layout="fixed"
      contentStyle={styles.content}
      footer={
        hasAccess && (
          <Composer onSendText={chat.sendText} onAddPhoto={() => setIsChoosingPhoto(true)} />
        )
      }
    >
      {renderMessages()}
      {isChoosingPhoto && (
        <PhotoSourceSheet onPick={chat.sendPhoto} onDismiss={() => setIsChoosingPhoto(false)} />
      )}
      {viewedMessage && (
        <PhotoViewer message={viewedMessage} onDismiss={() => setViewedMessage(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
  skeleton: { padding: spacing.lg },
});
