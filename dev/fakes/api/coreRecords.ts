import { v4 as createUuid } from 'uuid';
import type { Brewery, User } from '../../../src/lib/api/generated/endpoints';
import { pecanHollowPosition } from '../deviceState';

export function buildUser(overrides: Partial<User> = {}): User {
  const id = createUuid();
  return {
    id,
    authSub: id,
    email: `${id}@example.com`,
    displayName: 'Rosa',
    birthYearConfirmed: true,
    showOnLeaderboard: true,
    role: 'visitor',
    referralCode: 'HK7M4XPQ',
    pointsBalance: 0,
    pointsLifetime: 0,
    createdAt: '2026-10-01T17:00:00Z',
    ...overrides,
  };
}

export function buildBrewery(overrides: Partial<Brewery> = {}): Brewery {
  return {
    id: createUuid(),
    name: 'Pecan Hollow Brewing',
    address: '1400 E 5th St',
    city: 'Austin',
    zip: '78702',
    ...pecanHollowPosition,
    region: 'Central Texas',
    timeZone: 'America/Chicago',
    description: 'Lagers under a grove of pecans.',
    isMember: true,
    archived: false,
    ...overrides,
  };
}

/** The records that more than one resource of the in-memory API uses. */
export function createCoreRecords() {
  return {
    users: [] as User[],
    passwordsByUserId: new Map<string, string>(),
    /** Holds both kinds of token. Delete one to expire it. */
    userIdsByToken: new Map<string, string>(),
    breweries: [
      buildBrewery({ id: 'pecan-hollow' }),
      buildBrewery({
        id: 'grackle',
        name: 'Grackle & Grain',
        address: '1108 Pedernales St',
        lat: 30.2601,
        lng: -97.7148,
      }),
      buildBrewery({
        id: 'bayou-lantern',
        name: 'Bayou Lantern Brewing',
        city: 'Houston',
        zip: '77003',
        region: 'Gulf Coast',
        lat: 29.7577,
        lng: -95.3451,
      }),
    ],
  };
}

export type CoreRecords = ReturnType<typeof createCoreRecords>;
