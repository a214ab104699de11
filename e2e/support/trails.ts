import type { Session, Trail, TrailList } from '../../src/lib/api/generated/endpoints';
import type { PreviewApp } from './PreviewApp';
import { callApi, findBrewery } from './server';

export async function createTrail(session: Session, name: string, breweryNames: string[]) {
  const breweries = await Promise.all(
    breweryNames.map(breweryName => findBrewery(session, breweryName)),
  );
  const breweryIds = breweries.map(brewery => brewery.id);
  return callApi<Trail>(session, 'POST', '/trails', { name, breweryIds });
}

/** Returns the stop names of the user's newest trail, as the server has them. */
export async function listSavedStopNames(session: Session): Promise<string[]> {
  const { items } = await callApi<TrailList>(session, 'GET', '/trails');
  return items[0].stops.map(stop => stop.name);
}

export async function addStop(app: PreviewApp, breweryName: string) {
  await app.getButton('Add stop').click();
  await app.getField('Search breweries').fill(breweryName);
  await app.page.getByRole('button', { name: breweryName }).click();
}
