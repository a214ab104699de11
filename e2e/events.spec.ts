import { createStaffedBrewery } from './support/deals';
import { logInAs, registerVisitor } from './support/server';
import { expect, test } from './support/test';

test('a visitor sees the event that an admin creates', async ({ app, secondApp }) => {
  const { brewery } = await createStaffedBrewery();
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminEvents');
  await app.getButton('New event').click();
  await app.getField('Title').fill('Polka night');
  await app.getButton(/^Host brewery/).click();
  await app.page.getByRole('dialog').getByPlaceholder('Search breweries').fill(brewery.name);
  await app.getText(brewery.name).click();
  await app.getField('Ticket link').fill('https://tickets.example.com/polka');
  await app.getButton('Save event').click();
  await expect(app.getText('Event saved')).toBeVisible();

  await secondApp.launch({ session: await registerVisitor() });
  await secondApp.openTab('Events');
  await secondApp.getText('Polka night').click();

  await expect(secondApp.getText(`${brewery.name}, Ozona`)).toBeVisible();
  await expect(secondApp.getText('5–9 PM')).toBeVisible();
  await expect(secondApp.getButton('Get tickets')).toBeVisible();
});
