import { joinDetails, joinList, pluralize } from '../../../utils/text';
import { FIELD_LABELS, getEncodingLabel } from './importMessages';

const NO_COLUMN = -1;
const LETTER_COUNT = 26;

const TIME_FORMAT_OPTIONS = [
  { value: 'clock', label: 'Clock times', caption: '6:05, 6.05, 0605, 25:10' },
  { value: 'minutes', label: 'Minutes from departure', caption: '0, 15, 90' },
];

/** Returns the letters that a spreadsheet gives column `index`: A, B, … Z, AA. */
function formatColumnLetters(index) {
  const prefix =
    index < LETTER_COUNT ? '' : formatColumnLetters(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}

function getColumnLabel({ index, header }) {
  return header ?? `Column ${formatColumnLetters(index)}`;
}

/** Names the columns that the import ignores, so that an unrecognised header does not go unseen. */
export function describeUnusedColumns({ columns, available_columns }) {
  const usedIndexes = Object.values(columns);
  const labels = available_columns
    .filter(({ index }) => !usedIndexes.includes(index))
    .map(getColumnLabel);
  return labels.length > 0 ? `Not used: ${joinList(labels, 3)}` : null;
}

function getColumnSettings(preview, fieldNames) {
  const columnOptions = preview.available_columns.map((column) => ({
    value: column.index,
    label: getColumnLabel(column),
    caption: joinDetails(...column.samples),
  }));
  return fieldNames.map((fieldName) => {
    const isMissing = preview.missing_columns.includes(fieldName);
    return {
      name: `${fieldName}_column`,
      label: FIELD_LABELS[fieldName],
      value: preview.columns[fieldName],
      placeholder: isMissing ? 'Choose' : 'Not used',
      isMissing,
      options: [...columnOptions, { value: NO_COLUMN, label: 'Not used' }],
    };
  });
}

function getFirstRowSetting(preview) {
  return {
    name: 'first_row',
    label: 'Start of the list',
    value: preview.first_row,
    options: preview.leading_rows.map(({ number, cells }) => ({
      value: number,
      label: `From row ${number}`,
      caption: joinDetails(...cells),
    })),
  };
}

function getEncodingSetting(preview) {
  return {
    name: 'encoding',
    label: 'Text encoding',
    value: preview.encoding,
    options: preview.available_encodings.map((value) => ({
      value,
      label: getEncodingLabel(value),
    })),
  };
}

/**
 * Returns what the user can change about how `preview` was read. Each setting is
 * {name, label, value, options}, where `name` is the form field that takes the chosen option.
 */
export function getReadingSettings(preview, fieldNames) {
  const isTable = preview.format !== 'gtfs' && preview.leading_rows.length > 0;
  const timeFormat = {
    name: 'time_format',
    label: 'Times are',
    value: preview.time_format,
    options: TIME_FORMAT_OPTIONS,
  };
  return {
    columnSettings: isTable ? getColumnSettings(preview, fieldNames) : [],
    fileSettings: [
      isTable && preview.time_format && timeFormat,
      isTable && getFirstRowSetting(preview),
      preview.encoding && getEncodingSetting(preview),
    ].filter(Boolean),
  };
}

export function getSelectedLabel({ options, value }) {
  return options.find((option) => option.value === value)?.label;
}

export function getSourceOptions(preview) {
  return preview.available_sources.map((source) => ({
    value: source.id,
    label: joinDetails(source.departure_time, source.name),
    caption:
      preview.format === 'gtfs'
        ? joinDetails(
            source.destination && `To ${source.destination}`,
            pluralize(source.row_count, 'stop'),
            source.id,
          )
        : pluralize(source.row_count, 'row'),
  }));
}

/** Says what the user still has to do, for a `preview` that has no rows to show. */
export function getIncompleteReason(preview) {
  if (preview.source_count > 1 && preview.source_id === null) {
    return `Choose a ${preview.format === 'gtfs' ? 'trip' : 'sheet'} first.`;
  }
  if (preview.missing_columns.length > 0) return 'Choose the columns marked Needed.';
  return 'The file has no rows to import.';
}
