import { useSelector } from 'react-redux';

import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { selectPassengerName } from '../../../store/trips/tripSelectors';
import { describeAction } from '../../../utils/syncText';
import { joinDetails } from '../../../utils/text';
import { formatTimeOrDateTime } from '../../../utils/time';

const ICONS = {
  scan: 'qr-code',
  undo: 'arrow-undo',
  no_show: 'person-remove',
  status: 'navigate',
  note: 'create',
  message: 'chatbubble',
};

const SYNC_STATES = {
  pending: { label: 'Waiting', tone: 'accent' },
  synced: { label: 'Synced', tone: 'success' },
};

export function ActionRow({ action, now }) {
  const passengerName = useSelector((state) => selectPassengerName(state, action));
  const { label, tone } = SYNC_STATES[action.syncState];
  const { type, seat, at, tripSummary } = action;
  return (
    <ListRow
      icon={ICONS[type]}
      tone={tone}
      title={joinDetails(describeAction(action), seat && `seat ${seat}`)}
      caption={joinDetails(passengerName ?? tripSummary?.route_name, formatTimeOrDateTime(at, now))}
      trailing={<Pill label={label} tone={tone} />}
    />
  );
}
