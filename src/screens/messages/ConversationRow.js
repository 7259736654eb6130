import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { joinSpokenParts } from '../../utils/text';
import { formatTimeAgo } from '../../utils/time';
import { describeConversation, describeLastMessage } from './conversationText';
import { InboxRow } from './InboxRow';

export function ConversationRow({ conversation, viewer, now, isSelected, onPress }) {
  const { icon, tone, title, caption } = describeConversation(conversation, viewer, now);
  const { last_message: lastMessage, unread_count: unreadCount } = conversation;
  const preview = describeLastMessage(lastMessage, viewer);

  return (
    <InboxRow
      label={joinSpokenParts(title, caption, preview, unreadCount && `${unreadCount} unread`)}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      isRaised={unreadCount > 0}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row gap="sm">
        <Stack fill>
          <AppText numberOfLines={1}>{title}</AppText>
        </Stack>
        {lastMessage && <AppText variant="caption">{formatTimeAgo(lastMessage.at, now)}</AppText>}
      </Row>
      <AppText variant="caption" numberOfLines={1}>
        {caption}
      </AppText>
      <Row gap="sm">
        <Stack fill>
          <AppText
            variant="bodySmall"
            color={unreadCount ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
          >
            {preview}
          </AppText>
        </Stack>
        <CountBadge count={unreadCount} />
      </Row>
    </InboxRow>
  );
}
