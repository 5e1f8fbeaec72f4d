import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createCommonServices } from './commonServices';

test('reports connectivity once for each change, with an unknown state as connected', () => {
  const listener = jest.fn();
  createCommonServices().connectivity.subscribe(listener);

  const [emitState] = addEventListener.mock.lastCall;
  for (const isConnected of [null, true, false, false, true]) emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('refreshes the connectivity state on foreground', () => {
  createCommonServices().connectivity.subscribe(jest.fn());

  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  for (const status of ['background', 'active']) emitStatus(status);

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('disables the reachability probe', () => {
  createCommonServices();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reports only transitions to the foreground', () => {
  const listener = jest.fn();
  createCommonServices().lifecycle.subscribeToForeground(listener);

  const [, emitStatus] = AppState.addEventListener.mock.lastCall;
  for (const status of ['inactive', 'background', 'active']) emitStatus(status);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reads the API address from the environment and sets a 15 s timeout', () => {
  expect(createCommonServices().http).toEqual({
    baseUrl: 'https://api.kilowage.invalid',
    timeoutMs: 15_000,
  });
});
