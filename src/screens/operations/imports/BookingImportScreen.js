import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { readableColumnStyle, Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { api } from '../../../store/api';
import { spacing } from '../../../styles/tokens';
import { pluralize } from '../../../utils/text';
import { FooterNotice } from '../editors/FooterNotice';
import { SaveButton } from '../editors/SaveButton';
import { describeTrip } from '../recordSummaries';
import { groupRowsByAction, isChange } from './bookingActions';
import { BookingImportRow } from './BookingImportRow';
import { ALL_ACTIONS, BookingImportSummary } from './BookingImportSummary';
import { ChooseFileButton } from './ChooseFileButton';
import { ExampleTable } from './ExampleTable';
import { ImportFilePanel } from './ImportFilePanel';
import { getFileErrorMessage } from './importMessages';
import { getIncompleteReason } from './readingOptions';
import { useApplyBookingImport } from './useApplyBookingImport';
import { useImportFile } from './useImportFile';

const FIELD_NAMES = [
  'external_reference',
  'seat',
  'passenger_name',
  'last_name',
  'board_stop',
  'alight_stop',
  'ticket_count',
  'passenger_phone',
  'status',
];
const EXAMPLE_COLUMNS = [
  ['Reference', 'MK-1041', 'MK-1042', 'MK-1043'],
  ['Name', 'Asha Rao', 'Tom Weiss', 'Li Na'],
  ['Seat', '4', '5', '12'],
  ['Status', 'confirmed', 'confirmed', 'cancelled'],
];

function Introduction() {
  return (
    <>
      <ListRow
        icon="grid-outline"
        title="CSV or Excel"
        caption="One booking a row, with a reference, name and seat. Stops, tickets and phone are optional."
      />
      <ListRow
        icon="repeat-outline"
        title="Safe to import again"
        caption="Rows match on their reference. Only the status “cancelled” cancels a booking."
      />
      <ListRow
        icon="eye-outline"
        title="You check it first"
        caption="Nothing changes until you have seen every row and tapped Import."
      />
      <ExampleTable columns={EXAMPLE_COLUMNS} />
    </>
  );
}

function MainAction({ importFile, rows, isApplying, onApply }) {
  const { preview, isReady, isLoading } = importFile;
  if (isLoading) return <SaveButton label="Import" disabledReason="Reading the file…" />;
  if (isReady && rows.length === 0) {
    return <SaveButton label="Import" disabledReason={getIncompleteReason(preview)} />;
  }
  const changeCount = rows.filter(isChange).length;
  if (changeCount === 0 || rows.some((row) => row.error)) {
    return <ChooseFileButton importFile={importFile} />;
  }
  const label = `Import ${pluralize(changeCount, 'booking')}`;
  return <SaveButton label={label} isLoading={isApplying} onPress={onApply} />;
}

export default function BookingImportScreen({ route }) {
  const { tripId } = route.params;
  const { data: trip } = api.useGetTripQuery({ tripId });
  const [previewBookingImport] = api.usePreviewBookingImportMutation();
  const importFile = useImportFile((body) => previewBookingImport({ tripId, body }).unwrap());
  const { applyImport, isApplying, applyError } = useApplyBookingImport(tripId, importFile);
  const [filter, setFilter] = useState(ALL_ACTIONS);

  const rows = importFile.isReady ? importFile.preview.rows : [];
  const groups = groupRowsByAction(rows);
  const filteredGroup = groups.find((group) => group.action === filter);

  const header = (
    <Stack style={styles.header}>
      {!importFile.file && <Introduction />}
      <ImportFilePanel
        key={importFile.file?.uri}
        importFile={importFile}
        fieldNames={FIELD_NAMES}
      />
      {rows.length > 0 && (
        <BookingImportSummary
          groups={groups}
          filter={filteredGroup ? filter : ALL_ACTIONS}
          onFilterChange={setFilter}
        />
      )}
    </Stack>
  );
  const footer = (
    <>
      {applyError && <FooterNotice tone="danger" message={getFileErrorMessage(applyError)} />}
      <MainAction
        importFile={importFile}
        rows={rows}
        isApplying={isApplying}
        onApply={applyImport}
      />
    </>
  );

  return (
    <Screen
      title="Import bookings"
      caption={trip && describeTrip(trip)}
      layout="fixed"
      contentStyle={readableColumnStyle}
      footer={footer}
    >
      <PagedList
        list={{ items: filteredGroup?.rows ?? groups.flatMap((group) => group.rows) }}
        keyExtractor={(row) => String(row.row)}
        renderItem={({ item }) => <BookingImportRow row={item} />}
        ListHeaderComponent={header}
        gap={spacing.sm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
