/* Artwork, rows, tables and grids. */

.artwork {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 14px;
  color: #fff8f0d9;
}
.artwork-list {
  width: 3rem;
  border-radius: 8px;
}
.artwork svg {
  width: 48%;
  height: 48%;
}
.artwork img,
.artwork canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.is-withdrawn .artwork {
  filter: grayscale(1);
  opacity: 0.6;
}
.gradient-0 {
  background: linear-gradient(135deg, #7a1f1a, #d9622b);
}
.gradient-1 {
  background: linear-gradient(135deg, #0f3d33, #2f8a66);
}
.gradient-2 {
  background: linear-gradient(135deg, #12294d, #2b74a0);
}
.gradient-3 {
  background: linear-gradient(135deg, #8a4a10, #e09a2d);
}
.gradient-4 {
  background: linear-gradient(135deg, #4e1740, #b2486b);
}
.gradient-5 {
  background: linear-gradient(135deg, #2c1e5c, #6f4fae);
}
.gradient-6 {
  background: linear-gradient(135deg, #12414d, #4b9a9c);
}
.gradient-7 {
  background: linear-gradient(135deg, #611226, #bd3446);
}

.badge {
  display: inline-block;
  padding: 0.0625rem 0.625rem;
  border-radius: 999px;
  background: var(--tint);
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
}
.badge-accent {
  background: var(--accent-container);
  color: var(--accent);
}
.badge-success {
  background: color-mix(in srgb, var(--success) 10%, transparent);
  color: var(--success);
}
.badge-list {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  margin-top: 0.75rem;
}

.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.75rem;
  min-width: 0;
  color: inherit;
  text-decoration: none;
}
.summary > .icon {
  color: var(--text-secondary);
}
.summary-text {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
}
.summary-title {
  font-size: 0.9375rem;
  font-weight: 600;
}
.summary-title,
.summary-text .caption,
.cover-card .caption,
.cell-line {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.is-withdrawn .summary-title {
  color: var(--text-secondary);
}
a:hover .summary-title,
tr:has(.play-button[aria-pressed='true']) .summary-title {
  color: var(--accent);
}

.cover-grid {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 1.375rem 1rem;
}
.cover-card {
  border-radius: 14px;
  color: inherit;
  text-decoration: none;
}
.cover-card .artwork {
  margin-bottom: 0.5rem;
}

table {
  width: 100%;
  border-spacing: 0;
}
thead th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
  text-align: left;
}
.song-table {
  table-layout: fixed;
}
.song-table th,
.song-table td {
  padding: 0 0.5rem;
}
.song-table td {
  padding-block: 0.4375rem;
}
.song-table tr > :first-child {
  padding-inline: 0;
  border-radius: 14px 0 0 14px;
}
.song-table tr > :last-child {
  padding-inline: 0;
  border-radius: 0 14px 14px 0;
}
.song-table tbody tr:hover td {
  background: var(--surface);
}
.song-table tbody tr:has([type='checkbox']:checked) td {
  background: var(--accent-container);
}
.cell-line:not(.caption) {
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}
a.cell-line:hover {
  text-decoration: underline;
}
.checkbox-cell {
  width: 2.75rem;
}
.play-cell {
  width: 3rem;
}
.album-cell {
  width: 26%;
}
.language-cell {
  width: 8rem;
}
.song-table .length-cell {
  width: 4.5rem;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.track-table .number-cell {
  width: 3.75rem;
  text-align: center;
}
.track-table td:has([type='number']),
.track-table tr > td:first-child {
  padding-inline: 0.3125rem;
}
.track-table [type='number'] {
  padding-inline: 0;
  text-align: center;
}
.track-table [type='number']:not([aria-invalid]) {
  border-color: var(--border);
}
.track-table .arrows-cell {
  width: 6.5rem;
  white-space: nowrap;
}

.row-list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.875rem;
  margin: 0;
  list-style: none;
}
.row-list:not(.card) {
  padding: 0;
}
.row-list li {
  display: flex;
  align-items: center;
  gap: 0.75rem;
}
.row-icon {
  display: grid;
  flex: none;
  place-content: center;
  width: 3rem;
  height: 3rem;
  border-radius: 12px;
  background: var(--accent-container);
  color: var(--accent);
}

.pagination {
  display: flex;
  justify-content: center;
  gap: 0.5rem;
  margin-top: 1.75rem;
}
.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.25rem;
  padding: 2.5rem 0;
  text-align: center;
}
.empty-state p {
  max-width: 24rem;
  margin-bottom: 1rem;
  color: var(--text-secondary);
}
.empty-state-rosette {
  display: grid;
  margin-bottom: 1rem;
  padding: 1.5rem;
  border-radius: 50%;
  outline: 2px dotted color-mix(in srgb, var(--accent) 55%, transparent);
  outline-offset: 0.375rem;
  background: var(--accent-container);
  color: var(--accent);
}
.empty-state-rosette svg {
  width: 3rem;
  height: 3rem;
}
.error-state {
  padding-top: 18vh;
}

@media (max-width: 72rem) {
  .length-cell {
    display: none;
  }
  .album-cell {
    width: 22%;
  }
  .cover-grid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
@media (max-width: 36rem) {
  .cover-grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .track-table .artwork {
    display: none;
  }
}
