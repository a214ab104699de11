import { act, screen } from '@testing-library/react-native';
import { buildBrewery } from '../../../dev/fakes/api/coreRecords';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import { createTestApp, pressButton } from '../../../dev/testing/createTestApp';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { navigationRef } from '../../navigation/appNavigation';

async function openGrackle(overrides: Partial<Brewery> = {}, stampedAt?: string) {
  const app = createTestApp();
  const { user } = app.storeSession();
  Object.assign(app.api.core.breweries[1], overrides);
  if (stampedAt) {
    app.api.passport.addStamp(user, 'grackle', { capturedAt: stampedAt });
  }
  await app.launch();
  await app.openScreen('BreweryDetail', { breweryId: 'grackle' });
  return app;
}

it('shows the address and distance', async () => {
  await openGrackle();

  expect(await screen.findByText('1108 Pedernales St, Austin · 0.8 mi')).toBeOnTheScreen();
});

it('dates the stamp in the brewery’s time zone', async () => {
  await openGrackle({ timeZone: 'America/Denver' }, '2026-11-15T06:30:00Z');

  expect(screen.getByText('Stamped Nov 14, 2026')).toBeOnTheScreen();
});

it('expands to the week’s hours', async () => {
  await openGrackle({ hours: { fri: [{ open: '16:00', close: '02:00' }] } });

  await pressButton(/All hours/);

  expect(screen.getByText('4 PM – 2 AM')).toBeOnTheScreen();
  expect(screen.getByText('Wednesday (today)')).toBeOnTheScreen();
});

it('never reads unknown hours as closed', async () => {
  await openGrackle();

  expect(screen.getByText('Hours not listed')).toBeOnTheScreen();
  expect(screen.queryByText(/Closed/)).toBeNull();
});

it.each([
  [/Directions/, 'https://maps.apple.com/?daddr=30.2601,-97.7148'],
  [/Call/, 'tel:5125550100'],
  [/Website/, 'https://grackle.example.com'],
])('opens for %s the URL %s', async (label, expectedUrl) => {
  const app = await openGrackle({ phone: '5125550100', websiteUrl: 'https://grackle.example.com' });

  await pressButton(label);

  expect(app.phone.recorded.openedUrls).toEqual([expectedUrl]);
});

it('opens Check-in for the brewery', async () => {
  await openGrackle();

  await pressButton('Check in');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'CheckIn',
    params: { breweryId: 'grackle' },
  });
});

describe('heart', () => {
  it('saves the brewery to the account', async () => {
    const app = await openGrackle();

    await pressButton('Save brewery');

    expect([...app.api.brewery.savedBreweryIds]).toEqual(['grackle']);
  });

  it('removes a saved brewery', async () => {
    const app = await openGrackle();
    await pressButton('Save brewery');

    await pressButton('Remove from saved');

    expect([...app.api.brewery.savedBreweryIds]).toEqual([]);
  });

  it('changes before the server answers', async () => {
    const app = await openGrackle();
    app.api.failures.addSavedBrewery = 'pending';

    await pressButton('Save brewery');

    expect(screen.getByRole('button', { name: 'Remove from saved' })).toBeOnTheScreen();
  });

  it('rolls back with a message on failure', async () => {
    const app = await openGrackle();
    const refusal = new Refusal(503, 'service_unavailable', 'Briefly unavailable');
    app.api.failures.addSavedBrewery = refusal;
    app.api.failures.listSavedBreweries = refusal;

    await pressButton('Save brewery');

    expect(screen.getByText('Briefly unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save brewery' })).toBeOnTheScreen();
  });
});

describe('a brewery outside the cached directory', () => {
  it('keeps the stamp of a former member and offers no check-in', async () => {
    await openGrackle({ isMember: false }, '2026-11-14T20:00:00Z');

    expect(screen.getByText(/Your stamp from Nov 14, 2026 still counts/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  it('leads back to Discover without a stamp', async () => {
    await openGrackle({ archived: true });

    await pressButton('Browse breweries');

    expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
  });

  it('is loaded when a link names a new member', async () => {
    const app = createTestApp();
    app.storeSession();
    await app.launch();
    app.api.core.breweries.push(buildBrewery({ id: 'new-member', name: 'Fresh Hop House' }));

    await act(async () => app.phone.receiveUrl('brewerycheck://breweries/new-member'));

    expect(await screen.findByRole('heading', { name: 'Fresh Hop House' })).toBeOnTheScreen();
  });
});
