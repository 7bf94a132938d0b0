import { html } from './html';

describe('html', () => {
  it('escapes markup in text content', () => {
    expect(html`<p>${'<b>Ann & Bo</b>'}</p>`.markup).toBe('<p>&lt;b&gt;Ann &amp; Bo&lt;/b&gt;</p>');
  });

  it('escapes quotes in an attribute', () => {
    expect(html`<a title="${`"'`}"></a>`.markup).toBe('<a title="&quot;&#39;"></a>');
  });

  it('joins nested templates without escaping them again', () => {
    const items = ['<', '>'].map((text) => html`<i>${text}</i>`);

    expect(html`<p>${items}</p>`.markup).toBe('<p><i>&lt;</i><i>&gt;</i></p>');
  });

  it('renders zero and omits null, undefined and false', () => {
    expect(html`${0}${null}${undefined}${false}`.markup).toBe('0');
  });
});
