/* Adjustments to django-unfold's colours, frame and forms. */

:root {
  --font-sans: Poppins, sans-serif;

  --color-blue-100: color-mix(in srgb, var(--accent) var(--tint), var(--card));
  --color-blue-400: var(--accent);
  --color-blue-500: var(--accent);
  --color-blue-700: var(--accent);

  --color-green-100: color-mix(in srgb, var(--success) var(--tint), var(--card));
  --color-green-400: var(--success);
  --color-green-500: var(--success);
  --color-green-700: var(--success);

  --color-orange-100: color-mix(in srgb, var(--warning) var(--tint), var(--card));
  --color-orange-400: var(--warning);
  --color-orange-500: var(--warning);
  --color-orange-700: var(--warning);

  --color-red-100: color-mix(in srgb, var(--danger) var(--tint), var(--card));
  --color-red-400: var(--danger);
  --color-red-500: var(--danger);
  --color-red-600: #c62828;
  --color-red-700: var(--danger);
}

:root.dark {
  color-scheme: dark;
}

#nav-sidebar-apps li > a {
  height: 34px;
}

/* A phone has room for one breadcrumb, and the page's heading repeats the others. */
@media (width < 640px) {
  #header-inner h1 > :not(:first-child) {
    display: none;
  }

  #header-inner h1 > a {
    white-space: normal;
  }

  /* The button would truncate that breadcrumb. */
  .change-form #header-inner :has(> .addlink) {
    display: none;
  }
}

/* Forms */

/* By default, a long option or file name widens its fieldset beyond the viewport. */
fieldset,
fieldset .grow,
fieldset .select2-container {
  min-width: 0;
}

:is([type='checkbox'], [type='radio']):not(:checked) {
  border-color: var(--secondary-text);
}

label:has([type='radio']) .truncate {
  white-space: normal;
}

#content .select2-selection__choice {
  display: flex;
  align-items: center;
  height: auto;
  min-height: 28px;
  line-height: 20px;
  white-space: normal;
}

/* A switch. Its white knob has too little contrast on the dark theme's green. */
[type='checkbox'].rounded-full:checked {
  background: var(--color-primary-600);
}

.calendar td a {
  margin-inline: auto;
}

.calendar td.selected a {
  background: var(--accent);
  color: var(--on-accent);
}

/* The link below a URL input. */
.form-row p {
  overflow-wrap: anywhere;
}

/* The label of a switch. */
@media (width < 1024px) {
  .form-row .w-32 {
    width: auto;
  }
}

.form-row textarea {
  max-width: 42rem;
}

/* Keeps an input that the error summary links to clear of the viewport's edge. */
.change-form :target {
  scroll-margin-top: 120px;
}

/* Inputs that matter only in one state of their form. */
.form-row:has([data-shown-on-demand]),
form:has(.ringsum-no-image) .form-row:has([name='remove_image']),
form:has(.ringsum-no-image) .form-row:has(.ringsum-no-image),
form:has([name='is_all_day']:checked) :has(> .vTimeField),
#changelist-actions:not(:has([value='set_category']:checked)) :has(> [name='category']) {
  display: none;
}
