import { html } from './html';

test('escapes interpolated text', () => {
  expect(html`${'<b class="x">&'}`.source).toBe('&lt;b class=&quot;x&quot;&gt;&amp;');
});

test('keeps nested markup and joins arrays', () => {
  expect(html`${[html`<i>1</i>`, '<']}`.source).toBe('<i>1</i>&lt;');
});

test('renders zero and omits null', () => {
  expect(html`${0}${null}`.source).toBe('0');
});
