import type { PreviewApp } from './support/PreviewApp';
import { findBrewery, registerVisitor } from './support/server';
import { expect, test } from './support/test';

/** The list recycles its rows, so their order on screen can differ from the document's. */
function listRowTexts({ page }: PreviewApp): Promise<string[]> {
  return page
    .getByTestId('discover-brewery-row')
    .evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(row => row.innerText.split('\n').slice(0, 2).join(', ')),
    );
}

test('acceptance check 3: with location denied, a ZIP sorts the list', async ({ app }) => {
  await app.launch({ session: await registerVisitor(), device: { locationPermission: 'blocked' } });
  await expect(app.getText('Enter a ZIP to see the closest breweries first.')).toBeVisible();

  await app.getField('ZIP code').fill('78701');

  await expect(app.getText(/Sorted from 78701$/)).toBeVisible();
  await expect
    .poll(() => listRowTexts(app))
    .toContain('Pecan Hollow Brewing, Austin · 1.1\u00a0mi');
  const distances = (await listRowTexts(app)).map(text =>
    Number(text.match(/([\d.]+)\smi$/)?.[1] ?? 0),
  );
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('a saved brewery follows the account to a new phone', async ({ app }) => {
  const session = await registerVisitor();
  await app.launch({ session });
  await app.getField('Search breweries').fill('caliche flats');
  await app.getButton(/^Caliche Flats Brewing/).click();
  const saveResponse = app.page.waitForResponse('**/saved-breweries/*');
  await app.getButton('Save brewery').click();
  await saveResponse;

  await app.launch({ session });
  await app.page.getByRole('checkbox', { name: 'Saved' }).click();

  await expect
    .poll(() => listRowTexts(app))
    .toEqual(['Caliche Flats Brewing, Marfa · 376\u00a0mi']);
});

test('a pin’s card opens the brewery', async ({ app }) => {
  await app.launch({ session: await registerVisitor() });
  await app.page.getByRole('tab', { name: 'Map' }).click();
  await app.getField('Search breweries').fill('bayou lantern');

  await app.getButton('Bayou Lantern Brewing').click();
  await app.page.getByTestId('discover-brewery-row').click();

  await expect(app.getHeading('Bayou Lantern Brewing')).toBeVisible();
});

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('hours use and name the brewery’s time zone', async ({ app }) => {
    const session = await registerVisitor();
    const brewery = await findBrewery(session, 'Pecan Hollow Brewing');
    await app.page.clock.install({ time: '2027-01-15T18:00-06:00' });
    await app.launch({ session, link: `brewerycheck://breweries/${brewery.id}` });

    await app.getButton(/^Open until .+ CT All hours$/).click();

    await expect(app.getText('Friday (today)')).toBeVisible();
    await expect(app.getText('Hours are in Central Time.')).toBeVisible();
  });
});
