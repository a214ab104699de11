import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';
import type { Prize } from '../../lib/api/generated/endpoints';

const pickup = { pickupBreweryId: 'grackle' };

async function openRewards(prizeOverrides: Partial<Prize> = {}, pointsBalance = 200) {
  const app = createTestApp();
  app.storeSession({ pointsBalance });
  app.api.prize.addPrize(prizeOverrides);
  await app.launch();
  await app.openScreen('Rewards');
  return app;
}

async function redeemPickupPrize() {
  await pressButton('Redeem Sticker pack');
  await pressButton('Redeem for 50 points');
}

async function fillAddress() {
  await fillField('Full name', 'Rosa Alvarez');
  await fillField('Street address', '12 Pecan St');
  await fillField('City', 'Austin');
  await fillField('State', 'TX');
  await fillField('ZIP code', '787011234');
}

describe('the prize list', () => {
  it('shows the shortfall when the balance is below the cost', async () => {
    await openRewards({}, 40);

    expect(screen.getByRole('button', { name: 'Redeem Sticker pack' })).toBeDisabled();
    expect(screen.getByText('10 more points needed')).toBeOnTheScreen();
  });

  it('disables a prize that is out of stock', async () => {
    await openRewards({ stock: 0 });

    expect(screen.getByRole('button', { name: 'Redeem Sticker pack' })).toBeDisabled();
    expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  });
});

describe('redeeming', () => {
  it('shows the remaining balance before anything is sent', async () => {
    const app = await openRewards(pickup);

    await pressButton('Redeem Sticker pack');

    expect(screen.getByText('150 points')).toBeOnTheScreen();
    expect(app.api.listRequests('redeemPrize')).toEqual([]);
  });

  it('orders a shipped prize with its variant and address', async () => {
    await openRewards({ variants: ['Small', 'Large'] });
    await pressButton('Redeem Sticker pack');
    await pressButton('Large', 'radio');
    await fillAddress();

    await pressButton('Redeem for 50 points');

    expect(screen.getByText('Sticker pack · Large')).toBeOnTheScreen();
    expect(screen.getByText('Rosa Alvarez 12 Pecan St Austin, TX 78701-1234')).toBeOnTheScreen();
  });

  it('requires a variant when the prize has some', async () => {
    const app = await openRewards({ ...pickup, variants: ['Small', 'Large'] });

    await redeemPickupPrize();

    expect(screen.getByRole('alert', { name: 'Choose one of the options' })).toBeOnTheScreen();
    expect(app.api.prize.orders).toEqual([]);
  });

  it('keeps the address after a refusal', async () => {
    const app = await openRewards();
    app.api.failures.redeemPrize = new Refusal(409, 'out_of_stock', 'This prize is out of stock');
    await pressButton('Redeem Sticker pack');
    await fillAddress();

    await pressButton('Redeem for 50 points');

    expect(screen.getByText('This prize is out of stock')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('12 Pecan St')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const app = await openRewards(pickup);
    await app.setDeviceState({ isOnline: false });

    await redeemPickupPrize();

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('creates a second order when the same prize is redeemed again', async () => {
    const app = await openRewards(pickup);
    await redeemPickupPrize();
    await pressButton('Back');

    await redeemPickupPrize();

    expect(app.api.prize.orders).toHaveLength(2);
  });
});

describe('a redemption whose response was lost', () => {
  async function loseResponse() {
    const app = await openRewards(pickup);
    app.api.failures.redeemPrize = 'lostResponse';
    app.api.failures.listOrders = 'networkDown';
    await redeemPickupPrize();
    delete app.api.failures.redeemPrize;
    return app;
  }

  it('is retried under the same ID after a restart', async () => {
    const app = await loseResponse();
    await app.restart();
    await app.openScreen('Rewards');

    await redeemPickupPrize();

    expect(screen.getByText('K7M 4XP')).toBeOnTheScreen();
    expect(app.api.prize.orders).toHaveLength(1);
  });

  it('keeps its ID through a rate limit', async () => {
    const app = await loseResponse();
    app.api.failures.redeemPrize = new Refusal(429, 'rate_limited', 'Too many tries');
    await pressButton('Retry');
    delete app.api.failures.redeemPrize;

    await pressButton('Redeem for 50 points');

    expect(app.api.prize.orders).toHaveLength(1);
  });

  it('opens its order once the list reveals it', async () => {
    const app = await loseResponse();
    delete app.api.failures.listOrders;
    await app.restart();
    await app.openScreen('Rewards');

    await pressButton('Redeem Sticker pack');

    expect(screen.getByText('Your last try went through. Here’s that order.')).toBeOnTheScreen();
    expect(screen.getByText('K7M 4XP')).toBeOnTheScreen();
  });
});

describe('an order', () => {
  it('shows its pickup code offline after a restart, even if the list was never refetched', async () => {
    const app = await openRewards(pickup);
    app.api.failures.listOrders = 'networkDown';
    await redeemPickupPrize();
    await app.setDeviceState({ isOnline: false });
    await app.restart();
    await app.openScreen('Rewards');

    await pressButton('My orders', 'tab');
    await pressButton(/Ready for pickup/);

    expect(screen.getByText('K7M 4XP')).toBeOnTheScreen();
  });

  it('turns to picked up when staff confirm it', async () => {
    const app = await openRewards(pickup);
    await redeemPickupPrize();

    app.api.prize.closeOrder(app.api.prize.orders[0].id, { status: 'collected' });
    await act(async () => app.api.sendMessage({ type: 'invalidate', tags: ['orders'] }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Picked up' })).toBeOnTheScreen();
  });

  it('turns to picked up by polling when a ready socket delivers nothing', async () => {
    const app = await openRewards(pickup);
    await redeemPickupPrize();

    app.api.prize.closeOrder(app.api.prize.orders[0].id, { status: 'collected' });
    await advanceTime(16_000);

    expect(screen.getByRole('heading', { name: 'Picked up' })).toBeOnTheScreen();
  });

  it('is refunded after a confirmed cancellation', async () => {
    await openRewards(pickup);
    await redeemPickupPrize();

    await pressButton('Cancel order');
    await pressButton('Cancel and refund');

    expect(screen.getByRole('heading', { name: 'Canceled' })).toBeOnTheScreen();
    expect(screen.getByText('50 points refunded')).toBeOnTheScreen();
  });

  it('stays open when the cancellation is declined', async () => {
    const app = await openRewards(pickup);
    await redeemPickupPrize();

    await pressButton('Cancel order');
    await pressButton('Keep order');

    expect(app.api.listRequests('cancelOrder')).toEqual([]);
  });

  it('is reported missing for an unknown ID', async () => {
    const app = await openRewards();

    await app.openScreen('OrderDetail', { orderId: 'unknown' });

    expect(await screen.findByText('We couldn’t find that order')).toBeOnTheScreen();
  });
});
