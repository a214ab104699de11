import { hashText } from '../../../src/utils/hashText';
import type { CoreRecords } from './coreRecords';
import type { Handlers } from './handlerTypes';

const checkInRules = {
  maxDistanceM: 150,
  maxAccuracyM: 100,
  maxQueueHours: 12,
  intervalHours: 24,
  stampPoints: 10,
  badgePoints: 25,
  referralPoints: 20,
};

export function createBreweryResource(core: CoreRecords) {
  /** Shared by all users. */
  const savedBreweryIds = new Set<string>();
  const handlers: Handlers = {
    listBreweries() {
      const items = core.breweries.filter(brewery => brewery.isMember && !brewery.archived);
      return { items, checkInRules, etag: `W/"${hashText(JSON.stringify(items))}"` };
    },
    listSavedBreweries: () => ({ items: [...savedBreweryIds].map(breweryId => ({ breweryId })) }),
    addSavedBrewery({ id }) {
      savedBreweryIds.add(id);
    },
    removeSavedBrewery({ id }) {
      savedBreweryIds.delete(id);
    },
  };
  return { handlers, savedBreweryIds };
}
