import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildBrewery } from '../../../dev/fakes/api/coreRecords';
import { buildDeal } from '../../../dev/fakes/api/dealResource';
import {
  createFixNear,
  pecanHollowPosition,
  type DeviceState,
} from '../../../dev/fakes/deviceState';
import { launchAsVisitor, submitCheckIn } from '../../../dev/testing/checkInFlow';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';

const pecanHollow = 'Pecan Hollow Brewing';
const grackle = 'Grackle & Grain';
const bayouLantern = 'Bayou Lantern Brewing';

function createSignedInApp(deviceState: Partial<DeviceState> = {}) {
  const app = createTestApp();
  app.phone.device.setState(deviceState);
  return { ...app, user: app.storeSession().user };
}

/** The list recycles its rows, so only their offsets give the order on screen. */
function getTopOffset(element: typeof screen.root | null): number {
  return element ? StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent) : 0;
}

function expectRows(expectedNames: string[]) {
  const rows = screen
    .queryAllByTestId('discover-brewery-row')
    .sort((first, second) => getTopOffset(first) - getTopOffset(second));
  expect(rows.map(row => within(row).getAllByText(/./)[0].props.children)).toEqual(expectedNames);
}

/** Sends no blur event, because a known ZIP removes the field. */
async function enterZip(zip: string) {
  fireEvent.changeText(await screen.findByLabelText('ZIP code'), zip);
  await advanceTime();
}

async function selectLocality(text: string, suggestion: string) {
  await pressButton('City or ZIP');
  await fillField('City or ZIP', text);
  await pressButton(suggestion);
}

describe('list', () => {
  it('sorts by distance from the device', async () => {
    await createSignedInApp({ position: createFixNear({ lat: 29.76, lng: -95.37 }) }).launch();

    expectRows([bayouLantern, grackle, pecanHollow]);
    expect(screen.getByText('Houston · 1.5 mi')).toBeOnTheScreen();
    expect(screen.getByText('3 breweries · Sorted from your location')).toBeOnTheScreen();
  });

  it('marks a stamped brewery', async () => {
    const app = createSignedInApp();
    app.api.passport.addStamp(app.user, 'grackle');

    await app.launch();

    expect(screen.getByRole('button', { name: /Grackle/ })).toContainElement(
      screen.getByLabelText('Stamped'),
    );
  });

  it('loads on Retry after a failure', async () => {
    const app = createSignedInApp();
    app.api.failures.listBreweries = 'timeout';
    await app.launch();
    delete app.api.failures.listBreweries;

    await pressButton('Retry');

    expect(await screen.findByText(grackle)).toBeOnTheScreen();
  });

  it('shows the stored directory after an offline restart', async () => {
    const app = createSignedInApp();
    await app.launch();
    await app.setDeviceState({ isOnline: false });

    await app.restart();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(grackle)).toBeOnTheScreen();
  });

  it('distinguishes an empty directory from no matches', async () => {
    const app = createSignedInApp();
    app.api.core.breweries.length = 0;

    await app.launch();

    expect(screen.getByText('No breweries yet')).toBeOnTheScreen();
  });

  it.each([
    ['staff', 1],
    ['visitor', 0],
  ] as const)('gives the %s role %d Confirm buttons', async (role, expectedCount) => {
    const app = createTestApp();
    app.storeSession({ role });

    await app.launch();

    expect(screen.queryAllByRole('button', { name: 'Confirm a code' })).toHaveLength(expectedCount);
  });
});

