import { createSessionClient } from './sessionClient';

const TOKEN_EXPIRED = { status: 401, code: 'token_expired' };
const NEW_TOKENS = { access_token: 'new', refresh_token: 'new-refresh' };

/** The server accepts only the access token `new`. */
function createClient(refresh = async () => NEW_TOKENS) {
  const refreshMock = jest.fn(refresh);
  const send = jest.fn(({ url, accessToken }) => {
    if (url === '/auth/refresh') return refreshMock();
    return accessToken === 'new' ? Promise.resolve('body') : Promise.reject(TOKEN_EXPIRED);
  });
  const callbacks = { onCredentials: jest.fn(), onEnd: jest.fn() };
  const credentials = { access_token: 'old', refresh_token: 'old-refresh' };
  const client = createSessionClient({ http: { send }, credentials, ...callbacks });
  return { client, send, refreshMock, ...callbacks };
}

test('five expired requests share one refresh', async () => {
  const { client, refreshMock, onCredentials } = createClient();
  const bodies = await Promise.all(Array.from({ length: 5 }, () => client.call('getMe')));
  expect(bodies).toEqual(Array(5).fill('body'));
  expect(refreshMock).toHaveBeenCalledTimes(1);
  expect(onCredentials).toHaveBeenCalledWith(NEW_TOKENS);
});

test.each([{ code: 'network_error' }, { status: 503, code: 'service_unavailable' }])(
  'a refresh that fails with $code keeps the session',
  async (error) => {
    const { client, refreshMock, onEnd } = createClient();
    refreshMock.mockRejectedValueOnce(error);
    await expect(client.call('getMe')).rejects.toBe(error);
    expect(await client.call('getMe')).toBe('body');
    expect(onEnd).not.toHaveBeenCalled();
  },
);

test('a refused refresh ends the session', async () => {
  const { client, onEnd } = createClient(() => Promise.reject(TOKEN_EXPIRED));
  await expect(client.call('getMe')).rejects.toBe(TOKEN_EXPIRED);
  expect(onEnd).toHaveBeenCalledWith('token_expired');
});

test('a suspension ends the session without a refresh', async () => {
  const { client, send, refreshMock, onEnd } = createClient();
  send.mockRejectedValueOnce({ status: 401, code: 'account_suspended' });
  await expect(client.call('getMe')).rejects.toMatchObject({ code: 'account_suspended' });
  expect(onEnd).toHaveBeenCalledWith('account_suspended');
  expect(refreshMock).not.toHaveBeenCalled();
});

test('a closed session sends nothing', async () => {
  const { client, send } = createClient();
  client.close();
  await expect(client.call('getMe')).rejects.toMatchObject({ code: 'session_changed' });
  expect(send).not.toHaveBeenCalled();
});
