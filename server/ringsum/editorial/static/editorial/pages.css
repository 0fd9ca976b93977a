/* Login */

body.login [style*='background-image'] {
  background-position: center;
}

:has(> #login-form) {
  padding-block: 24px;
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

.ringsum-tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;

  & a {
    display: grid;
    flex: 1 1 136px;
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
    background: color-mix(in srgb, var(--tone) var(--tint), transparent);
    color: var(--tone);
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
  & table {
    width: 100%;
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

/* A phone shows each city's name above its week. */
@media (width < 640px) {
  .ringsum-coverage {
    & tr {
      display: grid;
      grid-template-columns: repeat(7, minmax(0, 1fr));
      gap: 2px;
      font-size: 12px;
    }

    & table {
      border-spacing: 0;
    }

    & thead td {
      display: none;
    }

    & thead th {
      font-size: 11px;
      word-spacing: 100vw;
    }

    & th[scope='row'] {
      grid-column: 1 / -1;
      margin-top: 8px;
    }

    & td a {
      padding-inline: 0;
    }

    & td .ringsum-gap {
      font-size: 10px;
      line-height: 18px;
    }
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
    --chip-width: 96px;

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
    grid-template-columns: 1fr auto;
    gap: 6px;
    width: 200px;
    font-size: 12px;

    @media (width < 480px) {
      width: 100%;
    }
  }

  & img {
    grid-column: 1 / -1;
    width: 100%;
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

/* Reviewing a report */

.ringsum-review {
  max-width: 56rem;

  & img {
    max-height: 180px;
    border-radius: 12px;
  }
}

/* Confirming a deletion */

.ringsum-deletion {
  overflow-wrap: anywhere;

  & ul {
    padding-left: 20px;
    list-style: disc;
  }

  & li {
    margin-block: 4px;
  }

  & li a {
    color: var(--accent);
  }
}

/* A crash report */

.ringsum-stack-trace {
  font-size: 12px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
