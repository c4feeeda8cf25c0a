/** A combobox that finds an album or movie by search and keeps its id in a hidden input. */

const DEBOUNCE_MS = 200;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function enhancePicker(picker) {
  const idInput = picker.querySelector('[type=hidden]');
  const searchInput = picker.querySelector('[role=combobox]');
  const list = picker.querySelector('[role=listbox]');
  let chosenTitle = searchInput.value;
  let options = [];
  let activeIndex = 0;
  let debounceTimer;
  let abortController;

  function cancelSearch() {
    clearTimeout(debounceTimer);
    abortController?.abort();
  }

  function setExpanded(isExpanded) {
    list.hidden = !isExpanded;
    searchInput.ariaExpanded = String(isExpanded);
  }

  function close() {
    cancelSearch();
    options = [];
    searchInput.value = chosenTitle;
    searchInput.removeAttribute('aria-activedescendant');
    setExpanded(false);
  }

  function chooseOption({ id, title }) {
    idInput.value = id;
    chosenTitle = title;
    idInput.dispatchEvent(new Event('input', { bubbles: true }));
    close();
  }

  function activateOption(index) {
    activeIndex = (index + options.length) % options.length;
    [...list.children].forEach((item, itemIndex) => {
      item.ariaSelected = String(itemIndex === activeIndex);
    });
    searchInput.setAttribute(
      'aria-activedescendant',
      list.children[activeIndex].id,
    );
    list.children[activeIndex].scrollIntoView({ block: 'nearest' });
  }

  function showOptions(newOptions, emptyMessage) {
    options = newOptions;
    const items = options.map((option, index) =>
      createElement(
        'li',
        {
          id: `${list.id}-${index}`,
          role: 'option',
          onclick: () => chooseOption(option),
        },
        createElement('span', { className: 'summary-title' }, option.title),
        createElement('span', { className: 'caption' }, option.details),
      ),
    );
    list.replaceChildren(...items);
    setExpanded(true);
    if (items.length > 0) {
      activateOption(0);
    } else {
      list.append(createElement('li', { className: 'caption' }, emptyMessage));
    }
  }

  async function fetchOptions() {
    cancelSearch();
    abortController = new AbortController();
    const { signal } = abortController;
    const url = `${picker.dataset.optionsUrl}?${new URLSearchParams({ q: searchInput.value })}`;
    try {
      const response = await fetch(url, {
        headers: { Accept: 'application/json' },
        signal,
      });
      const body = await response.json();
      showOptions(response.ok ? body : [], body.message ?? 'Nothing matches.');
    } catch {
      if (!signal.aborted) {
        showOptions([], "The server can't be reached.");
      }
    }
  }

  searchInput.addEventListener('input', () => {
    cancelSearch();
    // The listed options are for the earlier text, so Enter must not choose one.
    options = [];
    if (searchInput.value.trim() === '') {
      idInput.value = chosenTitle = '';
    }
    debounceTimer = setTimeout(fetchOptions, DEBOUNCE_MS);
  });
  searchInput.addEventListener('click', fetchOptions);
  searchInput.addEventListener('blur', close);
  searchInput.addEventListener('keydown', event => {
    const offset = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (offset && options.length > 0) {
      activateOption(activeIndex + offset);
    } else if (offset) {
      fetchOptions();
    } else if (event.key === 'Enter' && options.length > 0) {
      chooseOption(options[activeIndex]);
    } else if (event.key === 'Escape' && !list.hidden) {
      close();
    } else if (event.key !== 'Enter') {
      return;
    }
    event.preventDefault();
  });
  // Keeps the focus in the input, whose blur would close the list before the click.
  list.addEventListener('mousedown', event => event.preventDefault());
}
