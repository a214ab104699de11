import { screen } from '@testing-library/react-native';
import { createTestApp, pressButton } from '../../../dev/testing/createTestApp';
import type { OwnRank, User } from '../../lib/api/generated/endpoints';

const items = ['Marisol', 'Dev P.', 'Linh', 'Okafor'].map((displayName, index) => ({
  rank: index + 1,
  displayName,
  points: 100 - 10 * index,
  isCurrentUser: false,
}));
const unranked = { points: 0, isHidden: false };

async function openLeaderboard(currentUser: OwnRank, userOverrides?: Partial<User>) {
  const app = createTestApp();
  app.storeSession(userOverrides);
  app.api.leaderboard.byPeriod.month = { items, currentUser };
  await app.launch();
  await app.openScreen('Leaderboard');
  return app;
}

it('shows the podium, the rows below it and the own rank', async () => {
  await openLeaderboard({ rank: 142, points: 35, isHidden: false });

  expect(screen.getByLabelText('Rank 1, Marisol, 100 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 4, Okafor, 70 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rank 142, You, 35 points')).toBeOnTheScreen();
});

it('shows a user without points as not ranked', async () => {
  await openLeaderboard(unranked);

  expect(screen.getByText('Not ranked yet')).toBeOnTheScreen();
});

it('links a hidden user to the Profile tab', async () => {
  await openLeaderboard({ points: 35, isHidden: true }, { showOnLeaderboard: false });

  await pressButton(/Hidden/);

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

it('does not send an excluded user to the setting', async () => {
  await openLeaderboard({ points: 35, isHidden: true }, { showOnLeaderboard: true });

  expect(screen.getByText('The association took you off the leaderboard')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Hidden/ })).toBeNull();
});

it('does not show this month’s ranking as all time when that fails to load', async () => {
  const app = await openLeaderboard(unranked);
  app.api.failures.getLeaderboard = 'networkDown';

  await pressButton('All time', 'tab');

  expect(screen.queryByText('Marisol')).toBeNull();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('invites the first stamp when nobody has points', async () => {
  await openLeaderboard(unranked);

  await pressButton('All time', 'tab');

  expect(screen.getByText('The top spot is open')).toBeOnTheScreen();
});
