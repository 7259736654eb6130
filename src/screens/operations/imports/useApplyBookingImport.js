import { useRef, useState } from 'react';

import { useConfirm } from '../../../hooks/useConfirm';
import { useLeaveScreen } from '../../../hooks/useLeaveScreen';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { api } from '../../../store/api';
import { pluralize } from '../../../utils/text';
import { formatImportResult } from './bookingActions';

/** Applies the previewed file to the trip, and leaves the screen when it succeeds. */
export function useApplyBookingImport(tripId, importFile) {
  const leaveScreen = useLeaveScreen();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [importBookings, { isLoading }] = api.useImportBookingsMutation();
  const [failure, setFailure] = useState(null);
  const isInFlight = useRef(false);
  const { file, preview, createFormData, reload } = importFile;

  async function confirmCancellations() {
    const count = preview.rows.filter((row) => row.action === 'cancel').length;
    if (count === 0) return true;
    return confirm({
      title: `Cancel ${pluralize(count, 'booking')}?`,
      message: 'The file’s other changes are imported too. A cancelled booking cannot be restored.',
      confirmLabel: 'Import',
      cancelLabel: 'Go back',
      isDestructive: true,
    });
  }

  async function applyImport() {
    if (isInFlight.current) return;
    isInFlight.current = true;
    try {
      if (!(await confirmCancellations())) return;
      setFailure(null);
      const body = await createFormData({ digest: preview.digest });
      const { rows } = await importBookings({ tripId, body }).unwrap();
      showSnackbar(formatImportResult(rows));
      leaveScreen();
    } catch (error) {
      setFailure({ file, error });
      if (error.code === 'import_preview_outdated') reload();
    } finally {
      isInFlight.current = false;
    }
  }

  return {
    applyImport,
    isApplying: isLoading,
    applyError: failure?.file === file ? failure.error : null,
  };
}
