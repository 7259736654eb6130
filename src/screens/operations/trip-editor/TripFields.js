import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useNow } from '../../../hooks/useNow';
import { formatDuration } from '../../../utils/time';
import { FormDateTimeField } from '../editors/FormDateTimeField';
import { NO_BUSES, NO_ROUTES } from '../emptyStates';
import { summarizeBus, summarizeCaptain, summarizeRoute } from '../recordSummaries';
import { FormRecordPicker } from './FormRecordPicker';
import { addMinutes, getDurationMinutes, getFieldLocks } from './tripForm';

const NO_CAPTAINS = {
  icon: 'people-outline',
  title: 'No approved captains yet',
  message: 'Captains register with your company code. You can assign one to this trip later.',
};

const ARRIVAL_RULES = {
  required: 'Choose the arrival time',
  validate: (arriveAt, { depart_at: departAt }) =>
    !departAt || dayjs(arriveAt).isAfter(departAt) || 'Arrival must be after departure',
};

export function TripFields({ form, trip, companyId }) {
  const { control, setValue, resetField } = form;
  const navigation = useNavigation();
  const now = useNow();
  const [departAt, arriveAt] = useWatch({ control, name: ['depart_at', 'arrive_at'] });
  const [routeMinutes, setRouteMinutes] = useState(0);
  const { isRouteLocked, isDepartureLocked, isClosed } = getFieldLocks(trip);
  const tripMinutes = getDurationMinutes(departAt, arriveAt);

  // A field that locks while the form is open could no longer be corrected, so its edit is dropped.
  useEffect(() => {
    if (isRouteLocked) resetField('route_id');
    if (isDepartureLocked) resetField('depart_at');
  }, [isRouteLocked, isDepartureLocked, resetField]);

  function prefillArrival(departure, minuteCount) {
    if (!departure || minuteCount <= 0) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('arrive_at', addMinutes(departure, minuteCount), options);
  }

  function applyRouteDuration(route) {
    const minuteCount = route.stops.at(-1).offset_min;
    setRouteMinutes(minuteCount);
    prefillArrival(departAt, minuteCount);
  }

  return (
    <>
      <FormRecordPicker
        control={control}
        name="route_id"
        label="Route"
        rules={{ required: 'Choose a route' }}
        savedLabel={trip?.route_name}
        disabled={isRouteLocked}
        hint={isRouteLocked && !isDepartureLocked && 'A trip with bookings keeps its route.'}
        onPick={applyRouteDuration}
        picker={{
          endpointName: 'listRoutes',
          args: { companyId },
          toOption: summarizeRoute,
          emptyState: {
            ...NO_ROUTES,
            onAction: () => navigation.navigate('RouteEditor', { companyId }),
          },
        }}
      />
      <FormRecordPicker
        control={control}
        name="bus_id"
        label="Bus"
        rules={{ required: 'Choose a bus' }}
        savedLabel={trip?.bus.plate}
        disabled={isClosed}
        picker={{
          endpointName: 'listBuses',
          args: { companyId },
          toOption: summarizeBus,
          emptyState: {
            ...NO_BUSES,
            onAction: () => navigation.navigate('BusEditor', { companyId }),
          },
        }}
      />
      <FormRecordPicker
        control={control}
        name="captain_id"
        label="Captain"
        placeholder="No captain"
        savedLabel={trip?.captain_name}
        disabled={isClosed}
        picker={{
          endpointName: 'listAccounts',
          args: { companyId, role: 'captain', status: 'approved' },
          toOption: summarizeCaptain,
          noneLabel: 'No captain',
          emptyState: NO_CAPTAINS,
        }}
      />
      <FormDateTimeField
        control={control}
        name="depart_at"
        label="Departure"
        rules={{ required: 'Choose the departure time' }}
        defaultDate={dayjs(now).add(1, 'hour').startOf('hour').toDate()}
        disabled={isDepartureLocked}
        hint={!isDepartureLocked && dayjs(departAt).isBefore(now) && 'This time has passed.'}
        onPick={(time) => prefillArrival(time, tripMinutes > 0 ? tripMinutes : routeMinutes)}
      />
      <FormDateTimeField
        control={control}
        name="arrive_at"
        label="Arrival"
        rules={ARRIVAL_RULES}
        defaultDate={departAt && new Date(departAt)}
        disabled={isClosed}
        hint={
          tripMinutes > 0
            ? `${formatDuration(tripMinutes)} on the road`
            : 'Filled in from the route once you choose a departure.'
        }
      />
    </>
  );
}
