import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { ApiClient } from './ApiClient';

async function createClientWithExpiredToken() {
  const app = createTestApp();
  const session = app.storeSession();
  app.api.core.userIdsByToken.delete(session.accessToken);
  const client = new ApiClient(app.phone.services);
  await client.restoreSession();
  const onSessionExpired = jest.fn();
  client.sessionExpired.subscribe(onSessionExpired);
  return { app, client, session, onSessionExpired };
}

it('shares one refresh between concurrent 401s', async () => {
  const { app, client } = await createClientWithExpiredToken();

  const results = await Promise.all([1, 2, 3].map(() => client.sendRequest({ url: '/me' })));

  expect(results.map(result => result.status)).toEqual([200, 200, 200]);
  expect(app.api.listRequests('refreshSession')).toHaveLength(1);
});

it.each([
  ['a lost response', 'lostResponse'],
  ['a captive portal', 'captivePortal'],
  ['a 503', new Refusal(503, 'service_unavailable', 'Try again')],
])('keeps the session when the refresh meets %s', async (_name, failure) => {
  const { app, client, onSessionExpired } = await createClientWithExpiredToken();
  app.api.failures.refreshSession = failure;
  await client.sendRequest({ url: '/me' });
  delete app.api.failures.refreshSession;

  const result = await client.sendRequest({ url: '/me' });

  expect(result.status).toBe(200);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('ends the session on invalid_refresh_token', async () => {
  const { app, client, session, onSessionExpired } = await createClientWithExpiredToken();
  app.api.core.userIdsByToken.delete(session.refreshToken);

  await client.sendRequest({ url: '/me' });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it('does not retry a request as the next user', async () => {
  const { app, client } = await createClientWithExpiredToken();
  const nextSession = app.storeSession();

  const pendingResult = client.sendRequest({ url: '/me' });
  await client.startSession(nextSession);
  await pendingResult;

  expect(app.api.listRequests('getMe').map(request => request.userId)).toEqual([undefined]);
});

it('times a request out after 15 seconds', async () => {
  const { phone } = createTestApp();
  const httpAdapter = jest.spyOn(phone.services.network, 'httpAdapter');

  await new ApiClient(phone.services).sendRequest({ url: '/me' });

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(15000);
});
