import { v4 as createUuid } from 'uuid';
import type { NewTrail, Trail, TrailChanges } from '../../../src/lib/api/generated/endpoints';
import { toTrailStop } from '../../../src/utils/trailStops';
import type { CoreRecords } from './coreRecords';
import { findOrRefuse, type Handlers } from './handlerTypes';

/** A featured trail has no `userId`. */
type TrailRecord = Required<TrailChanges> & { id: string; userId?: string };

const createdAt = '2027-01-02T17:00:00Z';

export function createTrailResource(core: CoreRecords) {
  const records: TrailRecord[] = [];

  function toTrail({ breweryIds, ...fields }: TrailRecord): Trail {
    const stops = breweryIds
      .map(id => findOrRefuse(core.breweries, id))
      .map(brewery => ({
        ...toTrailStop(brewery),
        isFormerMember: brewery.archived || !brewery.isMember,
      }));
    return { ...fields, stops, createdAt, updatedAt: createdAt };
  }

  function listTrails(isListed: (record: TrailRecord) => boolean) {
    return { items: records.filter(isListed).map(toTrail) };
  }

  function addTrail(values: NewTrail & Partial<TrailRecord>): Trail {
    const defaults = { id: createUuid(), description: '', breweryIds: [], isPublished: false };
    const record = { ...defaults, ...values };
    if (!records.some(({ id }) => id === record.id)) {
      records.unshift(record);
    }
    return toTrail(record);
  }

  function updateTrail({ id, body }: { id: string; body: TrailChanges }): Trail {
    return toTrail(Object.assign(findOrRefuse(records, id), body));
  }

  function deleteTrail({ id }: { id: string }) {
    records.splice(records.indexOf(findOrRefuse(records, id)), 1);
  }

  const handlers: Handlers = {
    listTrails: (_args, user) => listTrails(record => record.userId === user.id),
    createTrail: ({ body }, user) => addTrail({ ...body, userId: user.id }),
    updateTrail,
    deleteTrail,
    listFeaturedTrails: () => listTrails(record => record.isPublished),
    listAdminFeaturedTrails: () => listTrails(record => record.userId === undefined),
    createFeaturedTrail: ({ body }) => addTrail(body),
    updateFeaturedTrail: updateTrail,
    deleteFeaturedTrail: deleteTrail,
  };
  return { handlers, records, addTrail };
}
