/** Keeps the list of upload jobs current while any of them is pending. */

const POLL_INTERVAL_MS = 1500;

export const JOB_CREATED_EVENT = 'jobcreated';

export function pollJobs(container) {
  let timer;
  let renderedHtml;

  function scheduleRefresh(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(refreshJobs, delayMs);
  }

  function renderJobs(html) {
    const language = container.querySelector('select')?.value;
    // The HTML is a template of this server's, with every value escaped.
    container.innerHTML = renderedHtml = html;
    const select = container.querySelector('select');
    if (select && language) {
      select.value = language;
    }
  }

  async function refreshJobs() {
    const response = await fetch(container.dataset.jobsUrl, {
      redirect: 'error',
    }).catch(() => null);
    const html = response?.ok ? await response.text() : null;
    // Replacing the list would close an open select.
    const isSelectFocused = container.querySelector('select:focus') !== null;
    if (html !== null && html !== renderedHtml && !isSelectFocused) {
      renderJobs(html);
    }
    if (html !== renderedHtml || container.querySelector('[data-pending]')) {
      scheduleRefresh(POLL_INTERVAL_MS);
    }
  }

  document.addEventListener(JOB_CREATED_EVENT, () => scheduleRefresh(0));
  if (container.querySelector('[data-pending]')) {
    scheduleRefresh(POLL_INTERVAL_MS);
  }
}
