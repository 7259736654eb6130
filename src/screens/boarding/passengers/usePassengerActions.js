import { useMemo } from 'react';

import { useConfirm } from '../../../hooks/useConfirm';
import { useServices } from '../../../hooks/useServices';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useTripActions } from '../../../hooks/useTripActions';
import { getErrorMessage } from '../../../utils/errorMessages';
import { SCAN_RESULTS } from '../../../utils/labels';
import { getNoShowBlocker } from './passengerActionList';

/**
 * Returns the actions on one booking. Each reports its outcome in a snackbar and never rejects.
 * They keep their identity until the trip's status changes, so that memoised rows do not render.
 */
export function usePassengerActions({ id: tripId, status: tripStatus }) {
  const { boardBooking, undoBoarding, markNoShow } = useTripActions(tripId);
  const { feedback, links } = useServices();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    const reportOutcome = (runAction) => (booking) =>
      runAction(booking).catch(getErrorMessage).then(showSnackbar);

    const actions = {
      board: reportOutcome(async (booking) => {
        const { result } = await boardBooking(booking);
        if (result !== 'valid') {
          feedback.playRejected();
          return `Not boarded: ${SCAN_RESULTS[result].label.toLowerCase()}`;
        }
        feedback.playValid();
        return `${booking.passenger_name} boarded`;
      }),
      undoBoarding: reportOutcome(async (booking) => {
        await undoBoarding(booking);
        return `${booking.passenger_name} is unchecked again`;
      }),
      markNoShow: reportOutcome(async (booking) => {
        await markNoShow(booking);
        return `${booking.passenger_name} marked as no-show`;
      }),
      call: ({ passenger_phone: phone }) =>
        links
          .call(phone)
          .catch(() => showSnackbar(`This device cannot make calls. Dial ${phone}.`)),
    };

    async function confirmNoShow(booking) {
      const blocker = getNoShowBlocker(tripStatus, booking);
      if (blocker) {
        showSnackbar(blocker);
        return;
      }
      const isConfirmed = await confirm({
        title: 'Mark as no-show?',
        message: `If ${booking.passenger_name} turns up later, the ticket still scans as valid.`,
        confirmLabel: 'Mark as no-show',
      });
      if (isConfirmed) await actions.markNoShow(booking);
    }

    return { ...actions, confirmNoShow };
  }, [tripStatus, boardBooking, undoBoarding, markNoShow, feedback, links, confirm, showSnackbar]);
}
