/* The toast, the floating bars and dialogs. */

.floating-bars {
  position: fixed;
  inset: auto 0 0.875rem calc(var(--sidebar-width) + 0.875rem);
  z-index: 2;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.5rem;
  padding: 0 0.875rem;
  pointer-events: none;
}
.toast {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.75rem 1.25rem;
  border-radius: 999px;
  background: var(--text-primary);
  color: var(--background);
  animation: fade-out 0.3s 5s forwards;
}
@keyframes fade-out {
  to {
    visibility: hidden;
    opacity: 0;
  }
}
.player,
.selection-bar {
  display: flex;
  align-items: center;
  padding: 0.5rem;
  border-radius: 32px;
  background: var(--surface);
  box-shadow: var(--shadow);
  pointer-events: auto;
}
.selection-bar {
  flex-wrap: wrap;
  justify-content: center;
}
.selection-bar strong {
  padding: 0 0.75rem;
  font-size: 0.9375rem;
}
.player {
  gap: 0.75rem;
  width: min(100%, 36rem);
}
.player-body {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
  column-gap: 0.75rem;
  font-variant-numeric: tabular-nums;
}
.player-body input {
  grid-column: 1 / -1;
  min-height: 1.5rem;
  margin: 0;
  padding: 0;
  border: 0;
  appearance: none;
  cursor: pointer;
  background: linear-gradient(
      to right,
      var(--accent) var(--played, 0%),
      var(--accent-container) 0
    )
    center / 100% 4px no-repeat;
}
.player-body ::-webkit-slider-thumb {
  width: 0.875rem;
  height: 0.875rem;
  border-radius: 50%;
  appearance: none;
  background: var(--accent);
}
.player-body ::-moz-range-thumb {
  border: 0;
  background: var(--accent);
}

dialog {
  width: min(100vw - 1.75rem, 27rem);
  padding: 1.5rem;
  border: 0;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: var(--shadow);
  color: inherit;
}
dialog:has(.field-grid) {
  width: min(100vw - 1.75rem, 38rem);
}
dialog::backdrop {
  background: #120c0899;
}
dialog h2 {
  font-size: 1.375rem;
}
dialog .field-grid {
  margin-top: 1.25rem;
}

@media (max-width: 56rem) {
  .floating-bars {
    left: 0;
  }
}
