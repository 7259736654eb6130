import { createErrorResponse, failConnection } from '../../../test/support/jest/fakeApi';
import {
  buildAccount,
  buildPage,
  buildSession,
  buildTrip,
} from '../../../test/support/jest/records';
import { advanceTime, setUpStoreTests } from '../../../test/support/jest/startStore';
import { sendPhoto } from '../messages/messageActions';
import { selectTripList } from '../trips/tripsSlice';
import { checkApproval, deleteAccount, signIn, signOut } from './accountActions';
import { selectSessionStatus } from './sessionSlice';

const { startStore, startStoreWithTrip } = setUpStoreTests();

const LOGIN = { email: 'arjun@example.com', password: 'correct horse battery' };

function createHeldResponder() {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  return { responder: () => response, respond };
}

test('a response that arrives after the account changed is discarded', async () => {
  const { responder, respond } = createHeldResponder();
  const { dispatch, select, fakeApi } = await startStore({ routes: { 'GET /trips': responder } });
  await dispatch(signOut());
  fakeApi.setRoute('GET /trips', buildPage());
  fakeApi.setRoute('POST /auth/login', buildSession(buildAccount({ id: 'other-captain' })));
  await dispatch(signIn(LOGIN));
  await advanceTime();

  respond(buildPage([buildTrip()]));
  await advanceTime();

  expect(select(selectTripList)).toEqual([]);
});

test('an unapproved sign-in stores the approval token and no password', async () => {
  const details = { account: buildAccount({ status: 'pending' }), approval_token: 'approval' };
  const { dispatch, select, services } = await startStore({
    account: null,
    routes: { 'POST /auth/login': createErrorResponse(403, 'account_pending', { details }) },
  });

  await dispatch(signIn(LOGIN));

  expect(select(selectSessionStatus)).toBe('awaiting_approval');
  expect([...services.secureStorage.values.values()].map(JSON.parse)).toEqual([details]);
});

test('an approval that arrives after a sign-out signs nobody in', async () => {
  const { responder, respond } = createHeldResponder();
  const { dispatch, select } = await startStore({
    account: buildAccount({ status: 'pending' }),
    routes: { 'POST /auth/approval': responder },
  });
  const check = dispatch(checkApproval());
  await dispatch(signOut());

  respond(buildSession());
  await check;

  expect(select(selectSessionStatus)).toBe('signed_out');
});

test('a sign-out offline still deletes the tokens and closes the socket', async () => {
  const { dispatch, fakeApi, services, socket } = await startStore();
  fakeApi.setRoute('.*', failConnection);

  await dispatch(signOut());

  expect(services.secureStorage.values.size).toBe(0);
  expect(socket.disconnect).toHaveBeenCalled();
});

test('deleting the account removes its queue, cache and photos from the device', async () => {
  const { dispatch, services } = await startStoreWithTrip({
    routes: { 'POST /uploads': failConnection, 'DELETE /me': () => undefined },
  });
  await dispatch(sendPhoto('support_1', { uri: 'file:///photo.jpg' }));

  await dispatch(deleteAccount({ password: LOGIN.password }));

  expect(services.storage.values.size).toBe(0);
  expect(services.files.deleteFile).toHaveBeenCalledWith('file:///photo.jpg');
});
