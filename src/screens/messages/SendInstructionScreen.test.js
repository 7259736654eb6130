import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/support/jest/fakeApi';
import { buildAccount, buildTrip } from '../../../test/support/jest/records';
import { renderScreen } from '../../../test/support/jest/render';
import SendInstructionScreen from './SendInstructionScreen';

const account = buildAccount({ role: 'operator' });
const captain = buildAccount();
const SEND_ROUTE = 'POST /instructions';

async function sendInstruction(responder) {
  const app = await renderScreen(SendInstructionScreen, {
    account,
    params: { captainId: captain.id, captainName: captain.name },
    routes: { [SEND_ROUTE]: responder },
  });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Instruction'), 'Use bay 6'));
  await userEvent.press(screen.getByRole('button', { name: 'Send instruction' }));
  return app;
}

test('an instruction goes to the chosen captain', async () => {
  const { fakeApi, getCurrentRoute } = await sendInstruction({ recipient_name: captain.name });

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(fakeApi.getRequests(SEND_ROUTE)[0].body).toMatchObject({
    captain_id: captain.id,
    text: 'Use bay 6',
  });
});

test('a refusal is explained and the text is kept', async () => {
  await sendInstruction(() => createErrorResponse(422, 'captain_not_active'));

  expect(await screen.findByText(/cannot get instructions/)).toBeVisible();
  expect(screen.getByLabelText('Instruction')).toHaveDisplayValue('Use bay 6');
});

test('a trip with no captain cannot get an instruction', async () => {
  const trip = buildTrip({ captain_id: null, captain_name: null });
  await renderScreen(SendInstructionScreen, {
    account,
    params: { tripId: trip.id },
    routes: { 'GET /trips/:tripId': trip },
  });

  expect(await screen.findByText('Assign a captain to this trip first.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send instruction' })).toBeDisabled();
});
