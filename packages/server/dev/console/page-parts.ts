// Small parts that the dev console's sections share.
import { html, type Markup } from './html.js';

export interface ButtonAction {
  method?: 'POST' | 'PATCH';
  path: string;
  body: object;
}

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

/** The page's script sends the request that `action` describes. */
export function renderActionButton(
  label: string,
  { method = 'POST', path, body }: ButtonAction,
  { isDisabled = false, isSelected = false } = {}
): Markup {
  return html`<button
    type="button"
    data-method="${method}"
    data-path="${path}"
    data-body="${JSON.stringify(body)}"
    ${isSelected ? html`aria-current="true"` : ''}
    ${isDisabled ? 'disabled' : ''}
  >
    ${label}
  </button>`;
}

export function renderCopyButton(text: string, label = text): Markup {
  return html`<button
    type="button"
    class="copy"
    title="Copy"
    data-copy="${text}"
  >
    ${label}
  </button>`;
}

export function renderBadge(label: string, tone: Tone): Markup {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function formatTime(time: Date | string, timeZone: string): string {
  return new Date(time).toLocaleTimeString('en-GB', { timeZone });
}

/** Turns `drop_response` into `Drop response`. */
export function formatIdentifier(identifier: string): string {
  return (
    identifier.charAt(0).toUpperCase() +
    identifier.slice(1).replaceAll('_', ' ')
  );
}
