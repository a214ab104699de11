import { v4 as createUuid } from 'uuid';
import type {
  Badge,
  CheckIn,
  LedgerEntry,
  Stamp,
  User,
} from '../../../src/lib/api/generated/endpoints';
import type { CoreRecords } from './coreRecords';
import { findOrRefuse, type Handlers } from './handlerTypes';

const stampPoints = 10;

function buildBadge(name: string, threshold: number, description: string): Badge {
  return { id: createUuid(), name, threshold, description, archived: false };
}

export function createPassportResource(core: CoreRecords) {
  /** Newest first. A stamp is a check-in with `isNewStamp`. */
  const checkIns: CheckIn[] = [];
  const ledgerEntries: (LedgerEntry & { userId: string })[] = [];
  const badges = [
    buildBadge('Day Tripper', 5, 'Five taprooms in.'),
    buildBadge('Backroader', 10, 'A few turns off the highway.'),
  ];

  const listVisibleCheckIns = (user: User) =>
    checkIns.filter(({ userId, deleted }) => userId === user.id && !deleted);

  function listStamps(user: User): Stamp[] {
    return checkIns
      .filter(({ userId, isNewStamp }) => userId === user.id && isNewStamp)
      .map(({ id, breweryId, capturedAt }) => {
        const brewery = findOrRefuse(core.breweries, breweryId);
        return {
          breweryId,
          firstCheckInId: id,
          stampedAt: capturedAt,
          breweryName: brewery.name,
          city: brewery.city,
          region: brewery.region,
          timeZone: brewery.timeZone,
          isFormerMember: brewery.archived || !brewery.isMember,
        };
      });
  }

  /** Records a check-in. The user's first at `breweryId` earns the stamp and its points. */
  function addStamp(user: User, breweryId: string, overrides: Partial<CheckIn> = {}): CheckIn {
    const brewery = findOrRefuse(core.breweries, breweryId);
    const createdAt = new Date().toISOString();
    const isNewStamp = !checkIns.some(
      earlier => earlier.userId === user.id && earlier.breweryId === breweryId,
    );
    const checkIn = {
      id: createUuid(),
      userId: user.id,
      breweryId,
      isNewStamp,
      pointsAwarded: isNewStamp ? stampPoints : 0,
      capturedAt: createdAt,
      createdAt,
      deleted: false,
      ...overrides,
    };
    checkIns.unshift(checkIn);
    if (isNewStamp) {
      user.pointsBalance += stampPoints;
      ledgerEntries.unshift({
        id: createUuid(),
        userId: user.id,
        delta: stampPoints,
        reason: 'stamp',
        subjectName: brewery.name,
        createdAt,
      });
    }
    return checkIn;
  }

  const handlers: Handlers = {
    getPassport(_args, user) {
      const stamps = listStamps(user);
      const members = core.breweries.filter(brewery => brewery.isMember && !brewery.archived);
      return {
        stampCount: stamps.length,
        breweryCount: members.length + stamps.filter(stamp => stamp.isFormerMember).length,
        pointsBalance: user.pointsBalance,
        stamps,
        badges,
      };
    },
    createCheckIn: ({ body: { id, breweryId, note, capturedAt } }, user) => ({
      checkIn:
        checkIns.find(checkIn => checkIn.id === id && checkIn.userId === user.id) ??
        addStamp(user, breweryId, { id, note, capturedAt }),
      unlockedBadges: [],
      pointsBalance: user.pointsBalance,
      stampCount: listStamps(user).length,
    }),
    listCheckIns: (_args, user) => ({ items: listVisibleCheckIns(user) }),
    attachCheckInPhoto: ({ id, body }, user) =>
      Object.assign(findOrRefuse(listVisibleCheckIns(user), id), body),
    deleteCheckIn({ id }, user) {
      findOrRefuse(listVisibleCheckIns(user), id).deleted = true;
    },
    listLedgerEntries: (_args, user) => ({
      items: ledgerEntries.filter(entry => entry.userId === user.id),
    }),
  };
  return { handlers, checkIns, ledgerEntries, badges, addStamp, listStamps };
}
