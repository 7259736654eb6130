import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useTripActions } from '../../../hooks/useTripActions';
import { describeScanError, describeScanOutcome, formatSpokenVerdict } from './scanVerdicts';

const CHECKING = { isChecking: true };
// The previous passenger's green card must not stand for this ticket during a slow check. A faster
// one goes from card to card, with no flicker between them.
const CHECKING_DELAY_MS = 100;

/**
 * Checks tickets for `trip` and signals each verdict. `scan` is null, then
 * {isChecking} or {verdict}. `checkTicket(value)` keeps its identity and resolves to the verdict.
 */
export function useScanner(trip) {
  const { scanTicket } = useTripActions(trip.id);
  const { feedback } = useServices();
  const now = useNow();
  const [scan, setScan] = useState(null);
  const context = useRef(null);
  const lastCheck = useRef(Promise.resolve());

  useEffect(() => {
    context.current = { trip, now };
  }, [trip, now]);

  const checkTicket = useCallback(
    (value) => {
      async function runCheck() {
        const checkingTimer = setTimeout(() => setScan(CHECKING), CHECKING_DELAY_MS);
        const verdict = await scanTicket(value).then(
          (outcome) => describeScanOutcome(outcome, context.current),
          (error) => describeScanError(error, context.current),
        );
        clearTimeout(checkingTimer);
        setScan({ verdict });
        if (verdict.isValid) feedback.playValid();
        else feedback.playRejected();
        AccessibilityInfo.announceForAccessibility(formatSpokenVerdict(verdict));
        return verdict;
      }

      // One check at a time, so that verdicts appear in the order of the tickets.
      lastCheck.current = lastCheck.current.then(runCheck, runCheck);
      return lastCheck.current;
    },
    [scanTicket, feedback],
  );

  return { scan, checkTicket };
}
