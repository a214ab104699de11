import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { createTestApp, pressButton } from '../../dev/testing/createTestApp';

function getStatusBarStyle() {
  return screen.UNSAFE_getByType(ScreenStackItem).props.statusBarStyle;
}

async function launchSignedIn() {
  const app = createTestApp();
  app.storeSession();
  await app.launch();
  return app;
}

async function selectDarkAppearance() {
  await pressButton('Profile', 'tab');
  await pressButton(/^Appearance/);
  await pressButton('Dark', 'radio');
}

it('applies the selected appearance to the phone', async () => {
  const app = await launchSignedIn();

  await selectDarkAppearance();

  expect(app.phone.recorded.appearances).toEqual(['system', 'dark']);
});

it('draws dark status bar content over a light tab', async () => {
  await launchSignedIn();

  expect(getStatusBarStyle()).toBe('dark');
});

it('draws light status bar content in the dark appearance', async () => {
  await launchSignedIn();

  await selectDarkAppearance();

  expect(getStatusBarStyle()).toBe('light');
});

it('draws light status bar content over a brand screen', async () => {
  await createTestApp().launch();

  expect(getStatusBarStyle()).toBe('light');
});
