:root {
  color-scheme: light dark;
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
  column-gap: clamp(12px, 4vw, 20px);
  padding: 24px 0 16px;
  font-size: 0.75rem;
}

footer a {
  padding: 15px 0;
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

.muted {
  color: var(--secondary-text);
}

.notice,
.badge,
.message > svg {
  background: color-mix(in srgb, var(--tone) var(--tint), var(--card));
  color: var(--tone);
}

.notice {
  margin: 16px 0;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}

.card {
  margin: 16px 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.message {
  padding: 32px clamp(16px, 6vw, 24px) 24px;
  text-align: center;
  text-wrap: balance;
}

.message > svg {
  width: 72px;
  height: 72px;
  padding: 18px;
  border-radius: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.message h1 {
  margin-top: 8px;
}

.message > :last-child {
  margin-bottom: 0;
}

.footnote {
  margin-top: 16px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

/* Forms and buttons */

label {
  display: block;
  margin: 16px 0 4px;
  font-weight: 600;
  text-align: left;
}

input {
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
  color: var(--danger);
  font-size: 0.8125rem;
  list-style: none;
  text-align: left;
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
  background: var(--tone);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

p + .button {
  margin-top: 20px;
}

.button.secondary {
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
}

:is(button, .button):active {
  opacity: 0.8;
}
