// Rendering of an e-mail as text and as HTML.
import { expect, test } from 'vitest';
import { renderHtml, renderText } from './mail-layout.js';

function buildContent(text) {
  return {
    language: 'en',
    subject: text,
    heading: text,
    introduction: text,
    highlight: text,
    rows: [{ label: text, value: text }],
    notes: [text],
    footerLines: [text],
  };
}

test('HTML escapes every field', () => {
  expect(renderHtml(buildContent('<script>'))).not.toContain('<script');
});

test('text has every field but the subject, unescaped', () => {
  expect(renderText(buildContent('<&>'))).toBe(
    '<&>\n\n<&>\n\n<&>\n\n<&>: <&>\n\n<&>\n\n<&>\n'
  );
});
