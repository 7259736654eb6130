import { useController, useForm } from 'react-hook-form';

import { FilterChips } from '../../components/FilterChips';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { useManifest } from '../../hooks/useManifest';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTripActions } from '../../hooks/useTripActions';
import { NOTE_CATEGORIES } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { TextEntryForm } from './TextEntryForm';

const CATEGORY_OPTIONS = Object.entries(NOTE_CATEGORIES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

const NOTE_FIELD = {
  label: 'Note',
  placeholder: 'What should operations know?',
  requiredMessage: 'Write the note first',
};

export default function AddNoteScreen({ route }) {
  const { tripId } = route.params;
  const { trip } = useManifest(tripId);
  const { addNote } = useTripActions(tripId);
  const { isOffline } = useSyncStatus();
  const form = useForm({ mode: 'onChange', defaultValues: { category: 'delay', text: '' } });
  const { field: category } = useController({ control: form.control, name: 'category' });

  async function saveNote(note) {
    await addNote(note);
    return isOffline ? 'Note saved. It will be sent when you are back online.' : 'Note added';
  }

  return (
    <TextEntryForm
      title="Add note"
      caption={trip && joinDetails(trip.route_name, formatTime(trip.depart_at))}
      form={form}
      field={NOTE_FIELD}
      button={{
        label: 'Post note',
        icon: 'create-outline',
        disabled: trip?.status === 'cancelled',
        disabledReason: 'This trip was cancelled.',
      }}
      onSubmit={saveNote}
    >
      <Stack gap="xs">
        <SectionLabel label="Category" />
        <FilterChips
          wrap
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category.value}
          onChange={category.onChange}
        />
      </Stack>
    </TextEntryForm>
  );
}
