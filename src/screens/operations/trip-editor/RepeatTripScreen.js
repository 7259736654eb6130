import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { FilterChips } from '../../../components/FilterChips';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { api } from '../../../store/api';
import { joinDetails, pluralize } from '../../../utils/text';
import { formatTime } from '../../../utils/time';
import { EditorFooter } from '../editors/EditorFooter';
import { FormDateTimeField } from '../editors/FormDateTimeField';
import { LoadingScreen } from '../editors/LoadingScreen';
import { useEditor } from '../editors/useEditor';
import { describeTrip } from '../recordSummaries';
import { RepeatPreview } from './RepeatPreview';
import { useOverlapCheck } from './useOverlapCheck';
import { useRepeatPreview } from './useRepeatPreview';

const MAX_DAYS_AHEAD = 90;
const DEFAULT_WEEK_COUNT = 4;
// ISO weekday numbers, where Monday is 1.
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  value: index + 1,
  label,
}));

export default function RepeatTripScreen({ route }) {
  const query = api.useGetTripQuery({ tripId: route.params.tripId });
  const trip = query.currentData;
  if (!trip) return <LoadingScreen title="Repeat trip" query={query} />;
  return <RepeatForm key={trip.id} trip={trip} />;
}

function getUntilDates(trip, now) {
  const maximum = dayjs(now).add(MAX_DAYS_AHEAD, 'day');
  const clampDate = (date) => (date.isAfter(maximum) ? maximum : date).toDate();
  const start = dayjs(Math.max(now, Date.parse(trip.depart_at)));
  return {
    minimumDate: clampDate(start),
    maximumDate: maximum.toDate(),
    initialDate: clampDate(start.add(DEFAULT_WEEK_COUNT, 'week')),
  };
}

function getDisabledReason(request, preview) {
  if (!request) return 'Choose at least one day.';
  return preview.error?.status === 422 ? 'There are no trips to create.' : undefined;
}

function RepeatForm({ trip }) {
  const { locale, random } = useServices();
  const now = useNow();
  const [{ initialDate, ...dateRange }] = useState(() => getUntilDates(trip, now));
  const [createTripBatch] = api.useCreateTripBatchMutation();
  const sendWithOverlapCheck = useOverlapCheck();
  const form = useForm({
    defaultValues: {
      weekdays: [dayjs(trip.depart_at).day() || 7],
      until: initialDate.toISOString(),
    },
  });
  const { control } = form;
  const weekdays = useController({ control, name: 'weekdays' });
  const selectedWeekdays = weekdays.field.value;
  const until = useWatch({ control, name: 'until' });

  const { route_id, bus_id, captain_id, depart_at, arrive_at } = trip;
  // The id changes with the input, so only a resend of the same series counts as a replay.
  const request = useMemo(() => {
    if (selectedWeekdays.length === 0) return null;
    return {
      id: random.createUuid(),
      route_id,
      bus_id,
      captain_id,
      depart_at,
      arrive_at,
      weekdays: selectedWeekdays,
      until: dayjs(until).format('YYYY-MM-DD'),
      time_zone: locale.getTimeZone(),
    };
  }, [route_id, bus_id, captain_id, depart_at, arrive_at, selectedWeekdays, until, locale, random]);
  const preview = useRepeatPreview(request);

  const editor = useEditor(form, async () => {
    const batch = await sendWithOverlapCheck((flags) =>
      createTripBatch({ body: { ...request, ...flags } }).unwrap(),
    );
    return batch && { message: `${pluralize(batch.created_count, 'trip')} created` };
  });
  const tripCount = preview.items.length;

  return (
    <Screen
      title="Repeat trip"
      caption={describeTrip(trip)}
      layout="form"
      footer={
        <EditorFooter
          submission={editor}
          label={tripCount > 0 ? `Create ${pluralize(tripCount, 'trip')}` : 'Create trips'}
          disabledReason={getDisabledReason(request, preview)}
        />
      }
    >
      <Card>
        <ListRow
          icon="repeat"
          title={`Departs at ${formatTime(trip.depart_at)}`}
          caption={joinDetails(trip.bus.plate, trip.captain_name ?? 'No captain')}
        />
      </Card>
      <Stack gap="xs">
        <SectionLabel label="Runs on" />
        <FilterChips
          wrap
          label="Runs on"
          options={WEEKDAYS}
          value={selectedWeekdays}
          onChange={weekdays.field.onChange}
        />
        <FieldError message={weekdays.fieldState.error?.message} />
      </Stack>
      <FormDateTimeField
        control={control}
        name="until"
        label="Until"
        mode="date"
        hint={`Up to ${MAX_DAYS_AHEAD} days ahead. Bookings are not copied.`}
        {...dateRange}
      />
      <RepeatPreview preview={preview} />
    </Screen>
  );
}
