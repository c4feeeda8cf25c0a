/** Selection in the song list, and reordering of an album's or movie's tracks. */

export function enhanceSelection(form) {
  const checkboxes = [...form.querySelectorAll('[name=song_id]')];
  const selectAll = form.querySelector('[data-select-all]');
  const bar = document.querySelector('.selection-bar');

  function renderSelection() {
    const selectedCount = checkboxes.filter(
      checkbox => checkbox.checked,
    ).length;
    bar.hidden = selectedCount === 0;
    bar.querySelector('strong').textContent = `${selectedCount} selected`;
    selectAll.checked = selectedCount === checkboxes.length;
    selectAll.indeterminate = selectedCount > 0 && !selectAll.checked;
  }

  selectAll.addEventListener('change', () => {
    checkboxes.forEach(checkbox => (checkbox.checked = selectAll.checked));
  });
  form.addEventListener('change', renderSelection);
  addEventListener('pageshow', renderSelection);
}

const getDiscInput = row => row.querySelector('[data-role=disc]');
const getDiscNumber = row => Number(getDiscInput(row).value || 1);

function renumberTracks(rows) {
  const trackCounts = new Map();
  for (const row of rows) {
    const trackNumber = (trackCounts.get(getDiscNumber(row)) ?? 0) + 1;
    trackCounts.set(getDiscNumber(row), trackNumber);
    row.querySelector('[data-role=track]').value = trackNumber;
  }
}

/** At the edge of its disc, a row first moves to the adjacent disc. */
function moveRow(row, direction) {
  const isUp = direction === 'up';
  const adjacentRow = isUp
    ? row.previousElementSibling
    : row.nextElementSibling;
  if (!adjacentRow) {
    return;
  }
  if (getDiscNumber(adjacentRow) !== getDiscNumber(row)) {
    getDiscInput(row).value = getDiscInput(adjacentRow).value;
  } else {
    // Moving the adjacent row instead keeps the focus on the pressed button.
    row.insertAdjacentElement(isUp ? 'afterend' : 'beforebegin', adjacentRow);
  }
  renumberTracks(row.parentElement.rows);
  row.dispatchEvent(new Event('input', { bubbles: true }));
}

export function enhanceTrackOrder(form) {
  form.addEventListener('click', event => {
    const button = event.target.closest('[data-move]');
    if (button) {
      moveRow(button.closest('tr'), button.dataset.move);
    }
  });
}
