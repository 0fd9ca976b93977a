/* Parts that several admin pages share. */

.ringsum-card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);

  & :is(h3, legend, strong) {
    color: var(--text);
    font-weight: 600;
  }

  & h3 {
    font-size: 16px;
  }

  & legend {
    margin-bottom: 8px;
  }
}

.ringsum-narrow {
  max-width: 600px;
}

.ringsum-page-header {
  margin-bottom: 20px;

  &:has(> .ringsum-buttons) {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  & h2 {
    color: var(--text);
    font-size: 24px;
    font-weight: 600;
    line-height: 1.4;
  }
}

.ringsum-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.ringsum-link {
  color: var(--tone, var(--accent));
  font-weight: 600;
  white-space: nowrap;

  &:hover {
    text-decoration: underline;
  }
}

.ringsum-hint {
  margin-top: 8px;
  color: var(--secondary-text);
  font-size: 12px;
}

.ringsum-notice,
.ringsum-pill {
  background: color-mix(in srgb, var(--tone, var(--accent)) 10%, transparent);
  color: var(--tone, var(--accent));
}

.ringsum-notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;

  & p {
    flex: 1 1 240px;
  }
}

.ringsum-pill {
  padding: 4px 12px;
  border-radius: 999px;
  font-weight: 600;
  white-space: nowrap;
}

.ringsum-tabs,
.ringsum-chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  & > * {
    padding: 7px 14px;
    border: 1px solid var(--border);
    border-radius: 999px;
    color: var(--text);
    cursor: pointer;
  }

  & > :hover {
    border-color: var(--accent);
  }
}

.ringsum-tabs {
  margin-bottom: 16px;

  & .ringsum-reset {
    margin-left: auto;
    border-style: dashed;
    color: var(--accent);
  }

  & [aria-current] {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 600;
  }
}

.ringsum-chips label {
  display: flex;
  align-items: center;
  gap: 6px;
  padding-inline: 10px 12px;
  accent-color: var(--accent);

  &:has(:checked) {
    border-color: transparent;
    background: color-mix(in srgb, var(--accent) 12%, transparent);
  }

  &:has(:disabled) {
    border-color: transparent;
    background: var(--surface);
    color: var(--secondary-text);
    cursor: default;
  }
}

.ringsum-cell {
  display: flex;
  flex-direction: column;
  color: var(--text);
  font-weight: 400;

  a > & {
    font-weight: 600;
  }

  a:hover > & {
    color: var(--accent);
  }

  & :is(small, em) {
    color: var(--secondary-text);
    font: 400 12px / 1.5 var(--font-sans);
  }

  & em {
    color: var(--warning);
    font-weight: 600;
  }

  & .material-symbols-outlined {
    color: var(--secondary-text);
    font-size: 16px;
    vertical-align: -3px;
  }

  & .ringsum-highlight {
    color: var(--accent);
  }
}

.ringsum-period {
  white-space: nowrap;
}

.ringsum-no-image {
  display: block;
  aspect-ratio: 3 / 2;
  border-radius: var(--border-radius);
  background: repeating-radial-gradient(circle, var(--surface) 0 6px, var(--border) 7px 8px);
}

.ringsum-files::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--border-radius);
  color: var(--text);
  cursor: pointer;
}

.ringsum-error-summary {
  --tone: var(--danger);

  row-gap: 4px;

  & a {
    font-weight: 600;
    text-decoration: underline;
  }
}

/* Keeps an input that the error summary links to clear of the viewport's edge. */
.change-form :target {
  scroll-margin-top: 120px;
}
