/* Form fields, pickers and progress bars. */

.field-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 1rem;
}
.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 1rem;
}
.field-wide {
  grid-column: 1 / -1;
}
.field-hint {
  margin-top: 0.375rem;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.notice-error {
  padding: 0.75rem 1rem;
  border-radius: 12px;
  background: color-mix(in srgb, var(--error) 10%, transparent);
  color: var(--error);
}
::placeholder {
  color: var(--text-secondary);
}
textarea {
  display: block;
  resize: vertical;
}
input[type='number'] {
  appearance: textfield;
}
input::-webkit-inner-spin-button {
  appearance: none;
}
select {
  padding-right: 2.25rem;
  appearance: none;
  background: var(--surface) url('chevron.svg') no-repeat right 0.75rem center /
    1.125rem;
  text-overflow: ellipsis;
  cursor: pointer;
}
.checkbox {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-width: 2.75rem;
  min-height: 2.75rem;
  margin: 0;
  font-weight: 400;
  vertical-align: middle;
  cursor: pointer;
}
.checkbox input {
  width: 1.125rem;
  height: 1.125rem;
  min-height: 0;
  margin: 0;
  accent-color: var(--accent);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-bottom: 1.25rem;
}
.search-field {
  position: relative;
  flex: 1 1 18rem;
}
.search-field .icon {
  position: absolute;
  top: calc(50% - 0.625rem);
  left: 1rem;
}
.search-field input {
  padding-left: 2.875rem;
}
.search-field input,
.chip {
  border-color: var(--border);
  border-radius: 999px;
}
.chip {
  width: 9.75rem;
  padding-left: 1rem;
  font-size: 0.875rem;
}
.chip.is-selected {
  background-color: var(--accent-container);
  font-weight: 600;
}

.picker {
  position: relative;
}
.picker ul {
  position: absolute;
  z-index: 1;
  width: 100%;
  max-height: 15rem;
  margin: 0.375rem 0 0;
  padding: 0.375rem;
  overflow-y: auto;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
  list-style: none;
}
.picker li {
  display: grid;
  padding: 0.375rem 0.625rem;
  border-radius: 10px;
}
.picker [role='option'] {
  cursor: pointer;
}
.picker [role='option']:hover,
.picker [aria-selected='true'] {
  background: var(--accent-container);
}

.artwork-field {
  display: flex;
  align-items: center;
  gap: 1rem;
}
.artwork-field .artwork {
  width: 5rem;
}
.artwork-field .checkbox {
  padding: 0 0.5rem;
}
.artwork-field:has([name='remove_artwork']:checked) :is(img, canvas) {
  display: none;
}
.file-button {
  position: relative;
  margin: 0;
}
.file-button:has(:focus-visible),
.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.drop-zone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.125rem;
  margin: 0;
  padding: 1.25rem 1rem;
  border: 1.5px dashed var(--outline);
  border-radius: 16px;
  font-weight: 400;
  text-align: center;
}
.drop-zone:hover,
.drop-zone.is-dragging {
  border-color: var(--accent);
  background: color-mix(in srgb, var(--accent-container) 45%, transparent);
}
.drop-zone .icon {
  box-sizing: content-box;
  margin-bottom: 0.5rem;
  padding: 0.75rem;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
}
.drop-zone .summary-title {
  white-space: normal;
}
/* The input covers the zone, so the browser itself accepts dropped files. */
.drop-zone input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
progress {
  display: block;
  width: 100%;
  height: 0.375rem;
  margin-top: 0.25rem;
  overflow: hidden;
  border: 0;
  border-radius: 999px;
  appearance: none;
  background: var(--tint);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 999px;
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

@media (max-width: 36rem) {
  .field-grid {
    grid-template-columns: minmax(0, 1fr);
  }
  .filters .chip {
    flex: 1 1 9rem;
  }
}
