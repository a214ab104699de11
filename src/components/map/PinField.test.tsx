import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { createFixNear } from '../../../dev/fakes/deviceState';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
} from '../../../dev/testing/createTestApp';
import { i18n } from '../../i18n/i18n';
import { ServicesContext } from '../../services/ServicesContext';
import { createAppStore } from '../../store/store';
import { OverlayHost } from '../common/Overlay';
import { PinField } from './PinField';

async function openEditor(deviceState = {}, value?) {
  const { services, device } = createTestApp().phone;
  const onChange = jest.fn();
  device.setState(deviceState);
  render(
    <ServicesContext value={services}>
      <StoreProvider store={createAppStore(services)}>
        <I18nextProvider i18n={i18n}>
          <OverlayHost>
            <PinField label="Pin" value={value} onChange={onChange} radiusMeters={150} />
          </OverlayHost>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>,
  );
  await pressButton(/^Pin: /);
  return onChange;
}

it('sets the pin from pasted coordinates', async () => {
  const onChange = await openEditor();

  await fillField('Coordinates', '30.2672, -97.7431');
  await pressButton('Use this pin');

  expect(onChange).toHaveBeenCalledWith({ lat: 30.2672, lng: -97.7431 });
});

it('explains swapped coordinates and sets no pin', async () => {
  const onChange = await openEditor();

  await fillField('Coordinates', '-97.7431, 30.2672');
  await pressButton('Use this pin');

  expect(screen.getByText('These look swapped. Put the latitude first.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

it('does not round a pin that was confirmed without a change', async () => {
  const onChange = await openEditor({}, { lat: 30.26721234, lng: -97.74311234 });

  await pressButton('Use this pin');

  expect(onChange).not.toHaveBeenCalled();
});

it('sets the pin from the current position', async () => {
  const onChange = await openEditor({ position: createFixNear({ lat: 30.25, lng: -97.75 }) });

  await pressButton('Use my position');
  await advanceTime(1000);
  await pressButton('Use this pin');

  expect(onChange).toHaveBeenCalledWith({ lat: 30.25, lng: -97.75 });
});

it('times out when every fix is inaccurate', async () => {
  await openEditor({ position: createFixNear({ lat: 30.25, lng: -97.75 }, 0, 400) });

  await pressButton('Use my position');
  await advanceTime(20_000);

  expect(screen.getByText(/We couldn’t get a precise position/)).toBeOnTheScreen();
});

it('offers the settings when location is blocked', async () => {
  await openEditor({ locationPermission: 'blocked' });

  await pressButton('Use my position');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
