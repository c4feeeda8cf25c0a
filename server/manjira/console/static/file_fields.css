/* Artwork and audio file inputs, and their progress bars. */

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
