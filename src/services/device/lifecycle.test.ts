import { AppState } from 'react-native';

import { createDeviceLifecycle } from './lifecycle';

beforeEach(() => AppState.addEventListener.mockClear());

test('reports background and active, but not inactive', () => {
  const listener = jest.fn();
  createDeviceLifecycle().subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((appState) => emitChange(appState));

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  const unsubscribe = createDeviceLifecycle().subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
