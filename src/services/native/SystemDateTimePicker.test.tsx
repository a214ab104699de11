import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { OverlayHost } from '../../components/common/Overlay';
import { i18n } from '../../i18n/i18n';
import { SystemDateTimePicker } from './SystemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const onConfirm = jest.fn();
const onCancel = jest.fn();
// Central time skips from 2:00 to 3:00 on this day.
const value = { year: 2027, month: 3, day: 14, hour: 2, minute: 30 };
const pickedDate = new Date('2027-03-14T02:45:00Z');

function PickerFixture() {
  return (
    <I18nextProvider i18n={i18n}>
      <OverlayHost>
        <SystemDateTimePicker
          title="Starts"
          mode="time"
          value={{ ...value }}
          onConfirm={time => onConfirm(time)}
          onCancel={() => onCancel()}
        />
      </OverlayHost>
    </I18nextProvider>
  );
}

function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<PickerFixture />);
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => renderPicker('android'));

  it("shows the given time whatever the phone's zone", () => {
    expect(openDialog).toHaveBeenCalledWith(
      expect.objectContaining({ value: new Date('2027-03-14T02:30:00Z'), timeZoneName: 'UTC' }),
    );
  });

  it('does not reset the dialog when the parent renders again', () => {
    screen.rerender(<PickerFixture />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('confirms the picked time', () => {
    openDialog.mock.lastCall[0].onValueChange({}, pickedDate);

    expect(onConfirm).toHaveBeenCalledWith({ ...value, minute: 45 });
  });

  it('cancels when the dialog is dismissed', () => {
    openDialog.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => renderPicker('ios'));

  it('confirms the picked time only on Done', () => {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate);
    expect(onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith({ ...value, minute: 45 });
  });

  it('cancels when the sheet is closed', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
