import { getErrorMessage } from './errorMessages';
import { NOTE_CATEGORIES, SCAN_RESULTS, TRIP_STATUSES } from './labels';
import { joinList, pluralize } from './text';

const ACTION_TITLES = {
  scan: ({ deviceResult }) =>
    deviceResult === 'valid' ? 'Boarded' : `Scan: ${SCAN_RESULTS[deviceResult].label}`,
  undo: () => 'Boarding undone',
  no_show: () => 'No-show',
  status: ({ status }) => `Status: ${TRIP_STATUSES[status].label}`,
  note: ({ category }) => `Note: ${NOTE_CATEGORIES[category].label}`,
  message: () => 'Chat message',
};

export function describeAction(action) {
  return ACTION_TITLES[action.type](action);
}

const REFUSED_ACTIONS = {
  scan: { noun: 'scan', advice: 'Tell operations who is on board.' },
  undo: { noun: 'undo', advice: 'Ask operations to correct the passenger list.' },
  no_show: { noun: 'no-show', advice: 'Check the passenger list.' },
  note: { noun: 'note', advice: 'Tell operations in the chat if it still matters.' },
  message: { noun: 'message', advice: 'Open the chat to send it again or delete it.' },
};

const toSentence = (text) => (text.endsWith('.') ? text : `${text}.`);

function describeStatusConflict(actions) {
  const [{ error }] = actions;
  const labels = actions
    .filter(({ type }) => type === 'status')
    .map(({ status }) => `“${TRIP_STATUSES[status].label}”`);
  const loss = `${joinList(labels)} ${labels.length === 1 ? 'was' : 'were'} not saved.`;
  return error.code === 'version_conflict'
    ? { title: getErrorMessage(error), body: `${loss} Check the trip before you go on.` }
    : { title: 'Trip status not saved', body: `${toSentence(getErrorMessage(error))} ${loss}` };
}

/** Returns the `{title, body}` that say what happened to refused `actions`, and what to do. */
export function describeRefusal(actions) {
  const [action] = actions;
  if (action.type === 'status') return describeStatusConflict(actions);
  const { noun, advice } = REFUSED_ACTIONS[action.type];
  return {
    title: `${pluralize(actions.length, noun)} not saved`,
    body: `${toSentence(getErrorMessage(action.error))} ${advice}`,
  };
}
