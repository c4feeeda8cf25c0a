/** Sends the chosen audio files one after another, one request a file. */

import { requestConfirmation } from './forms.js';
import { JOB_CREATED_EVENT } from './jobs.js';

const fileNameCollator = new Intl.Collator(undefined, { numeric: true });

/** Resolves with an error message, or null. Only XMLHttpRequest reports upload progress. */
function sendForm(url, formData, onProgress) {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('Accept', 'application/json');
    request.responseType = 'json';
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onerror = () =>
      resolve('The connection was lost. Add the file again.');
    request.onload = () =>
      resolve(
        request.status === 202
          ? null
          : (request.response?.message ??
              `The server answered with error ${request.status}.`),
      );
    request.send(formData);
  });
}

function findFileError(file, input) {
  const extension = file.name.slice(file.name.lastIndexOf('.')).toLowerCase();
  if (!input.accept.split(',').includes(extension)) {
    return "This isn't MP3, M4A, FLAC, Ogg or WAV audio.";
  }
  const maxBytes = Number(input.dataset.maxBytes);
  return file.size > maxBytes
    ? `The file is over the limit of ${maxBytes / 1e6} MB.`
    : null;
}

export function enhanceUploadForm(form) {
  const input = form.querySelector('[type=file]');
  const progressPanel = form.querySelector('.upload-progress');
  const progressBar = progressPanel.querySelector('progress');
  const progressLabel = progressPanel.querySelector('[role=status]');
  const failureList = form.querySelector('.upload-failures');
  // The current batch. Files that are added while it is being sent join it.
  const batch = [];

  function showFailure(file, message) {
    const item = document.createElement('li');
    item.className = 'field-error';
    item.textContent = message.includes(file.name)
      ? message
      : `${file.name}: ${message}`;
    failureList.append(item);
  }

  async function sendBatch() {
    let sentCount = 0;
    failureList.replaceChildren();
    progressPanel.hidden = false;
    for (const [index, { file, formData }] of batch.entries()) {
      const showProgress = fraction =>
        (progressBar.value = (index + fraction) / batch.length);
      progressLabel.textContent = `Sending ${index + 1} of ${batch.length}: ${file.name}`;
      showProgress(0);
      const error =
        findFileError(file, input) ??
        (await sendForm(form.action, formData, showProgress));
      if (error) {
        showFailure(file, error);
      } else {
        sentCount += 1;
        document.dispatchEvent(new Event(JOB_CREATED_EVENT));
      }
    }
    progressLabel.textContent = `Sent ${sentCount} of ${batch.length}.`;
    progressBar.value = sentCount / batch.length;
    batch.length = 0;
  }

  function confirmFiles(files) {
    const title = form.dataset.confirmTitle;
    const message = `Listeners will hear ${files[0].name} instead.`;
    return !title || requestConfirmation({ title, message, label: 'Replace' });
  }

  input.addEventListener('change', async () => {
    const files = [...input.files].sort((a, b) =>
      fileNameCollator.compare(a.name, b.name),
    );
    input.value = '';
    if (files.length === 0 || !(await confirmFiles(files))) {
      return;
    }
    const isIdle = batch.length === 0;
    for (const file of files) {
      const formData = new FormData(form);
      formData.set('file', file);
      batch.push({ file, formData });
    }
    if (isIdle) {
      sendBatch();
    }
  });
  for (const eventName of ['dragenter', 'dragleave', 'drop']) {
    input.addEventListener(eventName, () =>
      input.parentElement.classList.toggle(
        'is-dragging',
        eventName === 'dragenter',
      ),
    );
  }
  addEventListener('beforeunload', event => {
    if (batch.length > 0) {
      event.preventDefault();
    }
  });
}
