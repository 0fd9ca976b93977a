/* The typeface and the colours of the public pages and the admin. Each sets `color-scheme`. */

@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/poppins-400.woff2') format('woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/poppins-600.woff2') format('woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/poppins-700.woff2') format('woff2');
}

:root {
  --background: light-dark(#f7f8fa, #12141f);
  --card: light-dark(#ffffff, #1c1f2e);
  --surface: light-dark(#eceef3, #262a3c);
  --border: light-dark(#e3e6ec, #2e3347);
  --text: light-dark(#14171f, #f5f6fa);
  --secondary-text: light-dark(#5d6575, #a3aabb);
  --accent: light-dark(#1559e0, #7fabff);
  --on-accent: light-dark(#ffffff, #0b1530);
  --success: light-dark(#0b7345, #5fd9a0);
  --warning: light-dark(#8a5200, #ffc266);
  --danger: light-dark(#c62828, #ff8a80);
  --tone: var(--accent);
  /* The share of `--tone` in a tinted background. */
  --tint: 12%;
}

[data-tone='neutral'] {
  --tone: var(--secondary-text);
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
