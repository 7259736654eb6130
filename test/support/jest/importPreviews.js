import { pressButton } from './steps';

export const PICKED_FILE = { uri: 'file:///cache/picked.csv', name: 'picked.csv', size: 200 };

/** The fields that both kinds of import preview have, for a clean CSV file. */
export function buildImportLayout(fields) {
  return {
    format: 'csv',
    encoding: 'utf_8',
    available_encodings: ['utf_8', 'cp1252', 'cp1250'],
    source_id: null,
    source_count: 0,
    available_sources: [],
    first_row: 2,
    leading_rows: [{ number: 2, cells: ['Esplanade', '6:00'] }],
    columns: { name: 0, time: 1 },
    available_columns: [
      { index: 0, header: 'Halt', samples: ['Esplanade'] },
      { index: 1, header: null, samples: ['6:00'] },
    ],
    missing_columns: [],
    ...fields,
  };
}

export async function chooseFile({ services }, file = PICKED_FILE) {
  services.files.pickDocument.mockResolvedValueOnce(file);
  await pressButton(/^Choose (another )?file/);
}

/** Returns the text fields of the latest multipart request to `route`. */
export function getLastForm({ fakeApi }, route) {
  const entries = [...fakeApi.getRequests(route).at(-1).body];
  return Object.fromEntries(entries.filter(([name]) => name !== 'file'));
}
