import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { Overlay, OverlayHost } from './Overlay';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

it('closes the top overlay on Android’s back action after a lower one rerenders', () => {
  const closedTitles: string[] = [];
  const dialog = (
    <Overlay title="Top" placement="center" onClose={() => closedTitles.push('Top')} />
  );
  const buildOverlays = () => (
    <OverlayHost>
      <Overlay title="Lower" placement="bottom" onClose={() => closedTitles.push('Lower')} />
      {dialog}
    </OverlayHost>
  );
  render(buildOverlays()).rerender(buildOverlays());

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(closedTitles).toEqual(['Top']);
});
