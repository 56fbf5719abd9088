// The dev console's script: sends the buttons' requests and refreshes the page.
/* global document, DOMParser, fetch, FormData, navigator, setInterval, setTimeout, clearTimeout */
const REFRESH_INTERVAL_MS = 1000;
const NOTICE_DURATION_MS = 3000;

const notice = document.getElementById('notice');
const markupById = new Map();
let noticeTimer;

function showNotice(text) {
  notice.textContent = text;
  notice.hidden = false;
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(() => (notice.hidden = true), NOTICE_DURATION_MS);
}

function showError(error) {
  showNotice(
    error instanceof TypeError
      ? 'The dev server does not answer.'
      : error.message
  );
}

// Replacing only what changed keeps focus and open mails.
function updateLiveElements(page) {
  for (const { id, innerHTML } of page.querySelectorAll('[data-live]')) {
    if (markupById.has(id) && markupById.get(id) !== innerHTML) {
      document.getElementById(id).innerHTML = innerHTML;
    }
    markupById.set(id, innerHTML);
  }
}

async function refreshPage() {
  const response = await fetch('/');
  updateLiveElements(
    new DOMParser().parseFromString(await response.text(), 'text/html')
  );
}

async function sendAction({ method, path, body }) {
  const response = await fetch(path, {
    method,
    headers: { 'content-type': 'application/json' },
    body,
  });
  await refreshPage();
  if (!response.ok) {
    throw new Error((await response.json()).message);
  }
}

document.addEventListener('click', event => {
  const dataset = event.target.closest('button')?.dataset ?? {};
  if (dataset.path) {
    sendAction(dataset).catch(showError);
  } else if (dataset.copy) {
    navigator.clipboard
      .writeText(dataset.copy)
      .then(() => showNotice('Copied'), showError);
  }
});

document.getElementById('fault-form').addEventListener('submit', event => {
  event.preventDefault();
  const fields = Object.fromEntries(new FormData(event.target));
  const body = JSON.stringify({
    ...fields,
    failureCount: Number(fields.failureCount),
  });
  sendAction({ method: 'POST', path: '/faults', body }).catch(showError);
});

updateLiveElements(document);
setInterval(() => refreshPage().catch(showError), REFRESH_INTERVAL_MS);