describe('search and filters', () => {
  it.each([
    ['kunstler', 'Künstler Brewing'],
    ['512', '(512) Brewing Co'],
    ['OHARAS', 'O’Hara’s'],
  ])('finds by "%s" the brewery %s', async (text, name) => {
    const app = createSignedInApp();
    app.api.core.breweries.push(buildBrewery({ name }));
    await app.launch();

    await fillField('Search breweries', text);

    expectRows([name]);
  });

  it('clears the search from the no matches view', async () => {
    await createSignedInApp().launch();
    await fillField('Search breweries', 'zzz');

    await pressButton('Show all breweries');

    expect(screen.getAllByTestId('discover-brewery-row')).toHaveLength(3);
  });

  it('keeps the open breweries and counts those without hours', async () => {
    const app = createSignedInApp();
    app.api.core.breweries[0].hours = { wed: [{ open: '16:00', close: '22:00' }] };
    app.api.core.breweries[1].hours = { wed: [{ open: '11:00', close: '22:00' }] };
    await app.launch();

    await pressButton('Open now', 'checkbox');

    expectRows([grackle]);
    expect(screen.getByText('1 brewery lists no hours, so it isn’t shown.')).toBeOnTheScreen();
  });

  it('counts only the breweries without hours that match the search', async () => {
    const app = createSignedInApp();
    app.api.core.breweries.forEach(brewery => delete brewery.hours);
    await app.launch();
    await pressButton('Open now', 'checkbox');

    await fillField('Search breweries', 'bayou');

    expect(screen.getByText('1 brewery lists no hours, so it isn’t shown.')).toBeOnTheScreen();
  });

  it('removes a brewery from "Open now" when it closes', async () => {
    const app = createSignedInApp();
    app.api.core.breweries[1].hours = { wed: [{ open: '11:00', close: '12:01' }] };
    await app.launch();
    await pressButton('Open now', 'checkbox');

    await advanceTime(61_000);

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it.each([
    ['Not yet stamped', pecanHollow],
    ['Has deal', grackle],
    ['Saved', bayouLantern],
  ])('filters by "%s"', async (filter, expectedName) => {
    const app = createSignedInApp();
    app.api.passport.addStamp(app.user, 'grackle');
    app.api.passport.addStamp(app.user, 'bayou-lantern');
    app.api.deal.deals.push(buildDeal({ breweryId: 'grackle' }));
    app.api.brewery.savedBreweryIds.add('bayou-lantern');
    await app.launch();

    await pressButton(filter, 'checkbox');

    expectRows([expectedName]);
  });
});

describe('search origin', () => {
  it('measures from a selected city', async () => {
    await createSignedInApp().launch();

    await selectLocality('houston, tx', 'Houston');

    expect(screen.getByText(/Sorted from Houston$/)).toBeOnTheScreen();
    expect(screen.getByText('Houston · 4.5 mi')).toBeOnTheScreen();
  });

  it('suggests a member’s city that the ZIP table lacks', async () => {
    const app = createSignedInApp();
    app.api.core.breweries.push(buildBrewery({ city: 'Sunset Valley' }));
    await app.launch();

    await selectLocality('sunset val', 'Sunset Valley');

    expect(screen.getByText(/Sorted from Sunset Valley$/)).toBeOnTheScreen();
  });

  it('selects the first suggestion with the return key', async () => {
    await createSignedInApp().launch();
    await pressButton('City or ZIP');

    await userEvent.type(screen.getByLabelText('City or ZIP'), '77003-1234', {
      submitEditing: true,
    });

    expect(screen.getByText(/Sorted from 77003$/)).toBeOnTheScreen();
  });

  it('returns to the device position in one tap', async () => {
    await createSignedInApp().launch();
    await selectLocality('houston', 'Houston');

    await pressButton('Near me');

    expect(screen.getByText(/Sorted from your location$/)).toBeOnTheScreen();
  });

  it('requests location only after the rationale is accepted', async () => {
    const app = createSignedInApp({ locationPermission: 'requestable' });
    await app.launch();
    expect(app.phone.device.getState().locationPermission).toBe('requestable');

    await pressButton('Use my location');

    expect(await screen.findByText(/Sorted from your location$/)).toBeOnTheScreen();
  });

  it.each(['blocked', 'requestable'] as const)(
    'asks for a ZIP when the request answers %s',
    async permissionAnswer => {
      await createSignedInApp({ locationPermission: 'requestable', permissionAnswer }).launch();

      await pressButton('Use my location');

      expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
    },
  );

  it.each(['unavailable', 'timeout'] as const)(
    'asks for a ZIP on the failure %s',
    async position => {
      await createSignedInApp({ position }).launch();

      expect(await screen.findByLabelText('ZIP code')).toBeOnTheScreen();
    },
  );

  it('explains an unknown ZIP', async () => {
    await createSignedInApp({ locationPermission: 'blocked' }).launch();

    await enterZip('90210');

    expect(screen.getByText(/^90210 isn’t a Texas ZIP we know/)).toBeOnTheScreen();
  });

  it('remembers the ZIP after a restart', async () => {
    const app = createSignedInApp({ locationPermission: 'blocked' });
    await app.launch();
    await enterZip('77003');

    await app.restart();

    expect(screen.getByText(/Sorted from 77003$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('ZIP code')).toBeNull();
  });

  it('leads "Near me" to the settings while location is denied', async () => {
    const app = createSignedInApp({ locationPermission: 'blocked' });
    await app.launch();
    await enterZip('77003');

    await pressButton('Near me');
    await pressButton('Open Settings');

    expect(app.phone.recorded.openedSettingsPages).toEqual(['app']);
  });
});

describe('"You’re here"', () => {
  it('offers a check-in within range', async () => {
    await createSignedInApp({ position: createFixNear(pecanHollowPosition, 149) }).launch();

    expect(
      await screen.findByRole('button', { name: `Check in at ${pecanHollow}` }),
    ).toBeOnTheScreen();
  });

  it('is hidden during a search', async () => {
    await createSignedInApp().launch();
    const card = await screen.findByText(/^You’re here/);

    await fillField('Search breweries', 'bayou');

    expect(card).not.toBeVisible();
  });

  it('disappears out of range', async () => {
    const app = createSignedInApp();
    await app.launch();

    await app.setDeviceState({ position: createFixNear(pecanHollowPosition, 151) });

    expect(screen.queryByText(/^You’re here/)).toBeNull();
  });

  it('offers no second check-in while one is queued', async () => {
    await submitCheckIn(await launchAsVisitor({ isOnline: false }));

    await pressButton('Done');

    expect(await screen.findByText('You’re here · check-in queued')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Check in/ })).toBeNull();
  });

  it('offers no second check-in right after the stamp', async () => {
    const app = createSignedInApp();
    app.api.passport.addStamp(app.user, 'pecan-hollow');

    await app.launch();

    expect(await screen.findByText('You’re here · stamp collected')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Check in/ })).toBeNull();
  });
});

