import { screen } from '@testing-library/react-native';
import { createTestApp, pressButton } from '../../../dev/testing/createTestApp';

async function crashScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = createTestApp();
  app.storeSession();
  await app.launch();
  // The screen throws without its required parameters.
  await app.openScreen('BreweryDetail');
  return app;
}

it('reports a rendering error', async () => {
  const app = await crashScreen();

  expect(app.phone.recorded.reportedErrors).toEqual([expect.any(TypeError)]);
});

it('returns to Discover, still signed in', async () => {
  await crashScreen();

  await pressButton('Back to the app');

  expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});
