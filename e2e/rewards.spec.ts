import type { NewPrize, Prize } from '../src/lib/api/generated/endpoints';
import { callApi, earnStamps, findBrewery, logInAs, registerVisitor } from './support/server';
import { expect, test } from './support/test';

async function createPrize(prize: Partial<NewPrize>) {
  const body = { costPoints: 10, stock: 5, fulfilment: 'ship', ...prize };
  return callApi<Prize>(await logInAs('admin'), 'POST', '/admin/prizes', body);
}

async function registerWithStamps(stampCount: number, displayName = 'Casey') {
  const session = await registerVisitor({ displayName });
  await earnStamps(session, stampCount);
  return session;
}

test('acceptance check 8: a balance of 40 disables a prize costing 50 and shows the shortfall', async ({
  app,
}) => {
  const prize = await createPrize({ title: 'Enamel pin', costPoints: 50 });
  await app.launch({ session: await registerWithStamps(4) });

  await app.openTab('Passport');
  await app.getButton(/^Rewards/).click();

  await expect(app.page.getByTestId('rewards-balance-text')).toHaveText('40 points');
  await expect(app.getButton('Redeem Enamel pin')).toBeDisabled();
  await expect(app.page.getByTestId(`rewards-${prize.id}-card`)).toContainText(
    '10 more points needed',
  );
});

test('acceptance check 12: visibility off removes the user from the leaderboard and shows their rank as hidden', async ({
  app,
}) => {
  await app.launch({ session: await registerWithStamps(30, 'Shy Shannon') });
  await app.openScreen('Leaderboard');
  await expect(app.getText('Shy Shannon')).toBeVisible();
  await app.getButton('Back').click();

  await app.openTab('Profile');
  const saveResponse = app.page.waitForResponse(
    response => response.request().method() === 'PATCH',
  );
  await app.page.getByRole('switch', { name: /leaderboard/i }).click();
  await saveResponse;
  await app.openTab('Passport');
  await app.getButton(/^Leader/).click();

  await expect(app.page.getByTestId('leaderboard-own-rank-card')).toContainText('Hidden');
  await expect(app.page.getByRole('group', { name: /^Rank 1,/ })).toBeVisible();
  await expect(app.page.getByRole('group', { name: /Shy Shannon|You/ })).toHaveCount(0);
});

test('a visitor sees the prize that an admin creates', async ({ app, secondApp }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminPrizes');
  await app.getButton('New prize').click();
  await app.getField('Title').fill('Canvas tote');
  await app.getField('Cost in points').fill('15');
  await app.getField('Stock').fill('12');
  await app.getButton('Save prize').click();
  await expect(app.getText('Prize saved')).toBeVisible();

  await secondApp.launch({ session: await registerVisitor() });
  await secondApp.openScreen('Rewards');

  await expect(secondApp.getButton(/^Canvas tote Ships to you · 12\sleft/)).toBeVisible();
});

test('an admin ships a visitor’s order, and the visitor sees its tracking number', async ({
  app,
  secondApp: adminApp,
}) => {
  await createPrize({ title: 'Bandana' });
  await app.launch({ session: await registerWithStamps(1) });
  await app.openScreen('Rewards');
  await app.getButton('Redeem Bandana').click();
  await app.getField('Full name').fill('Casey Nguyen');
  await app.getField('Street address').fill('12 Pecan St');
  await app.getField('City').fill('Austin');
  await app.getField('State').fill('texas');
  await app.getField('ZIP code').fill('78701-1234');
  await app.getButton('Redeem for 10 points').click();
  await expect(app.getText(/Austin, TX 78701-1234/)).toBeVisible();

  await adminApp.launch({ session: await logInAs('admin') });
  await adminApp.openScreen('AdminOrders');
  const shipButton = adminApp.getButton('Mark shipped: Bandana for Casey');
  // The newest order is last, and the list renders rows only as they scroll into view.
  await adminApp
    .getButton(/^Mark shipped/)
    .first()
    .hover();
  await expect(async () => {
    await adminApp.page.mouse.wheel(0, 2000);
    expect(await shipButton.isVisible()).toBe(true);
  }).toPass();
  await shipButton.click();
  await adminApp.getField('Tracking number').fill('9400111');
  await adminApp.getButton('Confirm shipment').click();

  await expect(app.getHeading('Shipped')).toBeVisible();
  await expect(app.getText('9400111')).toBeVisible();
});

test('cancelling a pickup order restores the balance', async ({ app }) => {
  const session = await registerWithStamps(1);
  const brewery = await findBrewery(session, 'Moontower Aleworks');
  await createPrize({ title: 'Coaster set', fulfilment: 'pickup', pickupBreweryId: brewery.id });
  await app.launch({ session });
  await app.openScreen('Rewards');
  await app.getButton('Redeem Coaster set').click();
  await app.getButton('Redeem for 10 points').click();
  await expect(app.page.getByTestId('ticket-code-text')).toHaveText(/^\w{3} \w{3}$/);

  await app.getButton('Cancel order').click();
  await app.getButton('Cancel and refund').click();
  await expect(app.getHeading('Canceled')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.page.getByTestId('rewards-balance-text')).toHaveText('10 points');
});
