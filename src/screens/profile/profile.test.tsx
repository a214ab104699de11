import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import { keychainKey } from '../../../dev/fakes/fakeStorage';
import { submitCheckIn } from '../../../dev/testing/checkInFlow';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';

async function openProfile(userOverrides = {}) {
  const app = createTestApp();
  const session = app.storeSession(userOverrides);
  app.phone.storage.setItem(
    'preferences',
    JSON.stringify({
      version: 1,
      preferences: { device: { isAgeConfirmed: true }, [session.user.id]: { zip: '78701' } },
    }),
  );
  await app.launch();
  await app.openScreen('Tabs', { screen: 'Profile' });
  return { ...app, ...session };
}

async function queueCheckIn(app) {
  app.api.failures.createCheckIn = 'networkDown';
  await submitCheckIn(app);
  await app.openScreen('Tabs', { screen: 'Profile' });
}

it.each([
  ['visitor', ['I work at a brewery']],
  ['staff', ['Confirm a code', 'My brewery']],
  ['admin', ['Admin']],
])('offers the tools of role=%s', async (role, expectedTools) => {
  await openProfile({ role });

  const tools = ['I work at a brewery', 'Confirm a code', 'My brewery', 'Admin'];
  expect(tools.filter(name => screen.queryByRole('button', { name }))).toEqual(expectedTools);
});

it('keeps the appearance after a restart', async () => {
  const app = await openProfile();
  await pressButton(/^Appearance/);
  await pressButton('Dark', 'radio');

  await app.restart();

  expect(screen.getByRole('heading', { name: 'Discover' })).toHaveStyle({ color: '#F3F6F7' });
});

it('shows a package’s license text', async () => {
  await openProfile();
  await pressButton('Licenses and credits');

  await pressButton(/^axios/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe('leaderboard visibility', () => {
  const getSwitch = () => screen.getByLabelText('Show me on the leaderboard');

  async function switchOff() {
    fireEvent(getSwitch(), 'valueChange', false);
    await advanceTime();
  }

  it('switches off before the server answers', async () => {
    const app = await openProfile();
    app.api.failures.updateMe = 'pending';

    await switchOff();

    expect(getSwitch()).not.toBeChecked();
    expect(app.api.listRequests('updateMe')[0].args).toEqual({
      body: { showOnLeaderboard: false },
    });
  });

  it('switches back and says why when saving fails', async () => {
    const app = await openProfile();
    await app.setDeviceState({ isOnline: false });

    await switchOff();

    expect(getSwitch()).toBeChecked();
    expect(screen.getByText(/^Network down/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('shows the new name after saving', async () => {
    await openProfile();
    await pressButton('Edit profile');
    await fillField('Display name', 'Rosalind');

    await pressButton('Save');

    expect(await screen.findByText('Rosalind')).toBeOnTheScreen();
  });

  it('keeps a new photo for Retry after a failed upload', async () => {
    const app = await openProfile();
    app.api.failures.uploadMedia = 'timeout';
    await pressButton('Edit profile');
    await pressButton('Choose photo');
    await pressButton('Save');
    delete app.api.failures.uploadMedia;

    await pressButton('Retry');

    expect(app.user.avatarUrl).toMatch('https://api.example.com/media/');
  });

  it('removes the avatar', async () => {
    const app = await openProfile({ avatarUrl: 'https://api.example.com/media/1' });
    await pressButton('Edit profile');
    await pressButton('Remove photo');

    await pressButton('Save');

    expect(app.user.avatarUrl).toBeUndefined();
  });
});

describe('changing the password', () => {
  async function changePassword(currentPassword) {
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new password');
    await pressButton('Save password');
  }

  it('saves the new password', async () => {
    const app = await openProfile();

    await changePassword(app.password);

    expect(app.api.core.passwordsByUserId.get(app.user.id)).toBe('a new password');
  });

  it('reports a wrong current password', async () => {
    await openProfile();

    await changePassword('incorrect');

    expect(screen.getByText('Wrong password')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('revokes the session without a question', async () => {
    const app = await openProfile();

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(app.api.listRequests('logOut')).toHaveLength(1);
  });

  it('warns first when a check-in is waiting', async () => {
    const app = await openProfile();
    await queueCheckIn(app);

    await pressButton('Sign out');

    expect(screen.getByText('A check-in is still waiting')).toBeOnTheScreen();
    expect(app.api.listRequests('logOut')).toEqual([]);
  });
});

describe('deleting the account', () => {
  async function submitDeletion(password, answer = 'Delete for good') {
    await pressButton('Delete account');
    await fillField('Password', password);
    await pressButton('Delete my account');
    await pressButton(answer);
  }

  it('erases the session, cache, queue, preferences and reminders from the phone', async () => {
    const app = await openProfile();
    const { storage, push } = app.phone;
    await queueCheckIn(app);
    await push.service.scheduleReminder(
      { id: 'event-reminder-fest', title: 'Fest', body: '', path: '' },
      new Date(),
    );
    const storageKeys = [keychainKey, 'queryCache/getMe', `checkInQueue/${app.user.id}`];
    expect(storageKeys.map(storage.getItem)).not.toContain(null);

    await submitDeletion(app.password);

    expect(storageKeys.map(storage.getItem)).toEqual([null, null, null]);
    expect(storage.getItem('preferences')).not.toContain(app.user.id);
    expect(push.reminders.size).toBe(0);
  });

  it('keeps the reminder of another account’s queued check-in', async () => {
    const app = await openProfile();
    const reminder = { id: 'checkIn/other-account', title: 'Waiting', body: '', path: '' };
    await app.phone.push.service.scheduleReminder(reminder, new Date());

    await submitDeletion(app.password);

    expect([...app.phone.push.reminders.keys()]).toEqual(['checkIn/other-account']);
  });

  it('finishes after a lost response', async () => {
    const app = await openProfile();
    app.api.failures.deleteMe = 'lostResponse';

    await submitDeletion(app.password);

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  it('keeps the queue when the request does not reach the server', async () => {
    const app = await openProfile();
    await queueCheckIn(app);
    app.api.failures.deleteMe = 'networkDown';

    await submitDeletion(app.password);

    expect(screen.getByText(/^Network down/)).toBeOnTheScreen();
    expect(app.phone.storage.getItem(`checkInQueue/${app.user.id}`)).toContain('pecan-hollow');
  });

  it('sends nothing when the user keeps the account', async () => {
    const app = await openProfile();

    await submitDeletion(app.password, 'Keep my account');

    expect(app.api.listRequests('deleteMe')).toEqual([]);
  });

  it('tells the last admin why it is refused', async () => {
    const app = await openProfile({ role: 'admin' });
    app.api.failures.deleteMe = new Refusal(409, 'last_admin', 'This is the only admin');

    await submitDeletion(app.password);

    expect(screen.getByText('This is the only admin')).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  it('copies the code', async () => {
    const app = await openProfile();
    await pressButton('Invite friends');

    await pressButton('Copy code');

    expect(app.phone.recorded.copiedTexts).toEqual(['HK7M4XPQ']);
  });

  it('shares the code and its link, offline too', async () => {
    const app = await openProfile();
    await app.setDeviceState({ isOnline: false });
    await pressButton('Invite friends');

    await pressButton('Share invite');

    expect(app.phone.recorded.shares[0].message).toMatch(
      'HK7M4XPQ: https://brewerycheck.example.com/invite/HK7M4XPQ',
    );
  });
});
