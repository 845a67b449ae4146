import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { activateWithScreenReader } from '../support/gestures';
import { renderApp } from '../support/renderApp';
import { getCountButton, startTest, tapCountButton } from '../support/standTestActions';
import { advanceTime } from '../support/time';
import { createTouchSurface } from '../support/touchSurface';

let device;

function expectCount(count) {
  expect(getCountButton()).toHaveTextContent(new RegExp(`^${count}Count aloud`));
}

beforeEach(async () => {
  device = await renderApp();
  await startTest();
});

test('"Go" shows in place of the count at the start', () => {
  expectCount('Go');
});

test('"Go" gives way to 0 after two seconds', async () => {
  await advanceTime(2000);

  expectCount(0);
});

test.each([50, 400, 2000])('a touch of %i ms counts once', async (durationMs) => {
  const surface = createTouchSurface(getCountButton());

  await surface.addFinger();
  await advanceTime(durationMs);
  await surface.liftFinger();

  expectCount(1);
});

test('a tap that slides off counts once', async () => {
  const surface = createTouchSurface(getCountButton());

  await surface.addFinger();
  await surface.slideFinger('outside');
  await surface.liftFinger();

  expectCount(1);
});

test('a tap that slides off and back counts once', async () => {
  const surface = createTouchSurface(getCountButton());

  await surface.addFinger();
  await surface.slideFinger('outside');
  await advanceTime(400);
  await surface.slideFinger('inside');
  await surface.liftFinger();

  expectCount(1);
});

test('a second finger counts once while the first rests', async () => {
  const surface = createTouchSurface(getCountButton());
  await surface.addFinger();
  await advanceTime(1000);

  await surface.addFinger();
  await surface.liftFinger();

  expectCount(2);
});

test('lifting a resting finger long after a second finger adds nothing', async () => {
  const surface = createTouchSurface(getCountButton());
  await surface.addFinger();
  await surface.addFinger();
  await surface.liftFinger();
  await advanceTime(2000);

  await surface.liftFinger();

  expectCount(2);
});

test('a screen-reader activation counts once', async () => {
  await activateWithScreenReader(getCountButton());

  expectCount(1);
});

test('a screen-reader activation counts after a touch', async () => {
  await tapCountButton(1);
  await advanceTime(1000);

  await activateWithScreenReader(getCountButton());

  expectCount(2);
});

test('quick taps all count', async () => {
  await tapCountButton(3, 100);

  expectCount(3);
});

test('the count stops at 99', async () => {
  await tapCountButton(101, 100);

  expectCount(99);
});

test('a tap writes nothing to storage', async () => {
  const { writeCount } = device.storage;

  await tapCountButton(5);

  expect(device.storage.writeCount).toBe(writeCount);
});

test('screen-reader focus moves to the button once, at "Go"', async () => {
  await tapCountButton(3);

  expect(device.accessibility.focusView).toHaveBeenCalledTimes(1);
});

test.each([
  ['on the button counts', 0.8, 1],
  ['on the header does not count', 0.1, 0],
])('with a thumb on the header, a finger %s', async (_description, heightFraction, count) => {
  await advanceTime(2000);
  const pageY = Dimensions.get('window').height * heightFraction;

  // Android delivers every finger of a gesture to the view under the first one.
  fireEvent(screen.getByRole('timer'), 'touchStart', { nativeEvent: { pageY } });

  expectCount(count);
});
