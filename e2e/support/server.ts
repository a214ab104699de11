// Arranges state through the real API.
import { randomUUID } from 'node:crypto';
import accounts from '../../dev/accounts.json';
import type {
  Brewery,
  BreweryDirectory,
  CheckInOutcome,
  Registration,
  Session,
} from '../../src/lib/api/generated/endpoints';
import { apiUrl } from './environment';

/** Throws unless the status is 2xx. `session` is null for a signed-out call. */
export async function callApi<Result>(
  session: Session | null,
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export async function registerVisitor(overrides: Partial<Registration> = {}) {
  const registration: Registration = {
    email: `${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
    displayName: 'Casey',
    birthYearConfirmed: true,
    ...overrides,
  };
  const session = await callApi<Session>(null, 'POST', '/auth/register', registration);
  return { ...session, password: registration.password };
}

export function logInAs(accountName: keyof typeof accounts): Promise<Session> {
  return callApi(null, 'POST', '/auth/login', accounts[accountName]);
}

async function listBreweries(session: Session): Promise<Brewery[]> {
  return (await callApi<BreweryDirectory>(session, 'GET', '/breweries')).items;
}

export async function findBrewery(session: Session, name: string): Promise<Brewery> {
  const brewery = (await listBreweries(session)).find(candidate => candidate.name === name);
  if (!brewery) {
    throw new Error(`No brewery has name=${name}`);
  }
  return brewery;
}

export function checkInAt(
  session: Session,
  { id: breweryId, lat, lng }: Brewery,
): Promise<CheckInOutcome> {
  const now = new Date().toISOString();
  return callApi(session, 'POST', '/checkins', {
    id: randomUUID(),
    breweryId,
    lat,
    lng,
    accuracyM: 10,
    capturedAt: now,
    sentAt: now,
  });
}

/** Stamps breweries outside Austin, which leaves the fake phone's neighborhood unstamped. */
export async function earnStamps(session: Session, stampCount: number) {
  const breweries = (await listBreweries(session)).filter(brewery => brewery.city !== 'Austin');
  for (const brewery of breweries.slice(0, stampCount)) {
    await checkInAt(session, brewery);
  }
}

/** `duration` is a Go duration, such as `11m`. The clock is reset after each test. */
export function advanceServerClock(duration: string) {
  return callApi(null, 'POST', `/dev/clock?advance=${duration}`);
}

export function listMail(address: string) {
  return callApi<{ subject: string; textBody: string; htmlBody: string }[]>(
    null,
    'GET',
    `/dev/mail?to=${encodeURIComponent(address)}`,
  );
}
