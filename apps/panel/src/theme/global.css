@import '@mantine/core/styles.layer.css';
@import './tokens.css';

html {
  /* A focused control scrolls clear of the floating navigation. */
  scroll-padding-bottom: var(--navigation-clearance);
}

body {
  background: var(--background);
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

#root {
  max-width: 44rem;
  margin: 0 auto;
  padding: 8px 16px 0;
}

svg {
  flex-shrink: 0;
}

:focus-visible,
input:focus-visible + * {
  outline-color: var(--accent);
}
