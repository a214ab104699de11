// These tests run the real SDK, as in a release build, and inspect what it passes to `fetch`.
import * as Sentry from '@sentry/react-native';
import { startCrashReports } from './sentry';

jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  return { ...sdk, init: jest.fn(sdk.init) };
});

const release = { bundleId: 'org.brewerycheck.app', appVersion: '1.0.0', buildNumber: '7' };
const accessToken = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJ0ZXN0In0.c2lnbmF0dXJl';
const refreshToken = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const fetchMock = jest.fn();

function startWithDsn() {
  return startCrashReports({ ...release, dsn: 'https://key@sentry.example.com/1' });
}

async function flushSentText() {
  await jest.advanceTimersByTimeAsync(1000);
  return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
}

beforeEach(() => {
  // On any engine but Hermes, the SDK replaces the global Promise.
  const HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };
  Object.assign(globalThis, { __DEV__: false, fetch: fetchMock, HermesInternal });
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Headers() });
});

afterEach(() => {
  Sentry.getIsolationScope().clearBreadcrumbs();
  Sentry.getCurrentScope().setClient(undefined);
});

it('stays off without a DSN', async () => {
  startCrashReports({ ...release, dsn: '' }).reportError(new Error('render failed'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(await flushSentText()).toBe('');
});

it('sends an error with its release and breadcrumbs', async () => {
  const crashReports = startWithDsn();

  crashReports.addBreadcrumb('http', 'POST /checkins 201');
  crashReports.reportError(new Error('render failed'));

  const [, , eventJson] = (await flushSentText()).split('\n');
  expect(JSON.parse(eventJson)).toMatchObject({
    release: 'org.brewerycheck.app@1.0.0+7',
    exception: { values: [{ value: 'render failed' }] },
    breadcrumbs: [{ category: 'http', message: 'POST /checkins 201' }],
  });
});

it.each([
  ['a password in JSON', '{"password":"correct horse"}', 'horse'],
  ['a password in escaped JSON', '{\\"newPassword\\":\\"correct horse\\"}', 'horse'],
  ['a password in a query', '?password=hunter22', 'hunter22'],
  ['an access token', accessToken, accessToken],
  ['a refresh token', refreshToken, refreshToken],
  ['an email address', 'maria@example.com', 'maria'],
  ['a latitude', 'geo:30.267153,-97.743061', '30.267'],
  ['a longitude', '{"lng":-97.743061}', '97.743'],
])('keeps %s out of errors and breadcrumbs', async (_name, text, sensitiveText) => {
  const crashReports = startWithDsn();

  crashReports.addBreadcrumb('http', text);
  crashReports.reportError(new Error(`request failed: ${text}`, { cause: new Error(text) }));

  const sentText = await flushSentText();
  expect(sentText).toContain('request failed');
  expect(sentText).not.toContain(sensitiveText);
});

it("does not send a thrown object's properties", async () => {
  startWithDsn().reportError({ body: { password: 'hunter22', lat: 30.267153 }, refreshToken });

  expect(await flushSentText()).not.toMatch(/hunter22|30\.267153|ABCDEFGH/);
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

it('does not record console output', async () => {
  jest.spyOn(console, 'info').mockImplementation(() => {});
  const crashReports = startWithDsn();

  console.info('hunter22');
  crashReports.reportError(new Error('render failed'));

  expect(await flushSentText()).not.toContain('hunter22');
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

it('disables the native SDKs, which would store unsent reports', () => {
  startWithDsn();

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ enableNative: false }));
});

it('drops a report when Sentry is unreachable', async () => {
  const crashReports = startWithDsn();
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  crashReports.reportError(new Error('first failure'));
  await jest.advanceTimersByTimeAsync(3_600_000);

  crashReports.reportError(new Error('second failure'));
  await flushSentText();

  expect(fetchMock).toHaveBeenCalledTimes(2);
  expect(fetchMock.mock.lastCall[1].body).not.toContain('first failure');
});
