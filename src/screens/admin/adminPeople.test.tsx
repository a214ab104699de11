import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';

async function launchWithVisitor() {
  const app = createTestApp();
  app.storeSession({ role: 'admin', displayName: 'Adele' });
  const { user } = app.createAccount({ displayName: 'Marisol', pointsBalance: 50 });
  await app.launch();
  return { app, user };
}

describe('people', () => {
  async function openPerson() {
    const { app, user } = await launchWithVisitor();
    await app.openScreen('AdminPerson', { userId: user.id });
    return { app, user };
  }

  async function fillAdjustment() {
    await pressButton(/^Adjust points/);
    await pressButton('Take away', 'tab');
    await fillField('Points', '20');
    await fillField('Reason', 'Duplicate award');
  }

  it('asks before discarding a typed adjustment', async () => {
    await openPerson();
    await fillAdjustment();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('finds a user by name', async () => {
    const { app } = await launchWithVisitor();
    await app.openScreen('AdminPeople');

    await fillField('Search by name or email', 'Mari');
    await advanceTime(300);

    expect(await screen.findByText('Marisol')).toBeOnTheScreen();
    expect(screen.queryByText('Adele')).toBeNull();
  });

  it('makes a user staff of a brewery', async () => {
    const { user } = await openPerson();

    await pressButton(/^Role/);
    await pressButton('Staff', 'tab');
    await pressButton('Brewery: Choose a brewery');
    await pressButton(/^Grackle & Grain/);
    await pressButton('Save role');

    expect(user).toMatchObject({ role: 'staff', staffBreweryId: 'grackle' });
  });

  it('shows the balance after points are taken away', async () => {
    await openPerson();
    await fillAdjustment();

    await pressButton('Save adjustment');

    expect(await screen.findByText('30 points')).toBeOnTheScreen();
  });

  it('retries an adjustment under the same ID', async () => {
    const { app } = await openPerson();
    await fillAdjustment();
    app.api.failures.adjustPoints = 'lostResponse';

    await pressButton('Save adjustment');
    await pressButton('Retry');

    const [firstRequest, secondRequest] = app.api.listRequests('adjustPoints');
    expect(secondRequest.args).toEqual(firstRequest.args);
  });

  it('resets a name after a confirmation', async () => {
    const { user } = await openPerson();

    await pressButton('Reset name');
    await pressButton('Reset');

    expect(user.displayName).toBe('Visitor');
  });
});

describe('joining staff', () => {
  async function submitStaffCode(code: string) {
    const app = createTestApp();
    app.storeSession();
    app.api.admin.staffCodesByBreweryId.set('grackle', 'K7M4XPQ29RTDH3WN');
    await app.launch();
    await app.openScreen('JoinStaff');
    await fillField('Staff code', code);
    await pressButton('Join staff');
  }

  it('names the brewery that the user joined', async () => {
    await submitStaffCode('K7M4XPQ29RTDH3WN');

    expect(screen.getByText(/staff tools for Grackle & Grain/)).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await submitStaffCode('WRONG');

    expect(screen.getByText('That code doesn’t match a brewery')).toBeOnTheScreen();
  });
});

describe('missed stamps', () => {
  const visit = { breweryId: 'grackle', capturedAt: '2027-01-08T23:00:00Z' };

  async function openReview() {
    const { app, user } = await launchWithVisitor();
    const { reviews } = app.api.stampReview;
    reviews.push({
      ...visit,
      id: 'review',
      userId: user.id,
      message: 'On the patio',
      status: 'pending',
      createdAt: visit.capturedAt,
    });
    await app.openScreen('AdminStampReviews');
    await pressButton(/On the patio/);
    return { app, review: reviews[0] };
  }

  it('sends a request with the capture time and the recorded fix', async () => {
    const app = createTestApp();
    const fix = { lat: 30.262, lng: -97.7148, accuracyM: 12 };
    app.storeSession();
    await app.launch();
    await app.openScreen('RequestStampReview', { ...visit, fix });

    await pressButton('Send request');

    expect(app.api.stampReview.reviews).toMatchObject([{ ...visit, fix }]);
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  it('removes an approved request from the queue', async () => {
    const { review } = await openReview();

    await pressButton('Approve');

    expect(review.status).toBe('approved');
    expect(await screen.findByText('No missed stamps')).toBeOnTheScreen();
  });

  it('declines after a confirmation', async () => {
    const { review } = await openReview();

    await pressButton('Decline');
    await pressButton('Decline request');

    expect(review.status).toBe('declined');
  });

  it('corrects the pin from the request', async () => {
    const { app } = await openReview();

    await pressButton(/^Brewery pin/);
    await fillField('Coordinates', '30.262, -97.715');
    await pressButton('Use this pin');

    expect(app.api.core.breweries[1]).toMatchObject({ lat: 30.262, lng: -97.715 });
  });
});
