import { html } from './html';

test('escapes interpolated text', () => {
  expect(html`${'<b class="x">&'}`.source).toBe('&lt;b class=&quot;x&quot;&gt;&amp;');
});

test('does not escape nested markup', () => {
  expect(html`${html`<i>1</i>`}`.source).toBe('<i>1</i>');
});

test('renders each item of an array, with no separator', () => {
  expect(html`${[html`<i>1</i>`, '<']}`.source).toBe('<i>1</i>&lt;');
});

test('renders zero', () => {
  expect(html`${0}`.source).toBe('0');
});

test('omits null', () => {
  expect(html`${null}`.source).toBe('');
});
