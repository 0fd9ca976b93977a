/* Ringsum's typeface and colours, and adjustments to django-unfold's own elements. */

@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url('../share/fonts/poppins-400.woff2') format('woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('../share/fonts/poppins-600.woff2') format('woff2');
}

:root {
  --font-sans: Poppins, sans-serif;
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
}

:root.dark {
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
}

[data-tone='success'] {
  --tone: var(--success);
}

[data-tone='warning'] {
  --tone: var(--warning);
}

[data-tone='danger'] {
  --tone: var(--danger);
}

#nav-sidebar-apps li > a {
  height: 34px;
}

/* The icon's name would widen the table until the icon font has loaded. */
.field-actions_holder .material-symbols-outlined {
  overflow: hidden;
}

@media (width >= 1024px) {
  #result_list :is(.field-show_thumbnail, .column-show_thumbnail) {
    width: 72px;
    padding-right: 0;
  }
}

/* Below this width, each row is a card of labelled values. */
@media (width < 1024px) {
  #result_list tbody :is(th, td) {
    height: auto;
    min-height: 45px;
    text-align: right;
  }
}

/* Inputs that matter only in one state of their form. */
.form-row:has([data-shown-on-demand]),
form:has(.ringsum-no-image) .form-row:has([name='remove_image']),
form:has(.ringsum-no-image) .form-row:has(.ringsum-no-image),
form:has([name='is_all_day']:checked) :has(> .vTimeField),
#changelist-actions:not(:has([value='set_category']:checked)) :has(> [name='category']) {
  display: none;
}

/* The tabs and the footer replace the header's result count and its "Show all" link. */
body:has(.ringsum-tabs) h1 > .text-subtle {
  display: none;
}
