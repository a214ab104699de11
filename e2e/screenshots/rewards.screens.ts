import type { PreviewApp } from '../support/PreviewApp';
import { callApi, logInAs, registerVisitor } from '../support/server';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

async function captureWithText(app: PreviewApp, text: string | RegExp, name: string) {
  await expect(app.getText(text).first()).toBeVisible();
  await captureScreen(app, `rewards/${name}`);
}

test('rewards and redemption', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openScreen('Rewards');
  await captureWithText(app, 'Sticker pack', 'prizes');

  await app.getButton('Redeem Passport pint glass').click();
  await captureWithText(app, 'Balance after', 'redeem-pickup');
  await app.getButton('Close').click();

  await app.getButton(/^Trail T-shirt/).click();
  await captureWithText(app, 'Choose an option', 'redeem-shortfall');
  await app.getButton('Close').click();

  await app.getButton('Redeem Sticker pack').click();
  await app.getField('State').fill('Tejas');
  await app.getButton('Redeem for 50 points').click();
  await captureWithText(app, /^Enter a US state/, 'redeem-address-error');
});

test('own orders', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openScreen('Rewards');
  await app.page.getByRole('tab', { name: 'My orders' }).click();
  await captureWithText(app, 'Shipped', 'orders');

  await app.getButton(/^Sticker pack/).click();
  await captureWithText(app, 'Tracking number', 'order-shipped');
  await app.getButton('Back').click();

  await app.getButton(/^Brass keychain/).click();
  await captureWithText(app, 'Show this to staff', 'order-pickup');
  await app.getButton('Cancel order').click();
  await captureWithText(app, 'Cancel this order?', 'order-cancel');
  await app.getButton('Keep order').click();
  await app.getButton('Back').click();

  await app.setDeviceState({ isOnline: false });
  await captureWithText(app, 'Offline', 'orders-offline');
});

test('leaderboard ranks', async ({ app }) => {
  await app.launch({ session: await logInAs('visitor') });
  await app.openScreen('Leaderboard');
  await captureWithText(app, 'You', 'leaderboard');

  const session = await registerVisitor();
  await callApi(session, 'PATCH', '/me', { showOnLeaderboard: false });
  await app.launch({ session });
  await app.openScreen('Leaderboard');
  await app.page.getByRole('tab', { name: 'All time' }).click();
  await captureWithText(app, 'Hidden', 'leaderboard-hidden');
});

test('prize admin', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminPrizes');
  await captureWithText(app, 'Sticker pack', 'admin-prizes');
  await app.getButton(/^Passport pint glass/).click();
  await captureWithText(app, 'Edit prize', 'admin-prize-form');
});

test('order queue', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminOrders');
  await captureWithText(app, 'Marisol', 'admin-orders');
  await app.page.getByRole('radio', { name: 'Shipped' }).click();
  await captureWithText(app, 'Edit tracking number', 'admin-orders-shipped');
  await app.page.getByRole('radio', { name: 'Flagged' }).click();
  await captureWithText(app, 'Big Walt', 'admin-orders-flagged');
  await app.getButton(/^Mark shipped.*Big Walt/).click();
  await captureWithText(app, 'Ship this order', 'admin-ship-sheet');
});
