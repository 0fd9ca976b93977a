/* django-unfold ships a precompiled Tailwind build, so these pages bring their own few rules. */
:root {
  --imports-border: var(--color-base-200);
  --imports-text: var(--color-base-900);
  --imports-muted: var(--color-base-600);
  --imports-surface: var(--color-base-50);
  --imports-accent: var(--color-primary-600);
  --imports-success: #0b7345;
  --imports-warning: #8a5200;
  --imports-danger: #c62828;
}
.dark {
  --imports-border: var(--color-base-700);
  --imports-text: var(--color-base-100);
  --imports-muted: var(--color-base-400);
  --imports-surface: var(--color-base-800);
  --imports-accent: var(--color-primary-400);
  --imports-success: #5fd9a0;
  --imports-warning: #ffc266;
  --imports-danger: #ff8a80;
}
.imports-neutral {
  --tone: var(--imports-muted);
}
.imports-info {
  --tone: var(--imports-accent);
}
.imports-success {
  --tone: var(--imports-success);
}
.imports-warning {
  --tone: var(--imports-warning);
}
.imports-danger {
  --tone: var(--imports-danger);
}

.imports-page,
.imports-stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.imports-page {
  gap: 20px;
  max-width: 1120px;
  margin: 0 auto 32px;
  overflow-wrap: break-word;
}
.imports-columns {
  display: grid;
  gap: 20px;
  align-items: start;
  grid-template-columns: minmax(0, 1fr);
}
@media (min-width: 900px) {
  .imports-columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .imports-columns-wide {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }
}
.imports-header,
.imports-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.imports-header {
  justify-content: space-between;
}
.imports-card,
.imports-suggestion {
  border: 1px solid var(--imports-border);
  border-radius: 12px;
  padding: 20px;
}
.imports-suggestion {
  padding: 12px;
  background: var(--imports-surface);
}
.imports-card .select2-container {
  width: 100% !important;
}
.imports-scroll {
  overflow-x: auto;
}
.imports-divided {
  margin: 20px 0 12px;
  padding-top: 20px;
  border-top: 1px solid var(--imports-border);
}

.imports-title,
.imports-heading,
.imports-strong {
  color: var(--imports-text);
  font-weight: 600;
}
.imports-title {
  font-size: 24px;
  line-height: 1.3;
  margin-bottom: 4px;
}
.imports-heading {
  font-size: 16px;
}
.imports-muted {
  color: var(--imports-muted);
}
.imports-link {
  color: var(--imports-accent);
  font-weight: 500;
}
.imports-link:hover {
  text-decoration: underline;
}

.imports-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 38px;
  padding: 0 14px;
  border: 1px solid var(--imports-border);
  border-radius: var(--border-radius);
  color: var(--imports-text);
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}
.imports-button:hover {
  background: var(--imports-surface);
}
.imports-button:focus-visible {
  outline: 2px solid var(--imports-accent);
  outline-offset: 2px;
}
.imports-button-primary {
  border-color: transparent;
  background: var(--color-primary-600);
  color: white;
}
.imports-button-primary:hover {
  background: var(--color-primary-700);
}
.imports-file {
  max-width: 42rem;
  width: 100%;
  padding: 20px;
  border: 1.5px dashed var(--color-base-400);
  border-radius: 12px;
  background: var(--imports-surface);
  cursor: pointer;
}
.imports-file::file-selector-button {
  margin-right: 12px;
  color: var(--imports-accent);
  font-weight: 600;
  cursor: pointer;
}

.imports-tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.imports-tabs a {
  padding: 8px 16px;
  border: 1px solid var(--imports-border);
  border-radius: 999px;
  color: var(--imports-text);
  font-weight: 500;
}
.imports-tabs a[aria-current] {
  border-color: transparent;
  background: var(--color-primary-600);
  color: white;
}
.imports-tabs span {
  margin-left: 4px;
  font-weight: 700;
}

.imports-counts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  gap: 12px;
}
.imports-counts div {
  padding: 12px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 10%, transparent);
  color: var(--tone);
  font-weight: 500;
}
.imports-counts dd {
  font-size: 28px;
  font-weight: 700;
  line-height: 1.2;
}

.imports-table {
  width: 100%;
  text-align: left;
}
.imports-table :is(th, td) {
  padding: 10px 20px 10px 0;
}
.imports-table :is(th, td):last-child {
  padding-right: 0;
}
.imports-table thead th {
  white-space: nowrap;
}
.imports-table th {
  color: var(--imports-muted);
  font-weight: 500;
}
.imports-table thead :is(th, td) {
  padding-top: 0;
}
.imports-table tbody tr {
  border-top: 1px solid var(--imports-border);
}
.imports-narrow {
  width: 1%;
  white-space: nowrap;
}
.imports-comparison {
  table-layout: fixed;
  color: var(--imports-text);
}
.imports-comparison thead th {
  white-space: normal;
}
.imports-comparison thead td {
  width: 22%;
}
.imports-comparison :is(th, td) {
  padding-block: 7px;
  vertical-align: top;
}
.imports-comparison mark {
  padding: 2px 4px;
  margin-left: -4px;
  border-radius: 4px;
  background: color-mix(in srgb, #ffb020 25%, transparent);
  color: inherit;
}

.imports-notice {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 48px 20px;
  border: 1.5px dashed var(--imports-border);
  border-radius: 16px;
  text-align: center;
}
.imports-notice > span {
  color: var(--tone, var(--imports-accent));
  font-size: 40px !important;
}
@media (prefers-reduced-motion: no-preference) {
  .imports-spinner {
    animation: imports-spin 1s linear infinite;
  }
}
@keyframes imports-spin {
  to {
    rotate: 360deg;
  }
}
