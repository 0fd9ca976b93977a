/* Parts that several admin pages share. */

.ringsum-page,
.ringsum-stack,
.ringsum-card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.ringsum-page {
  gap: 16px;
  max-width: 1120px;
  margin-bottom: 16px;
  overflow-wrap: break-word;
}

.ringsum-card {
  padding: clamp(12px, 4vw, 20px);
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

.ringsum-row,
.ringsum-buttons,
.ringsum-page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.ringsum-row,
.ringsum-page-header {
  justify-content: space-between;
  gap: 12px;
}

@media (width < 640px) {
  .ringsum-buttons,
  .ringsum-buttons > * {
    flex-grow: 1;
  }
}

.ringsum-page-header {
  margin-bottom: 20px;

  & > :first-child {
    flex: 100 1 280px;
  }

  & h2 {
    color: var(--text);
    font-size: clamp(20px, 6vw, 24px);
    font-weight: 600;
    line-height: 1.4;
    overflow-wrap: anywhere;
    text-wrap: balance;
  }
}

.ringsum-link {
  color: var(--tone);
  font-weight: 600;

  &:hover {
    text-decoration: underline;
  }
}

.ringsum-hint {
  margin-top: 8px;
  color: var(--secondary-text);
  font-size: 12px;
}

.ringsum-muted {
  color: var(--secondary-text);
}

.ringsum-nowrap {
  white-space: nowrap;
}

.ringsum-notice,
.ringsum-badge {
  background: color-mix(in srgb, var(--tone) var(--tint), var(--card));
  color: var(--tone);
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
    flex: 1 1 200px;
  }
}

.ringsum-badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 600;
  line-height: 18px;
  vertical-align: middle;
  white-space: nowrap;
}

.ringsum-badge + .ringsum-muted {
  margin-top: 4px;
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

  & b {
    margin-left: 4px;
  }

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

.ringsum-chips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--chip-width, 80px), 1fr));
  gap: 6px;
}

.ringsum-chips label {
  display: flex;
  align-items: center;
  gap: 6px;
  padding-inline: 10px 4px;
  white-space: nowrap;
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
    display: inline;
    color: var(--secondary-text);
    font-size: 16px;
    vertical-align: -3px;
  }

  & .ringsum-highlight {
    color: var(--accent);
  }
}

.ringsum-empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 20px;
  border: 1.5px dashed var(--border);
  border-radius: 16px;
  text-align: center;

  & > .material-symbols-outlined {
    margin-bottom: 8px;
    padding: 16px;
    border-radius: 50%;
    background: color-mix(in srgb, var(--tone) var(--tint), transparent);
    color: var(--tone);
    font-size: 32px;
  }

  & h3 {
    color: var(--text);
    font-size: 18px;
    font-weight: 600;
  }

  & .ringsum-buttons:has(*) {
    justify-content: center;
    margin-top: 12px;
  }
}

.ringsum-no-image {
  display: block;
  aspect-ratio: 3 / 2;
  border-radius: var(--border-radius);
  background: repeating-radial-gradient(circle, var(--surface) 0 6px, var(--border) 7px 8px);
}

.ringsum-files {
  width: 100%;
  max-width: 42rem;
  padding: clamp(12px, 3vw, 20px);
  border: 1.5px dashed var(--color-base-400);
  border-radius: 12px;
  background: var(--background);
  cursor: pointer;

  &::file-selector-button {
    margin-right: 12px;
    color: var(--accent);
    font-weight: 600;
    cursor: pointer;
  }
}

.ringsum-error-summary {
  --tone: var(--danger);

  row-gap: 4px;

  & a {
    font-weight: 600;
    text-decoration: underline;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .ringsum-spinner {
    animation: ringsum-spin 1s linear infinite;
  }
}

@keyframes ringsum-spin {
  to {
    rotate: 360deg;
  }
}

/* A parent's gap replaces the margins of these parts, and of django-unfold's fields. */
:is(.ringsum-page, .flex-col) > :is(.ringsum-page-header, .ringsum-notice, .ringsum-tabs),
.ringsum-card > .errornote {
  margin-bottom: 0;
}

.ringsum-card .group.mb-4 {
  margin-bottom: 6px;
}
