import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraCodeScanner } from './CameraCodeScanner';

jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }));

it('reports a code once while it stays in view', () => {
  const onScan = jest.fn();
  render(<CameraCodeScanner onScan={onScan} />);

  fireEvent(screen.root, 'readCode', { nativeEvent: { codeStringValue: 'K7M2QX' } });
  fireEvent(screen.root, 'readCode', { nativeEvent: { codeStringValue: 'K7M2QX' } });

  expect(onScan.mock.calls).toEqual([['K7M2QX']]);
});

it.each([
  'allowedBarcodeTypes',
  'faceDetectionThrottleMs',
  'iOsDeferredStart',
  'maxZoom',
  'resetFocusTimeout',
  'resetFocusWhenMotionDetected',
  'scanThrottleDelay',
  'zoom',
])('passes %s, whose default a debug build loses', propName => {
  render(<CameraCodeScanner onScan={jest.fn()} />);

  expect(screen.root).toHaveProp(propName);
});
