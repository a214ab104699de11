import { randomUUID } from 'node:crypto';
import { createFixNear } from '../../dev/fakes/deviceState';
import type { Brewery, Deal, DealUse, Session, User } from '../../src/lib/api/generated/endpoints';
import { callApi, logInAs, registerVisitor } from './server';

const millisecondsPerDay = 86_400_000;

/** Creates a brewery far from the demo ones, its staff member, and the state of a phone there. */
export async function createStaffedBrewery() {
  const admin = await logInAs('admin');
  const brewery = await callApi<Brewery>(admin, 'POST', '/admin/breweries', {
    name: `Zigzag Draw ${randomUUID().slice(0, 8)}`,
    address: '900 Avenue E',
    city: 'Ozona',
    zip: '76943',
    lat: 30.7102,
    lng: -101.2007,
  });
  const session = await registerVisitor();
  const user = await callApi<User>(admin, 'PATCH', `/admin/users/${session.user.id}`, {
    role: 'staff',
    staffBreweryId: brewery.id,
  });
  return { brewery, staff: { ...session, user }, device: { position: createFixNear(brewery) } };
}

export async function createDeal(breweryId: string) {
  return callApi<Deal>(await logInAs('admin'), 'POST', '/admin/deals', {
    breweryId,
    title: `Free koozie ${randomUUID().slice(0, 8)}`,
    startsAt: new Date(Date.now() - millisecondsPerDay),
    endsAt: new Date(Date.now() + millisecondsPerDay),
    perUserLimit: 1,
  });
}

export function issueDealCode(visitor: Session, dealId: string) {
  return callApi<DealUse>(visitor, 'POST', `/deals/${dealId}/use`);
}
