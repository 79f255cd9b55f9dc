:root {
  --gold: #e1a566;
  --gold-gradient: linear-gradient(135deg, #f3cf9b, #e1a566, #cd8a42);
  --on-gold: #1f1408;
  --dusk-gradient: linear-gradient(#16142e, #3b2a58 35%, #9a4c6a 65%, #e9825f 85%, #fcc57c);
  --success-solid: #17703b;
  --warning-solid: #805200;
  --error-solid: #b0271f;
  --on-solid: #ffffff;
  --shadow: 0 6px 24px #0c0a0929;
  --touch-size: 3rem;
  --navigation-clearance: calc(7rem + env(safe-area-inset-bottom));

  --background: #ffffff;
  --surface: #f5f0ea;
  --surface-strong: #ebe2d6;
  --floating-surface: #fffdfa;
  --divider: #e6ddd1;
  --outline: #94867a;
  --text: #1c1410;
  --text-muted: #675a4e;
  --accent: #8a5216;
  --accent-surface: #fbeedc;
  --success: #1d6b3c;
  --success-surface: #e3f2e7;
  --warning: #805200;
  --warning-surface: #fcf0d2;
  --error: #b0271f;
  --error-surface: #fbe8e5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c0a09;
    --surface: #1c1917;
    --surface-strong: #332d29;
    --floating-surface: #24201d;
    --divider: #38322d;
    --outline: #786f68;
    --text: #faf7f2;
    --text-muted: #b0a89f;
    --accent: #e8b378;
    --accent-surface: #2e2113;
    --success: #7ad19a;
    --success-surface: #13271b;
    --warning: #f0c35e;
    --warning-surface: #2d240e;
    --error: #f79a90;
    --error-surface: #341715;
  }
}

[data-tone='neutral'] {
  --tone: var(--text-muted);
  --tone-surface: var(--surface-strong);
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
  --tone-solid: var(--success-solid);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-surface: var(--warning-surface);
  --tone-solid: var(--warning-solid);
}

[data-tone='error'] {
  --tone: var(--error);
  --tone-surface: var(--error-surface);
  --tone-solid: var(--error-solid);
}
