/** Confirmations, dialogs, filters, artwork previews and the warning about unsaved changes. */

const PREVIEW_PIXELS = 240;
const DOUBLE_SUBMIT_INTERVAL_MS = 2000;

const submitTimes = new WeakMap();

/** Resolves with whether the operator confirmed. */
export function requestConfirmation({ title, message, label }) {
  const dialog = document.getElementById('confirmation');
  dialog.querySelector('h2').textContent = title;
  dialog.querySelector('p').textContent = message;
  dialog.querySelector('[value=confirmed]').textContent = label;
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => resolve(dialog.returnValue === 'confirmed');
  });
}

async function handleClick(event) {
  const button = event.target.closest('button');
  const { confirmTitle, confirmMessage, openDialog, closeDialog, goBack } =
    button?.dataset ?? {};
  if (openDialog) {
    document.getElementById(openDialog).showModal();
  } else if (closeDialog !== undefined) {
    button.closest('dialog').close();
  } else if (goBack !== undefined) {
    history.back();
  } else if (confirmTitle) {
    event.preventDefault();
    const label = button.textContent.trim();
    if (
      await requestConfirmation({
        title: confirmTitle,
        message: confirmMessage,
        label,
      })
    ) {
      button.form.requestSubmit(button);
    }
  }
}

/** Draws on a canvas, because the content security policy allows no blob: image. */
async function previewArtwork(field, file) {
  field.querySelector('canvas')?.remove();
  // The server reports an unreadable image when the form is saved.
  const bitmap = await createImageBitmap(file, {
    resizeWidth: PREVIEW_PIXELS,
  }).catch(() => null);
  if (bitmap) {
    const canvas = document.createElement('canvas');
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
    canvas.getContext('2d').drawImage(bitmap, 0, 0);
    field.querySelector('.artwork').append(canvas);
  }
}

function handleChange({ target }) {
  const artworkField = target.closest('.artwork-field');
  if (artworkField && target.type === 'file') {
    artworkField.querySelector('[name=remove_artwork]:checked')?.click();
    previewArtwork(artworkField, target.files[0]);
  } else if (target.matches('[data-submit-on-change] select')) {
    target.form.requestSubmit();
  }
}

function warnAboutUnsavedChanges(form) {
  let isChanged = form.querySelector('[aria-invalid]') !== null;
  form.addEventListener('input', () => (isChanged = true));
  form.addEventListener('submit', () => (isChanged = false));
  addEventListener('beforeunload', event => {
    if (isChanged) {
      event.preventDefault();
    }
  });
}

/** A double click would otherwise create a row twice. */
function preventDoubleSubmit(event) {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (event.timeStamp - submitTimes.get(form) < DOUBLE_SUBMIT_INTERVAL_MS) {
    event.preventDefault();
  } else {
    submitTimes.set(form, event.timeStamp);
  }
}

export function enhanceForms() {
  document.addEventListener('submit', preventDoubleSubmit);
  document.addEventListener('click', handleClick);
  document.addEventListener('change', handleChange);
  document
    .querySelectorAll('[data-warn-unsaved]')
    .forEach(warnAboutUnsavedChanges);
  document.querySelector('[aria-invalid]')?.focus();
}
