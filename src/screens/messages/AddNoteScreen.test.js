import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildManifest, buildNote, buildTrip } from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import AddNoteScreen from './AddNoteScreen';

const trip = buildTrip();
const NOTES_ROUTE = 'POST /trips/:tripId/notes';

async function writeNote(text) {
  const app = await renderScreen(AddNoteScreen, {
    params: { tripId: trip.id },
    routes: {
      'GET /trips/:tripId/manifest': buildManifest(trip),
      [NOTES_ROUTE]: ({ body }) => buildNote(trip, { ...body, trip_revision: 2 }),
    },
  });
  await screen.findByText(new RegExp(trip.route_name));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), text));
  return app;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('a note is posted with its category and the screen closes', async () => {
  const { fakeApi, getCurrentRoute } = await writeNote(' Flat tyre ');

  await userEvent.press(screen.getByRole('radio', { name: 'Mechanical' }));
  await pressButton('Post note');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests(NOTES_ROUTE)[0].body).toMatchObject({
    category: 'mechanical',
    text: 'Flat tyre',
  });
});

test('the characters are counted', async () => {
  await writeNote('Flat tyre');
  expect(await screen.findByText('9 / 500')).toBeVisible();
});

test.each([
  ['only spaces', '   ', 'Write the note first'],
  ['501 characters', 'a'.repeat(501), 'Use at most 500 characters'],
])('a note of %s is refused', async (_, text, expectedError) => {
  const { fakeApi } = await writeNote(text);

  await pressButton('Post note');

  expect(await screen.findByText(expectedError)).toBeVisible();
  expect(fakeApi.getRequests(NOTES_ROUTE)).toEqual([]);
});

test('a screen reader announces why a note is refused', async () => {
  await writeNote(' ');

  await pressButton('Post note');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Write the note first');
});
