import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { api } from '../../store/api';
import { describeTrip } from '../operations/recordSummaries';
import { TextEntryForm } from './TextEntryForm';

const INSTRUCTION_FIELD = {
  label: 'Instruction',
  placeholder: 'What should the captain do?',
  requiredMessage: 'Write the instruction first',
};

function getDisabledReason(trip, isOffline) {
  if (trip && !trip.captain_id) return 'Assign a captain to this trip first.';
  if (isOffline) return 'You are offline. Send it when you are back online.';
  return null;
}

export default function SendInstructionScreen({ route }) {
  const { tripId, captainId, captainName } = route.params;
  const { random } = useServices();
  const { isOffline } = useSyncStatus();
  const { data: trip } = api.useGetTripQuery(tripId ? { tripId } : skipToken);
  const [createInstruction] = api.useCreateInstructionMutation();
  const [instructionId] = useState(() => random.createUuid());
  const form = useForm({ mode: 'onChange', defaultValues: { text: '' } });
  const disabledReason = getDisabledReason(trip, isOffline);

  async function sendInstruction({ text }) {
    const target = tripId ? { trip_id: tripId } : { captain_id: captainId };
    const notice = await createInstruction({
      body: { id: instructionId, text, ...target },
    }).unwrap();
    return `Instruction sent to ${notice.recipient_name}`;
  }

  return (
    <TextEntryForm
      title="Send instruction"
      caption={trip && describeTrip(trip)}
      form={form}
      field={INSTRUCTION_FIELD}
      button={{
        label: 'Send instruction',
        icon: 'megaphone-outline',
        disabled: Boolean(disabledReason),
        disabledReason,
      }}
      onSubmit={sendInstruction}
    >
      <Card>
        <ListRow
          icon="person"
          title={captainName ?? trip?.captain_name ?? 'The captain of this trip'}
          caption="Gets a notification now, and an email if it is still unread after 5 minutes."
        />
      </Card>
    </TextEntryForm>
  );
}
