// The dev console's page. Its script refreshes each `data-live` element.
import type { DevSystem } from '../dev-system.js';
import {
  failureModeSchema,
  operationSchema,
} from '../stand-ins/fault-injector.js';
import type { TestLogin } from '../test-login.js';
import { html, type Markup } from './html.js';
import {
  formatIdentifier,
  formatTime,
  renderActionButton,
  renderCopyButton,
} from './page-parts.js';
import { renderRides } from './rides-section.js';

const MAX_MAIL_COUNT = 15;
const SECONDS_BY_CLOCK_STEP = {
  '+31 s': 31,
  '+91 s': 91,
  '+3 min': 180,
  '+10 min': 600,
  '+1 h': 3600,
  '+7 days': 604_800,
};

function renderTestLogin({ email, savedPlaces }: TestLogin): Markup {
  return html`<section>
    <h2>Test login</h2>
    ${renderCopyButton(email)}
    <p class="hint">
      The sign-in code arrives in the inbox. This rider has a card and two saved
      places.
    </p>
    ${savedPlaces.map(({ label, address }) => html`<p class="row">${label} <span class="hint">${address}</span></p>`)}
  </section>`;
}

function renderTestCards({ testCards }: TestLogin): Markup {
  return html`<section>
    <h2>Test cards</h2>
    ${testCards.map(
      ({ cardNumber, description }) =>
        html`<div>
          ${renderCopyButton(cardNumber, cardNumber.replace(/\d{4}(?=\d)/g, '$& '))}
          <p class="hint">${description}</p>
        </div>`
    )}
    <p class="hint">Use any future expiry date and any CVC.</p>
  </section>`;
}

function renderInbox({ inbox, area }: DevSystem): Markup {
  const mails = inbox.listMails().slice(0, MAX_MAIL_COUNT);
  if (mails.length === 0) {
    return html`<p class="empty">
      No mail yet. Sign-in codes and receipts arrive here.
    </p>`;
  }
  return html`${mails.map(
    mail =>
      html`<details class="mail">
        <summary>
          <strong>${mail.subject}</strong>
          <span class="row hint"
            ><span>${mail.to}</span>
            <time
              >${formatTime(mail.receivedAt, area.settings.timezone)}</time
            ></span
          >
        </summary>
        <iframe sandbox title="${mail.subject}" srcdoc="${mail.html}"></iframe>
      </details>`
  )}`;
}

function renderDispatchSettings({ dispatch: { settings } }: DevSystem): Markup {
  function renderChoice<Key extends keyof typeof settings>(
    label: string,
    key: Key,
    value: (typeof settings)[Key]
  ): Markup {
    return renderActionButton(
      label,
      { method: 'PATCH', path: '/dispatch/settings', body: { [key]: value } },
      { isSelected: settings[key] === value }
    );
  }
  return html`<div class="buttons">
      <div class="segments" role="group" aria-label="Simulation mode">
        ${renderChoice('Automatic', 'simulationMode', 'automatic')}
        ${renderChoice('Manual', 'simulationMode', 'manual')}
      </div>
      <div class="segments" role="group" aria-label="Vehicles">
        ${renderChoice('Vehicles available', 'vehiclesAvailable', true)}
        ${renderChoice('No vehicles', 'vehiclesAvailable', false)}
      </div>
    </div>
    <p class="hint">
      ${
        settings.simulationMode === 'automatic'
          ? 'Each ride plays by itself, at four times real speed.'
          : 'A ride changes state only when you press one of its buttons.'
      }
    </p>`;
}

function renderClock({ clock, area }: DevSystem): Markup {
  const timeZone = area.settings.timezone;
  const date = clock
    .now()
    .toLocaleDateString('en-GB', { timeZone, dateStyle: 'medium' });
  const offset =
    clock.offsetSeconds > 0
      ? html`<br />${clock.offsetSeconds.toLocaleString('en-GB')} s ahead of
          system time`
      : '';
  return html`<p class="clock">${formatTime(clock.now(), timeZone)}</p>
    <p class="hint">${date} · ${timeZone}${offset}</p>`;
}

function renderOptions(identifiers: string[]): Markup[] {
  return identifiers.map(
    identifier =>
      html`<option value="${identifier}">
        ${formatIdentifier(identifier)}
      </option>`
  );
}

function renderFaultForm(): Markup {
  return html`<form id="fault-form">
    <label class="wide"
      >Operation
      <select name="operation">
        ${renderOptions(operationSchema.options)}
      </select></label
    >
    <label
      >Failure
      <select name="failureMode">
        ${renderOptions(failureModeSchema.options)}
      </select></label
    >
    <label
      >Calls
      <input name="failureCount" type="number" min="1" value="1" required
    /></label>
    <button class="wide primary">Inject fault</button>
  </form>`;
}

function renderActiveFaults({ faults }: DevSystem): Markup[] {
  return faults.listFaults().map(
    fault =>
      html`<div class="row fault">
        <span
          ><strong>${formatIdentifier(fault.operation)}</strong
          ><br />${formatIdentifier(fault.failureMode)} ×
          ${fault.failureCount}</span
        >
        ${renderActionButton('Clear', { path: '/faults', body: { ...fault, failureCount: 0 } })}
      </div>`
  );
}

export function renderPage(system: DevSystem, testLogin: TestLogin): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Ortolo dev console</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/console.css" />
        <script type="module" src="/console.js"></script>
      </head>
      <body>
        <header>
          <h1>Ortolo <span>dev console</span></h1>
          <p class="hint">
            ${system.area.settings.name} · API at ${system.url}
          </p>
        </header>
        <p id="notice" role="status" hidden></p>
        <main>
          <div class="column">
            ${renderTestLogin(testLogin)}
            <section>
              <h2>Inbox</h2>
              <div id="inbox" data-live>${renderInbox(system)}</div>
            </section>
          </div>
          <div class="column">
            <section>
              <h2>Dispatch</h2>
              <div id="settings" class="stack" data-live>
                ${renderDispatchSettings(system)}
              </div>
            </section>
            <section>
              <h2>Rides</h2>
              <div id="rides" class="stack" data-live>
                ${renderRides(system)}
              </div>
            </section>
          </div>
          <div class="column">
            ${renderTestCards(testLogin)}
            <section>
              <h2>Clock</h2>
              <div id="clock" data-live>${renderClock(system)}</div>
              <div class="steps">
                ${Object.entries(SECONDS_BY_CLOCK_STEP).map(
                  ([label, seconds]) =>
                    renderActionButton(label, {
                      path: '/clock/advance',
                      body: { seconds },
                    })
                )}
              </div>
            </section>
            <section>
              <h2>Faults</h2>
              ${renderFaultForm()}
              <div id="faults" class="stack" data-live>
                ${renderActiveFaults(system)}
              </div>
            </section>
          </div>
        </main>
      </body>
    </html>`.source;
}
