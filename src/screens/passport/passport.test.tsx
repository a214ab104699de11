import { fireEvent, screen } from '@testing-library/react-native';
import { buildBrewery } from '../../../dev/fakes/api/coreRecords';
import {
  launchAsVisitor,
  openCheckIn,
  openPassport,
  pressCheckIn,
} from '../../../dev/testing/checkInFlow';
import { advanceTime, createTestApp, pressButton } from '../../../dev/testing/createTestApp';
import type { User } from '../../lib/api/generated/endpoints';
import { navigationRef } from '../../navigation/appNavigation';

type ArrangeApi = (api: ReturnType<typeof createTestApp>['api'], user: User) => void;

async function openWithStamp(arrangeApi?: ArrangeApi) {
  const app = createTestApp();
  const { user } = app.storeSession();
  app.api.passport.addStamp(user, 'grackle', { note: 'Great patio' });
  arrangeApi?.(app.api, user);
  await app.launch();
  await openPassport(app);
  return app;
}

async function openHistory(arrangeApi?: ArrangeApi) {
  const app = await openWithStamp(arrangeApi);
  await pressButton('History', 'tab');
  return app;
}

describe('stamps', () => {
  it('shows the count and the stamps remaining to the next badge', async () => {
    await openWithStamp();

    expect(screen.getByLabelText('1 of 3 breweries stamped')).toBeOnTheScreen();
    expect(screen.getByText('4 more to your next badge')).toBeOnTheScreen();
  });

  it('opens the brewery of a stamp', async () => {
    await openWithStamp();

    await pressButton('Stamp from Grackle & Grain');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BreweryDetail',
      params: { breweryId: 'grackle' },
    });
  });

  it('explains the stamp of a former member', async () => {
    await openWithStamp(api => (api.core.breweries[1].archived = true));

    await pressButton('Stamp from Grackle & Grain');

    expect(screen.getByText(/This brewery has left the passport/)).toBeOnTheScreen();
  });

  it('renders only the stamps near the viewport out of 300', async () => {
    await openWithStamp((api, user) => {
      for (let index = 1; index < 300; index += 1) {
        const brewery = buildBrewery({ name: `Brewery ${index}`, lat: 32 });
        api.core.breweries.push(brewery);
        api.passport.addStamp(user, brewery.id);
      }
    });

    expect(screen.getByLabelText('300 of 302 breweries stamped')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Stamp from/ }).length).toBeLessThan(60);
  });

  it('shows the story and progress of a locked badge', async () => {
    await openWithStamp();

    await pressButton('Day Tripper badge, locked until 5 stamps');

    expect(screen.getByText('Five taprooms in.')).toBeOnTheScreen();
    expect(screen.getByText('4 more stamps to unlock')).toBeOnTheScreen();
  });

  it('narrows the grid to a region from its progress', async () => {
    await openWithStamp();
    await pressButton('Regions', 'tab');

    await pressButton('Central Texas, 1 of 2 stamped');

    expect(screen.getByLabelText('Pecan Hollow Brewing, not stamped yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Bayou Lantern Brewing, not stamped yet')).toBeNull();
  });
});

describe('history', () => {
  it('loads the next page at the end of the list', async () => {
    await openHistory((api, user) => {
      api.passport.addStamp(user, 'pecan-hollow');
      const [newest, oldest] = api.passport.checkIns;
      api.handlers.listCheckIns = ({ cursor }) =>
        cursor ? { items: [oldest] } : { items: [newest], nextCursor: 'page-2' };
    });

    fireEvent(screen.getByTestId('passport-rows-list'), 'endReached');

    expect(await screen.findByText('Great patio')).toBeOnTheScreen();
  });

  it('deletes a check-in after saying that the stamp stays', async () => {
    await openHistory();
    await pressButton('Delete check-in at Grackle & Grain');
    expect(screen.getByText(/Your stamp and points stay/)).toBeOnTheScreen();

    await pressButton('Delete check-in');

    expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
  });

  it('loads a failed photo again on Retry', async () => {
    await openHistory(
      api => (api.passport.checkIns[0].photoUrl = 'https://api.example.com/media/1'),
    );
    await pressButton('View photo from Grackle & Grain');
    fireEvent(screen.getByLabelText('Your photo from Grackle & Grain'), 'error');

    await pressButton('Retry');

    expect(screen.getByLabelText('Your photo from Grackle & Grain')).toBeOnTheScreen();
  });

  it('says that deleting needs a connection', async () => {
    const app = await openHistory();
    await app.setDeviceState({ isOnline: false });

    await pressButton('Delete check-in at Grackle & Grain');

    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  const message = 'I just earned the Grackle & Grain stamp in Austin, Texas, with Brewery Check.';

  it('hands a message and the branded image to the share sheet', async () => {
    const app = await openHistory();
    await pressButton('Share check-in at Grackle & Grain');

    await pressButton('Share image');

    expect(app.phone.recorded.shares).toMatchObject([{ message, file: { type: 'image/png' } }]);
  });

  it('shares the message when the image cannot be captured', async () => {
    const app = await openHistory();
    jest.spyOn(app.phone.services.files, 'captureView').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Share check-in at Grackle & Grain');

    await pressButton('Share image');

    expect(app.phone.recorded.shares).toEqual([{ message }]);
  });

  it('includes a photo that has not uploaded yet', async () => {
    const app = await launchAsVisitor();
    app.api.failures.uploadMedia = 'pending';
    await openCheckIn(app);
    await pressButton('Choose photo');
    await pressCheckIn();

    await pressButton('Share');

    expect(screen.getByTestId('share-photo-image')).toHaveProp('source', {
      uri: 'file:///tmp/photo.jpg',
    });
  });
});

it('states the ledger in plain words', async () => {
  await openWithStamp((api, user) =>
    api.passport.ledgerEntries.push({
      id: 'redemption',
      userId: user.id,
      delta: -30,
      reason: 'redeem',
      subjectName: 'Sticker pack',
      createdAt: '2027-01-10T18:00:00Z',
    }),
  );

  await pressButton('10 points. See activity');
  await advanceTime();

  expect(screen.getByText('Sticker pack')).toBeOnTheScreen();
  expect(screen.getByText('Prize redeemed · Jan 10, 2027')).toBeOnTheScreen();
  expect(screen.getByText('−30')).toBeOnTheScreen();
});
