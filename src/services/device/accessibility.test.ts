import { AccessibilityInfo, Dimensions } from 'react-native';

import { createDeviceAccessibility } from './accessibility';

const accessibility = createDeviceAccessibility();

function setSystemFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test('reports a new system font scale to a subscriber', () => {
  const fontScales = [];
  const unsubscribe = accessibility.subscribeToFontScale(() =>
    fontScales.push(accessibility.getFontScale()),
  );
  setSystemFontScale(1.5);
  unsubscribe();

  expect(fontScales).toEqual([1.5]);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = accessibility.subscribeToFontScale(listener);
  unsubscribe();
  setSystemFontScale(3);

  expect(listener).not.toHaveBeenCalled();
});

test('moves screen-reader focus to the view', () => {
  const view = { name: 'countButton' };
  accessibility.focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

test('passes an announcement to the screen reader', () => {
  accessibility.announce('Go');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Go');
});
