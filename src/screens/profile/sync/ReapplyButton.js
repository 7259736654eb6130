import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useManifest } from '../../../hooks/useManifest';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { getReapplicableActions, reapplyConflict } from '../../../store/queue/conflictActions';
import { getErrorMessage } from '../../../utils/errorMessages';
import { TRIP_STATUSES } from '../../../utils/labels';
import { pluralize } from '../../../utils/text';

const NOTHING_ALLOWED_MESSAGE = 'These changes no longer apply.';

function describeObstacle(trip) {
  if (trip.status === 'cancelled') return `The trip was cancelled: ${trip.cancel_reason}`;
  return `The trip is now “${TRIP_STATUSES[trip.status].label}”. ${NOTHING_ALLOWED_MESSAGE}`;
}

/** Offers the refused status changes that the trip still allows, or says why there are none. */
export function ReapplyButton({ conflict }) {
  const { trip } = useManifest(conflict.actions[0].tripId);
  const allowedCount = useSelector((state) => getReapplicableActions(state, conflict).length);
  const { isOffline } = useSyncStatus();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [isApplying, setIsApplying] = useState(false);

  async function reapplyChanges() {
    setIsApplying(true);
    try {
      const queuedCount = await dispatch(reapplyConflict(conflict.id));
      showSnackbar(
        queuedCount > 0 ? 'Sent again with the original times' : NOTHING_ALLOWED_MESSAGE,
      );
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
    setIsApplying(false);
  }

  if (!trip) return null;
  if (allowedCount === 0) return <Notice tone="accent" message={describeObstacle(trip)} />;
  return (
    <Button
      variant="outline"
      label={`Apply ${pluralize(allowedCount, 'change')} again`}
      disabled={isOffline}
      disabledReason="Available when you are back online"
      isLoading={isApplying}
      onPress={reapplyChanges}
    />
  );
}
