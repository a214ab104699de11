import { screen } from '@testing-library/react-native';
import { Refusal } from '../../../dev/fakes/api/handlerTypes';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';

/** Opens the screen as an admin, with one prize (9 left) and one flagged order to ship. */
async function openAdminScreen(name: 'AdminPrizes' | 'AdminOrders' | 'AdminHome') {
  const app = createTestApp();
  app.storeSession({ role: 'admin' });
  const { user } = app.createAccount({ displayName: 'Walt', pointsBalance: 50 });
  app.api.prize.addOrder(user, app.api.prize.addPrize(), {
    shippingName: 'Walter Boone',
    shippingAddress: {
      line1: '12 Pecan St',
      line2: 'Apt 4',
      city: 'Austin',
      state: 'TX',
      zip: '78701',
    },
  });
  app.api.prize.flagsByUserId.set(user.id, ['mockedLocation']);
  await app.launch();
  await app.openScreen(name);
  return app;
}

describe('the prize form', () => {
  async function fillNewPrize() {
    await pressButton('New prize');
    await fillField('Title', 'Trail T-shirt');
    await fillField('Cost in points', '300');
    await fillField('Stock', '20');
  }

  it('creates a prize with comma-separated options', async () => {
    const app = await openAdminScreen('AdminPrizes');
    await fillNewPrize();
    await fillField('Options', 'S, M,L, ');

    await pressButton('Save prize');

    expect(screen.getByText('Trail T-shirt')).toBeOnTheScreen();
    expect(app.api.prize.prizes[1]).toMatchObject({
      costPoints: 300,
      stock: 20,
      variants: ['S', 'M', 'L'],
    });
  });

  it('requires a brewery for a pickup prize', async () => {
    const app = await openAdminScreen('AdminPrizes');
    await fillNewPrize();
    await pressButton('Pick up at brewery', 'tab');

    await pressButton('Save prize');

    expect(screen.getByText('This field is required')).toBeOnTheScreen();
    expect(app.api.listRequests('createPrize')).toEqual([]);
  });

  it('expects the stock that it opened with, then the stock that a refusal reported', async () => {
    const app = await openAdminScreen('AdminPrizes');
    await pressButton(/Sticker pack/);
    await fillField('Stock', '30');
    app.api.failures.updatePrize = new Refusal(409, 'stock_changed', 'The stock changed to 7', {
      currentStock: 7,
    });

    await pressButton('Save prize');
    await pressButton('Save prize');

    expect(screen.getByText('The stock changed to 7')).toBeOnTheScreen();
    expect(app.api.listRequests('updatePrize')).toMatchObject([
      { args: { body: { stock: 30, expectedStock: 9 } } },
      { args: { body: { stock: 30, expectedStock: 7 } } },
    ]);
  });

  it('archives a prize', async () => {
    const app = await openAdminScreen('AdminPrizes');
    await pressButton(/Sticker pack/);

    await pressButton('Archive');
    await pressButton('Yes, archive');

    expect(app.api.prize.prizes[0].active).toBe(false);
  });

  it('restores an archived prize', async () => {
    const app = await openAdminScreen('AdminPrizes');
    await pressButton(/Sticker pack/);
    await pressButton('Archive');
    await pressButton('Yes, archive');

    await pressButton('Restore');

    expect(app.api.prize.prizes[0].active).toBe(true);
  });
});

describe('the order queue', () => {
  it('copies the address as a postal label', async () => {
    const app = await openAdminScreen('AdminOrders');

    await pressButton('Copy address');

    expect(app.phone.recorded.copiedTexts).toEqual([
      'Walter Boone\n12 Pecan St\nApt 4\nAustin, TX 78701',
    ]);
  });

  it('removes an order that is marked shipped', async () => {
    const app = await openAdminScreen('AdminOrders');
    await pressButton('Mark shipped: Sticker pack for Walt');
    await fillField('Tracking number', '9400');

    await pressButton('Confirm shipment');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    expect(app.api.prize.orders[0]).toMatchObject({ status: 'shipped', trackingNumber: '9400' });
  });

  it('keeps a new sheet open when the save of a closed sheet ends', async () => {
    const app = await openAdminScreen('AdminHome');
    const { user } = app.createAccount({ displayName: 'June', pointsBalance: 50 });
    app.api.prize.addOrder(user, app.api.prize.prizes[0]);
    app.api.delaysMs.shipOrder = 10_000;
    await app.openScreen('AdminOrders');
    await pressButton('Mark shipped: Sticker pack for Walt');
    await pressButton('Confirm shipment');
    await pressButton('Close');
    await pressButton('Mark shipped: Sticker pack for June');
    await fillField('Tracking number', '9400');

    await advanceTime(10_000);

    expect(screen.getByLabelText('Tracking number')).toHaveDisplayValue('9400');
  });

  it('cancels an order with a refund', async () => {
    const app = await openAdminScreen('AdminOrders');

    await pressButton('Cancel order: Sticker pack for Walt');
    await pressButton('Cancel and refund');

    expect(app.api.prize.orders[0].status).toBe('cancelled');
  });

  it('opens on the flagged orders from the notice on Admin Home', async () => {
    await openAdminScreen('AdminHome');

    await pressButton('Review');

    expect(screen.getByRole('radio', { name: 'Flagged' })).toBeChecked();
    expect(screen.getByText(/Checked in with a simulated location/)).toBeOnTheScreen();
  });
});
