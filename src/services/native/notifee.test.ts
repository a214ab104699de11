import notifee, { EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createFakeKeyValueStorage, createMemoryStorage } from '../../../dev/fakes/fakeStorage';
import type { PushService } from '../PushService';
import { createPushService } from './notifee';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  AndroidStyle: { BIGTEXT: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const library = jest.mocked(notifee);
const reminder = { id: 'event-1', title: 'Fall Fest', body: 'Starts at 5 PM', path: 'events/1' };
const tap = { notification: { data: { path: 'events/1' } }, pressAction: { id: 'default' } };
const pressEvent = { type: EventType.PRESS, detail: tap };
const storage = createFakeKeyValueStorage(createMemoryStorage());
let push: PushService;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getInitialNotification.mockResolvedValue(null);
  push = createPushService(storage, () => 'first-uuid');
});

it('keeps its token across a restart', async () => {
  await push.registerToken();

  expect(await createPushService(storage, () => 'second-uuid').registerToken()).toBe('first-uuid');
});

describe('notifications', () => {
  it('creates the channel before showing one', async () => {
    await push.receiveMessage(reminder);

    expect(library.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      library.displayNotification.mock.invocationCallOrder[0],
    );
  });

  it('sets the channel, the small icon and a press action', async () => {
    await push.showLocalNotification(reminder);

    expect(library.displayNotification.mock.calls[0][0]).toMatchObject({
      id: 'event-1',
      data: { path: 'events/1' },
      android: {
        channelId: 'general',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });

  it.each([
    ['android', 'Hops &amp; &lt;b>Grain'],
    ['ios', 'Hops & <b>Grain'],
  ] as const)('keeps markup as plain text on %s', async (platform, expectedText) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await push.receiveMessage({ ...reminder, title: 'Hops & <b>Grain', body: 'Hops & <b>Grain' });

    expect(library.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: expectedText, body: expectedText }),
    );
  });
});

describe('reminders', () => {
  it('schedules one without an exact alarm', async () => {
    const fireAt = new Date('2027-01-14T18:00:00Z');

    await push.scheduleReminder(reminder, fireAt);

    expect(library.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'event-1' }),
      { type: TriggerType.TIMESTAMP, timestamp: fireAt.getTime() },
    );
  });

  it('shows one that is already due at once', async () => {
    await push.scheduleReminder(reminder, new Date());

    expect(library.createTriggerNotification).not.toHaveBeenCalled();
    expect(library.displayNotification).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  async function subscribeToTaps() {
    const listener = jest.fn();
    push.subscribeToTaps(listener);
    await jest.runAllTimersAsync();
    return listener;
  }

  it('reports a tap in the foreground', async () => {
    const listener = await subscribeToTaps();

    library.onForegroundEvent.mock.calls[0][0](pressEvent);

    expect(listener).toHaveBeenCalledWith('events/1');
  });

  it('ignores a dismissal', async () => {
    const listener = await subscribeToTaps();

    library.onForegroundEvent.mock.calls[0][0]({ type: EventType.DISMISSED, detail: tap });

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps a tap in the background until the app subscribes', async () => {
    await library.onBackgroundEvent.mock.calls[0][0](pressEvent);

    expect(await subscribeToTaps()).toHaveBeenCalledWith('events/1');
  });

  it('reports the tap that launched the app', async () => {
    library.getInitialNotification.mockResolvedValue(tap);

    expect(await subscribeToTaps()).toHaveBeenCalledWith('events/1');
  });

  it('reports a launch tap once when it is also a background event', async () => {
    library.getInitialNotification.mockResolvedValue(tap);
    await library.onBackgroundEvent.mock.calls[0][0](pressEvent);

    expect(await subscribeToTaps()).toHaveBeenCalledTimes(1);
  });

  it('does not repeat the launch tap to a later subscriber', async () => {
    library.getInitialNotification.mockResolvedValue(tap);
    await subscribeToTaps();

    expect(await subscribeToTaps()).not.toHaveBeenCalled();
  });
});
