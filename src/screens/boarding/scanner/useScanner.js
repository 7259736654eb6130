import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useTripActions } from '../../../hooks/useTripActions';
import { describeScanError, describeScanOutcome, formatSpokenVerdict } from './scanVerdicts';

const CHECKING = { isChecking: true };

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
        // The previous passenger's green card must not stand for this ticket while it is checked.
        setScan(CHECKING);
        const verdict = await scanTicket(value).then(
          (outcome) => describeScanOutcome(outcome, context.current),
          (error) => describeScanError(error, context.current),
        );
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
