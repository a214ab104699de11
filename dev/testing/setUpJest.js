require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();
const { configure } = require('@testing-library/react-native');
const { Dimensions } = require('react-native');

// React Native's Jest preset reports a fontScale of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList is given a viewport, as in its own test setup.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Every test runs on fake timers from Wednesday noon in Central time. findBy and waitFor advance them.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-13T18:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

configure({ asyncUtilTimeout: 2000 });
