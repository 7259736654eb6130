import AddNoteScreen from './AddNoteScreen';
import ChatScreen from './ChatScreen';
import SendInstructionScreen from './SendInstructionScreen';

export { default as ConversationsScreen } from './ConversationsScreen';
export { default as InboxScreen } from './InboxScreen';
export { PushBanner } from './PushBanner';
export { useUnreadCounts } from './useUnreadCounts';

export const messagesScreens = {
  AddNote: AddNoteScreen,
  Chat: ChatScreen,
  SendInstruction: SendInstructionScreen,
};
