// The one layout of all e-mails, as plain text and as HTML.
import { escapeHtml } from '../common/escape-html.js';
import type { Language } from '../common/language.js';

export interface MailRow {
  label: string;
  value: string;
}

/** Plain text throughout, in display order; the HTML renderer escapes it. */
export interface MailContent {
  language: Language;
  subject: string;
  heading: string;
  introduction: string;
  /** A short value in large type, such as a code or an amount. */
  highlight?: string;
  rows?: MailRow[];
  notes?: string[];
  /** The sender's name, address and contact, one line each. */
  footerLines: string[];
}

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: "margin:0;padding:24px 12px;background:#F2F2F7;color:#1C1C1C;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif",
  column: 'max-width:480px;margin:0 auto',
  card: 'padding:28px;background:#FFFFFF;border-radius:16px',
  brand: 'margin:0 0 20px;color:#0761E0;font-size:20px;font-weight:700',
  heading: 'margin:0 0 8px;font-size:24px;line-height:1.25',
  introduction: 'margin:0 0 20px',
  highlight:
    'margin:0 0 20px;padding:16px;background:#EAF2FF;border-radius:12px;color:#0761E0;font-size:32px;font-weight:700;letter-spacing:2px;text-align:center',
  table: 'width:100%;margin:0 0 20px;border-collapse:collapse;font-size:15px',
  label:
    'padding:10px 12px 10px 0;border-top:1px solid #E5E5E5;color:#6A6A6A;font-weight:400;text-align:left;vertical-align:top',
  value: 'padding:10px 0;border-top:1px solid #E5E5E5;text-align:right',
  note: 'margin:8px 0 0;color:#6A6A6A;font-size:14px',
  footer: 'margin:20px 0 0;color:#6A6A6A;font-size:12px;text-align:center',
};

function renderElement(tag: string, style: string, text: string): string {
  return `<${tag} style="${style}">${escapeHtml(text)}</${tag}>`;
}

function renderTable(rows: MailRow[]): string {
  const tableRows = rows.map(({ label, value }) => {
    const labelCell = renderElement('th', STYLES.label, label);
    return `<tr>${labelCell}${renderElement('td', STYLES.value, value)}</tr>`;
  });
  return `<table style="${STYLES.table}">${tableRows.join('\n')}</table>`;
}

export function renderHtml(content: MailContent): string {
  const { highlight, rows, notes = [] } = content;
  return `<!doctype html>
<html lang="${content.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(content.subject)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.column}">
<div style="${STYLES.card}">
${renderElement('p', STYLES.brand, 'Ortolo')}
${renderElement('h1', STYLES.heading, content.heading)}
${renderElement('p', STYLES.introduction, content.introduction)}
${highlight ? renderElement('p', STYLES.highlight, highlight) : ''}
${rows ? renderTable(rows) : ''}
${notes.map(note => renderElement('p', STYLES.note, note)).join('\n')}
</div>
<p style="${STYLES.footer}">${content.footerLines.map(escapeHtml).join('<br>')}</p>
</div>
</body>
</html>`;
}

export function renderText(content: MailContent): string {
  const { rows = [], notes = [] } = content;
  const blocks = [
    content.heading,
    content.introduction,
    content.highlight,
    rows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    ...notes,
    content.footerLines.join('\n'),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
