import { enhanceForms } from './forms.js';
import { pollJobs } from './jobs.js';
import { enhancePicker } from './picker.js';
import { enhancePlayer } from './player.js';
import { enhanceSelection, enhanceTrackOrder } from './songLists.js';
import { enhanceUploadForm } from './uploads.js';

const ENHANCERS = {
  '.picker': enhancePicker,
  '.player': enhancePlayer,
  '#selection': enhanceSelection,
  '[data-track-order]': enhanceTrackOrder,
  '[data-upload]': enhanceUploadForm,
  '[data-jobs-url]': pollJobs,
};

enhanceForms();
for (const [selector, enhance] of Object.entries(ENHANCERS)) {
  document.querySelectorAll(selector).forEach(element => enhance(element));
}

// In a narrow window the navigation scrolls sideways.
const currentLink = document.querySelector('.sidebar [aria-current]');
currentLink?.parentElement.scrollTo({
  left: currentLink.offsetLeft + (currentLink.offsetWidth - innerWidth) / 2,
});
