import { chooseMemberList } from './support/memberList';
import { findBrewery, logInAs } from './support/server';
import { expect, test } from './support/test';

test('an admin previews and imports a member list', async ({ app }) => {
  const session = await logInAs('admin');
  await app.launch({ session });
  await app.openScreen('AdminImport');

  await chooseMemberList(app, ['Zilker Kite Brewing,9 Depot St,Vernon,34.15,-99.28']);
  await app.getButton('Import 1 brewery').click();

  await expect(app.getText('1 brewery was saved.')).toBeVisible();
  expect(await findBrewery(session, 'Zilker Kite Brewing')).toMatchObject({
    city: 'Vernon',
    region: 'North Texas',
  });
});

test('a row without coordinates opens as a filled-in form', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminImport');
  await chooseMemberList(app, ['Pinless Brewing,4 Mill St,Waco,,']);

  await app.getButton('Add the pin for Pinless Brewing').click();

  await expect(app.getField('Name')).toHaveValue('Pinless Brewing');
  await expect(app.getField('City')).toHaveValue('Waco');
});

test('the preview counts a row as unchanged once its pin is added', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminImport');
  await chooseMemberList(app, ['Zapata Spur Brewing,2 Main St,Quanah,,']);
  await app.getButton('Add the pin for Zapata Spur Brewing').click();

  await app.getButton('Map pin: No pin yet').click();
  await app.getField('Coordinates').fill('34.2978, -99.7404');
  await app.getButton('Use this pin').click();
  await app.getButton('Save brewery').click();

  await expect(app.page.getByRole('radio', { name: 'Unchanged (1)' })).toBeVisible();
  await expect(app.getButton('Done')).toBeVisible();
});

test('an export is shared as a CSV file that Excel reads as UTF-8', async ({ app }) => {
  await app.launch({ session: await logInAs('admin') });
  await app.openScreen('AdminExport');

  await app.getButton(/^Breweries/).click();

  await expect
    .poll(async () =>
      decodeURIComponent((await app.getRecordedOutputs()).shares[0]?.file?.uri ?? ''),
    )
    .toMatch(/^data:text\/csv,\uFEFF"id","Name"/);
});
