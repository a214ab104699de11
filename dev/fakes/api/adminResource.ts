import { v4 as createUuid } from 'uuid';
import type {
  AdminSummary,
  Badge,
  VisitStatistics,
} from '../../../src/lib/api/generated/endpoints';
import { buildBrewery, type CoreRecords } from './coreRecords';
import { findOrRefuse, Refusal, type Handlers } from './handlerTypes';

export function createAdminResource(core: CoreRecords) {
  const summary: AdminSummary = {
    pendingOrderCount: 0,
    openRequestCount: 0,
    pendingReviewCount: 0,
    breweryCount: core.breweries.length,
    eventCount: 0,
    dealCount: 0,
    prizeCount: 0,
    badgeCount: 0,
    featuredTrailCount: 0,
  };
  const statistics: VisitStatistics = {
    weeks: [{ startsAt: '2027-01-11T06:00:00Z', checkInCount: 0 }],
    rankingDayCount: 30,
    mostVisited: [],
    leastVisited: [],
  };
  const badges: Badge[] = [];
  const staffCodesByBreweryId = new Map<string, string>();
  const exclusionsByUserId = new Map<string, boolean>();

  const handlers: Handlers = {
    getAdminSummary: () => summary,
    getVisitStatistics: () => statistics,

    listAdminBreweries: () => ({ items: core.breweries }),
    createBrewery({ body }) {
      const brewery = buildBrewery(body);
      core.breweries.push(brewery);
      return brewery;
    },
    updateBrewery: ({ id, body }) => Object.assign(findOrRefuse(core.breweries, id), body),

    listAdminBadges: () => ({ items: badges }),
    createBadge({ body }) {
      const badge = { id: createUuid(), description: '', archived: false, ...body };
      badges.push(badge);
      return badge;
    },
    updateBadge: ({ id, body }) => Object.assign(findOrRefuse(badges, id), body),

    getStaffCode: ({ id }) => ({ code: staffCodesByBreweryId.get(id), staffCount: 0 }),
    replaceStaffCode({ id }) {
      const code = createUuid().replace(/-/g, '').slice(0, 16).toUpperCase();
      staffCodesByBreweryId.set(id, code);
      return { code, staffCount: 0 };
    },
    joinStaff({ body }, user) {
      const brewery = core.breweries.find(({ id }) => staffCodesByBreweryId.get(id) === body.code);
      if (!brewery) {
        throw new Refusal(422, 'unknown_staff_code', 'That code doesn’t match a brewery');
      }
      return Object.assign(user, { role: 'staff', staffBreweryId: brewery.id });
    },
    updateStaffBrewery: ({ body }, user) =>
      Object.assign(findOrRefuse(core.breweries, user.staffBreweryId ?? ''), body),

    searchUsers: ({ search = '', role }) => ({
      items: core.users.filter(
        user => user.displayName.includes(search) && (!role || user.role === role),
      ),
    }),
    getUserRecord: ({ id }) => ({
      user: findOrRefuse(core.users, id),
      isExcludedFromLeaderboard: exclusionsByUserId.get(id) ?? false,
      stamps: [],
    }),
    listUserLedgerEntries: () => ({ items: [] }),
    updateUser({ id, body }) {
      const user = findOrRefuse(core.users, id);
      if (body.role) {
        Object.assign(user, { role: body.role, staffBreweryId: body.staffBreweryId });
      }
      if (body.shouldResetDisplayName) {
        user.displayName = 'Visitor';
      }
      if (body.isExcludedFromLeaderboard !== undefined) {
        exclusionsByUserId.set(id, body.isExcludedFromLeaderboard);
      }
      return user;
    },
    adjustPoints({ id, body }) {
      const user = findOrRefuse(core.users, id);
      user.pointsBalance += body.delta;
      return user;
    },
  };
  return { handlers, summary, statistics, badges, staffCodesByBreweryId };
}
