import { act, screen } from '@testing-library/react-native';
import { createTestApp, fillField, pressButton } from '../../../dev/testing/createTestApp';

async function launchAs(role) {
  const app = createTestApp();
  const { user } = app.storeSession({ role });
  await app.launch();
  return { ...app, user };
}

async function sendMessage(message) {
  await fillField('Message', message);
  await pressButton('Send message');
}

describe('the form', () => {
  async function openForm() {
    const app = await launchAs('visitor');
    await app.openScreen('Support');
    return app;
  }

  it('sends the topic, the message and the app version', async () => {
    const app = await openForm();
    await pressButton('Stamps and points', 'radio');

    await sendMessage('A stamp is missing');

    expect(app.api.support.requests).toMatchObject([
      { topic: 'points', message: 'A stamp is missing', appVersion: '1.0.0 (dev)' },
    ]);
    expect(screen.getByText(/^We have your message/)).toBeOnTheScreen();
  });

  it('creates one request when a lost response is retried', async () => {
    const app = await openForm();
    app.api.failures.createSupportRequest = 'lostResponse';
    await sendMessage('Hello');
    delete app.api.failures.createSupportRequest;

    await pressButton('Retry');

    expect(app.api.listRequests('createSupportRequest')).toHaveLength(2);
    expect(app.api.support.requests).toHaveLength(1);
  });

  it('asks before discarding a draft', async () => {
    await openForm();
    await fillField('Message', 'Hello');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('works signed out, with the email from the sign-in form', async () => {
    await createTestApp().launch();
    await pressButton('Yes, I’m 21 or older');
    await fillField('Email', 'june@example.com');
    await pressButton('Get help');

    await sendMessage('I can’t sign in');

    expect(
      screen.getByText('Thanks for writing. We’ll reply to june@example.com.'),
    ).toBeOnTheScreen();
  });
});

describe('own requests', () => {
  it('says when there are none', async () => {
    const app = await launchAs('visitor');

    await app.openScreen('SupportRequests');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  it('opens a listed request without waiting for the network', async () => {
    const app = await launchAs('visitor');
    app.api.support.addRequest({ userId: app.user.id });
    app.api.failures.getSupportRequest = 'pending';
    await app.openScreen('SupportRequests');

    await pressButton(/Do the shirts run small/);

    expect(screen.getByText(/^We have your message/)).toBeOnTheScreen();
  });

  it('opens the reply from its notification', async () => {
    const app = await launchAs('visitor');
    const replies = [{ id: 'reply', message: 'Size up', createdAt: '2027-01-09T18:00:00Z' }];
    const request = app.api.support.addRequest({ userId: app.user.id, replies });

    await act(async () => app.phone.push.tapNotification(`support/${request.id}`));

    expect(await screen.findByText('Size up')).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  async function openRequest() {
    const app = await launchAs('admin');
    const request = app.api.support.addRequest();
    await app.openScreen('AdminSupportInbox');
    await pressButton(/Do the shirts run small/);
    return { app, request };
  }

  it('removes an answered request from the open list', async () => {
    const { request } = await openRequest();
    await fillField('Reply', 'Size up');

    await pressButton('Send reply');

    expect(request.replies).toMatchObject([{ message: 'Size up' }]);
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('keeps the draft when sending fails', async () => {
    const { app } = await openRequest();
    app.api.failures.createSupportReply = 'networkDown';
    await fillField('Reply', 'Size up');

    await pressButton('Send reply');

    expect(screen.getByText(/^Network down/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Size up');
  });

  it('closes and reopens a request', async () => {
    const { request } = await openRequest();

    await pressButton('Close request');
    expect(request.status).toBe('closed');

    await pressButton('Reopen request');
    expect(request.status).toBe('open');
  });

  it('says that a signed-out sender is not verified', async () => {
    await openRequest();

    expect(screen.getByText(/the sender isn’t verified/)).toBeOnTheScreen();
  });
});