describe('map', () => {
  it('shares the search text with the list', async () => {
    await createSignedInApp().launch();
    await fillField('Search breweries', 'bayou');

    await pressButton('Map', 'tab');

    expect(screen.getByRole('button', { name: bayouLantern })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /near Austin/ })).toBeNull();
  });

  it('opens a card for a pin', async () => {
    await createSignedInApp().launch();
    await pressButton('Map', 'tab');

    await pressButton(bayouLantern);

    expectRows([bayouLantern]);
  });

  it('zooms into a cluster', async () => {
    await createSignedInApp().launch();
    await pressButton('Map', 'tab');

    await pressButton('2 breweries near Austin');

    expect(screen.getByRole('button', { name: grackle })).toBeOnTheScreen();
  });

  it('returns to the results on Recenter', async () => {
    await createSignedInApp().launch();
    await pressButton('Map', 'tab');
    await pressButton('2 breweries near Austin');

    await pressButton('Recenter map');

    expect(screen.getByRole('button', { name: bayouLantern })).toBeOnTheScreen();
  });

  it('labels a stamped pin', async () => {
    const app = createSignedInApp();
    app.api.passport.addStamp(app.user, 'bayou-lantern');
    await app.launch();

    await pressButton('Map', 'tab');

    expect(screen.getByRole('button', { name: `${bayouLantern} · Stamped` })).toBeOnTheScreen();
  });

  it('opens a card for each brewery at one address', async () => {
    const app = createSignedInApp();
    app.api.core.breweries.push({ ...app.api.core.breweries[2], id: 'annex', name: 'The Annex' });
    await app.launch();
    await pressButton('Map', 'tab');

    await pressButton('2 breweries near Houston');

    expectRows([bayouLantern, 'The Annex']);
  });
});
