/* Form fields, filters and pickers. */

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
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
[aria-invalid='true']:focus-visible {
  outline-color: var(--error);
}
::-webkit-search-cancel-button {
  width: 1.125rem;
  height: 1.125rem;
  appearance: none;
  background: url('clear.svg');
  cursor: pointer;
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
  display: grid;
  width: 1.25rem;
  height: 1.25rem;
  min-height: 0;
  margin: 0;
  padding: 0;
  border-radius: 6px;
  outline-offset: 2px;
  appearance: none;
  cursor: inherit;
}
.checkbox input:is(:checked, :indeterminate) {
  border-color: var(--accent);
  background: var(--accent);
}
.checkbox input::before {
  place-self: center;
  border: solid var(--on-accent);
}
.checkbox input:checked::before {
  content: '';
  width: 0.25rem;
  height: 0.5rem;
  margin-top: -2px;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
.checkbox input:indeterminate::before {
  content: '';
  width: 0.625rem;
  border-width: 2px 0 0;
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
  width: 10.75rem;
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

@media (max-width: 72rem) {
  .search-field {
    flex-basis: 100%;
  }
}
@media (max-width: 36rem) {
  .field-grid {
    grid-template-columns: minmax(0, 1fr);
  }
  .filters .chip {
    flex: 1 1 9rem;
  }
}
