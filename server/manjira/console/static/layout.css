/* The page frame and its typography. Colours come from /static/theme.css. */

:root {
  --gutter: 1.375rem;
  --sidebar-width: 14.5rem;
  --tint: color-mix(in srgb, var(--text-primary) 7%, transparent);
  --shadow: 0 0 0 1px var(--border), 0 10px 30px -12px #1a0e0640;
  scroll-padding-bottom: 6rem;
}
[hidden] {
  display: none !important;
}
h1,
h2,
p {
  margin: 0;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 2.125rem;
  font-weight: 400;
  letter-spacing: -0.03em;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
/* Letter spacing breaks the joins in Indian scripts. */
.catalogue-title,
.detail-header h1 {
  font-size: 1.625rem;
  font-weight: 600;
  letter-spacing: 0;
}
.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link {
  position: fixed;
  top: 1rem;
  left: 1rem;
  z-index: 3;
}

.sidebar {
  position: fixed;
  inset: 0.875rem auto 0.875rem 0.875rem;
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  width: var(--sidebar-width);
  padding: 0.75rem;
  overflow-y: auto;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 3.25rem;
  padding: 0 0.625rem;
  color: inherit;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: -0.03em;
  text-decoration: none;
}
.wordmark svg {
  width: 1.75rem;
  color: var(--accent);
}
.sidebar nav {
  display: grid;
  gap: 0.125rem;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding: 0 0.875rem;
  border-radius: 999px;
  color: var(--text-secondary);
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--tint);
  color: var(--text-primary);
}
.sidebar nav a[aria-current] {
  background: var(--accent-container);
  color: var(--accent);
  font-weight: 600;
}
.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  margin-top: auto;
  padding-left: 0.875rem;
}
.account .caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

body {
  padding-left: calc(var(--sidebar-width) + 0.875rem);
}
main {
  max-width: 74rem;
  margin: 0 auto;
  padding: 1.75rem 2.5rem 8rem;
}
.page-header,
.section-header,
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem 1rem;
}
.page-header {
  margin-bottom: 1.25rem;
}
.card-header {
  min-height: 3.125rem;
}
.section-header {
  margin: 2rem 0 0.75rem;
}
.section-header h2 {
  font-size: 1.375rem;
}
.detail-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem 1.375rem;
  margin: 0.25rem 0 1.5rem;
}
.detail-header > .artwork {
  width: 7.5rem;
}
.detail-header-text {
  flex: 1 1 10rem;
  min-width: 0;
}

.card {
  padding: 1.375rem;
  border-radius: 22px;
  background: var(--surface);
}
.form-card {
  max-width: 46rem;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 20.5rem;
  align-items: start;
  gap: 1rem;
}
.columns-even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.sticky-actions {
  flex-wrap: nowrap;
  position: sticky;
  bottom: 0;
  padding: 0.875rem 0;
  background: var(--background);
}
.actions-end {
  justify-content: flex-end;
  margin-top: 1.5rem;
}
.actions > .caption {
  margin-left: 0.5rem;
}

@media (max-width: 72rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (max-width: 56rem) {
  body {
    padding-left: 0;
  }
  main {
    padding: 0.75rem var(--gutter) 8rem;
  }
  .card {
    padding: 1rem;
  }
  .wide-only {
    display: none;
  }
  .detail-header > .artwork {
    width: 5.5rem;
  }
  .sidebar {
    position: relative;
    inset: 0;
    width: auto;
    padding: 0.875rem 0 0;
    border-radius: 0;
    background: none;
    box-shadow: none;
  }
  .wordmark {
    margin: 0 0.875rem;
    border-radius: 999px;
    background: var(--surface);
    box-shadow: var(--shadow);
  }
  .account {
    position: absolute;
    top: 1.125rem;
    right: 1.125rem;
  }
  .account .caption,
  .sidebar nav .icon {
    display: none;
  }
  .sidebar nav {
    display: flex;
    gap: 0.5rem;
    padding: 0.25rem var(--gutter);
    overflow-x: auto;
    scrollbar-width: none;
  }
  .sidebar nav a {
    padding: 0 1rem;
    background: var(--surface);
    color: var(--text-primary);
    font-size: 0.875rem;
  }
  .sidebar nav a[aria-current] {
    background: var(--accent);
    color: var(--on-accent);
  }
}
