import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildBrewery } from '../../../dev/fakes/api/coreRecords';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';

const [pecan, bayou, grackle] = [
  'Pecan Hollow Brewing',
  'Bayou Lantern Brewing',
  'Grackle & Grain',
];
const breweryIds = ['pecan-hollow', 'bayou-lantern', 'grackle'];

function createSignedInApp(userOverrides?) {
  const app = createTestApp();
  return { ...app, user: app.storeSession(userOverrides).user };
}

function createAppWithTrail() {
  const app = createSignedInApp();
  app.api.trail.addTrail({ id: 'saturday', name: 'Saturday', userId: app.user.id, breweryIds });
  return app;
}

async function openTrail(app = createAppWithTrail()) {
  await app.launch();
  await app.openScreen('TrailDetail', { trailId: 'saturday' });
  return app;
}

async function openTrailsTab(app) {
  await app.launch();
  await pressButton('Trails', 'tab');
}

function listPinNames() {
  return screen
    .getAllByRole('img', { name: /^Stop \d/ })
    .map(pin => pin.props['aria-label'].replace(/^Stop \d+: /, ''));
}

/** Makes the next update take `delayMs`, and then run or throw `refusal`. */
function delayNextUpdate({ api }, delayMs, refusal?) {
  const { updateTrail } = api.handlers;
  api.handlers.updateTrail = async (...args) => {
    api.handlers.updateTrail = updateTrail;
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return refusal ? Promise.reject(refusal) : updateTrail(...args);
  };
}

describe('Trails tab', () => {
  it('invites a new user to build a trail', async () => {
    await openTrailsTab(createSignedInApp());

    expect(screen.getByText('Build your first trail.')).toBeOnTheScreen();
  });

  it('shows stored trails and their progress after an offline restart', async () => {
    const app = createAppWithTrail();
    app.api.passport.addStamp(app.user, 'grackle');
    await app.launch();
    await app.setDeviceState({ isOnline: false });
    await app.restart();

    await pressButton('Trails', 'tab');

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('3 stops · 293 mi · 1 stamped')).toBeOnTheScreen();
  });

  it('copies a featured trail without its former members', async () => {
    const app = createSignedInApp();
    app.api.trail.addTrail({ name: 'Loop', isPublished: true, breweryIds });
    app.api.core.breweries[0].archived = true;
    await openTrailsTab(app);

    await pressButton(/Loop/);
    await pressButton('Copy to my trails');

    expect(screen.getByRole('button', { name: 'Trail options' })).toBeOnTheScreen();
    expect(listPinNames()).toEqual([bayou, grackle]);
  });

  it('deletes a trail after a confirmation', async () => {
    const app = createAppWithTrail();
    await openTrailsTab(app);
    await pressButton(/Saturday/);
    await pressButton('Trail options');

    await pressButton('Delete trail');
    await pressButton('Delete trail');

    expect(screen.getByText('Build your first trail.')).toBeOnTheScreen();
    expect(app.api.trail.records).toEqual([]);
  });
});

