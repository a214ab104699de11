import type { DeviceState } from '../../dev/fakes/deviceState';
import type { Session } from '../../src/lib/api/generated/endpoints';
import type { PreviewApp } from './PreviewApp';
import { findBrewery } from './server';
import { expect } from './test';

/** The fake phone starts 80 m from it. */
export const nearbyBreweryName = 'Pecan Hollow Brewing';

export async function launchOnCheckIn(
  app: PreviewApp,
  session: Session,
  device?: Partial<DeviceState>,
) {
  const brewery = await findBrewery(session, nearbyBreweryName);
  await app.launch({ session, device });
  await app.openScreen('CheckIn', { breweryId: brewery.id });
  await expect(app.getField('Note')).toBeVisible();
}
