import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

const AREA_HEIGHT = 500;

function getScrollView() {
  return screen.root.find((node) => node.type === 'RCTScrollView');
}

function setContentHeight(height) {
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height: AREA_HEIGHT } } });
  fireEvent(getScrollView(), 'contentSizeChange', 390, height);
}

function scrollToEnd(contentHeight) {
  fireEvent.scroll(getScrollView(), {
    nativeEvent: {
      contentOffset: { y: contentHeight - AREA_HEIGHT },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: AREA_HEIGHT },
    },
  });
}

function queryHint() {
  return screen.queryByText('Scroll for more', { includeHiddenElements: true });
}

beforeEach(() => renderApp());

test('content that fits has no hint', () => {
  setContentHeight(AREA_HEIGHT);

  expect(queryHint()).toBeNull();
});

test('content that overflows has a hint', () => {
  setContentHeight(900);

  expect(queryHint()).toBeOnTheScreen();
});

test('the hint hides at the end of the content', () => {
  setContentHeight(900);

  scrollToEnd(900);

  expect(queryHint()).toBeNull();
});

test('the hint returns when content is added below the end', () => {
  setContentHeight(900);
  scrollToEnd(900);

  setContentHeight(1200);

  expect(queryHint()).toBeOnTheScreen();
});
