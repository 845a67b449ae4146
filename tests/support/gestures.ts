import { act, userEvent } from '@testing-library/react-native';

import { ACTIVATION_DELAY_MS, REPEATED_PRESS_MS } from '../../src/constants/durations';
import { getControl } from './queries';
import { advanceTime } from './time';

const user = userEvent.setup({ advanceTimers: advanceTime });

/** Presses with no pause, at the position of the previous press, as a tremor does. */
export async function pressImmediately(name, role = 'button') {
  await user.press(getControl(name, role));
}

async function waitForActivation(element) {
  if (element.props.accessibilityState.disabled) await advanceTime(ACTIVATION_DELAY_MS);
}

/** Starts after the tremor filter's interval, and after the control's activation delay. */
export async function press(name, role = 'button') {
  await advanceTime(REPEATED_PRESS_MS);
  await waitForActivation(getControl(name, role));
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
  await waitForActivation(element);
  const { onClick } = element.props;
  await act(async () => {
    for (let index = 0; index < activationCount; index += 1) {
      onClick({ nativeEvent: {}, currentTarget: element, target: element });
    }
  });
}
