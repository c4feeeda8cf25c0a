/* Parts that belong to one page. */

.overview-summary {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 0.75rem 1rem;
}
.total-card {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  grid-row: span 3;
  align-items: flex-start;
  justify-content: center;
  padding: 1.75rem 2rem;
  overflow: hidden;
  border-radius: 22px;
  background: linear-gradient(120deg, #671a16, #a8411a);
  color: #fff8f0;
}
.total-card > svg {
  position: absolute;
  top: calc(50% - 10rem);
  right: -5rem;
  z-index: -1;
  width: 20rem;
  height: 20rem;
  color: #ffc98f;
  opacity: 0.16;
}
.total-card h2 {
  font-size: 2.5rem;
  letter-spacing: -0.02em;
  line-height: 1.25;
}
.total-card .button {
  margin-top: 1.25rem;
  outline-color: #fff8f0;
  background-color: #fff8f0;
  color: #2a221c;
}
.status-card {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding: 0.875rem 1rem;
  color: var(--text-secondary);
  text-decoration: none;
}
.status-card:hover {
  color: var(--accent);
}
.status-card strong {
  margin-right: 0.125rem;
  color: var(--text-primary);
  font-size: 1.375rem;
}
.status-card > .icon {
  margin-left: auto;
}
.status-card-icon {
  display: grid;
  padding: 0.75rem;
  border-radius: 12px;
  background: var(--accent-container);
  color: var(--accent);
}
.needs-attention .status-card-icon {
  background: var(--accent);
  color: var(--on-accent);
}
.table-card {
  padding-block: 0.875rem;
  overflow-x: auto;
}
.totals th,
.totals td {
  height: 2.25rem;
  padding: 0 0 0 1rem;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.totals th:first-child {
  padding: 0;
  text-align: left;
}
.totals a {
  display: block;
  color: inherit;
  font-weight: 600;
  line-height: 2.25rem;
  text-decoration: none;
}
.totals a:hover {
  color: var(--accent);
}
.totals-bar {
  width: 42%;
}
.totals-bar svg {
  display: block;
  width: 100%;
  height: 8px;
  fill: var(--accent);
}

.facts {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 0.5rem 1rem;
  margin: 0;
  font-size: 0.9375rem;
}
.facts dt {
  color: var(--text-secondary);
}
.facts dd {
  margin: 0;
  text-align: right;
}

.deity-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
  gap: 0.75rem;
}
.deity-grid .card {
  padding: 0.875rem;
}
.deity-grid .artwork {
  width: 4rem;
  border-radius: 12px;
}
.weekday {
  display: grid;
  grid-template-columns: auto 6.5rem minmax(0, 1fr);
  align-items: center;
  gap: 0.75rem;
}
.weekday label {
  margin: 0;
  font-size: 0.9375rem;
}
.date-tile {
  font-size: 0.75rem;
  line-height: 1.15;
  text-align: center;
}
.date-tile strong {
  font-size: 1.125rem;
}

.upload-card {
  display: grid;
  grid-template-columns: minmax(0, 7fr) minmax(0, 5fr);
  gap: 1.5rem;
}
.upload-target {
  display: flex;
  flex-direction: column;
}
.upload-progress {
  margin-top: 0.75rem;
}
.upload-failures {
  max-height: 12rem;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  overflow-wrap: anywhere;
  list-style: none;
}
.job-list .field-error,
.job-list .field-hint {
  margin: 0;
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}
.job-list li {
  flex-wrap: wrap;
  row-gap: 0;
}
.job-list .summary-text {
  flex-basis: 7rem;
}
.job-list .actions {
  gap: 0;
  margin-left: auto;
}
.job-succeeded .row-icon {
  background: color-mix(in srgb, var(--success) 12%, transparent);
  color: var(--success);
}
.job-failed .row-icon {
  background: color-mix(in srgb, var(--error) 12%, transparent);
  color: var(--error);
}
.stack > [data-jobs-url]:not(:has(*)) {
  display: none;
}

.report-group header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem 0.5rem;
  margin-bottom: 0.875rem;
}
.report-group header .summary {
  flex-basis: 12rem;
}
.report-list {
  display: grid;
  gap: 0.375rem;
  margin: 0;
  padding: 0;
  list-style: none;
}
.report-list li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 3.25rem;
  padding: 0.25rem 0.25rem 0.25rem 1rem;
  border-radius: 14px;
  background: var(--background);
  font-size: 0.9375rem;
}
.report-list li > div {
  flex: 1 1 16rem;
  padding: 0.375rem 0.75rem 0.375rem 0;
}
.report-list .badge {
  margin: 0 0.25rem;
}
.report-list .actions {
  gap: 0;
  margin-left: auto;
}
.report-note {
  white-space: pre-line;
}

@media (max-width: 72rem) {
  .upload-card {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (max-width: 56rem) {
  .overview-summary {
    grid-template-columns: minmax(0, 1fr);
  }
  .total-card {
    padding: 1.375rem;
  }
}
@media (max-width: 36rem) {
  .report-group header .actions {
    flex: 1 1 100%;
    gap: 0.375rem;
  }
  .report-group header .button {
    flex: auto;
    padding: 0 0.625rem;
    font-size: 0.875rem;
  }
}
