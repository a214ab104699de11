import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticKind } from '../DeviceServices';

const feedbackTypes = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export function playFeedback(kind: HapticKind): void {
  HapticFeedback.trigger(feedbackTypes[kind]);
}
