import { act } from '@testing-library/react-native';

const BOUNDS = { width: 390, height: 560 };
const POSITIONS = {
  inside: { pageX: 100, pageY: 100 },
  nearby: { pageX: 120, pageY: 100 },
  outside: { pageX: 100, pageY: -200 },
};

/**
 * Sends raw touches to the host `element`; `userEvent` sends only responder events for one finger.
 * As in React Native, the responder is granted for the first finger and released after the last,
 * and a responder event precedes its touch event.
 */
export function createTouchSurface(element) {
  const responder = { measure: (callback) => callback(0, 0, BOUNDS.width, BOUNDS.height, 0, 0) };
  let touches = [];
  let isResponder = false;

  async function emitTouchEvent(handlerName, position) {
    const event = {
      currentTarget: responder,
      nativeEvent: { ...position, touches, changedTouches: [position] },
      persist: () => {},
    };
    await act(async () => element.props[handlerName]?.(event));
  }

  return {
    async addFinger() {
      touches = [...touches, POSITIONS.inside];
      if (!isResponder && element.props.onStartShouldSetResponder?.()) {
        isResponder = true;
        await emitTouchEvent('onResponderGrant', POSITIONS.inside);
      }
      await emitTouchEvent('onTouchStart', POSITIONS.inside);
    },
    async slideFinger(destination) {
      touches = [...touches.slice(0, -1), POSITIONS[destination]];
      await emitTouchEvent('onResponderMove', touches.at(-1));
    },
    async liftFinger() {
      const position = touches.at(-1);
      touches = touches.slice(0, -1);
      if (isResponder && touches.length === 0) {
        isResponder = false;
        await emitTouchEvent('onResponderRelease', position);
      }
      await emitTouchEvent('onTouchEnd', position);
    },
  };
}

export async function tapElement(element) {
  const surface = createTouchSurface(element);
  await surface.addFinger();
  await surface.liftFinger();
}
