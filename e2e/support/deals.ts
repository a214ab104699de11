import { randomUUID } from 'node:crypto';
import type { Deal, DealInput, DealUse, Session } from '../../src/lib/api/generated/endpoints';
import { callApi, logInAs } from './server';

const millisecondsPerDay = 86_400_000;

/** Creates a running deal with a unique title. */
export async function createDeal(
  breweryId: string | undefined,
  overrides: Partial<DealInput> = {},
) {
  return callApi<Deal>(await logInAs('admin'), 'POST', '/admin/deals', {
    breweryId,
    title: `Free koozie ${randomUUID().slice(0, 4)}`,
    terms: 'Taproom only',
    startsAt: new Date(Date.now() - millisecondsPerDay),
    endsAt: new Date(Date.now() + millisecondsPerDay),
    perUserLimit: 1,
    ...overrides,
  });
}

export function issueDealCode(visitor: Session, dealId: string) {
  return callApi<DealUse>(visitor, 'POST', `/deals/${dealId}/use`);
}
