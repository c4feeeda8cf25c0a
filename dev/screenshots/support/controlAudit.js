const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  '[tabindex="0"]',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

/** Runs in the page, so it can use only its arguments. */
function describeViolations(elements, minTargetSize) {
  const stateAttributes = {
    checkbox: 'aria-checked',
    radio: 'aria-checked',
    slider: 'aria-valuenow',
    switch: 'aria-checked',
    tab: 'aria-selected',
  };
  return elements
    .filter(element => element.checkVisibility())
    .filter(element => !element.closest('[aria-hidden=true]'))
    .flatMap(element => {
      const { offsetWidth: width, offsetHeight: height, role } = element;
      const name = element.ariaLabel || element.textContent;
      const stateAttribute = stateAttributes[role];
      return [
        !name && 'has no name',
        !role && !element.matches('input, textarea') && 'has no role',
        stateAttribute &&
          !element.hasAttribute(stateAttribute) &&
          `has no ${stateAttribute}`,
        Math.min(width, height) < minTargetSize && `is ${width} x ${height}`,
      ]
        .filter(Boolean)
        .map(violation => `${role ?? element.tagName} "${name}" ${violation}`);
    });
}

/** Describes each control on screen that lacks a name, role or state, or is smaller than a touch target. */
function findControlViolations(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(describeViolations, MIN_TARGET_SIZE);
}

module.exports = { findControlViolations };
