/* Buttons, links and segmented navigation. */

.button {
  gap: 0.5rem;
  font-size: 0.9375rem;
  white-space: nowrap;
}
.button:has(.icon) {
  padding: 0 1.125rem;
}
.button-outlined {
  box-shadow: inset 0 0 0 1px var(--outline);
  background: none;
  color: var(--text-primary);
}
.button-text {
  padding: 0 0.875rem;
  background: none;
  color: var(--accent);
}
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 2.75rem;
  height: 2.75rem;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: var(--text-secondary);
  vertical-align: middle;
  cursor: pointer;
}
.button:hover,
.icon-button:hover {
  background-image: linear-gradient(var(--tint), var(--tint));
}
.icon-button-tonal {
  background: var(--accent-container);
  color: var(--accent);
}
.icon-button-primary {
  background: var(--accent);
  color: var(--on-accent);
}
@media (prefers-reduced-motion: no-preference) {
  .button,
  .icon-button {
    transition: scale 120ms cubic-bezier(0.2, 0.7, 0.2, 1);
  }
  .button:active,
  .icon-button:active {
    scale: 0.94;
  }
}
.play-button .icon {
  width: 1.125rem;
  fill: currentColor;
}
.play-button[aria-pressed='true'] .icon:first-child,
.play-button[aria-pressed='false'] .icon:last-child {
  display: none;
}
.back-link,
.text-link {
  display: inline-flex;
  align-items: center;
  min-height: 2.75rem;
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}
.back-link {
  margin: -0.5rem 0 0 -0.375rem;
}

.segments {
  display: inline-flex;
  max-width: 100%;
  padding: 0.1875rem;
  overflow-x: auto;
  border-radius: 999px;
  background: var(--tint);
  vertical-align: top;
}
main > .segments {
  margin-bottom: 1rem;
}
.segments a {
  display: flex;
  align-items: center;
  min-height: 2.75rem;
  padding: 0 1.25rem;
  border-radius: 999px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  outline-offset: -2px;
  text-decoration: none;
  white-space: nowrap;
}
.segments a[aria-current] {
  background: light-dark(var(--surface), var(--accent-container));
  color: var(--text-primary);
  font-weight: 600;
}

@media (max-width: 36rem) {
  .segments a {
    padding: 0 1rem;
  }
}
