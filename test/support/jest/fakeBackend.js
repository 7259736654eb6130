import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { createFakeSocket } from './fakeSocket';
import { buildAccount, buildPage, buildSession } from './records';

const SESSION_KEY = 'waybill.session';

/** Empty answers to what the app requests by itself once `account` is signed in. */
export function buildDefaultRoutes(account) {
  return {
    'POST /auth/login': () => buildSession(account),
    'POST /auth/refresh': () => buildSession(account),
    'POST /auth/logout': () => undefined,
    'GET /me': account,
    'PATCH /me': account,
    'GET /trips': buildPage(),
    'GET /notifications': buildPage([], { unread_count: 0 }),
    'POST /notifications/read': () => undefined,
    'GET /conversations': buildPage([], { unread_count: 0 }),
    'GET /notices': buildPage(),
  };
}

/**
 * Builds the services of a device on which `account` is signed in (null: nobody), with a fake API
 * that serves `routes`. `services` replaces single services.
 */
export async function createFakeBackend({ account = buildAccount(), routes, services } = {}) {
  const fakeApi = createFakeApi(buildDefaultRoutes(account ?? buildAccount()));
  for (const [route, responder] of Object.entries(routes ?? {})) fakeApi.setRoute(route, responder);

  const socket = createFakeSocket();
  const allServices = createFakeServices({
    fetch: fakeApi.fetch,
    openSocket: () => socket,
    ...services,
  });
  if (account) {
    const isApproved = account.status === 'approved';
    const session = isApproved ? buildSession(account) : { approval_token: 'approval', account };
    await allServices.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }
  return { fakeApi, socket, services: allServices };
}
