// Improves the console's plain forms: maps, parts that redraw in place, progress, and guards against lost typing.
const POLL_MS = 700;

async function addMaps(root) {
  const holders = root.querySelectorAll('[data-map]');
  if (holders.length === 0) return;
  const { showMap } = await import('./map.js');
  holders.forEach(showMap);
}

async function fetchPage(options) {
  const response = await fetch(location.href, options);
  if (!response.ok || response.redirected) throw new Error(`The server answered ${response.status}`);
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

function swapIn(page, selector) {
  for (const part of page.querySelectorAll(selector)) {
    const old = document.getElementById(part.id);
    old?.querySelectorAll('[data-map]').forEach(holder => holder.dispatchEvent(new Event('discard')));
    old?.replaceWith(part);
    void addMaps(part);
  }
}

function showTrouble(form, isTroubled) {
  form.querySelector('[data-trouble]')?.remove();
  if (!isTroubled) return;
  const note = Object.assign(document.createElement('p'), { className: 'alert', role: 'alert' });
  note.dataset.trouble = '';
  note.textContent = 'The page could not be updated. Check the connection, and choose again.';
  form.prepend(note);
}

const isChanged = control =>
  control.options
    ? control.selectedIndex !==
        Math.max(
          0,
          [...control.options].findIndex(option => option.defaultSelected),
        ) && control.length > 0
    : control.checked !== control.defaultChecked;

/** Asks the server for the form as it now stands, and swaps in the parts that follow from the change. */
function refreshOnChange(form) {
  const stale = new Set();
  let asking;
  form.addEventListener('change', async ({ target }) => {
    const selectors = [form.dataset.refreshes, target.dataset.refreshes].filter(Boolean);
    if (selectors.length === 0) return;
    selectors.forEach(selector => stale.add(selector));
    asking?.abort();
    const { signal } = (asking = new AbortController());
    const body = new URLSearchParams([...new FormData(form)].filter(([, value]) => typeof value === 'string'));
    body.set('intent', 'refresh');
    form.ariaBusy = 'true';
    const page = await fetchPage({ method: 'POST', body, signal }).catch(() => null);
    if (signal.aborted) return;
    if (page) {
      swapIn(page, [...stale].join());
      stale.clear();
    }
    showTrouble(form, !page);
    form.ariaBusy = null;
  });
  // On a slow link, a choice may be made before this script arrives.
  for (const control of [...form.elements].filter(isChanged))
    control.dispatchEvent(new Event('change', { bubbles: true }));
}

function refuseLargeFiles(input) {
  const [bytesMax, filesMax] = [Number(input.dataset.bytesMax), Number(input.dataset.filesMax)];
  input.addEventListener('change', () => {
    const bytes = [...input.files].reduce((sum, file) => sum + file.size, 0);
    const tooLarge = bytes > bytesMax ? `That is over the limit of ${bytesMax / 1e6} MB.` : '';
    input.setCustomValidity(input.files.length > filesMax ? `Choose at most ${filesMax} files.` : tooLarge);
    input.reportValidity();
  });
}

function guardSubmitting(form) {
  let isSent = false;
  let isEdited = false;
  form.addEventListener('input', () => (isEdited = true));
  form.addEventListener('submit', event => {
    if (isSent) return event.preventDefault();
    isSent = true;
    form.classList.add('sending');
    // A send that was stopped, or lost its signal, must not leave the form dead.
    setTimeout(() => (isSent = false), 3000);
  });
  addEventListener('pageshow', () => form.classList.remove('sending'));
  if (!('guarded' in form.dataset)) return;
  addEventListener('beforeunload', event => {
    if (isEdited && !isSent) event.preventDefault();
  });
}

async function pollProgress() {
  for (let part; (part = document.querySelector('[data-polls]'));) {
    await new Promise(resolve => setTimeout(resolve, POLL_MS));
    const page = await fetchPage().catch(() => null);
    if (page) swapIn(page, `#${part.id}`);
  }
}

for (const form of document.querySelectorAll('form[method=post]')) {
  refreshOnChange(form);
  guardSubmitting(form);
}
document.querySelectorAll('[data-bytes-max]').forEach(refuseLargeFiles);
void addMaps(document);
void pollProgress();
