import { useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { formatDate } from '../../../utils/time';
import { renderPassengerListHtml } from './passengerListHtml';

/** Prints or shares the whole of `manifest`, whatever the list's filters. Needs no connection. */
export function PrintButton({ manifest }) {
  const { trip, bookings, savedAt } = manifest;
  const { documents } = useServices();
  const showSnackbar = useSnackbar();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fileName = `Passengers ${formatDate(trip.depart_at)} ${trip.bus.plate}`;

  async function exportList(exportHtml) {
    setIsSheetOpen(false);
    try {
      await exportHtml(renderPassengerListHtml({ trip, bookings, listTime: savedAt ?? now }));
    } catch {
      showSnackbar('The passenger list could not be exported. Try again.');
    }
  }

  return (
    <>
      <IconButton
        icon="print-outline"
        label="Print or share"
        disabled={trip.booked_count === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Print or share"
          caption="The whole list, by boarding stop"
          onDismiss={() => setIsSheetOpen(false)}
        >
          <Stack gap={0}>
            <ListRow
              icon="print-outline"
              title="Print"
              onPress={() => exportList((html) => documents.print(html))}
            />
            <ListRow
              icon="share-outline"
              title="Share as PDF"
              onPress={() => exportList((html) => documents.sharePdf({ html, fileName }))}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
