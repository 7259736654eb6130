import { useState } from 'react';

import { Button } from '../../components/Button';
import { useConfirm } from '../../hooks/useConfirm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSession } from '../../hooks/useSession';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTripActions } from '../../hooks/useTripActions';
import { getErrorMessage } from '../../utils/errorMessages';
import { TRIP_STATUSES } from '../../utils/labels';
import { getNextStatus } from '../../utils/statusRules';
import { getStatusBlocker, getStatusConfirmation } from './statusPrompts';

// A status cannot be taken back, so the second tap of a double tap must not apply the next one.
const STATUS_COOLDOWN_MS = 1000;

export function StatusButton({ trip, bookings, now }) {
  const { isStaff } = useSession();
  const { changeStatus } = useTripActions(trip.id);
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isSaving, setIsSaving] = useState(false);
  const isCoolingDown = useDebouncedValue(trip.status, STATUS_COOLDOWN_MS) !== trip.status;
  const nextStatus = getNextStatus(trip.status) ?? 'departed';
  const blocker = getStatusBlocker({ trip, isStaff, now });

  async function advanceStatus() {
    const confirmation = getStatusConfirmation({ trip, bookings, now });
    if (confirmation && !(await confirm(confirmation))) return;
    setIsSaving(true);
    try {
      await changeStatus(nextStatus);
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Button
      icon={TRIP_STATUSES[nextStatus].icon}
      label={TRIP_STATUSES[nextStatus].label}
      accessibilityHint="Changes the status of the trip"
      onPress={advanceStatus}
      isLoading={isSaving}
      disabled={Boolean(blocker) || isCoolingDown}
      disabledReason={blocker}
    />
  );
}
