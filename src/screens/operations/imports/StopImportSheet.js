import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { api } from '../../../store/api';
import { pluralize } from '../../../utils/text';
import { ChooseFileButton } from './ChooseFileButton';
import { ExampleTable } from './ExampleTable';
import { ImportFilePanel } from './ImportFilePanel';
import { getIncompleteReason } from './readingOptions';
import { StopPreview } from './StopPreview';
import { useImportFile } from './useImportFile';

const FIELD_NAMES = ['name', 'time', 'lat', 'lon', 'departure_time', 'sequence'];
const EXAMPLE_COLUMNS = [
  ['Stop', 'Esplanade', 'Kolaghat', 'Digha'],
  ['Time', '06:00', '07:25', '10:30'],
  ['Lat', '22.564', '22.433', '21.627'],
  ['Lon', '88.351', '87.863', '87.508'],
];

function Introduction() {
  return (
    <>
      <ListRow
        icon="grid-outline"
        title="CSV or Excel"
        caption="One stop a row, with clock times or minutes. Coordinates are optional."
      />
      <ListRow
        icon="git-network-outline"
        title="GTFS feed"
        caption="The whole zip. You pick the trip to take the stops from."
      />
      <ExampleTable columns={EXAMPLE_COLUMNS} />
    </>
  );
}

/** Previews a file of stops and calls `onImport([{name, lat, lon, offset_min}])`. Saves nothing. */
export function StopImportSheet({ onImport, onDismiss }) {
  const [previewStopImport] = api.usePreviewStopImportMutation();
  const importFile = useImportFile((body) => previewStopImport({ body }).unwrap());
  const { file, preview, isReady, isLoading } = importFile;
  const stops = isReady ? preview.stops : [];

  function importStops() {
    onImport(stops.map(({ name, lat, lon, offset_min }) => ({ name, lat, lon, offset_min })));
    onDismiss();
  }

  const footer =
    isReady || isLoading ? (
      <Button
        label={stops.length > 0 ? `Use ${pluralize(stops.length, 'stop')}` : 'Use stops'}
        disabled={stops.length === 0}
        disabledReason={isReady && getIncompleteReason(preview)}
        onPress={importStops}
      />
    ) : (
      <ChooseFileButton importFile={importFile} />
    );

  return (
    <Sheet
      title="Import stops"
      caption="They replace the stops in the editor."
      onDismiss={onDismiss}
      footer={footer}
    >
      {!file && <Introduction />}
      <ImportFilePanel key={file?.uri} importFile={importFile} fieldNames={FIELD_NAMES} />
      {isReady && <StopPreview preview={preview} />}
    </Sheet>
  );
}
