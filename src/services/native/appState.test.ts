import { AppState } from 'react-native';
import { subscribeToForeground } from './appState';

it('does not count a system prompt over the app as leaving the foreground', () => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];

  emitState('inactive');
  emitState('active');
  emitState('background');

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
