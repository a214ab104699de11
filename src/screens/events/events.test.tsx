import { act, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/fakes/api/eventResource';
import { advanceTime, createTestApp, pressButton } from '../../../dev/testing/createTestApp';

async function openEvents(deviceState = {}) {
  const app = createTestApp();
  app.api.event.events.push(
    buildEvent({ id: 'release' }),
    buildEvent({
      title: 'Winter Fest',
      kind: 'festival',
      breweryId: undefined,
      region: 'Hill Country',
      startsAt: '2027-02-06T18:00:00Z',
      endsAt: '2027-02-07T00:00:00Z',
      ticketUrl: 'https://tickets.example.com/fest',
    }),
  );
  app.phone.device.setState({ notificationsPermission: 'granted', ...deviceState });
  app.storeSession();
  await app.launch();
  await pressButton('Events', 'tab');
  return app;
}

async function setReminder(deviceState) {
  const app = await openEvents(deviceState);
  await pressButton(/Barrel release night/);
  await pressButton('Remind me');
  return app;
}

async function changeFirstEvent(app, changes) {
  Object.assign(app.api.event.events[0], changes);
  await act(async () => app.api.sendMessage({ type: 'invalidate', tags: ['events'] }));
  await advanceTime(5000);
}

describe('the list', () => {
  it('filters by kind', async () => {
    await openEvents();

    await pressButton('Festivals', 'radio');

    expect(screen.getByText('Winter Fest')).toBeOnTheScreen();
    expect(screen.queryByText('Barrel release night')).toBeNull();
  });

  it('filters by region', async () => {
    await openEvents();

    await pressButton('All regions');
    await pressButton('Central Texas', 'radio');

    expect(screen.getByText('Barrel release night')).toBeOnTheScreen();
    expect(screen.queryByText('Winter Fest')).toBeNull();
  });

  it('clears filters that match nothing', async () => {
    await openEvents();
    await pressButton('All regions');
    await pressButton('Panhandle', 'radio');

    await pressButton('Show all events');

    expect(screen.getByText('Winter Fest')).toBeOnTheScreen();
  });

  it('shows only the stored events that have not ended while offline', async () => {
    const app = await openEvents();
    await app.setDeviceState({ isOnline: false });

    jest.setSystemTime(new Date('2027-01-17T04:00:00Z'));
    await app.restart();
    await pressButton('Events', 'tab');

    expect(screen.getByText('Winter Fest')).toBeOnTheScreen();
    expect(screen.queryByText('Barrel release night')).toBeNull();
  });
});

describe('the detail', () => {
  it('opens the ticket link', async () => {
    const app = await openEvents();
    await pressButton(/Winter Fest/);

    await pressButton('Get tickets');

    expect(app.phone.recorded.openedUrls).toEqual(['https://tickets.example.com/fest']);
  });

  it('opens directions to the venue', async () => {
    const app = await openEvents();
    await pressButton(/Barrel release night/);

    await pressButton('Directions');

    expect(app.phone.recorded.openedUrls).toEqual([
      'https://maps.apple.com/?daddr=30.2601,-97.7148',
    ]);
  });

  it('loads a linked event that is newer than the cache', async () => {
    const app = await openEvents();
    app.api.event.events.push(buildEvent({ id: 'trivia', title: 'Trivia night' }));

    await act(async () => app.phone.receiveUrl('brewerycheck://events/trivia'));

    expect(await screen.findByRole('heading', { name: 'Trivia night' })).toBeOnTheScreen();
  });

  it('says when an event is no longer listed', async () => {
    const app = await openEvents();

    await app.openScreen('EventDetail', { eventId: 'ended' });

    expect(await screen.findByText('This event is off the calendar')).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  it('fires two hours before the start and links to the event', async () => {
    const app = await setReminder();

    expect([...app.phone.push.reminders.values()]).toMatchObject([
      { path: 'events/release', fireAt: new Date('2027-01-16T21:00:00Z') },
    ]);
  });

  it('is canceled by a second tap', async () => {
    const app = await setReminder();

    await pressButton('Reminder on. Turn off');

    expect(app.phone.push.reminders.size).toBe(0);
  });

  it('still shows as set after a restart', async () => {
    const app = await setReminder();

    await app.restart();
    await app.openScreen('EventDetail', { eventId: 'release' });

    expect(screen.getByText('Reminder on')).toBeOnTheScreen();
  });

  it('moves to 30 minutes before an event that now starts in an hour', async () => {
    const app = await setReminder();

    await changeFirstEvent(app, { startsAt: '2027-01-13T19:00:00Z' });

    expect([...app.phone.push.reminders.values()]).toMatchObject([
      { fireAt: new Date('2027-01-13T18:30:00Z') },
    ]);
  });

  it('is canceled when its event is archived', async () => {
    const app = await setReminder();

    await changeFirstEvent(app, { archived: true });

    expect(app.phone.push.reminders.size).toBe(0);
  });

  it('offers the settings instead when notifications are denied', async () => {
    const app = await setReminder({
      notificationsPermission: 'requestable',
      permissionAnswer: 'blocked',
    });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(app.phone.push.reminders.size).toBe(0);
  });
});
