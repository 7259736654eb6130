import { ROLES } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { formatTimeOrDateTime } from '../../utils/time';

function describeTripConversation({ trip, company_name }, viewer, now) {
  const departure = formatTimeOrDateTime(trip.depart_at, now);
  return {
    icon: 'bus',
    tone: 'accent',
    title: viewer.role === 'captain' ? 'Operations' : (trip.captain_name ?? 'No captain yet'),
    caption: joinDetails(trip.route_name, departure, viewer.role === 'agent' && company_name),
  };
}

function describeSupportConversation({ account, company_name }, viewer) {
  if (account.id === viewer.id) {
    return {
      icon: 'headset',
      tone: 'info',
      title: 'Waybill support',
      caption: 'Help with the app or your account',
    };
  }
  return {
    icon: 'person',
    tone: 'info',
    title: account.name,
    caption: joinDetails(ROLES[account.role].label, company_name),
  };
}

/** Returns {icon, tone, title, caption}. The title names the other side, as `viewer` sees it. */
export function describeConversation(conversation, viewer, now) {
  return conversation.kind === 'trip'
    ? describeTripConversation(conversation, viewer, now)
    : describeSupportConversation(conversation, viewer);
}

/** Returns the one-line preview of a conversation's last message. */
export function describeLastMessage(message, viewer) {
  if (!message) return 'No messages yet';
  const author = message.author_id === viewer.id ? 'You' : message.author_name;
  return `${author}: ${message.text ?? 'Photo'}`;
}
