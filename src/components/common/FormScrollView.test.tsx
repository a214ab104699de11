import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, type HostInstance } from 'react-native';
import { FormScrollView } from './FormScrollView';

function setFocusedInputLayout(top: number, height: number) {
  const input: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
}

function showKeyboard(viewportHeight: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.emit('keyboardDidHide');
  render(<FormScrollView />);
});

it('scrolls a covered input and its hint above the keyboard', () => {
  setFocusedInputLayout(500, 48);

  showKeyboard(300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 280 });
});

it('shows the top of an input that is taller than the viewport', () => {
  setFocusedInputLayout(500, 160);

  showKeyboard(120);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 });
});

it('does not scroll while the input is visible', () => {
  setFocusedInputLayout(500, 48);
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 400 } } });

  showKeyboard(300);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
