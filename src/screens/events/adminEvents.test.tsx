import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/fakes/api/eventResource';
import { createTestApp, fillField, pressButton } from '../../../dev/testing/createTestApp';

async function openEventForm(buttonName) {
  const app = createTestApp();
  app.api.event.events.push(buildEvent({ venue: 'Zilker Park' }));
  app.storeSession({ role: 'admin' });
  await app.launch();
  await app.openScreen('AdminEvents');
  await pressButton(buttonName);
  return app;
}

async function chooseHoustonHost() {
  await pressButton(/^Host brewery/);
  await pressButton(/Bayou Lantern/);
}

async function movePin(coordinates: string) {
  await pressButton(/^Map pin: /);
  await fillField('Coordinates', coordinates);
  await pressButton('Use this pin');
}

it('takes the venue, pin and region from the host', async () => {
  const app = await openEventForm('New event');
  await fillField('Title', 'Crawfish boil');

  await chooseHoustonHost();
  await pressButton('Save event');

  expect(app.api.event.events[0]).toMatchObject({
    venue: 'Bayou Lantern Brewing, Houston',
    lat: 29.7577,
    lng: -95.3451,
    region: 'Gulf Coast',
  });
});

it('keeps an entered venue when the host changes', async () => {
  const app = await openEventForm(/Barrel release night/);

  await chooseHoustonHost();
  await pressButton('Save event');

  expect(app.api.event.events[0]).toMatchObject({
    breweryId: 'bayou-lantern',
    venue: 'Zilker Park',
  });
});

it('keeps the chosen region when the pin moves a short distance', async () => {
  const app = await openEventForm('New event');
  await fillField('Title', 'Crawfish boil');
  await chooseHoustonHost();
  await pressButton(/^Region: /);
  await pressButton('East Texas', 'radio');

  await movePin('29.759, -95.346');
  await pressButton('Save event');

  expect(app.api.event.events[0]).toMatchObject({ lat: 29.759, region: 'East Texas' });
});

it('switches to Mountain Time when the pin moves to El Paso', async () => {
  await openEventForm(/Barrel release night/);

  await movePin('31.7619, -106.485');

  expect(screen.getByRole('button', { name: 'Time zone: Mountain Time' })).toBeOnTheScreen();
});

it('requires a pin', async () => {
  await openEventForm('New event');
  await fillField('Title', 'Winter Fest');
  await fillField('Venue', 'Marktplatz');

  await pressButton('Save event');

  expect(screen.getByRole('alert', { name: 'Set the pin on the map' })).toBeOnTheScreen();
});

it('rejects a ticket link that is not http or https', async () => {
  await openEventForm(/Barrel release night/);
  await fillField('Ticket link', 'tickets.example.com');

  await pressButton('Save event');

  expect(screen.getByText('Enter a link that starts with https://')).toBeOnTheScreen();
});

it('keeps the duration when the start moves past the end', async () => {
  const app = await openEventForm(/Barrel release night/);
  await pressButton(/^Starts date/);
  await fillField('Picker value', '2027-04-10');
  await pressButton('Done');

  await pressButton('Save event');

  expect(app.api.event.events[0]).toMatchObject({
    startsAt: '2027-04-10T22:00:00.000Z',
    endsAt: '2027-04-11T03:00:00.000Z',
  });
});

it('moves an archived event out of the active list', async () => {
  await openEventForm(/Barrel release night/);

  await pressButton('Archive');
  await pressButton('Yes, archive');
  await pressButton('Close');

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});
