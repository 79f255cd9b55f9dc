import { expect, it } from 'vitest';

import { html } from './html';

it('escapes text and attribute values', () => {
  expect(html`<b title="${'"x"'}">${'<i>&'}</b>`.markup).toBe('<b title="&quot;x&quot;">&lt;i&gt;&amp;</b>');
});

it('escapes nested templates once', () => {
  expect(html`<p>${['a&b', 'c'].map((text) => html`<b>${text}</b>`)}</p>`.markup).toBe('<p><b>a&amp;b</b><b>c</b></p>');
});

it('renders 0, and nothing for false, null and undefined', () => {
  expect(html`<b>${[0, false, null, undefined]}</b>`.markup).toBe('<b>0</b>');
});
