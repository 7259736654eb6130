import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { api } from '../../../store/api';
import { getErrorMessage } from '../../../utils/errorMessages';
import { ClosePaneButton } from '../editors/ClosePaneButton';
import { ConfirmedAction } from '../editors/ConfirmedAction';
import { EditorFooter } from '../editors/EditorFooter';
import { getChangedValues, KEEP_EDITS } from '../editors/formValues';
import { LoadingScreen } from '../editors/LoadingScreen';
import { SaveButton } from '../editors/SaveButton';
import { useEditor } from '../editors/useEditor';
import { useSaveRecord } from '../editors/useSaveRecord';
import { describeTrip } from '../recordSummaries';
import { CancelTripSheet } from './CancelTripSheet';
import { TripFields } from './TripFields';
import { getClosedReason, getFieldLocks, toTripValues } from './tripForm';
import { useOverlapCheck } from './useOverlapCheck';

export default function TripEditorScreen({ route }) {
  const { tripId, companyId } = route.params ?? {};
  const query = api.useGetTripQuery({ tripId }, { skip: !tripId });
  const trip = query.currentData;
  if (tripId && !trip) return <LoadingScreen title="Edit trip" query={query} />;
  return (
    <TripForm
      key={tripId}
      trip={trip}
      companyId={trip?.company_id ?? companyId}
      reloadTrip={query.refetch}
    />
  );
}

function TripForm({ trip, companyId, reloadTrip }) {
  const [createTrip] = api.useCreateTripMutation();
  const [updateTrip] = api.useUpdateTripMutation();
  const [deleteTrip] = api.useDeleteTripMutation();
  const sendWithOverlapCheck = useOverlapCheck();
  const form = useForm({ values: toTripValues(trip), resetOptions: KEEP_EDITS });
  const [openedVersion] = useState(trip?.version);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const { isDepartureLocked, isClosed } = getFieldLocks(trip);

  async function sendUpdate({ id, version }, changes) {
    try {
      return await updateTrip({ tripId: id, body: { version, ...changes } }).unwrap();
    } catch (error) {
      if (error.code === 'version_conflict' && trip) await reloadTrip();
      throw error;
    }
  }

  const { saveRecord } = useSaveRecord(trip, {
    create: (body) => createTrip({ body: { ...body, company_id: companyId } }).unwrap(),
    update: (savedTrip, values) =>
      sendUpdate(savedTrip, getChangedValues(values, toTripValues(savedTrip))),
  });

  const editor = useEditor(form, async (values) => {
    const savedTrip = await sendWithOverlapCheck((flags) => saveRecord({ ...values, ...flags }));
    if (!savedTrip) return null;
    if (trip) return { message: 'Trip saved' };
    return {
      message: 'Trip created',
      stackAction: StackActions.replace('TripDetail', { tripId: savedTrip.id }),
    };
  });

  async function cancelTrip(reason) {
    await sendUpdate(trip, { status: 'cancelled', cancel_reason: reason });
    setIsCancelSheetOpen(false);
    editor.close({ message: 'Trip cancelled' });
  }

  async function removeTrip() {
    await deleteTrip({ tripId: trip.id }).unwrap();
    editor.close({ message: 'Trip deleted', stackAction: StackActions.popToTop() });
  }

  const wasChangedElsewhere = trip?.version !== openedVersion && !isClosed && !editor.isSubmitting;

  return (
    <Screen
      title={trip ? 'Edit trip' : 'New trip'}
      caption={trip && describeTrip(trip)}
      actions={<ClosePaneButton />}
      layout="form"
      footer={
        <EditorFooter
          submission={editor}
          label={trip ? 'Save trip' : 'Create trip'}
          disabledReason={getClosedReason(trip)}
          warning={wasChangedElsewhere && getErrorMessage({ code: 'version_conflict' })}
        />
      }
    >
      {isDepartureLocked && !isClosed && (
        <Notice message="This trip has departed. You can still change its bus, captain and arrival." />
      )}
      <TripFields form={form} trip={trip} companyId={companyId} />
      {trip?.status === 'scheduled' && (
        <Stack gap="xs">
          <SaveButton
            label="Cancel trip"
            icon="close-circle-outline"
            variant="dangerText"
            offlineReason="Not available offline"
            onPress={() => setIsCancelSheetOpen(true)}
          />
          <ConfirmedAction
            label="Delete trip"
            icon="trash-outline"
            disabledReason={
              trip.booked_count > 0 ? 'A trip with bookings cannot be deleted.' : undefined
            }
            confirmation={{
              title: 'Delete this trip?',
              message:
                'It is removed for everyone, with its notes and chat. This cannot be undone.',
            }}
            onConfirm={removeTrip}
          />
        </Stack>
      )}
      {isCancelSheetOpen && (
        <CancelTripSheet
          trip={trip}
          onCancelTrip={cancelTrip}
          onDismiss={() => setIsCancelSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
