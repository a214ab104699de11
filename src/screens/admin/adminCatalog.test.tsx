import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createTestApp, fillField, pressButton } from '../../../dev/testing/createTestApp';

async function launchAsAdmin(
  arrange: (api: ReturnType<typeof createTestApp>['api']) => void = () => {},
) {
  const app = createTestApp();
  app.storeSession({ role: 'admin' });
  arrange(app.api);
  await app.launch();
  return app;
}

describe('home', () => {
  it('counts the waiting work', async () => {
    const app = await launchAsAdmin(api =>
      Object.assign(api.admin.summary, { pendingOrderCount: 12, openRequestCount: 1 }),
    );

    await app.openScreen('AdminHome');

    expect(screen.getByRole('button', { name: '12 orders to ship' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 open request' })).toBeOnTheScreen();
  });

  it('says what to do first while there are no breweries', async () => {
    const app = await launchAsAdmin(api => Object.assign(api.admin.summary, { breweryCount: 0 }));

    await app.openScreen('AdminHome');

    expect(screen.getByRole('button', { name: 'Import member list' })).toBeOnTheScreen();
  });
});

describe('brewery form', () => {
  const draft = { name: 'Sun Pass', city: 'El Paso' };

  async function openGrackleForm() {
    const app = await launchAsAdmin(api => {
      api.core.breweries[1].hours = { fri: [{ open: '16:00', close: '22:00' }] };
      api.admin.staffCodesByBreweryId.set('grackle', 'K7M4XPQ29RTDH3WN');
    });
    await app.openScreen('AdminBreweryForm', { breweryId: 'grackle' });
    return { app, brewery: app.api.core.breweries[1] };
  }

  it('requires a pin', async () => {
    const app = await launchAsAdmin();
    await app.openScreen('AdminBreweryForm', { draft });

    await pressButton('Save brewery');

    expect(screen.getAllByText('Set the pin so that visitors can check in')[0]).toBeOnTheScreen();
    expect(app.api.listRequests('createBrewery')).toEqual([]);
  });

  it('creates a brewery from a draft and a pin', async () => {
    const app = await launchAsAdmin();
    await app.openScreen('AdminBreweryForm', { draft });

    await pressButton('Map pin: No pin yet');
    await fillField('Coordinates', '31.7651, -106.4919');
    await pressButton('Use this pin');
    await pressButton('Save brewery');

    expect(app.api.core.breweries[3]).toMatchObject({ ...draft, lat: 31.7651, lng: -106.4919 });
  });

  it('keeps a field that someone else changed while it was open', async () => {
    const { brewery } = await openGrackleForm();
    brewery.description = 'Written by staff meanwhile.';

    await fillField('Name', 'Grackle Brewing');
    await pressButton('Save brewery');

    expect(brewery).toMatchObject({
      name: 'Grackle Brewing',
      description: 'Written by staff meanwhile.',
    });
  });

  it('copies edited hours to other days', async () => {
    const { brewery } = await openGrackleForm();

    await pressButton(/^Friday/);
    await pressButton('Sat', 'checkbox');
    await pressButton('Closes: 10 PM');
    await fillField('Picker value', '01:30');
    await userEvent.press(screen.getAllByRole('button', { name: 'Done' }).slice(-1)[0]);
    await pressButton('Done');
    await pressButton('Save brewery');

    const expectedRanges = [{ open: '16:00', close: '01:30' }];
    expect(brewery.hours).toEqual({ fri: expectedRanges, sat: expectedRanges });
  });

  it('adds a second range to a day', async () => {
    const { brewery } = await openGrackleForm();

    await pressButton(/^Friday/);
    await pressButton('Add hours');
    await pressButton('Done');
    await pressButton('Save brewery');

    expect(brewery.hours?.fri).toHaveLength(2);
  });

  it('restores the hours when "not listed" is turned off again', async () => {
    await openGrackleForm();

    fireEvent(screen.getByLabelText('Hours not listed'), 'valueChange', true);
    fireEvent(screen.getByLabelText('Hours not listed'), 'valueChange', false);

    expect(await screen.findByText('4 PM – 10 PM')).toBeOnTheScreen();
  });

  it('archives the brewery after a confirmation', async () => {
    await openGrackleForm();

    await pressButton('Archive');
    await pressButton('Yes, archive');

    expect(await screen.findByText(/^This is archived/)).toBeOnTheScreen();
  });

  it('replaces the staff code after a confirmation', async () => {
    await openGrackleForm();
    await pressButton(/^Staff code/);
    expect(screen.getByTestId('staff-code-text')).toHaveTextContent('K7M4-XPQ2-9RTD-H3WN');

    await pressButton('Replace code');
    await pressButton('Replace');

    expect(screen.getByTestId('staff-code-text')).not.toHaveTextContent('K7M4-XPQ2-9RTD-H3WN');
  });
});

describe('badges', () => {
  async function fillNewBadge() {
    const app = await launchAsAdmin();
    await app.openScreen('AdminBadges');
    await pressButton('New badge');
    await fillField('Name', 'Whole Map');
    await fillField('Stamps needed', '220');
    return app;
  }

  it('lists a new badge after the save', async () => {
    await fillNewBadge();

    await pressButton('Save badge');

    expect(await screen.findByText('220 stamps')).toBeOnTheScreen();
  });

  it('keeps the input when the save fails', async () => {
    const app = await fillNewBadge();
    app.api.failures.createBadge = 'networkDown';

    await pressButton('Save badge');

    expect(screen.getByText(/^Network down/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Whole Map');
  });
});
