import { screen } from '@testing-library/react-native';
import { Refusal } from '../../dev/fakes/api/handlerTypes';
import { createFixNear } from '../../dev/fakes/deviceState';
import {
  launchAsVisitor,
  openCheckIn,
  openPassport,
  pressCheckIn,
  submitCheckIn,
} from '../../dev/testing/checkInFlow';
import { advanceTime, fillField, pressButton } from '../../dev/testing/createTestApp';

const expiredRefusal = new Refusal(
  422,
  'check_in_expired',
  'This check-in is more than 12 hours old',
);

async function queueOffline() {
  const app = await launchAsVisitor({ isOnline: false });
  await submitCheckIn(app);
  return app;
}

async function queueTwoOffline() {
  const app = await queueOffline();
  await pressButton('Done');
  await app.setDeviceState({ position: createFixNear(app.api.core.breweries[1]) });
  await submitCheckIn(app, 'grackle');
  return app;
}

describe('earns exactly one stamp', () => {
  it('after a restart while queued', async () => {
    const app = await queueOffline();

    await app.restart();
    await app.setDeviceState({ isOnline: true });

    expect(app.countStamps()).toBe(1);
  });

  it('after the app closed during the first request', async () => {
    const app = await launchAsVisitor();
    app.api.failures.createCheckIn = 'pending';
    await submitCheckIn(app);

    delete app.api.failures.createCheckIn;
    await app.restart();

    expect(app.countStamps()).toBe(1);
  });

  it.each([
    ['a response lost after the server committed', 'lostResponse'],
    ['a captive portal', 'captivePortal'],
    ['a timeout', 'timeout'],
    ['a 500', new Refusal(500, 'internal_error', 'Something went wrong')],
    ['a 429', new Refusal(429, 'rate_limited', 'Slow down')],
    ['a 401', new Refusal(401, 'invalid_access_token', 'Sign in to continue')],
    ['a 404', new Refusal(404, 'not_found', 'We couldn’t find that')],
  ] as const)('after %s', async (_name, failure) => {
    const app = await launchAsVisitor();
    app.api.failures.createCheckIn = failure;
    await submitCheckIn(app);
    await advanceTime(3000);
    expect(screen.getByText('Check-in queued')).toBeOnTheScreen();

    delete app.api.failures.createCheckIn;
    await advanceTime(3000);

    expect(screen.getByText('Stamp earned!')).toBeOnTheScreen();
    expect(app.api.passport.checkIns).toMatchObject([{ isNewStamp: true }]);
  });

  it('after the access token expired offline', async () => {
    const app = await queueOffline();
    app.api.core.userIdsByToken.delete(app.session.accessToken);

    await app.setDeviceState({ isOnline: true });

    expect(app.countStamps()).toBe(1);
  });

  it('with one request when flushes overlap', async () => {
    const app = await queueOffline();
    const createCheckIn = app.api.handlers.createCheckIn!;
    let releaseResponse = () => {};
    app.api.handlers.createCheckIn = (args, user) =>
      new Promise(resolve => (releaseResponse = () => resolve(createCheckIn(args, user))));

    await app.setDeviceState({ isOnline: true });
    await app.setDeviceState({ isForeground: false });
    await app.setDeviceState({ isForeground: true });
    releaseResponse();
    await advanceTime();

    expect(app.api.listRequests('createCheckIn')).toHaveLength(1);
    expect(app.countStamps()).toBe(1);
  });

  it('when the server rejects the note', async () => {
    const app = await launchAsVisitor();
    jest
      .spyOn(app.api.handlers, 'createCheckIn')
      .mockRejectedValueOnce(new Refusal(400, 'validation_failed', 'We can’t save that text'));
    await openCheckIn(app);
    await fillField('Note', 'Patio\u0000');

    await pressCheckIn();

    expect(app.api.passport.checkIns).toMatchObject([{ isNewStamp: true, note: undefined }]);
    expect(screen.getByText(/we couldn’t save its note/)).toBeOnTheScreen();
  });
});

it('keeps an entry when the outcome carries another ID', async () => {
  const app = await queueOffline();
  const createCheckIn = app.api.handlers.createCheckIn!;
  app.api.handlers.createCheckIn = ({ body }, user) =>
    createCheckIn({ body: { ...body, id: 'another-id', breweryId: 'grackle' } }, user);

  await app.setDeviceState({ isOnline: true });

  expect(screen.getByText('Check-in queued')).toBeOnTheScreen();
});

it('waits for Retry-After before the next attempt', async () => {
  const app = await launchAsVisitor();
  app.api.failures.createCheckIn = new Refusal(
    429,
    'rate_limited',
    'Slow down',
    {},
    { 'retry-after': '20' },
  );
  await submitCheckIn(app);
  delete app.api.failures.createCheckIn;

  await advanceTime(19_000);
  expect(app.countStamps()).toBe(0);
  await advanceTime(1000);
  expect(app.countStamps()).toBe(1);
});

