import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/support/jest/fakeApi';
import {
  buildImportLayout,
  chooseFile,
  getLastForm,
  PICKED_FILE,
} from '../../../../test/support/jest/importPreviews';
import { buildAccount } from '../../../../test/support/jest/records';
import { renderComponent } from '../../../../test/support/jest/render';
import { findButton, goOffline, pressButton } from '../../../../test/support/jest/steps';
import { StopImportSheet } from './StopImportSheet';

const ROUTE = 'POST /routes/import-preview';
const STOPS = [
  { name: 'Esplanade', lat: 22.56, lon: 88.35, offset_min: 0 },
  { name: 'Digha', lat: null, lon: null, offset_min: 270 },
];
const FEED = {
  format: 'gtfs',
  stops: [],
  source_count: 2,
  available_sources: [
    { id: 'am', name: 'Coast', departure_time: '06:00', destination: 'Digha', row_count: 2 },
    { id: 'pm', name: 'Coast', departure_time: '18:00', destination: 'Digha', row_count: 2 },
  ],
};

function buildPreview(fields) {
  const stops = STOPS.map((stop, index) => ({ ...stop, row: index + 2 }));
  return buildImportLayout({ time_format: 'clock', stops, errors: [], ...fields });
}

async function renderSheet(responder) {
  const onImport = jest.fn();
  const view = await renderComponent(
    <StopImportSheet onImport={onImport} onDismiss={jest.fn()} />,
    {
      account: buildAccount({ role: 'operator' }),
      routes: { [ROUTE]: responder },
    },
  );
  return { ...view, onImport };
}

async function pickOption(rowName, optionName) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

test('hands the previewed stops to the editor', async () => {
  const view = await renderSheet(buildPreview());

  await chooseFile(view);
  await pressButton('Use 2 stops');

  expect(view.onImport).toHaveBeenCalledWith(STOPS);
});

test('reports a faulty time on its row and still allows the import', async () => {
  const errors = [{ row: 3, code: 'decreasing_time', details: { value: '5:05' } }];
  await chooseFile(await renderSheet(buildPreview({ errors })));

  expect(await screen.findByText('Row 3 · 5:05 is earlier than the stop before')).toBeOnTheScreen();
  expect(await findButton('Use 2 stops')).toBeEnabled();
});

test('waits for a trip to be chosen from a feed', async () => {
  const view = await renderSheet(buildPreview(FEED));
  await chooseFile(view);
  expect(await screen.findByText('Choose a trip first.')).toBeOnTheScreen();

  await pickOption(/^Trip:/, /18:00/);

  await waitFor(() => expect(getLastForm(view, ROUTE)).toEqual({ source_id: 'pm' }));
});

test('searches a feed that is too large to list on the server', async () => {
  const view = await renderSheet(buildPreview({ ...FEED, source_count: 5000 }));
  await chooseFile(view);
  const field = await screen.findByPlaceholderText('Find a route or trip ID');

  fireEvent.changeText(field, 'night');
  fireEvent(field, 'submitEditing');

  await waitFor(() => expect(getLastForm(view, ROUTE)).toEqual({ source_search: 'night' }));
});

test('asks for the columns of an unknown header and sends every choice', async () => {
  const view = await renderSheet(
    buildPreview({ stops: [], columns: {}, missing_columns: ['name'] }),
  );
  await chooseFile(view);

  await pickOption(/^Stop name:/, /Halt/);
  await pickOption(/^Time:/, /Column B/);

  await waitFor(() =>
    expect(getLastForm(view, ROUTE)).toEqual({ name_column: '0', time_column: '1' }),
  );
});

test('points out a detected code page, and keeps the picker after a wrong choice', async () => {
  const view = await renderSheet(({ body }) =>
    body.has('encoding')
      ? createErrorResponse(422, 'import_wrong_encoding')
      : buildPreview({ encoding: 'cp1252' }),
  );
  await chooseFile(view);
  expect(await screen.findByText('Check the names')).toBeOnTheScreen();

  await pressButton(/Columns and format/);
  await pickOption(/^Text encoding:/, /UTF-8/);

  expect(await screen.findByText(/cannot be read in this text encoding/)).toBeOnTheScreen();
  expect(await findButton(/^Text encoding:/)).toBeEnabled();
  expect(screen.queryByText('Use 2 stops')).toBeNull();
});

test('retries the same file after a server error', async () => {
  const view = await renderSheet(createErrorResponse(500, 'internal_error'));
  await chooseFile(view);
  await findButton('Retry');
  view.fakeApi.setRoute(ROUTE, buildPreview());

  await pressButton('Retry');

  expect(await findButton('Use 2 stops')).toBeEnabled();
});

test('refuses an oversized file without uploading it', async () => {
  const view = await renderSheet(buildPreview());

  await chooseFile(view, { ...PICKED_FILE, size: 21 * 1024 * 1024 });

  expect(await screen.findByText('The file is larger than 20 MB.')).toBeOnTheScreen();
  expect(view.fakeApi.getRequests(ROUTE)).toEqual([]);
});

test('deletes its copy of the file when it closes', async () => {
  const view = await renderSheet(buildPreview());
  await chooseFile(view);
  await findButton('Use 2 stops');

  screen.unmount();

  expect(view.services.files.deleteFile).toHaveBeenCalledWith(PICKED_FILE.uri);
});

test('says why no file can be chosen offline', async () => {
  goOffline(await renderSheet(buildPreview()));

  expect(await screen.findByText(/Reconnect to import a file/)).toBeOnTheScreen();
  expect(await findButton('Choose file')).toBeDisabled();
});
