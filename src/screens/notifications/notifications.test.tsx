import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createTestApp, pressButton } from '../../../dev/testing/createTestApp';

function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    kind: 'deal',
    subjectId: 'grackle',
    title: 'New deal nearby',
    body: 'Free pretzel with a tour',
    createdAt: '2027-01-13T17:00:00Z',
    ...overrides,
  };
}

async function launchWith(
  notifications = [],
  deviceState = { notificationsPermission: 'granted' },
) {
  const app = createTestApp();
  const session = app.storeSession();
  app.phone.device.setState(deviceState);
  app.api.notification.notifications.push(...notifications);
  await app.launch();
  return { ...app, session };
}

async function sendLiveNotification(app, notification) {
  app.api.notification.notifications.unshift(notification);
  act(() => app.api.sendMessage({ type: 'notification', notification }));
  await advanceTime();
}

describe('the socket', () => {
  it.each(['isForeground', 'isOnline'])('is open only while %s', async field => {
    const app = await launchWith();

    await app.setDeviceState({ [field]: false });
    expect(app.api.countOpenSockets()).toBe(0);
    await app.setDeviceState({ [field]: true });
    expect(app.api.countOpenSockets()).toBe(1);
  });

  it('refetches the data that the server invalidates', async () => {
    const app = await launchWith();
    const requestCount = app.api.listRequests('getPassport').length;

    act(() => app.api.sendMessage({ type: 'invalidate', tags: ['passport'] }));
    await advanceTime();

    expect(app.api.listRequests('getPassport')).toHaveLength(requestCount + 1);
  });

  it('refetches after reconnecting', async () => {
    const app = await launchWith();
    const requestCount = app.api.listRequests('getPassport').length;

    app.api.closeAllSockets();
    await advanceTime(1100);

    expect(app.api.listRequests('getPassport')).toHaveLength(requestCount + 1);
  });

  it('reconnects with a new token when its token has expired', async () => {
    const app = await launchWith();
    app.api.core.userIdsByToken.delete(app.session.accessToken);

    app.api.closeAllSockets();
    await advanceTime(3100);

    expect(app.api.countOpenSockets()).toBe(1);
  });
});

describe('alerts', () => {
  it('passes a live notification to the PushService', async () => {
    const app = await launchWith();

    await sendLiveNotification(app, buildNotification());

    expect(app.phone.push.shownNotifications).toEqual([
      {
        id: 'notification-1',
        title: 'New deal nearby',
        body: 'Free pretzel with a tour',
        path: 'breweries/grackle',
      },
    ]);
  });

  it('alerts once for a notification that came while the app was closed', async () => {
    const app = await launchWith([buildNotification()]);

    await app.restart();

    expect(app.phone.push.shownNotifications).toHaveLength(1);
  });

  it('raises no alert for a muted kind', async () => {
    const app = await launchWith();
    await app.openScreen('NotificationSettings');
    fireEvent(screen.getByRole('switch', { name: 'New deals' }), 'valueChange', false);
    await advanceTime();
    app.api.notification.notifications.push(buildNotification());

    await app.restart();

    expect(app.phone.push.shownNotifications).toEqual([]);
  });

  it('shows a toast without the notification permission', async () => {
    const app = await launchWith([], { notificationsPermission: 'blocked' });

    await sendLiveNotification(app, buildNotification());

    expect(screen.getByText('New deal nearby')).toBeOnTheScreen();
  });

  it('registers the push token with the server', async () => {
    const app = await launchWith();

    expect(app.api.listRequests('registerPushToken')[0].args).toEqual({
      body: { token: 'fake-push-token' },
    });
  });
});

describe('the Notifications screen', () => {
  it('opens the subject of a tapped notification', async () => {
    const app = await launchWith([buildNotification()]);
    await app.openScreen('Notifications');

    await pressButton(/New deal nearby/);

    expect(await screen.findByRole('heading', { name: 'Grackle & Grain' })).toBeOnTheScreen();
  });

  it('marks a notification read and still labels it new', async () => {
    const app = await launchWith([buildNotification()]);

    await app.openScreen('Notifications');

    expect(app.api.notification.notifications[0].readAt).toBeDefined();
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('switches a setting back when saving fails', async () => {
    const app = await launchWith();
    await app.openScreen('NotificationSettings');
    await app.setDeviceState({ isOnline: false });

    fireEvent(screen.getByRole('switch', { name: 'New deals' }), 'valueChange', false);

    expect(await screen.findByText(/^Network down/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'New deals' })).toBeChecked();
  });
});
