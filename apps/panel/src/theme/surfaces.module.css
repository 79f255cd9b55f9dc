.card {
  background: var(--surface);
}

.badge {
  flex-shrink: 0;
  background: var(--tone-surface);
  color: var(--tone);
  font-weight: 500;
  letter-spacing: 0;
  /* An upper-case transform misspells Turkish. */
  text-transform: none;
}

.alert {
  background: var(--tone-surface);
  color: var(--tone);
}
.alertMessage {
  color: inherit;
  font-weight: 500;
}

.toast {
  padding: 12px 16px;
  background: var(--tone-solid);
  box-shadow: var(--shadow);

  &::before {
    display: none;
  }
}
.toastMessage {
  color: var(--on-solid);
  font-size: var(--mantine-font-size-md);
  font-weight: 500;
}

.sheet {
  --paper-radius: 20px;
  padding: 0;
  background: var(--floating-surface);
  /* A focused field scrolls clear of the sticky header and footer. */
  scroll-padding-block: 6rem;
}
.sheetHeader {
  padding-block: 8px;
  background: var(--floating-surface);
}
.sheetTitle {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: 1.25;
}

@media (max-width: 36em) {
  .sheetPosition {
    align-items: flex-end;
    padding: 0;
  }
  .sheet {
    flex-basis: 100%;
    max-height: 94dvh;
    padding-bottom: env(safe-area-inset-bottom);
    border-radius: 20px 20px 0 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .sheet {
    animation: slide-up 180ms ease-out;
  }
}

@keyframes slide-up {
  from {
    translate: 0 48px;
  }
}
