// A template tag that escapes every interpolated value except other templates.
import { escapeHtml } from '../../src/common/escape-html.js';

export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | number | Markup | Content[];

function renderContent(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (Array.isArray(content)) {
    return content.map(renderContent).join('');
  }
  return escapeHtml(String(content));
}

function buildMarkup(
  strings: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderContent)));
}

// Prettier and editors recognize an HTML template by the tag name `html`.
export { buildMarkup as html };