it('doubles the delay between attempts', async () => {
  const app = await launchAsVisitor();
  app.api.failures.createCheckIn = 'networkDown';
  await submitCheckIn(app);

  await advanceTime(16_000);

  expect(app.api.listRequests('createCheckIn')).toHaveLength(3);
});

it('sends when the app returns to the foreground', async () => {
  const app = await launchAsVisitor();
  app.api.failures.createCheckIn = 'captivePortal';
  await submitCheckIn(app);
  await app.setDeviceState({ isForeground: false });
  delete app.api.failures.createCheckIn;

  await app.setDeviceState({ isForeground: true });

  expect(app.countStamps()).toBe(1);
});

it('sends the capture time with the time of the attempt', async () => {
  const app = await queueOffline();
  jest.setSystemTime(new Date('2027-01-13T23:00:00Z'));

  await app.setDeviceState({ isOnline: true });

  expect(app.api.listRequests('createCheckIn')[0].args).toMatchObject({
    body: {
      capturedAt: expect.stringContaining('2027-01-13T18:00'),
      sentAt: expect.stringContaining('2027-01-13T23:00'),
    },
  });
});

it('sends in capture order', async () => {
  const app = await queueTwoOffline();

  await app.setDeviceState({ isOnline: true });

  expect(app.api.listRequests('createCheckIn').map(request => request.args)).toMatchObject([
    { body: { breweryId: 'pecan-hollow' } },
    { body: { breweryId: 'grackle' } },
  ]);
});

it('sends later entries when the server fails on an earlier one', async () => {
  const app = await queueTwoOffline();
  app.api.core.breweries.shift();

  await app.setDeviceState({ isOnline: true });

  expect(app.api.passport.checkIns).toMatchObject([{ breweryId: 'grackle' }]);
});

describe('tells the user', () => {
  it('by when a queued check-in must be sent', async () => {
    await queueOffline();

    expect(screen.getByText('Send by Thu, Jan 14 at 12 AM')).toBeOnTheScreen();
  });

  it('in Passport that it is pending', async () => {
    await openPassport(await queueOffline());

    expect(screen.getByText(/1 check-in will send when you reconnect/)).toBeOnTheScreen();
    expect(screen.getByText(/^Pending · Send by/)).toBeOnTheScreen();
  });

  it('the outcome when it arrives on another screen', async () => {
    const app = await queueOffline();
    await pressButton('Done');

    await app.setDeviceState({ isOnline: true });
    await pressButton('View');

    expect(screen.getByText('Stamp earned!')).toBeOnTheScreen();
  });

  it('the outcome when it arrives in the background', async () => {
    const app = await queueOffline();
    await app.setDeviceState({ isForeground: false });

    await app.setDeviceState({ isOnline: true });

    expect(app.phone.push.shownNotifications).toMatchObject([
      { title: 'Pecan Hollow Brewing', body: 'Stamp earned' },
    ]);
  });

  it('why a check-in sent after 12 hours was refused, until it is dismissed', async () => {
    const app = await queueOffline();
    app.api.failures.createCheckIn = expiredRefusal;
    await app.setDeviceState({ isOnline: true });

    await app.restart();
    await openPassport(app);
    expect(screen.getByText(expiredRefusal.message)).toBeOnTheScreen();

    await pressButton('Dismiss check-in at Pecan Hollow Brewing');
    await app.restart();
    await openPassport(app);
    expect(screen.queryByText(expiredRefusal.message)).toBeNull();
  });
});

describe('the reminder', () => {
  it('fires two hours before the deadline and opens Passport', async () => {
    const app = await queueOffline();

    const [reminder] = app.phone.push.reminders.values();

    expect(reminder.fireAt.toISOString()).toContain('2027-01-14T04:00');
    expect(reminder.path).toBe('tabs/Passport');
  });

  it('asks for the notification permission after giving the reason', async () => {
    const app = await queueOffline();
    expect(screen.getByText(/Allow notifications and we’ll nudge you/)).toBeOnTheScreen();
    expect(app.phone.device.getState().notificationsPermission).toBe('requestable');

    await pressButton('Remind me');

    expect(screen.getByText('Reminder set')).toBeOnTheScreen();
  });

  it.each([
    ['accepted', undefined],
    ['refused', expiredRefusal],
  ])('is cancelled when the check-in is %s', async (_name, failure) => {
    const app = await queueOffline();
    app.api.failures.createCheckIn = failure;

    await app.setDeviceState({ isOnline: true });

    expect(app.phone.push.reminders.size).toBe(0);
  });
});
