import { getErrorMessage } from '../../../utils/errorMessages';
import { joinList, pluralize } from '../../../utils/text';

export const MAX_FILE_MEGABYTES = 20;

export const FIELD_LABELS = {
  name: 'Stop name',
  time: 'Time',
  departure_time: 'Departure time',
  lat: 'Latitude',
  lon: 'Longitude',
  sequence: 'Stop order',
  external_reference: 'Reference',
  passenger_name: 'Name',
  last_name: 'Last name',
  seat: 'Seat',
  board_stop: 'Boarding stop',
  alight_stop: 'Alighting stop',
  ticket_count: 'Tickets',
  passenger_phone: 'Phone',
  status: 'Status',
};

const ENCODING_LABELS = {
  utf_8: 'Unicode (UTF-8)',
  utf_16: 'Unicode (UTF-16)',
  utf_16_le: 'Unicode (UTF-16 LE)',
  utf_16_be: 'Unicode (UTF-16 BE)',
  utf_32: 'Unicode (UTF-32)',
  cp1252: 'Western European (Windows)',
  cp1250: 'Central European (Windows)',
  cp1251: 'Cyrillic (Windows)',
  cp1253: 'Greek (Windows)',
  cp1254: 'Turkish (Windows)',
  cp1255: 'Hebrew (Windows)',
  cp1256: 'Arabic (Windows)',
  cp1257: 'Baltic (Windows)',
  cp1258: 'Vietnamese (Windows)',
  cp874: 'Thai (Windows)',
  cp932: 'Japanese (Shift JIS)',
  cp949: 'Korean (Windows)',
  cp950: 'Traditional Chinese (Big5)',
  gb18030: 'Simplified Chinese (GB 18030)',
  cp850: 'Western European (DOS)',
  mac_roman: 'Western European (Mac)',
};

const FILE_MESSAGES = {
  payload_too_large: () => `The file is larger than ${MAX_FILE_MEGABYTES} MB.`,
  file_not_found: () => 'The file is no longer on this device. Choose it again.',
  import_unpacked_too_large: ({ limit_mb }) => `The file unpacks to more than ${limit_mb} MB.`,
  import_too_complex: () =>
    'The file holds too much to read. Copy just the rows you need into a new file.',
  import_too_many_rows: ({ limit }) => `The table has more than ${limit} rows.`,
  import_too_many_columns: ({ limit }) => `The table has more than ${limit} columns.`,
  import_too_many_stops: ({ count, limit }) =>
    `The file has ${count} stops, and a route can have ${limit}.`,
  import_not_a_table: () => 'This is not a table. Save it as CSV or Excel (.xlsx) and try again.',
  import_empty: () => 'The file has no rows.',
  import_damaged_file: () => 'The file is damaged or incomplete. Save or download it again.',
  import_password_protected: () => 'The file has a password. Save a copy without one.',
  import_unclosed_quote: ({ row }) => `Row ${row} opens a quotation mark (") and never closes it.`,
  import_wrong_encoding: () => 'The file cannot be read in this text encoding. Choose another.',
  import_incomplete_feed: ({ file_name, column }) =>
    column
      ? `The ${column} column of ${file_name} is missing or unreadable.`
      : `This zip is not a complete GTFS feed: it has no ${file_name}.`,
  import_unknown_source: () => 'That sheet or trip is not in the file. Choose the file again.',
  import_missing_columns: ({ columns }) =>
    `Choose the column for ${joinList(columns.map((column) => FIELD_LABELS[column]))} first.`,
  import_rows_refused: ({ rows }) =>
    `Nothing was imported: ${pluralize(rows.length, 'row')} refused. Correct the file, then choose it again.`,
  import_preview_outdated: () =>
    'The trip’s bookings changed in the meantime. Check the list again, then import.',
};

const quoteValue = (value) => `“${value}”`;

const ROW_MESSAGES = {
  extra_cells: () => 'More values than the header has columns. Look for a stray separator.',
  missing_name: () => 'No stop name',
  total_row: () => 'This looks like a total. Remove it in the editor if it is not a stop.',
  missing_time: () => 'No time',
  missing_first_time: () => 'No readable time, so the other stops’ minutes cannot be worked out',
  invalid_time: ({ value }) => `${quoteValue(value)} is not a time`,
  decreasing_time: ({ value }) => `${value} is earlier than the stop before`,
  invalid_coordinates: ({ value }) => `${quoteValue(value)} is not a latitude and longitude`,
  missing_value: ({ field }) => `${FIELD_LABELS[field]} is empty`,
  invalid_value: ({ field, value }) => `${FIELD_LABELS[field]} cannot be ${quoteValue(value)}`,
  damaged_value: ({ field, value }) =>
    `A spreadsheet turned ${FIELD_LABELS[field]} into ${quoteValue(value)}. Enter it again as text.`,
  unknown_status: ({ value }) => `Status ${quoteValue(value)} is neither confirmed nor cancelled`,
  unknown_stop: ({ value }) => `${quoteValue(value)} is not a stop on this trip`,
  ambiguous_stop: ({ value }) =>
    `The trip stops at ${quoteValue(value)} more than once. Give the stop’s number instead.`,
  duplicate_reference: ({ first_row }) => `Same reference as row ${first_row}`,
  reference_on_other_trip: () => 'This reference belongs to a booking on another trip',
  booking_cancelled: () => 'This booking was cancelled. Use a new reference to book again.',
};

export function getEncodingLabel(encoding) {
  return ENCODING_LABELS[encoding] ?? encoding;
}

export function getFileErrorMessage(error) {
  return FILE_MESSAGES[error.code]?.(error.details ?? {}) ?? getErrorMessage(error);
}

/** Words the fault of one row, given as {code, details}. */
export function getRowErrorMessage(error) {
  return ROW_MESSAGES[error.code]?.(error.details ?? {}) ?? getErrorMessage(error);
}
