.imports-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

@media (width >= 900px) {
  .imports-columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .imports-columns-wide {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }
}

.imports-suggestion {
  padding: 12px;
  border-radius: 12px;
  background: var(--surface);
}

.imports-divided {
  margin-top: 8px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}

.imports-counts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(136px, 1fr));
  gap: 12px;

  & div {
    padding: 12px 16px;
    border-radius: 12px;
    background: color-mix(in srgb, var(--tone) var(--tint), transparent);
    color: var(--tone);
  }

  & dd {
    font-size: 28px;
    font-weight: 600;
    line-height: 1.2;
  }
}

.imports-table {
  width: 100%;
  overflow-wrap: anywhere;
  text-align: left;

  & :is(th, td) {
    padding: 10px 20px 10px 0;
  }

  & :is(th, td):last-child {
    padding-right: 0;
  }

  & th {
    color: var(--secondary-text);
    font-weight: 400;
  }

  & thead :is(th, td) {
    padding-top: 0;
  }

  &:not(.imports-comparison) th {
    white-space: nowrap;
  }

  & tbody tr {
    border-top: 1px solid var(--border);
  }
}

.imports-narrow {
  width: 1%;
  white-space: nowrap;
}

.imports-comparison {
  table-layout: fixed;
  color: var(--text);

  & thead td {
    width: 26%;
  }

  & :is(th, td) {
    padding-block: 7px;
    vertical-align: top;
  }

  & mark {
    margin-left: -4px;
    padding: 0 4px;
    border-radius: 4px;
    background: color-mix(in srgb, #ffb020 25%, transparent);
    color: inherit;
  }
}

/* A phone stacks the cells of each row. A comparison keeps its two sides below their label. */
@media (width < 640px) {
  .imports-table {
    & tr {
      display: grid;
      gap: 4px 12px;
      padding-block: 10px;
    }

    & tr :is(th, td) {
      width: auto;
      padding: 0;
    }

    & [data-label]::before {
      content: attr(data-label) ' ';
    }

    &:not(.imports-comparison) thead,
    & thead td {
      display: none;
    }

    &:first-child:not(.imports-comparison) tr:first-child {
      padding-top: 0;
      border-top: none;
    }
  }

  .imports-comparison {
    & tr {
      grid-template-columns: repeat(2, minmax(0, 1fr));
    }

    & [scope='row'] {
      grid-column: 1 / -1;
    }
  }
}
