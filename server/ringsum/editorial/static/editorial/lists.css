/* Adjustments to django-unfold's change lists. */

#result_list tr.selected {
  background: color-mix(in srgb, var(--accent) 8%, transparent);

  & :is(th, td) {
    background: none;
  }
}

#result_list tbody th {
  font-weight: 600;
}

/* SimpleBar would keep the height that it measured before the fonts loaded. */
#changelist-form {
  & :is(.simplebar-mask, .simplebar-offset) {
    position: static;
  }

  & .simplebar-placeholder {
    display: none;
  }
}

/* The arrow alone shows the sort order. */
#result_list :is(.sortremove, .sortpriority) {
  display: none;
}

/* The icon's name would widen the table until the icon font has loaded. */
.field-actions_holder .material-symbols-outlined {
  overflow: hidden;
  color: var(--secondary-text);
}

/* The current page's number. */
.change-list span.text-primary-600 {
  color: var(--accent);
  font-weight: 600;
}

/* English names of fields are lower case. */
#changelist-filter :is(h3, label)::first-letter {
  text-transform: uppercase;
}

/* The tabs and the footer replace the header's result count and its "Show all" link. */
body:has(.ringsum-tabs) h1 > .text-subtle {
  display: none;
}

/* The bar of bulk actions must not cover the last row. */
.change-list #main:has(.action-select:checked) {
  & #changelist {
    padding-bottom: 56px;
  }

  @media (width < 1024px) {
    padding-bottom: 176px;
  }
}

#changelist-actions > div {
  background: var(--color-primary-800);

  & [type='submit'] {
    background: white;
    color: var(--color-primary-800);
  }
}

@media (width < 640px) {
  #changelist-actions > div {
    margin: 0;

    & > .primary {
      flex-direction: column;
    }

    & .action-counter {
      padding-inline: 8px;
    }
  }
}

@media (width >= 1024px) {
  #result_list :is(.field-show_thumbnail, .column-show_thumbnail) {
    width: 72px;
    padding-right: 0;
  }

  /* Dates and times, such as created_at. */
  #result_list [class*='_at '] {
    white-space: nowrap;
  }

  /* Continues the box around the search field. */
  #changelist .ringsum-empty-state {
    background: light-dark(var(--card), var(--background));
    border: 1px solid var(--border);
    border-radius: 0 0 var(--border-radius) var(--border-radius);
  }
}

/* Each row is a card: the thumbnail, title and checkbox, then the labelled values. */
@media (width < 1024px) {
  /* Cards never scroll sideways, but the scrollbar keeps a width from before the fonts loaded. */
  #changelist .simplebar-horizontal {
    display: none;
  }

  #result_list .data-row {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 12px;
    padding: 12px;

    & > * {
      display: block;
      order: 1;
      min-width: calc(50% - 6px);
      height: auto;
      padding: 0;
      border: none;
      overflow: visible;
      overflow-wrap: anywhere;
      text-align: left;
    }

    & > ::before {
      color: var(--secondary-text);
      font-size: 12px;
      font-weight: 400;
      text-transform: none;
    }

    & > :is(th, .field-show_thumbnail, .action-checkbox, .field-actions_holder)::before {
      content: none;
    }

    & > :is(.field-show_thumbnail, .action-checkbox, .field-actions_holder) {
      flex: none;
      min-width: 0;
    }

    & > :is(th, .field-show_thumbnail) {
      order: -1;
    }

    & > th {
      flex: 1 1 calc(100% - 104px);
    }

    & > .action-checkbox {
      order: 0;
    }

    & > .field-actions_holder {
      position: absolute;
      right: 8px;
      bottom: 14px;
    }
  }
}
