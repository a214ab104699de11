import { screen } from '@testing-library/react-native';
import { buildBrewery } from '../../../dev/fakes/api/coreRecords';
import { createTestApp, fillField, pressButton } from '../../../dev/testing/createTestApp';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { navigationRef } from '../../navigation/appNavigation';

async function openTrip(extraBreweries: Brewery[] = []) {
  const app = createTestApp();
  app.api.core.breweries.push(...extraBreweries);
  app.storeSession();
  await app.launch();
  await pressButton('Along a trip');
}

async function selectEndpoint(label: RegExp, city: string) {
  await pressButton(label);
  await fillField('City or ZIP', city);
  await pressButton(city);
}

it('passes the selection to a new trail in travel order', async () => {
  await openTrip();
  await selectEndpoint(/^Start/, 'Houston');
  await selectEndpoint(/^Destination/, 'Austin');
  await pressButton(/Pecan Hollow/, 'checkbox');
  await pressButton(/Bayou Lantern/, 'checkbox');

  await pressButton('Save 2 stops as a trail');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'NewTrail',
    params: { breweryIds: ['bayou-lantern', 'pecan-hollow'], suggestedName: 'Houston to Austin' },
  });
});

it('drops a selected brewery that a narrower width excludes', async () => {
  await openTrip([buildBrewery({ name: 'Brenham Brewing', lat: 30.167, lng: -96.398 })]);
  await selectEndpoint(/^Destination/, 'Houston');
  await pressButton('Select all');
  expect(screen.getByRole('button', { name: 'Save 4 stops as a trail' })).toBeOnTheScreen();

  await pressButton('5 miles', 'tab');

  expect(screen.getByRole('button', { name: 'Save 3 stops as a trail' })).toBeOnTheScreen();
});

it('selects at most 50 stops', async () => {
  await openTrip(
    Array.from({ length: 50 }, (_, index) =>
      buildBrewery({ name: `Brewery ${index}`, lat: 30.24, lng: -97.6 }),
    ),
  );
  await selectEndpoint(/^Destination/, 'Houston');

  await pressButton('Select first 50');

  expect(screen.getByRole('button', { name: 'Save 50 stops as a trail' })).toBeOnTheScreen();
});

it('offers a wider search when the corridor is empty', async () => {
  await openTrip([buildBrewery({ name: 'Borger Brewing', lat: 35.2, lng: -101.45 })]);
  await selectEndpoint(/^Start/, 'Lubbock');
  await selectEndpoint(/^Destination/, 'Amarillo');

  await pressButton('Look within 30 miles');

  expect(screen.getByText('Borger Brewing')).toBeOnTheScreen();
});
