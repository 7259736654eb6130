import { useForm } from 'react-hook-form';

import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { requireText } from '../../../utils/formRules';
import { pluralize } from '../../../utils/text';
import { EditorFooter } from '../editors/EditorFooter';
import { useGuardedDismiss } from '../editors/useGuardedDismiss';

const MAX_REASON_LENGTH = 500;

function describeConsequences(trip) {
  return [
    'This cannot be undone.',
    trip.captain_name && `${trip.captain_name} is notified.`,
    trip.booked_count > 0 && `${pluralize(trip.booked_count, 'ticket')} can no longer be scanned.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function CancelTripSheet({ trip, onCancelTrip, onDismiss }) {
  const form = useForm({ defaultValues: { cancel_reason: '' } });
  const submission = useFormSubmit(form, (values) => onCancelTrip(values.cancel_reason));
  const dismiss = useGuardedDismiss(form.formState.isDirty, onDismiss);

  return (
    <Sheet
      title="Cancel this trip?"
      caption={describeConsequences(trip)}
      onDismiss={dismiss}
      footer={<EditorFooter submission={submission} label="Cancel trip" variant="danger" />}
    >
      <FormTextField
        control={form.control}
        name="cancel_reason"
        label="Reason"
        placeholder="Shown on the trip and sent to the captain"
        rules={requireText('Enter the reason', MAX_REASON_LENGTH)}
        multiline
        showsCount
      />
    </Sheet>
  );
}
