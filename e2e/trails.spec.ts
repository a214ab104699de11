import type { Locator } from '@playwright/test';
import type { PreviewApp } from './support/PreviewApp';
import { findBrewery, logInAs, registerVisitor } from './support/server';
import { expect, test } from './support/test';
import { addStop, createTrail, listSavedStopNames } from './support/trails';

const [pecan, grackle, moontower] = [
  'Pecan Hollow Brewing',
  'Grackle & Grain',
  'Moontower Aleworks',
];

function getPins({ page }: PreviewApp) {
  return page.getByRole('group', { name: 'Trail map' }).getByRole('img');
}

function getTotalDistance({ page }: PreviewApp) {
  return page.getByRole('group', { name: 'straight line' });
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragStop({ page }: PreviewApp, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('trail-drag-handle');
  await handles.nth(fromIndex).hover();
  const target = await getCenter(handles.nth(toIndex));
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 30 });
  await page.mouse.up();
}

async function openFullMap(app: PreviewApp) {
  const session = await registerVisitor();
  const { id: trailId } = await createTrail(session, 'Saturday', [pecan, moontower]);
  await app.launch({ session });
  await app.openScreen('TrailDetail', { trailId });
  await app.getButton('Open the full map').click();
  const pin = app.getButton(`Stop 1: ${pecan}`);
  await pin.hover();
  return pin;
}

test('acceptance check 10: reordering and deleting stops updates the map and the distance', async ({
  app,
}) => {
  const session = await registerVisitor();
  await app.launch({ session });
  await app.openTab('Trails');
  await app.getButton('New trail').click();
  await app.getField('Trail name').fill('Saturday');
  for (const breweryName of [pecan, grackle, moontower]) {
    await addStop(app, breweryName);
  }
  await app.getButton('Create trail').click();
  await expect(app.getHeading('Saturday')).toBeVisible();
  await expect(getTotalDistance(app)).toContainText('2.6 mi');

  await dragStop(app, 2, 0);
  await expect(getPins(app).first()).toHaveAccessibleName(`Stop 1: ${moontower}`);
  await expect(getTotalDistance(app)).toContainText('2.8 mi');
  await app.getButton(`Remove ${pecan}`).click();

  await expect(getPins(app)).toHaveText(['1', '2']);
  await expect(getTotalDistance(app)).toContainText('1.8 mi');
  await expect.poll(() => listSavedStopNames(session)).toEqual([moontower, grackle]);
});

test('a visitor adds a brewery to a trail from its detail screen', async ({ app }) => {
  const session = await registerVisitor();
  await createTrail(session, 'Saturday', [pecan]);
  await app.launch({ session });
  await app.openScreen('BreweryDetail', { breweryId: (await findBrewery(session, grackle)).id });

  await app.getButton('Add to trail').click();
  await app.getButton(/^Saturday/).click();

  await expect.poll(() => listSavedStopNames(session)).toEqual([pecan, grackle]);
});

test('dragging the full map moves its pins', async ({ app }) => {
  const pin = await openFullMap(app);
  const start = await getCenter(pin);

  await app.page.mouse.down();
  await app.page.mouse.move(start.x, start.y - 200, { steps: 20 });
  await app.page.mouse.up();

  await expect.poll(async () => (await getCenter(pin)).y).toBeLessThan(start.y - 150);
});

test('zooming the full map out changes its scale', async ({ app }) => {
  await openFullMap(app);
  const sheet = app.page.getByRole('dialog');
  await expect(sheet.getByText('1,000 ft')).toBeVisible();

  await app.getButton('Zoom out').click();

  await expect(sheet.getByText('2,000 ft')).toBeVisible();
});

test('a visitor copies a trail that an admin published, and keeps it when it is unpublished', async ({
  app,
  secondApp: adminApp,
}) => {
  await adminApp.launch({ session: await logInAs('admin') });
  await adminApp.openScreen('AdminFeaturedTrails');
  await adminApp.getButton('New featured trail').click();
  await adminApp.getField('Trail name').fill('East Austin Stroll');
  await addStop(adminApp, grackle);
  await addStop(adminApp, pecan);
  await adminApp.getButton('Create trail').click();
  const togglePublished = () =>
    Promise.all([
      adminApp.page.waitForResponse(response => response.request().method() === 'PATCH'),
      adminApp.page.getByRole('switch', { name: 'Published' }).click(),
    ]);
  await togglePublished();

  const session = await registerVisitor();
  await app.launch({ session });
  await app.openTab('Trails');
  await app.getButton(/^East Austin Stroll/).click();
  await app.getButton('Copy to my trails').click();
  await expect(app.getButton('Trail options')).toBeVisible();
  await togglePublished();
  await app.restart();
  await app.openTab('Trails');

  await expect(app.getButton(/^East Austin Stroll/)).toHaveCount(1);
  expect(await listSavedStopNames(session)).toEqual([grackle, pecan]);
});
