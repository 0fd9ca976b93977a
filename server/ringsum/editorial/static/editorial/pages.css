/* Login */

body.login [style*='background-image'] {
  background-position: center;
}

.ringsum-login-mark {
  width: 56px;
  margin-bottom: 24px;
}

.ringsum-languages {
  display: flex;
  margin: 24px -16px 0;

  & form {
    width: auto;
  }

  & :is(span, div) {
    display: none;
  }
}

/* Dashboard */

.ringsum-coverage > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.ringsum-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
  margin-bottom: 16px;

  & a {
    display: grid;
    grid-template-columns: auto 1fr;
    align-content: start;
    align-items: center;
    padding: 16px;
  }

  & a:hover {
    border-color: var(--accent);
  }

  & .material-symbols-outlined {
    padding: 10px;
    border-radius: 50%;
    background: color-mix(in srgb, var(--tone, var(--accent)) 12%, transparent);
    color: var(--tone, var(--accent));
    font-size: 20px;
  }

  & strong {
    font-size: 28px;
  }

  & a > :last-child {
    grid-column: 1 / -1;
  }
}

.ringsum-coverage {
  overflow-x: auto;

  & table {
    width: 100%;
    min-width: 600px;
    border-collapse: separate;
    border-spacing: 4px;
    table-layout: fixed;
    text-align: center;
  }

  & th {
    color: var(--text);
    font-weight: 600;
  }

  & th[scope='row'] {
    font-weight: 400;
    text-align: left;
  }

  & td a {
    display: block;
    padding: 6px;
    border: 1px solid transparent;
    border-radius: 8px;
    background: color-mix(in srgb, var(--accent) min(3% + var(--count) * 1.5%, 36%), transparent);
    color: var(--text);
  }

  & td .ringsum-gap {
    border: 1px dashed var(--warning);
    background: color-mix(in srgb, #ffc83d 18%, transparent);
    color: var(--warning);
    font-weight: 600;
  }

  & td a:hover {
    border-color: var(--accent);
  }
}

/* Repeating an event */

.ringsum-repeat {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;

  & > :first-child {
    flex: 1 1 340px;
  }

  & > :last-child {
    flex: 100 1 400px;
  }

  /* An outdated preview must not be submitted. */
  & > .htmx-request + * {
    opacity: 0.5;
    pointer-events: none;
  }

  & .ringsum-buttons {
    position: sticky;
    bottom: 0;
    margin-bottom: -12px;
    padding-block: 12px;
    border-top: 1px solid var(--border);
    background: var(--card);
  }

  &:not(:has([type='radio'][value='daily']:checked)) .ringsum-weekdays {
    display: none;
  }
}

/* A listing's photos */

.ringsum-photos {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;

  & li {
    display: grid;
    grid-template-columns: auto auto;
    justify-content: space-between;
    gap: 6px;
    width: 200px;
    font-size: 12px;
  }

  & img {
    grid-column: 1 / -1;
    width: 200px;
    aspect-ratio: 3 / 2;
    border-radius: 12px;
    object-fit: cover;
    cursor: grab;
  }

  & li:not(:has(:checked)) img {
    opacity: 0.3;
  }

  & label {
    display: flex;
    align-items: center;
    gap: 6px;
    accent-color: var(--accent);
  }

  & button {
    color: var(--accent);
    cursor: pointer;
  }

  & li:first-child button {
    visibility: hidden;
  }
}
