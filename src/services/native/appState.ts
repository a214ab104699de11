import { AppState } from 'react-native';
import type { Unsubscribe } from '../../utils/emitter';

/** iOS is `inactive` under a permission prompt or Control Center, which counts as foreground. */
export function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active' || state === 'background') {
      listener(state === 'active');
    }
  });
  return () => subscription.remove();
}
