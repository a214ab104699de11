import { act, screen } from '@testing-library/react-native';
import { buildDeal } from '../../../dev/fakes/api/dealResource';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import { advanceTime, createTestApp, pressButton } from '../../../dev/testing/createTestApp';

const useLabel = 'Use 20% off taproom merch';
const threeHoursMs = 3 * 3_600_000;

async function openDeals(deals = [buildDeal()]) {
  const app = createTestApp();
  app.api.deal.deals.push(...deals);
  app.storeSession();
  await app.launch();
  await app.openScreen('Deals');
  return app;
}

async function openCode() {
  const app = await openDeals();
  await pressButton(useLabel);
  return app;
}

describe('the list', () => {
  it('puts the nearest deal first', async () => {
    await openDeals([
      buildDeal({ breweryId: 'bayou-lantern', title: 'Offer in Houston' }),
      buildDeal({ breweryId: 'pecan-hollow', title: 'Offer in Austin' }),
    ]);

    expect(screen.getAllByText(/^Offer in/)[0]).toHaveTextContent('Offer in Austin');
  });

  it('shows the terms, the end date and the uses left', async () => {
    await openDeals();

    expect(screen.getByText('Taproom only')).toBeOnTheScreen();
    expect(screen.getByText('Ends Jan 31 · 1 use left')).toBeOnTheScreen();
  });

  it('drops a deal that ends while the phone is offline', async () => {
    const app = await openDeals([buildDeal({ endsAt: '2027-01-13T18:00:10Z' })]);
    await app.setDeviceState({ isOnline: false });

    await advanceTime(15_000);

    expect(screen.getByText('No deals right now')).toBeOnTheScreen();
  });

  it('needs a connection for a new code', async () => {
    const app = await openDeals();
    await app.setDeviceState({ isOnline: false });

    await pressButton(useLabel);

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('shows the server’s refusal of a code', async () => {
    const app = await openDeals();
    app.api.failures.issueDealCode = new Refusal(422, 'deal_unavailable', 'Not available');

    await pressButton(useLabel);

    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });

  it('offers no code after the last use', async () => {
    const app = await openCode();
    app.api.deal.dealUses[0].status = 'confirmed';
    await advanceTime(15_000);

    await pressButton('Done');

    expect(screen.getByText('Used')).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  it('counts down from ten minutes on a phone whose clock is three hours fast', async () => {
    const app = await openDeals();
    app.api.deal.serverClock.offsetMs = -threeHoursMs;

    await pressButton(useLabel);
    await advanceTime(5000);

    expect(screen.getByText(/^Expires in 9:5[45]$/)).toBeOnTheScreen();
  });

  it('resumes the countdown after an offline restart with a wrong clock', async () => {
    const app = await openDeals();
    app.api.deal.serverClock.offsetMs = -threeHoursMs;
    await pressButton(useLabel);
    await app.setDeviceState({ isOnline: false });

    jest.setSystemTime(Date.now() + 90_000);
    await app.restart();
    await app.openScreen('Deals');
    await pressButton('Show code for 20% off taproom merch');

    expect(screen.getByText('K7M 4XP')).toBeOnTheScreen();
    expect(screen.getByText(/^Expires in 8:2\d$/)).toBeOnTheScreen();
  });

  it('turns to Confirmed on a live update', async () => {
    const app = await openCode();
    app.api.deal.dealUses[0].status = 'confirmed';

    await act(async () => app.api.sendMessage({ type: 'invalidate', tags: ['dealUses'] }));

    expect(await screen.findByRole('heading', { name: 'Confirmed' })).toBeOnTheScreen();
  });

  it('polls every 3 seconds while the socket is down', async () => {
    const app = await openCode();
    app.phone.services.network.openSocket = () => ({ send() {}, close() {} });
    await act(async () => app.api.closeAllSockets());
    await advanceTime();
    app.api.deal.dealUses[0].status = 'confirmed';

    await advanceTime(3100);

    expect(screen.getByRole('heading', { name: 'Confirmed' })).toBeOnTheScreen();
  });

  it('polls every 15 seconds while the socket is silent', async () => {
    const app = await openCode();
    app.api.deal.dealUses[0].status = 'confirmed';

    await advanceTime(14_000);
    expect(screen.queryByRole('heading', { name: 'Confirmed' })).toBeNull();

    await advanceTime(1100);
    expect(screen.getByRole('heading', { name: 'Confirmed' })).toBeOnTheScreen();
  });

  it('replaces an expired code', async () => {
    await openCode();
    jest.setSystemTime(Date.now() + 600_000);
    await advanceTime(1000);

    await pressButton('Get a new code');

    expect(screen.getByText('W9T Q2C')).toBeOnTheScreen();
  });
});
