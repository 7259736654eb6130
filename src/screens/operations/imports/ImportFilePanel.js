import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SkeletonList } from '../../../components/SkeletonList';
import { Stack } from '../../../components/Stack';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { getFileErrorMessage } from './importMessages';
import { ReadingSettings } from './ReadingSettings';
import { SourcePicker } from './SourcePicker';

const FORMAT_LABELS = { csv: 'CSV file', xlsx: 'Excel workbook', gtfs: 'GTFS feed' };
const FILE_FAULT_STATUSES = [413, 422];

function isRetryable(error) {
  return error.status !== undefined && !FILE_FAULT_STATUSES.includes(error.status);
}

function FileRow({ name, caption, onChange }) {
  const hasLargeText = useHasLargeText();
  const changeButton = (
    <Button variant="text" label="Change" aria-label="Change file" onPress={onChange} />
  );
  return (
    <Stack gap={0}>
      <ListRow
        icon="document-text-outline"
        title={name}
        caption={caption}
        trailing={hasLargeText ? null : changeButton}
      />
      {hasLargeText && <Row>{changeButton}</Row>}
    </Stack>
  );
}

/** The part that both importers share: the file, the choices on how to read it, and its error. */
export function ImportFilePanel({ importFile, fieldNames }) {
  const { file, preview, error, isLoading, chooseFile, changeChoices, reload } = importFile;
  return (
    <>
      {file && (
        <FileRow
          name={file.name}
          caption={isLoading ? 'Reading…' : FORMAT_LABELS[preview?.format]}
          onChange={chooseFile}
        />
      )}
      {preview && (
        <>
          <SourcePicker importFile={importFile} />
          <ReadingSettings preview={preview} fieldNames={fieldNames} onChange={changeChoices} />
        </>
      )}
      {error && (
        <Notice
          tone="danger"
          title="Could not read the file"
          message={getFileErrorMessage(error)}
          actionLabel={isRetryable(error) ? 'Retry' : undefined}
          onAction={reload}
        />
      )}
      {isLoading && <SkeletonList shape="row" count={4} />}
    </>
  );
}
