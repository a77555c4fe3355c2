import { compile } from 'html-to-text';

// A lone `<mild>` or `A&B` is ordinary text.
const HTML_MARKUP = /<\/[a-z]+\d?>|<(?:br|p|li|img)[\s/>]|&(?:#x?[\da-f]+|[a-z]{2,8});/i;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...['img', 'hr'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'paragraph',
      options: { leadingLineBreaks: 2 },
    })),
  ],
});

export function toPlainText(text: string): string {
  return HTML_MARKUP.test(text) ? convertHtml(text).trim() : text;
}
