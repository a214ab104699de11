import { useRef } from 'react';
import { Camera, CameraType } from 'react-native-camera-kit';
import { layoutStyles } from '../../components/common/Layout';
import type { CodeScannerProps } from '../nativeViews';

/** The library assigns these to its props, which a debug build freezes. -1 means unset. */
const libraryDefaults = {
  zoom: -1,
  maxZoom: -1,
  faceDetectionThrottleMs: -1,
  iOsDeferredStart: true,
  resetFocusTimeout: 0,
  resetFocusWhenMotionDetected: true,
};
const scanIntervalMs = 500;

export function CameraCodeScanner({ onScan }: CodeScannerProps) {
  // The camera reports a code again for as long as it is in view.
  const hasScanned = useRef(false);
  return (
    <Camera
      {...libraryDefaults}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={scanIntervalMs}
      onReadCode={event => {
        if (!hasScanned.current) {
          hasScanned.current = true;
          onScan(event.nativeEvent.codeStringValue);
        }
      }}
      style={layoutStyles.fill}
    />
  );
}
