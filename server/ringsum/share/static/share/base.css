@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/poppins-400.woff2') format('woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/poppins-600.woff2') format('woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/poppins-700.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f7f8fa;
  --card: #ffffff;
  --surface: #eceef3;
  --border: #e3e6ec;
  --text: #14171f;
  --secondary-text: #5d6575;
  --accent: #1559e0;
  --on-accent: #ffffff;
  --success: #0b7345;
  --warning: #8a5200;
  --danger: #c62828;
  --tint: 12%;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #12141f;
    --card: #1c1f2e;
    --surface: #262a3c;
    --border: #2e3347;
    --text: #f5f6fa;
    --secondary-text: #a3aabb;
    --accent: #7fabff;
    --on-accent: #0b1530;
    --success: #5fd9a0;
    --warning: #ffc266;
    --danger: #ff8a80;
    --tint: 16%;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 36rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font: 400 0.9375rem/1.6 Poppins, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 0;
  font-size: 1.125rem;
  font-weight: 700;
}

main {
  flex: 1;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
  padding: 24px 0 16px;
  font-size: 0.8125rem;
}

footer a {
  padding: 14px 0;
  color: var(--secondary-text);
}

/* Text */

h1 {
  margin: 16px 0 12px;
  font-size: clamp(1.3125rem, 6.2vw, 1.5rem);
  line-height: 1.25;
}

h2 {
  margin: 24px 0 8px;
  font-size: 1.125rem;
  line-height: 1.3;
}

p {
  margin: 0 0 12px;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.muted,
.helptext {
  color: var(--secondary-text);
}

.card {
  margin: 16px 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.notice {
  margin: 16px 0;
  padding: 12px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor var(--tint), var(--card));
  color: var(--accent);
  font-weight: 600;
}

.success {
  color: var(--success);
}

.warning {
  color: var(--warning);
}

.danger,
.errorlist {
  color: var(--danger);
}

/* Forms and buttons */

label {
  display: block;
  margin: 16px 0 4px;
  font-weight: 600;
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
  /* Safari zooms into fields with smaller text. */
  font-size: 1rem;
}

input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
  outline-offset: -1px;
}

.errorlist {
  margin: 4px 0;
  padding: 0;
  list-style: none;
}

button,
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

:is(button, .button).secondary {
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
}

:is(button, .button).danger {
  background: var(--danger);
  color: var(--on-accent);
}

:is(button, .button):active {
  opacity: 0.8;
}
