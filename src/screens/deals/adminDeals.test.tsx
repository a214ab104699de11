import { screen } from '@testing-library/react-native';
import { buildBrewery } from '../../../dev/fakes/api/coreRecords';
import { buildDeal } from '../../../dev/fakes/api/dealResource';
import { createTestApp, fillField, pressButton } from '../../../dev/testing/createTestApp';

async function openAdminDeals(deals = []) {
  const app = createTestApp();
  app.api.core.breweries.push(buildBrewery({ name: 'Sun Pass', timeZone: 'America/Denver' }));
  app.api.deal.deals.push(...deals);
  app.storeSession({ role: 'admin' });
  await app.launch();
  await app.openScreen('AdminDeals');
  return app;
}

async function fillNewDeal() {
  await pressButton('New deal');
  await pressButton(/^Brewery:/);
  await pressButton(/Sun Pass/);
  await fillField('Title', 'Free pretzel');
}

it('states the Texas rule on alcohol coupons', async () => {
  await openAdminDeals();

  await pressButton('New deal');

  expect(screen.getByText(/16 TAC §45\.101/)).toBeOnTheScreen();
});

it('saves the period in the brewery’s time zone', async () => {
  const app = await openAdminDeals();
  await fillNewDeal();

  await pressButton('Save deal');

  expect(app.api.deal.deals).toMatchObject([
    { startsAt: '2027-01-13T07:00:00.000Z', endsAt: '2027-02-13T06:59:00.000Z' },
  ]);
});

it('retries a creation under the same ID', async () => {
  const app = await openAdminDeals();
  await fillNewDeal();
  app.api.failures.createDeal = 'timeout';

  await pressButton('Save deal');
  await pressButton('Retry');

  const [firstRequest, secondRequest] = app.api.listRequests('createDeal');
  expect(firstRequest.args.body.id).toEqual(expect.any(String));
  expect(secondRequest.args).toEqual(firstRequest.args);
});

it('rejects an end before the start', async () => {
  await openAdminDeals();
  await fillNewDeal();
  await pressButton(/^Ends date/);
  await fillField('Picker value', '2027-01-12');
  await pressButton('Done');

  await pressButton('Save deal');

  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
});

it('lists an edited deal', async () => {
  await openAdminDeals([buildDeal()]);
  await pressButton(/20% off/);

  await fillField('Title', 'Free pretzel');
  await pressButton('Save deal');

  expect(await screen.findByText('Free pretzel')).toBeOnTheScreen();
});

it('archives a deal after a confirmation', async () => {
  const app = await openAdminDeals([buildDeal()]);
  await pressButton(/20% off/);

  await pressButton('Archive');
  await pressButton('Yes, archive');

  expect(app.api.deal.deals[0].archived).toBe(true);
});

it('restores an archived deal', async () => {
  const app = await openAdminDeals([buildDeal({ archived: true })]);
  await pressButton('Archived', 'tab');
  await pressButton(/20% off/);

  await pressButton('Restore');

  expect(app.api.deal.deals[0].archived).toBe(false);
});
