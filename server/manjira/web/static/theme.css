/* Colours, type and form controls, shared by the public pages and the console. */

@font-face {
  font-family: 'Hanken Grotesk';
  font-display: swap;
  font-weight: 400;
  src: url('fonts/HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'Hanken Grotesk';
  font-display: swap;
  font-weight: 600;
  src: url('fonts/HankenGrotesk-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #efe6d9;
  --surface: #f9f3ea;
  --text-primary: #2a221c;
  --text-secondary: #62554a;
  --accent: #96461c;
  --on-accent: #fff8f0;
  --accent-container: #e8d3c0;
  --border: #2a221c1a;
  --outline: #8c7f73;
  --error: #a33524;
  --success: #2c6a48;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1612;
    --surface: #262019;
    --text-primary: #f0e8dc;
    --text-secondary: #b3a798;
    --accent: #eba273;
    --on-accent: #1a1612;
    --accent-container: #3e2e23;
    --border: #f0e8dc1a;
    --outline: #80756a;
    --error: #f08c78;
    --success: #7cc79c;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.5 'Hanken Grotesk',
    system-ui,
    'Noto Sans Tamil',
    sans-serif;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

label {
  display: block;
  margin-bottom: 0.375rem;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-height: 2.75rem;
  padding: 0.5rem 0.875rem;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

[aria-invalid='true'] {
  border-color: var(--error);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 2.75rem;
  padding: 0 1.375rem;
  border: 0;
  border-radius: 999px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}

.text-secondary {
  color: var(--text-secondary);
}

.field-error {
  margin: 0.375rem 0 0;
  color: var(--error);
  font-size: 0.875rem;
}
