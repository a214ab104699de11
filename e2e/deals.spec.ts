import { createDeal, createStaffedBrewery } from './support/deals';
import type { PreviewApp } from './support/PreviewApp';
import { advanceServerClock, logInAs, registerVisitor } from './support/server';
import { expect, test } from './support/test';

/** A new visitor gets a code on `visitorApp`, and staff type it on `staffApp`. */
async function presentCode(visitorApp: PreviewApp, staffApp: PreviewApp) {
  const { brewery, staff, device } = await createStaffedBrewery();
  const deal = await createDeal(brewery.id);
  await visitorApp.launch({ session: await registerVisitor(), device });
  await visitorApp.openScreen('Deals');
  await visitorApp.getButton(`Use ${deal.title}`).click();
  const code = await visitorApp.page.getByTestId('ticket-code-text').innerText();

  await staffApp.launch({ session: staff });
  await staffApp.openScreen('StaffConfirm');
  await staffApp.getField('Visitor’s code').pressSequentially(code.toLowerCase());
  await expect(staffApp.getText('Valid deal code')).toBeVisible();
  return deal;
}

test('acceptance check 9: a code confirmed after 11 minutes has expired', async ({
  app,
  secondApp,
}) => {
  await presentCode(app, secondApp);

  await advanceServerClock('11m');
  await secondApp.getButton('Confirm').click();

  await expect(secondApp.getText('Code expired')).toBeVisible();
});

test('a visitor’s screen turns to Confirmed when staff confirm the code', async ({
  app,
  secondApp,
}) => {
  const deal = await presentCode(app, secondApp);

  await secondApp.getButton('Confirm').click();

  await expect(secondApp.getText(`${deal.title} for Casey`)).toBeVisible();
  await expect(app.getHeading('Confirmed')).toBeVisible();
});

test('a visitor sees the deal that an admin creates', async ({ app, secondApp }) => {
  const { brewery, device } = await createStaffedBrewery();
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminDeals');
  await app.getButton('New deal').click();
  await app.getButton(/^Brewery:/).click();
  await app.page.getByRole('dialog').getByPlaceholder('Search breweries').fill(brewery.name);
  await app.getText(brewery.name).click();
  await app.getField('Title').fill('Free brisket taco');
  await app.getField('Uses per visitor').fill('2');
  await app.getButton('Save deal').click();
  await expect(app.getText('Deal saved')).toBeVisible();

  await secondApp.launch({ session: await registerVisitor(), device });
  await secondApp.openScreen('Deals');

  await expect(secondApp.getButton('Use Free brisket taco')).toBeVisible();
});
