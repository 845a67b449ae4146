import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

let handlers = [];

/** Jest runs as iOS, whose `BackHandler` drops its listeners. This keeps them, as Android does. */
export function installBackButton() {
  handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
  });
}

export async function pressAndroidBack() {
  await act(async () => handlers.some((handler) => handler()));
}
