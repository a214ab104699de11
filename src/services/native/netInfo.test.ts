import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkService } from './netInfo';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const listener = jest.fn();

function emitState(state: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>) {
  jest.mocked(NetInfo.addEventListener).mock.calls[0][0](state as NetInfoState);
}

beforeEach(() => {
  jest.clearAllMocks();
  createNetworkService('https://api.example.com').subscribeToStatus(listener);
});

it('probes our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/healthz',
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: null }, false],
])('maps %j to isOnline=%s', (state, expectedIsOnline) => {
  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('reports offline when the probe still fails after 10 seconds', () => {
  emitState({ isConnected: true, isInternetReachable: false });

  jest.advanceTimersByTime(10_000);

  expect(listener.mock.calls).toEqual([[false]]);
});

it('stays online when the retry of a failed probe succeeds', () => {
  emitState({ isConnected: true, isInternetReachable: false });
  jest.advanceTimersByTime(6_000);

  emitState({ isConnected: true, isInternetReachable: true });
  jest.advanceTimersByTime(10_000);

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reads the status again when the app returns to the foreground', () => {
  jest.mocked(AppState.addEventListener).mock.calls[0][1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