describe('new trail', () => {
  it('creates one trail when a lost response is retried', async () => {
    const app = createSignedInApp();
    await app.launch();
    await app.openScreen('NewTrail', { suggestedName: 'Austin to Houston', breweryIds });
    app.api.failures.createTrail = 'lostResponse';
    await pressButton('Create trail');
    delete app.api.failures.createTrail;

    await pressButton('Retry');

    expect(app.api.trail.records).toMatchObject([{ name: 'Austin to Houston', breweryIds }]);
  });

  it('shows the trail limit refusal and keeps the name', async () => {
    const app = createSignedInApp();
    app.api.failures.createTrail = new Refusal(422, 'trail_limit_reached', 'Up to 30 trails');
    await app.launch();
    await app.openScreen('NewTrail');

    await fillField('Trail name', 'Sunday');
    await pressButton('Create trail');

    expect(screen.getByText('Up to 30 trails')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trail name')).toHaveDisplayValue('Sunday');
  });
});

describe('trail editor', () => {
  it('labels the stop of a former member', async () => {
    const app = createAppWithTrail();
    app.api.core.breweries[0].isMember = false;

    await openTrail(app);

    expect(screen.getByText('Start · Former member')).toBeOnTheScreen();
  });

  it('renames the trail', async () => {
    const app = await openTrail();
    await pressButton('Trail options');
    await pressButton('Rename trail');

    await fillField('Trail name', 'Sunday ');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Sunday' })).toBeOnTheScreen();
    expect(app.api.trail.records[0].name).toBe('Sunday');
  });

  it('moves a stop by a screen-reader action', async () => {
    await openTrail();

    fireEvent(screen.getAllByTestId('trail-stop-button')[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime();

    expect(listPinNames()).toEqual([bayou, pecan, grackle]);
  });

  it('keeps the list scrollable when a press on a drag handle arrives after its touch', async () => {
    const setNativeProps = jest.spyOn(FlatList.prototype, 'setNativeProps');
    await openTrail();

    fireEvent(screen.getAllByTestId('trail-drag-handle')[0], 'pressIn');
    await advanceTime(100);

    expect(setNativeProps).not.toHaveBeenCalledWith({ scrollEnabled: false });
  });

  it('opens directions to a stop', async () => {
    const app = await openTrail();

    fireEvent.press(screen.getAllByTestId('trail-stop-button')[1]);
    await pressButton('Directions');

    expect(app.phone.recorded.openedUrls).toEqual([
      'https://maps.apple.com/?daddr=29.7577,-95.3451',
    ]);
  });

  it('offers no 51st stop', async () => {
    const app = createAppWithTrail();
    const breweries = Array.from({ length: 50 }, () => buildBrewery());
    app.api.core.breweries.push(...breweries);
    app.api.trail.records[0].breweryIds = breweries.map(brewery => brewery.id);
    await openTrail(app);

    await pressButton('Add stop');

    expect(screen.getByText(/A trail holds up to 50 stops/)).toBeOnTheScreen();
  });

  it('shortens the route and shows the miles saved', async () => {
    await openTrail();

    await pressButton('Shorten route');

    expect(listPinNames()).toEqual([pecan, grackle, bayou]);
    expect(screen.getByText('Route shortened by 146 mi')).toBeOnTheScreen();
  });

  it.each(['Shorten route', `Remove ${bayou}`])('undoes "%s"', async buttonName => {
    const app = await openTrail();
    await pressButton(buttonName);

    await pressButton('Undo');

    expect(listPinNames()).toEqual([pecan, bayou, grackle]);
    expect(app.api.trail.records[0].breweryIds).toEqual(breweryIds);
  });
});

describe('optimistic edits', () => {
  it('shows a pending edit, also after a refetch', async () => {
    const app = await openTrail();
    app.api.failures.updateTrail = 'pending';

    await pressButton(`Remove ${bayou}`);
    await app.setDeviceState({ isForeground: false });
    await app.setDeviceState({ isForeground: true });

    expect(listPinNames()).toEqual([pecan, grackle]);
  });

  it('saves quick edits in order when the first request is slow', async () => {
    const app = await openTrail();
    delayNextUpdate(app, 5000);

    await pressButton(`Remove ${bayou}`);
    await pressButton(`Remove ${pecan}`);
    await advanceTime(6000);

    expect(app.api.trail.records[0].breweryIds).toEqual(['grackle']);
    expect(listPinNames()).toEqual([grackle]);
  });

  it('rolls back a failed edit and the edits made on top of it', async () => {
    const app = await openTrail();
    delayNextUpdate(app, 5000, new Refusal(503, 'service_unavailable', 'Try again soon'));

    await pressButton(`Remove ${bayou}`);
    await pressButton(`Remove ${pecan}`);
    await advanceTime(6000);

    expect(listPinNames()).toEqual([pecan, bayou, grackle]);
    expect(screen.getByText('Your change wasn’t saved. Try again soon')).toBeOnTheScreen();
  });

  it('retries an edit that failed offline', async () => {
    const app = await openTrail();
    await app.setDeviceState({ isOnline: false });
    await pressButton(`Remove ${bayou}`);
    await app.setDeviceState({ isOnline: true });

    await pressButton('Retry');

    expect(app.api.trail.records[0].breweryIds).toEqual(['pecan-hollow', 'grackle']);
  });
});
