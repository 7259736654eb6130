import { submitAction } from '../queue/submitAction';

export const sendText = (conversationId, text) =>
  submitAction({ type: 'message', conversationId, text });

export const sendPhoto = (conversationId, { uri }) =>
  submitAction({ type: 'message', conversationId, photoUri: uri });
