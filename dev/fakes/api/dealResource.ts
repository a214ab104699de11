import { v4 as createUuid } from 'uuid';
import type {
  ActiveDeal,
  CodeDetails,
  CounterEntry,
  Deal,
  DealUse,
  User,
} from '../../../src/lib/api/generated/endpoints';
import type { CoreRecords } from './coreRecords';
import { findOrRefuse, Refusal, type Handlers } from './handlerTypes';

const codeLifetimeMs = 10 * 60_000;
const issuedCodes = ['K7M4XP', 'W9TQ2C', 'H3RD8N'];

export function buildDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    id: createUuid(),
    breweryId: 'grackle',
    breweryName: 'Grackle & Grain',
    title: '20% off taproom merch',
    terms: 'Taproom only',
    startsAt: '2027-01-01T17:00:00Z',
    endsAt: '2027-02-01T04:00:00Z',
    timeZone: 'America/Chicago',
    perUserLimit: 1,
    archived: false,
    confirmedUseCount: 0,
    ...overrides,
  };
}

export function createDealResource(_core: CoreRecords) {
  const deals: Deal[] = [];
  const dealUses: DealUse[] = [];
  /** The codes that staff can look up and confirm. */
  const counterCodes: Omit<CodeDetails, 'serverTime'>[] = [];
  const confirmations: CounterEntry[] = [];
  const waitingPickups: CounterEntry[] = [];
  /** How far the server's clock is ahead of the phone's. */
  const serverClock = { offsetMs: 0 };

  function getServerTime(delayMs = 0) {
    return new Date(Date.now() + serverClock.offsetMs + delayMs).toISOString();
  }

  function toActiveDeal(deal: Deal, user: User): ActiveDeal {
    const ownUses = dealUses.filter(
      ({ dealId, userId }) => dealId === deal.id && userId === user.id,
    );
    return {
      ...deal,
      usesLeft: deal.perUserLimit - ownUses.filter(({ status }) => status === 'confirmed').length,
      liveUse: ownUses.find(({ status }) => status === 'issued'),
    };
  }

  function findCodeDetails(code: string): CodeDetails {
    const details = counterCodes.find(candidate => candidate.code === code);
    if (!details) {
      throw new Refusal(404, 'code_unknown', 'Code not found');
    }
    return { ...details, serverTime: getServerTime() };
  }

  const handlers: Handlers = {
    listDeals: (_args, user) => ({
      items: deals.filter(deal => !deal.archived).map(deal => toActiveDeal(deal, user)),
    }),
    issueDealCode({ id }, user) {
      const dealUse: DealUse = {
        id: createUuid(),
        dealId: id,
        userId: user.id,
        code: issuedCodes[dealUses.length % issuedCodes.length],
        issuedAt: getServerTime(),
        expiresAt: getServerTime(codeLifetimeMs),
        status: 'issued',
        serverTime: getServerTime(),
      };
      dealUses.unshift(dealUse);
      return dealUse;
    },
    getDealUse: ({ id }) => ({ ...findOrRefuse(dealUses, id), serverTime: getServerTime() }),
    lookUpCode: ({ body }) => findCodeDetails(body.code),
    confirmCode({ body: { code, id = createUuid() } }) {
      const details = findCodeDetails(code);
      if (!confirmations.some(entry => entry.id === id)) {
        confirmations.unshift({ ...details, id, occurredAt: details.serverTime });
      }
      return { ...details, confirmedAt: details.serverTime };
    },
    listTodaysConfirmations: () => ({ items: confirmations }),
    listWaitingPickups: () => ({ items: waitingPickups }),
    listAdminDeals: () => ({ items: deals }),
    createDeal({ body }) {
      deals.unshift(buildDeal(body));
      return deals[0];
    },
    updateDeal: ({ id, body }) => Object.assign(findOrRefuse(deals, id), body),
    setDealArchived: ({ id, body }) => Object.assign(findOrRefuse(deals, id), body),
  };
  return { handlers, deals, dealUses, counterCodes, confirmations, waitingPickups, serverClock };
}
