import { act, userEvent } from '@testing-library/react-native';

import { REPEATED_PRESS_MS } from '../../src/constants/durations';
import { getControl } from './queries';
import { advanceTime } from './time';

/** How long `userEvent.press` keeps the finger down. */
const PRESS_DURATION_MS = 130;

const user = userEvent.setup({ advanceTimers: advanceTime });

/** Presses with no pause, at the position of the previous press, as a tremor does. */
export async function pressImmediately(name, role = 'button') {
  await user.press(getControl(name, role));
}

/** Takes effect after `REPEATED_PRESS_MS`, so that the tremor filter lets it through. */
export async function press(name, role = 'button') {
  await advanceTime(REPEATED_PRESS_MS - PRESS_DURATION_MS);
  await pressImmediately(name, role);
}

export async function holdButton(name, durationMs) {
  await user.longPress(getControl(name), { duration: durationMs });
}

export async function replaceText(input, text) {
  await user.clear(input);
  await user.type(input, text);
}

/** A screen reader activates with a click event that has no touch and no position. */
export async function activateWithScreenReader(element, activationCount = 1) {
  const { onClick } = element.props;
  await act(async () => {
    for (let index = 0; index < activationCount; index += 1) {
      onClick({ nativeEvent: {}, currentTarget: element, target: element });
    }
  });
}
